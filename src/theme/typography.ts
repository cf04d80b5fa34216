import type { TextStyle } from 'react-native';

// Each weight is its own family: Android synthesizes a bold face when fontWeight is set on a custom font.
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = -0.3,
): TextStyle & { fontSize: number; lineHeight: number } {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPOGRAPHY = {
  display: { ...createTextStyle(44, 54, 'extraBold', -1.2), fontVariant: ['tabular-nums'] },
  title: createTextStyle(30, 38, 'extraBold', -0.8),
  count: { ...createTextStyle(26, 34, 'extraBold'), fontVariant: ['tabular-nums'] },
  subtitle: createTextStyle(22, 28, 'extraBold', -0.5),
  heading: createTextStyle(17, 23, 'bold'),
  label: createTextStyle(15, 21, 'bold'),
  body: createTextStyle(15, 21, 'medium'),
  caption: createTextStyle(13, 18, 'semiBold', -0.2),
  footnote: createTextStyle(12, 16, 'semiBold', -0.1),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** For text in bars and fixed-size controls, and for text that is already large. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
