export type ColorScheme = 'light' | 'dark';

/** A semantic color. Each has a matching `<tone>Surface` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

const LIGHT_COLORS = {
  background: '#FCFCFC',
  sheet: '#FCFCFC',
  surface: '#F3F3F4',
  surfaceRaised: '#FFFFFF',
  control: '#EAEAEC',
  border: '#E1E1E4',
  /** Translucent, so that it shows on a swatch or cover of any color. */
  outline: '#00000026',
  switchTrack: '#C4C4CA',
  textPrimary: '#1D1D20',
  textMuted: '#63636B',
  accent: '#4338CA',
  accentSurface: '#ECEBFC',
  onAccent: '#FFFFFF',
  onPrimary: '#FFFFFF',
  danger: '#B42318',
  dangerSurface: '#FCEBE9',
  warning: '#8A4B08',
  warningSurface: '#FDF1DC',
  success: '#1B6E3F',
  successSurface: '#E3F4E9',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Readonly<Record<ColorToken, string>>;

const DARK_COLORS: ThemeColors = {
  background: '#0B0B0D',
  sheet: '#141417',
  surface: '#1A1A1E',
  surfaceRaised: '#35353C',
  control: '#26262B',
  border: '#303036',
  outline: '#FFFFFF33',
  switchTrack: '#4A4A52',
  textPrimary: '#F7F7F8',
  textMuted: '#A3A3AD',
  accent: '#A9A7FF',
  accentSurface: '#26244D',
  onAccent: '#15133A',
  onPrimary: '#FFFFFF',
  danger: '#FF8A80',
  dangerSurface: '#3A1A18',
  warning: '#F5C26B',
  warningSurface: '#352810',
  success: '#7BD9A0',
  successSurface: '#14301F',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const PRIMARY_GRADIENT = ['#4338CA', '#6554E8'] as const;
