import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Opacity, Radius, Size, Spacing, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/lib/color';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const toneStyle = {
    backgroundColor: applyOpacity(colors[tone], Opacity.tint),
    borderColor: applyOpacity(colors[tone], Opacity.tintBorder),
  };
  return (
    // The row keeps the pill at its label's width inside a column.
    <View style={styles.row}>
      {/* An opaque base keeps the text's contrast on a selected card. */}
      <View style={[styles.base, { backgroundColor: colors.card }]}>
        <View style={[styles.pill, toneStyle]}>
          <AppText color={tone} style={styles.label} variant="eyebrow">
            {label}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  base: { flexShrink: 1, borderRadius: Radius.card },
  pill: {
    paddingHorizontal: Spacing.xs,
    paddingVertical: 2,
    borderRadius: Radius.card,
    borderWidth: Size.border,
  },
  label: { fontWeight: '700', letterSpacing: 0.2 },
});
