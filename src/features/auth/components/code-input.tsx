import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { type Palette, Radius, Size, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

export const CODE_LENGTH = 6;

// iOS sends no touches to a view whose opacity is 0.01 or less.
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  /** Receives every digit of the input, which can be more than `CODE_LENGTH`. */
  onChangeDigits: (digits: string) => void;
}

/** One invisible input covers the cells, so that autofill, paste and screen readers work. */
export function CodeInput({ code, isInvalid, onChangeDigits }: CodeInputProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="headline">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* `maxLength` would truncate a pasted "123 456" before its space is removed. */}
      <TextInput
        aria-label="Sign-in code"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => onChangeDigits(text.replace(/\D/g, ''))}
        onFocus={() => setIsFocused(true)}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={code}
      />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    cells: { flexDirection: 'row', gap: Spacing.xs },
    cell: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderRadius: Radius.control,
      borderWidth: Size.border,
    },
    activeCell: { borderColor: colors.accent, borderWidth: 2 * Size.border },
    invalidCell: { borderColor: colors.danger },
    // The text is tiny so that a tap anywhere puts the cursor after the last digit.
    input: { opacity: INPUT_OPACITY, color: colors.card, fontSize: 1, outlineWidth: 0 },
  });
