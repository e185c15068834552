import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { InlineError } from '@/components/inline-error';
import {
  MAX_FONT_SCALE,
  type Palette,
  Radius,
  Size,
  Spacing,
  Typography,
} from '@/constants/design';
import { useStyles, useTheme } from '@/hooks/use-theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText color="neutral" variant="label">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onBlur={() => setIsFocused(false)}
        onFocus={() => setIsFocused(true)}
        placeholderTextColor={colors.neutral}
        selectionColor={colors.accent}
        style={[styles.input, isFocused && styles.focused, errorMessage ? styles.invalid : null]}
        {...inputProps}
      />
      {errorMessage ? <InlineError message={errorMessage} /> : null}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: Spacing.xs },
    input: {
      minHeight: Size.button,
      paddingHorizontal: Spacing.md,
      paddingVertical: Spacing.xs,
      fontSize: Typography.body.fontSize,
      color: colors.text,
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderRadius: Radius.control,
      borderWidth: Size.border,
    },
    focused: {
      borderColor: colors.accent,
      outlineColor: colors.accent,
      outlineStyle: 'solid',
      outlineWidth: Size.border,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  });
