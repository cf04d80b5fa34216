import type { SkCanvas } from '@shopify/react-native-skia';

import { getRowNumber } from '@/domain/chart/rowNumbers';
import { FRAME_PADDING } from '@/domain/tracking/trackerLayout';
import { BASELINE_OFFSET_RATIO, getLabelWidth } from '@/rendering/chart/labelFont';
import { createFillPaint } from '@/rendering/chart/paints';

import { ROW_NUMBER_FONT_SIZE, type TrackerScene } from './trackerScene';

export const ROW_NUMBER_HALF_HEIGHT = BASELINE_OFFSET_RATIO * ROW_NUMBER_FONT_SIZE;

export function drawRowNumber(
  canvas: SkCanvas,
  scene: TrackerScene,
  rowIndex: number,
  centerY: number,
): void {
  'worklet';
  const { labelFont, colors, layout } = scene;
  if (!labelFont) return;
  const text = String(getRowNumber(scene.grid, rowIndex));
  const x = layout.rowRect.x - FRAME_PADDING - 3 - getLabelWidth(labelFont, text);
  const paint = createFillPaint(rowIndex === scene.rowIndex ? colors.accent : colors.textMuted);
  canvas.drawText(text, x, centerY + ROW_NUMBER_HALF_HEIGHT, paint, labelFont.font);
  paint.dispose();
}
