import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScheduleInterval } from '@/api/types';
import { AppText, FontScaleLimit } from '@/components/app-text';
import { Card } from '@/components/card';
import { MAX_FONT_SCALE, type Palette, Size, Spacing } from '@/constants/design';
import { ScheduleBar } from '@/features/verdict/components/schedule-bar';
import { listScheduleDays, RESTRICTION_LABELS } from '@/features/verdict/lib/week-schedule';
import { useStyles } from '@/hooks/use-theme';
import { useServices } from '@/services';

const DAY_LABEL_WIDTH = 46;
const AXIS_LABELS_24_HOUR = ['00', '06', '12', '18', '24'];
const AXIS_LABELS_12_HOUR = ['12a', '6a', '12p', '6p', '12a'];

interface WeekGridProps {
  schedule: ScheduleInterval[];
  now: Date;
}

export function WeekGrid({ schedule, now }: WeekGridProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const labelWidth = DAY_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const restrictions = new Set(schedule.map(({ restriction }) => restriction));

  return (
    <Card style={styles.grid}>
      {listScheduleDays(schedule, now, uses24HourClock).map(
        ({ label, description, segments, nowPosition }) => (
          <View accessible aria-label={description} key={label} role="img" style={styles.row}>
            <AppText
              color={nowPosition === null ? 'neutral' : 'text'}
              style={[{ width: labelWidth }, nowPosition !== null && styles.today]}
              variant="footnote"
            >
              {label}
            </AppText>
            <View style={styles.track}>
              <ScheduleBar segments={segments} />
              {nowPosition !== null && (
                <View style={[styles.nowMarker, { left: `${nowPosition * 100}%` }]} />
              )}
            </View>
          </View>
        ),
      )}
      <View aria-hidden style={[styles.axis, { marginLeft: labelWidth }]}>
        <FontScaleLimit>
          {(uses24HourClock ? AXIS_LABELS_24_HOUR : AXIS_LABELS_12_HOUR).map((label, index) => (
            <AppText color="neutral" key={index} variant="footnote">
              {label}
            </AppText>
          ))}
        </FontScaleLimit>
      </View>
      <View aria-hidden style={styles.legend}>
        {[...restrictions].map((restriction) => (
          <View key={restriction} style={styles.row}>
            <View style={styles.swatch}>
              <ScheduleBar segments={[{ restriction, start: 0, end: 1 }]} />
            </View>
            <AppText color="neutral" variant="footnote">
              {RESTRICTION_LABELS[restriction]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    grid: { gap: Spacing.xxs },
    row: { flexDirection: 'row', alignItems: 'center' },
    today: { fontWeight: '700' },
    track: { flex: 1 },
    nowMarker: {
      position: 'absolute',
      top: -Spacing.xxs,
      bottom: -Spacing.xxs,
      width: 5,
      marginLeft: -2.5,
      backgroundColor: colors.text,
      borderColor: colors.card,
      borderRadius: 3,
      borderWidth: Size.border,
    },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: Spacing.sm,
      marginTop: Spacing.xxs,
    },
    swatch: { width: Spacing.sm, marginRight: Spacing.xxs },
  });
