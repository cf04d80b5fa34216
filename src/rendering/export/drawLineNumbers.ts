import type { SkCanvas, SkTypeface } from '@shopify/react-native-skia';

import { getChartRect, type ChartGrid, type Viewport } from '@/domain/canvas/chartGrid';
import { getHeaderLabels } from '@/domain/canvas/headerLabels';
import { BASELINE_OFFSET_RATIO, createLabelFont, getLabelWidth } from '@/rendering/chart/labelFont';
import { createFillPaint } from '@/rendering/chart/paints';
import { THEME_COLORS } from '@/theme/colors';

const FONT_SIZE = 16;
const LABEL_GAP = 10;

/** Draws row numbers on both sides of the chart, and column numbers above and below it. */
export function drawLineNumbers(
  canvas: SkCanvas,
  grid: ChartGrid,
  viewport: Viewport,
  typeface: SkTypeface,
): void {
  const { cellSize } = viewport;
  const { x, y, width, height } = getChartRect(grid, viewport);
  const labelFont = createLabelFont(typeface, FONT_SIZE);
  const paint = createFillPaint(THEME_COLORS.light.textMuted);
  const baselineOffset = FONT_SIZE * BASELINE_OFFSET_RATIO;

  const rowRange = { startIndex: 0, endIndex: grid.height };
  for (const { lineIndex, lineNumber } of getHeaderLabels(grid, 'row', rowRange, FONT_SIZE / cellSize)) {
    const label = String(lineNumber);
    const baselineY = y + (lineIndex + 0.5) * cellSize + baselineOffset;
    canvas.drawText(label, x - LABEL_GAP - getLabelWidth(labelFont, label), baselineY, paint, labelFont.font);
    canvas.drawText(label, x + width + LABEL_GAP, baselineY, paint, labelFont.font);
  }

  const columnRange = { startIndex: 0, endIndex: grid.width };
  const columnSpacing = (getLabelWidth(labelFont, String(grid.width)) + LABEL_GAP) / cellSize;
  for (const { lineIndex, lineNumber } of getHeaderLabels(grid, 'column', columnRange, columnSpacing)) {
    const label = String(lineNumber);
    const labelX = x + (lineIndex + 0.5) * cellSize - getLabelWidth(labelFont, label) / 2;
    canvas.drawText(label, labelX, y - LABEL_GAP, paint, labelFont.font);
    canvas.drawText(label, labelX, y + height + LABEL_GAP + 2 * baselineOffset, paint, labelFont.font);
  }

  paint.dispose();
  labelFont.font.dispose();
}
