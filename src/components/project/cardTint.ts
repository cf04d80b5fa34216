import { colord } from 'colord';

import type { ColorScheme } from '@/theme/colors';

const MAX_SATURATION = 55;

/** HSL lightness. Fixed values keep the text contrast above 4.5:1 for every chart color. */
const LIGHTNESS: Record<ColorScheme, Record<keyof CardTint, number>> = {
  light: { gradientStart: 92, gradientEnd: 97, border: 84, progress: 42 },
  dark: { gradientStart: 14, gradientEnd: 8, border: 20, progress: 58 },
};

interface CardTint {
  gradientStart: string;
  gradientEnd: string;
  border: string;
  progress: string;
}

export function getCardTint(accentHex: string, colorScheme: ColorScheme): CardTint {
  const { h, s } = colord(accentHex).toHsl();
  const getShade = (role: keyof CardTint): string =>
    colord({ h, s: Math.min(s, MAX_SATURATION), l: LIGHTNESS[colorScheme][role] }).toHex();

  return {
    gradientStart: getShade('gradientStart'),
    gradientEnd: getShade('gradientEnd'),
    border: getShade('border'),
    progress: getShade('progress'),
  };
}
