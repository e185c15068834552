import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/pressable-scale';
import { type Palette, Radius, Size } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface CameraToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  children: ReactNode;
}

export function CameraToggle({ label, isOn, onChange, children }: CameraToggleProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      role="switch"
      style={[styles.toggle, isOn && styles.checked]}
    >
      {children}
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    toggle: {
      width: Size.touchTarget,
      height: Size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.cameraControl,
      borderRadius: Radius.pill,
    },
    checked: { backgroundColor: colors.accentFill },
  });
