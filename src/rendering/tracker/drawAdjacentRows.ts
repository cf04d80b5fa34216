import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { getRowOffset, getVisibleColumnRange, getVisibleRowRange } from '@/domain/canvas/chartGrid';
import { intersectRects } from '@/domain/canvas/geometry';
import { getHeaderLabels } from '@/domain/canvas/headerLabels';
import { FRAME_PADDING } from '@/domain/tracking/trackerLayout';
import { drawChart, type ChartView } from '@/rendering/chart/drawChart';
import { createFillPaint } from '@/rendering/chart/paints';

import { drawRowNumber, ROW_NUMBER_HALF_HEIGHT } from './drawRowNumber';
import { getChartLeft, SCROLL_BAR_HEIGHT, type TrackerScene } from './trackerScene';

const MIN_ROW_NUMBER_SPACING = 10.5;
const ADJACENT_ROW_GAP = FRAME_PADDING + 2;
const DIMMING_OPACITY = 0.64;
const WARP_THREAD_WIDTH_RATIO = 0.14;

type Side = 'above' | 'below';

/** Returns a view of as many whole rows as fit on one side of the current row, or else of part of one. */
function getAdjacentView(
  { grid, layout, rowIndex, slideOffset, pixelRatio }: TrackerScene,
  side: Side,
): ChartView {
  'worklet';
  const { rowRect, cellSize, maxScrollColumn } = layout;
  const scrollBarInset = maxScrollColumn > 0 ? 2 * SCROLL_BAR_HEIGHT : 0;
  const availableHeight = Math.max(0, rowRect.y - ADJACENT_ROW_GAP - scrollBarInset);
  const height =
    availableHeight < cellSize ? availableHeight : Math.floor(availableHeight / cellSize) * cellSize;
  const y =
    side === 'above' ? rowRect.y - ADJACENT_ROW_GAP - height : rowRect.y + rowRect.height + ADJACENT_ROW_GAP;
  const chartTop = side === 'above' ? y + height - rowIndex * cellSize : y - (rowIndex + 1) * cellSize;
  return {
    grid,
    viewport: { x: getChartLeft(layout), y: chartTop + slideOffset * cellSize, cellSize },
    bounds: { x: rowRect.x, y, width: rowRect.width, height },
    pixelRatio,
  };
}

/** Draws one thread per column. They show where the chart has no rows, before its first and after its last. */
function drawBareWarp(canvas: SkCanvas, { grid, viewport, bounds }: ChartView, color: string): void {
  'worklet';
  const { startIndex, endIndex } = getVisibleColumnRange(grid, viewport, bounds);
  const width = viewport.cellSize * WARP_THREAD_WIDTH_RATIO;
  const paint = createFillPaint(color);
  for (let columnIndex = startIndex; columnIndex < endIndex; columnIndex++) {
    const centerX = viewport.x + (columnIndex + 0.5 + getRowOffset(grid, 1) / 2) * viewport.cellSize;
    canvas.drawRect(intersectRects(bounds, { ...bounds, x: centerX - width / 2, width }), paint);
  }
  paint.dispose();
}

function drawRowNumbers(canvas: SkCanvas, scene: TrackerScene, { grid, viewport, bounds }: ChartView): void {
  'worklet';
  const rowRange = getVisibleRowRange(grid, viewport, bounds);
  const labels = getHeaderLabels(grid, 'row', rowRange, MIN_ROW_NUMBER_SPACING / viewport.cellSize);
  for (const { lineIndex } of labels) {
    const centerY = viewport.y + (lineIndex + 0.5) * viewport.cellSize;
    const edgeDistance = Math.min(centerY - bounds.y, bounds.y + bounds.height - centerY);
    if (edgeDistance >= ROW_NUMBER_HALF_HEIGHT) drawRowNumber(canvas, scene, lineIndex, centerY);
  }
}

export function drawAdjacentRows(canvas: SkCanvas, scene: TrackerScene, side: Side): void {
  'worklet';
  const view = getAdjacentView(scene, side);
  const dimmingPaint = createFillPaint(scene.colors.background);
  dimmingPaint.setAlphaf(DIMMING_OPACITY);

  canvas.save();
  canvas.clipRect(view.bounds, ClipOp.Intersect, false);
  drawBareWarp(canvas, view, scene.colors.switchTrack);
  drawChart(canvas, scene.image, view);
  canvas.drawPaint(dimmingPaint);
  canvas.restore();
  dimmingPaint.dispose();

  drawRowNumbers(canvas, scene, view);
}
