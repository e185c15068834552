import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { PressableScale } from '@/components/pressable-scale';
import { Size } from '@/constants/design';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, isDisabled }: TextButtonProps): ReactElement {
  return (
    <PressableScale disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <AppText align="center" color="accent" variant="button">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: Size.touchTarget, minWidth: Size.touchTarget, justifyContent: 'center' },
});
