import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Side } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { type ColorName, Radius, Spacing } from '@/constants/design';
import {
  getUncertainTone,
  STATUS_BADGES,
  type VerdictStatus,
  type VerdictSummary,
} from '@/features/verdict/lib/verdict-summary';
import { useTheme } from '@/hooks/use-theme';
import { describeSide } from '@/lib/sides';

/** Below this window width, a deadline in the display size does not fit on one line. */
const MIN_DISPLAY_WIDTH = 360;

interface CardStyle {
  icon: IconName;
  fill?: ColorName;
}

const UNCERTAIN_STYLE: CardStyle = { icon: 'help-circle' };
const STATUS_STYLES: Record<VerdictStatus, CardStyle> = {
  yes: { icon: 'checkmark-circle', fill: 'successFill' },
  yes_limited: { icon: 'time', fill: 'warningFill' },
  no: { icon: 'close-circle', fill: 'dangerFill' },
  expired: { icon: 'alert-circle' },
  unsigned: UNCERTAIN_STYLE,
};

interface VerdictCardProps {
  summary: VerdictSummary;
  side: Side;
  isLowConfidence: boolean;
}

export function VerdictCard({ summary, side, isLowConfidence }: VerdictCardProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { status, headline, suffix, details } = summary;
  const { label, tone } = STATUS_BADGES[status];
  const isPermissive = status === 'yes' || status === 'yes_limited';
  // A solid green or amber card reads as permission at a glance, so a doubtful one is outlined.
  const { icon, fill } = isPermissive && isLowConfidence ? UNCERTAIN_STYLE : STATUS_STYLES[status];
  const textColor = fill ? 'onStatusFill' : 'text';
  const labelColor = fill ? 'onStatusFill' : getUncertainTone(tone);
  const cardColors = {
    backgroundColor: colors[fill ?? 'card'],
    borderColor: colors[fill ?? 'borderStrong'],
  };

  return (
    <View accessible role="summary" style={[styles.card, cardColors]}>
      <View style={styles.verdict}>
        <Icon color={labelColor} name={icon} size={30} />
        <AppText color={labelColor} style={styles.label} variant="title">
          {label}
        </AppText>
      </View>
      <View style={styles.sentence}>
        <AppText
          color={textColor}
          style={styles.phrase}
          variant={width < MIN_DISPLAY_WIDTH ? 'headline' : 'display'}
        >
          {suffix ? `${headline} ` : headline}
        </AppText>
        {suffix && (
          <AppText color={textColor} style={styles.phrase} variant="title">
            {suffix}
          </AppText>
        )}
      </View>
      {side !== 'both' && (
        <AppText color={textColor} style={styles.side}>
          {describeSide(side)}
          {isPermissive && ' only'}
        </AppText>
      )}
      {details.map((detail) => (
        <AppText color={textColor} key={detail} style={styles.detail}>
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xxs, padding: 18, borderRadius: Radius.hero, borderWidth: 2 },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    marginBottom: Spacing.xs,
  },
  label: { flex: 1, fontWeight: '800' },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  phrase: { flexShrink: 1 },
  side: { fontWeight: '700' },
  detail: { fontWeight: '500' },
});
