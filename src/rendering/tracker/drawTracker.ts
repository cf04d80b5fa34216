import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { getDrawnWidth, getRowOffset } from '@/domain/canvas/chartGrid';
import { inflateRect, type Rect } from '@/domain/canvas/geometry';
import type { ColorRun } from '@/domain/tracking/colorRuns';
import { FRAME_PADDING } from '@/domain/tracking/trackerLayout';
import { drawChart, type ChartView } from '@/rendering/chart/drawChart';
import { createFillPaint, createStrokePaint } from '@/rendering/chart/paints';

import { drawAdjacentRows } from './drawAdjacentRows';
import { drawRowNumber } from './drawRowNumber';
import { getChartLeft, SCROLL_BAR_HEIGHT, type TrackerScene } from './trackerScene';

const FRAME_WIDTH = 3;

function drawOutline(canvas: SkCanvas, rect: Rect, radius: number, color: string, width: number): void {
  'worklet';
  const paint = createStrokePaint(color, width);
  canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  paint.dispose();
}

function drawRunHighlight(canvas: SkCanvas, scene: TrackerScene, run: ColorRun): void {
  'worklet';
  const { layout, colors } = scene;
  const { rowRect, cellSize } = layout;
  const x = getChartLeft(layout) + (run.startIndex + getRowOffset(scene.grid, scene.rowIndex)) * cellSize;
  const runRect = inflateRect({ ...rowRect, x, width: run.length * cellSize }, FRAME_WIDTH / 2);

  canvas.save();
  canvas.clipRect(inflateRect(rowRect, FRAME_PADDING), ClipOp.Intersect, false);
  drawOutline(canvas, runRect, 3, colors.background, FRAME_WIDTH + 3);
  drawOutline(canvas, runRect, 3, colors.accent, FRAME_WIDTH);
  canvas.restore();
}

function drawCurrentRow(canvas: SkCanvas, scene: TrackerScene): void {
  'worklet';
  const { grid, layout, rowIndex, highlightedRun, colors, pixelRatio } = scene;
  const { rowRect, cellSize } = layout;
  // Only the middle half of the row is stretched, which excludes its horizontal grid lines.
  const view: ChartView = {
    grid,
    viewport: { x: getChartLeft(layout), y: -(rowIndex + 0.25) * cellSize, cellSize },
    bounds: { x: rowRect.x, y: 0, width: rowRect.width, height: cellSize / 2 },
    pixelRatio,
  };

  canvas.save();
  canvas.translate(0, rowRect.y);
  canvas.scale(1, rowRect.height / view.bounds.height);
  drawChart(canvas, scene.image, view);
  canvas.restore();

  const frameRect = inflateRect(rowRect, FRAME_PADDING - FRAME_WIDTH / 2);
  drawOutline(canvas, frameRect, 8, highlightedRun ? colors.border : colors.accent, FRAME_WIDTH);
  if (highlightedRun) drawRunHighlight(canvas, scene, highlightedRun);
  drawRowNumber(canvas, scene, rowIndex, rowRect.y + rowRect.height / 2);
}

function drawScrollBar(canvas: SkCanvas, { grid, layout, size, colors }: TrackerScene): void {
  'worklet';
  const { rowRect, scrollColumn, maxScrollColumn } = layout;
  const track = { ...rowRect, y: size.height - SCROLL_BAR_HEIGHT, height: SCROLL_BAR_HEIGHT };
  const width = Math.max(4 * SCROLL_BAR_HEIGHT, track.width * (1 - maxScrollColumn / getDrawnWidth(grid)));
  const thumb = { ...track, x: track.x + ((track.width - width) * scrollColumn) / maxScrollColumn, width };
  const radii = { rx: SCROLL_BAR_HEIGHT / 2, ry: SCROLL_BAR_HEIGHT / 2 };

  const paint = createFillPaint(colors.border);
  canvas.drawRRect({ rect: track, ...radii }, paint);
  paint.setColor(Skia.Color(colors.textMuted));
  canvas.drawRRect({ rect: thumb, ...radii }, paint);
  paint.dispose();
}

/** Draws the enlarged current row between the dimmed rows above and below it. */
export function drawTracker(canvas: SkCanvas, scene: TrackerScene): void {
  'worklet';
  drawAdjacentRows(canvas, scene, 'above');
  drawAdjacentRows(canvas, scene, 'below');
  drawCurrentRow(canvas, scene);
  if (scene.layout.maxScrollColumn > 0) drawScrollBar(canvas, scene);
}
