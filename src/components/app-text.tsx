import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  type TextVariant,
  Typography,
} from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Lowers the font scale limit for text that has a fixed space, or would cover other content. */
export function FontScaleLimit({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const typography = Typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE / typography.fontSize)}
      style={[typography, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
