const LIGHT_COLORS = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EBE1',
  /** The selected part of a control that lies on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E7DFD4',
  textPrimary: '#211915',
  textSecondary: '#6B5F57',
  accent: '#B44A22',
  onAccent: '#FFFFFF',
  accentSurface: '#FCE9DD',
  success: '#47663B',
  successSurface: '#E8F0E1',
  warning: '#7D5A0B',
  warningSurface: '#FCF1D6',
  danger: '#A82F2F',
  dangerSurface: '#FBE6E4',
  infoSurface: '#E2EEF3',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Palette = {
  background: '#171210',
  surface: '#241D19',
  surfaceMuted: '#302722',
  surfaceRaised: '#4D4038',
  border: '#3A302A',
  textPrimary: '#F7F0E8',
  textSecondary: '#B5A89D',
  accent: '#F0906A',
  onAccent: '#211915',
  accentSurface: '#40261B',
  success: '#A9CB98',
  successSurface: '#25301F',
  warning: '#EBC56F',
  warningSurface: '#382D14',
  danger: '#F59B94',
  dangerSurface: '#3E1F1D',
  infoSurface: '#1E2D34',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** PostScript names, which are also the file names in `assets/fonts/`. */
export const FONT_FAMILIES = {
  serif: 'Fraunces-SemiBold',
  sans: 'PlusJakartaSans-Medium',
  sansBold: 'PlusJakartaSans-Bold',
};

/** Font size and line height in points. */
export const TEXT_SIZES = {
  display: [32, 38],
  title: [24, 29],
  heading: [18, 23],
  subheading: [16, 21],
  bodyLarge: [16, 24],
  body: [15, 22],
  caption: [13, 18],
  label: [15, 20],
  overline: [12, 16],
  tabLabel: [11, 16],
} as const;

/** The largest system font scale that each variant follows. Text that is already large grows less. */
export const MAX_FONT_SCALES: Record<keyof typeof TEXT_SIZES, number> = {
  display: 1.2,
  title: 1.35,
  heading: 1.7,
  subheading: 1.9,
  bodyLarge: 2,
  body: 2,
  caption: 2,
  label: 2,
  overline: 2,
  tabLabel: 1,
};

/** Lower limits for text whose container cannot grow with it. */
export const CONSTRAINED_FONT_SCALES = { stepNumber: 1.3, compactText: 1.4 };

export const RADII = { control: 14, card: 20, hero: 28 };

export const GUTTER = 20;

export const SHADOWS = {
  card: { boxShadow: '0px 2px 8px rgba(33, 25, 21, 0.06)' },
  floating: { boxShadow: '0px 8px 24px rgba(33, 25, 21, 0.14)' },
};
