import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/pressable-scale';
import { type Palette, Radius, Spacing } from '@/constants/design';
import { useStyles, useTheme } from '@/hooks/use-theme';

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-busy={isBusy}
      aria-label="Scan sign"
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>{isBusy && <ActivityIndicator color={colors.onStatusFill} />}</View>
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    ring: {
      width: 78,
      height: 78,
      padding: Spacing.xxs,
      borderColor: colors.onFill,
      borderRadius: Radius.pill,
      borderWidth: Spacing.xxs,
    },
    disc: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: colors.onFill,
      borderRadius: Radius.pill,
    },
  });
