import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Side } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { OptionCard } from '@/components/option-card';
import { Spacing } from '@/constants/design';
import {
  getUncertainTone,
  STATUS_BADGES,
  type VerdictSummary,
} from '@/features/verdict/lib/verdict-summary';
import { SIDE_LABELS } from '@/lib/sides';

/** Multiplied by the font scale, so that the two cards stack at large text sizes. */
const MIN_OPTION_WIDTH = 130;

interface SidePickerProps {
  selectedSide: Side;
  isLowConfidence: boolean;
  getSummary: (side: Side) => VerdictSummary;
  onSelect: (side: Side) => void;
}

export function SidePicker({
  selectedSide,
  isLowConfidence,
  getSummary,
  onSelect,
}: SidePickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View aria-label="Side of the pole" role="radiogroup" style={styles.options}>
      {(['left', 'right'] as const).map((side) => {
        const { status, headline } = getSummary(side);
        const { label, tone } = STATUS_BADGES[status];
        return (
          <OptionCard
            isSelected={side === selectedSide}
            key={side}
            onPress={() => onSelect(side)}
            style={[styles.option, { flexBasis: MIN_OPTION_WIDTH * fontScale }]}
          >
            <View style={styles.name}>
              {side === 'left' && <Icon name="arrow-back" size={18} />}
              <AppText variant="button">{SIDE_LABELS[side]}</AppText>
              {side === 'right' && <Icon name="arrow-forward" size={18} />}
            </View>
            <Badge label={label} tone={isLowConfidence ? getUncertainTone(tone) : tone} />
            <AppText color="neutral" variant="caption">
              {headline}
            </AppText>
          </OptionCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  option: { flexGrow: 1, flexShrink: 1, gap: Spacing.xs, padding: Spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xxs },
});
