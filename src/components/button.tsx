import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { type Palette, Radius, Size, Spacing } from '@/constants/design';
import { useStyles, useTheme } from '@/hooks/use-theme';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  /** Shows a spinner instead of the label and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const contentColor = variant === 'secondary' ? 'text' : 'onFill';

  return (
    <PressableScale
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        <>
          {icon && <Icon color={contentColor} name={icon} />}
          <AppText align="center" color={contentColor} style={styles.label} variant="button">
            {label}
          </AppText>
        </>
      )}
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: Size.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: Spacing.xs,
      paddingHorizontal: Spacing.sm,
      paddingVertical: Spacing.xs,
      borderRadius: Radius.control,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.accentFill },
    secondary: {
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderWidth: Size.border,
    },
    destructive: { backgroundColor: colors.destructiveFill },
  });
