import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  type TextVariant,
  Typography,
} from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = Typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, MAX_FONT_SIZE / typography.fontSize)}
      style={[typography, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
