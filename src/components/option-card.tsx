import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PressableScale } from '@/components/pressable-scale';
import { type Palette, Radius, Size, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface OptionCardProps {
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A radio button in the shape of a card. Its text content is its accessibility label. */
export function OptionCard({
  isSelected,
  isDisabled,
  onPress,
  style,
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      role="radio"
      style={[styles.option, isSelected && styles.selected, style]}
    >
      {children}
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    option: {
      padding: Spacing.md,
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderRadius: Radius.card,
      borderWidth: Size.border,
    },
    selected: {
      backgroundColor: colors.selected,
      borderColor: colors.accent,
    },
  });
