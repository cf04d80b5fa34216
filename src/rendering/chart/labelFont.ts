import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';

import type { Point } from '@/domain/canvas/geometry';

/** From a label's center to its baseline: half of Manrope's digit height, as a fraction of the font size. */
export const BASELINE_OFFSET_RATIO = 0.36;

/** A font for row and column numbers. */
export interface LabelFont {
  readonly font: SkFont;
  readonly size: number;
  readonly digitGlyphIds: readonly number[];
  /** The advance of each digit, measured once, because measuring every label on every frame is slow. */
  readonly digitWidths: readonly number[];
}

/** `x` and `y` are the left end of the baseline. */
export interface PositionedLabel extends Point {
  readonly digits: string;
}

export function createLabelFont(typeface: SkTypeface, size: number): LabelFont {
  const font = Skia.Font(typeface, size);
  // Hinted advances are rounded to whole points, which spaces the digits unevenly on a dense screen.
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  const digitGlyphIds = font.getGlyphIDs('0123456789');
  return { font, size, digitGlyphIds, digitWidths: font.getGlyphWidths(digitGlyphIds) };
}

/** `label` must hold only digits. */
export function getLabelWidth({ digitWidths }: LabelFont, label: string): number {
  'worklet';
  return label.split('').reduce((width, digit) => width + digitWidths[Number(digit)], 0);
}

/** Draws all of `labels` as one glyph run, which Skia replays much faster than one text per label. */
export function drawLabelRun(
  canvas: SkCanvas,
  labelFont: LabelFont,
  labels: readonly PositionedLabel[],
  paint: SkPaint,
): void {
  'worklet';
  const glyphIds: number[] = [];
  const positions: Point[] = [];
  for (const label of labels) {
    let { x } = label;
    for (const digit of label.digits.split('').map(Number)) {
      glyphIds.push(labelFont.digitGlyphIds[digit]);
      positions.push({ x, y: label.y });
      x += labelFont.digitWidths[digit];
    }
  }
  if (glyphIds.length > 0) canvas.drawGlyphs(glyphIds, positions, 0, 0, labelFont.font, paint);
}
