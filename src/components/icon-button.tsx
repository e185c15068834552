import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { type Palette, Radius, Size } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, isDisabled, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} />
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      width: Size.touchTarget,
      height: Size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.raised,
      borderRadius: Radius.control,
    },
  });
