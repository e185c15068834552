import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { PressableScale } from '@/components/pressable-scale';
import { Size } from '@/constants/design';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  onPress,
  isDisabled,
  maxFontSizeMultiplier,
}: TextButtonProps): ReactElement {
  return (
    <PressableScale disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <AppText
        align="center"
        color="accent"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        variant="button"
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: Size.touchTarget, minWidth: Size.touchTarget, justifyContent: 'center' },
});
