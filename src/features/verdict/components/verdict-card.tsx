import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Side } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { type ColorName, Radius, Spacing } from '@/constants/design';
import { SIDE_LABELS } from '@/features/verdict/lib/sides';
import {
  STATUS_BADGES,
  type VerdictStatus,
  type VerdictSummary,
} from '@/features/verdict/lib/verdict-summary';
import { useTheme } from '@/hooks/use-theme';

/** Below this window width, a deadline in the display size does not fit on one line. */
const MIN_DISPLAY_WIDTH = 360;

const STATUS_STYLES: Record<VerdictStatus, { icon: IconName; fill?: ColorName }> = {
  yes: { icon: 'checkmark-circle', fill: 'successFill' },
  yes_limited: { icon: 'time', fill: 'warningFill' },
  no: { icon: 'close-circle', fill: 'dangerFill' },
  expired: { icon: 'alert-circle' },
  unsigned: { icon: 'help-circle' },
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
  // A solid green or amber card reads as permission at a glance, so a doubtful one is outlined.
  const isDoubtful = isLowConfidence && (status === 'yes' || status === 'yes_limited');
  const { icon, fill } = STATUS_STYLES[isDoubtful ? 'unsigned' : status];
  const textColor = fill ? 'onStatusFill' : 'text';
  const labelColor = fill ? 'onStatusFill' : tone;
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
      <AppText color={textColor} variant={width < MIN_DISPLAY_WIDTH ? 'headline' : 'display'}>
        {headline}
        {suffix && <AppText color={textColor} variant="title">{` ${suffix}`}</AppText>}
      </AppText>
      {(side === 'both' ? details : [`${SIDE_LABELS[side]} of the pole`, ...details]).map(
        (detail) => (
          <AppText color={textColor} key={detail} style={styles.detail}>
            {detail}
          </AppText>
        ),
      )}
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
  detail: { fontWeight: '500' },
});
