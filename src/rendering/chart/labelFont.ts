import { FontHinting, Skia, type SkFont, type SkTypeface } from '@shopify/react-native-skia';

/** From a label's center to its baseline: half of Manrope's digit height, as a fraction of the font size. */
export const BASELINE_OFFSET_RATIO = 0.36;

/** A font for row and column numbers. */
export interface LabelFont {
  readonly font: SkFont;
  readonly size: number;
  /** The advance of each digit, measured once, because measuring every label on every frame is slow. */
  readonly digitWidths: readonly number[];
}

export function createLabelFont(typeface: SkTypeface, size: number): LabelFont {
  const font = Skia.Font(typeface, size);
  // Hinted advances are rounded to whole points, which spaces the digits unevenly on a dense screen.
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  return { font, size, digitWidths: font.getGlyphWidths(font.getGlyphIDs('0123456789')) };
}

/** `label` must hold only digits. */
export function getLabelWidth({ digitWidths }: LabelFont, label: string): number {
  'worklet';
  return label.split('').reduce((width, digit) => width + digitWidths[Number(digit)], 0);
}
