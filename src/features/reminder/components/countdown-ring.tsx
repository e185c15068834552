import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, FontScaleLimit } from '@/components/app-text';
import { MAX_FIXED_FONT_SCALE, Spacing } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';
import { type Deadline, getDeadlineLabel } from '@/lib/deadlines';
import { formatRelativeDay, formatTime, formatTimeLeft, hasPassed } from '@/lib/time';
import { useServices } from '@/services';

const MIN_DIAMETER = 184;
const WINDOW_HEIGHT_RATIO = 0.27;

// These keep the text inside the ring.
const TIME_SIZE_RATIO_24_HOUR = 0.21;
const TIME_SIZE_RATIO_12_HOUR = 0.155;

// In units of the 100 × 100 view box.
const RING = { cx: 50, cy: 50, r: 46.5, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CountdownRingProps {
  parkedAt: string;
  deadline: Deadline;
  now: Date;
  isCompact: boolean;
}

export function CountdownRing({
  parkedAt,
  deadline,
  now,
  isCompact,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const baseDiameter = isCompact
    ? MIN_DIAMETER
    : Math.max(MIN_DIAMETER, height * WINDOW_HEIGHT_RATIO);
  const diameter = baseDiameter * Math.min(Math.max(fontScale, 1), MAX_FIXED_FONT_SCALE);
  const isExpired = hasPassed(deadline.timestamp, now);
  const endMs = Date.parse(deadline.timestamp);
  const remainingRatio = (endMs - now.getTime()) / (endMs - Date.parse(parkedAt));
  const day = formatRelativeDay(deadline.moveBy, now);
  const timeSize =
    baseDiameter * (uses24HourClock ? TIME_SIZE_RATIO_24_HOUR : TIME_SIZE_RATIO_12_HOUR);

  return (
    <View accessible role="timer" style={[styles.ring, { width: diameter }]}>
      <Svg style={StyleSheet.absoluteFill} viewBox="0 0 100 100">
        <Circle {...RING} stroke={isExpired ? colors.dangerFill : colors.border} />
        {!isExpired && (
          <Circle
            {...RING}
            stroke={colors.warningFill}
            strokeDasharray={[CIRCUMFERENCE * remainingRatio, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <FontScaleLimit>
        <AppText align="center" color="neutral" variant="eyebrow">
          {getDeadlineLabel(deadline)}
        </AppText>
        <AppText
          align="center"
          style={{ fontSize: timeSize, lineHeight: timeSize + Spacing.xs }}
          variant="display"
        >
          {formatTime(deadline.moveBy, uses24HourClock)}
        </AppText>
        {day && (
          <AppText align="center" variant="label">
            {day}
          </AppText>
        )}
        <AppText align="center" color={isExpired ? 'danger' : 'neutral'} variant="detail">
          {isExpired ? 'Time is up' : `${formatTimeLeft(deadline.timestamp, now)} left`}
        </AppText>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    maxWidth: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: Spacing.xxs,
  },
});
