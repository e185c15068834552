import { createContext, use, useMemo } from 'react';

import { type ColorScheme, type Palette, Palettes } from '@/constants/design';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: Palettes[scheme] };
}

/** `createStyles` must be declared at module level, or the result is not memoised. */
export function useStyles<Styles>(createStyles: (colors: Palette) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
