import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { OptionCard } from '@/components/option-card';
import { Radius, Size, Spacing } from '@/constants/design';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface ChipGroupProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <OptionCard
          isDisabled={option.isDisabled}
          isSelected={option.value === selectedValue}
          key={option.value}
          onPress={() => onSelect(option.value)}
          style={styles.chip}
        >
          <AppText align="center" variant="label">
            {option.label}
          </AppText>
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: Size.touchTarget,
    justifyContent: 'center',
    padding: Spacing.xs,
    borderRadius: Radius.hero,
  },
});
