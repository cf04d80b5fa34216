import { colord } from 'colord';

export interface HsbColor {
  readonly hue: number;
  readonly saturation: number;
  readonly brightness: number;
}

export type HsbChannel = keyof HsbColor;

/** Every channel starts at 0. */
export const MAX_HSB: HsbColor = { hue: 360, saturation: 100, brightness: 100 };

export function convertHsbToHex({ hue, saturation, brightness }: HsbColor): string {
  return colord({ h: hue, s: saturation, v: brightness }).toHex().toUpperCase();
}

/**
 * Rounds to integers, so converting back can give a different hex. A gray has no hue and black has no
 * saturation either; those channels are taken from `previousColor`.
 */
export function convertHexToHsb(hex: string, previousColor?: HsbColor): HsbColor {
  const { h: hue, s: saturation, v: brightness } = colord(hex).toHsv();
  if (previousColor && brightness === 0) return { ...previousColor, brightness };
  if (previousColor && saturation === 0) return { ...previousColor, saturation, brightness };
  return { hue, saturation, brightness };
}
