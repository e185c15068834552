import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** The meaning of a coloured element. Each tone is also the key of its text colour in `Palette`. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const schemeIndependentColors = {
  accentFill: '#5E6AD2',
  destructiveFill: '#DC2626',
  onFill: '#FFFFFF',
  successFill: '#34D399',
  warningFill: '#FBBF24',
  dangerFill: '#F87171',
  onStatusFill: '#101318',
  // Dark enough for 4.5:1 text contrast over a white camera image.
  scrim: 'rgba(0, 0, 0, 0.56)',
  cameraControl: 'rgba(10, 12, 16, 0.78)',
};

const darkPalette = {
  ...schemeIndependentColors,
  background: '#010102',
  card: '#0F1011',
  raised: '#18191A',
  selected: '#1A1D2C',
  border: '#23252A',
  borderStrong: '#34343A',
  text: '#F7F8F8',
  neutral: '#8A8F98',
  accent: '#828FFF',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  ...schemeIndependentColors,
  background: '#F1F4F8',
  card: '#FFFFFF',
  raised: '#EEF1F6',
  selected: '#E8EAF9',
  border: '#E1E5EC',
  borderStrong: '#CDD3DE',
  text: '#101318',
  neutral: '#566070',
  accent: '#4A56BB',
  success: '#047857',
  warning: '#A14A08',
  danger: '#B91C1C',
};

export const Palettes: Record<ColorScheme, Palette> = { dark: darkPalette, light: lightPalette };

export const Spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const Radius = { thumbnail: 8, control: 12, card: 16, hero: 24, pill: 999 } as const;

export const Size = { border: 1, touchTarget: 44, button: 52, header: 56, tabBar: 56 } as const;

export const Opacity = {
  tint: 0.12,
  tintBorder: 0.35,
  disabled: 0.45,
  pressed: 0.8,
} as const;

export const Motion = {
  pressScale: 0.97,
  pressMs: 120,
  fadeMs: 280,
  staggerMs: 40,
  pulseMs: 900,
  scanLineMs: 2800,
} as const;

export const Typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '600', letterSpacing: -0.3 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof Typography;

/** Text follows the system text size up to this factor. */
export const MAX_FONT_SCALE = 2;
/** The limit for text that does not scroll, and so would cover the content. */
export const MAX_FIXED_FONT_SCALE = 1.4;
/** Headings stop growing at this size, so that a word still fits on a 320-point line. */
export const MAX_FONT_SIZE = 44;
