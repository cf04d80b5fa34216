import { ClipOp, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { getChartRect, getRegionRect } from '@/domain/canvas/chartGrid';
import { inflateRect, intersectRects } from '@/domain/canvas/geometry';
import type { Selection } from '@/domain/chart/selection';

import { drawCells, drawGridLines, drawGuidelines } from './drawChart';
import { drawHeader } from './drawHeaders';
import { drawNudgedCells, drawRegionOutlines, drawSelectionHandles } from './drawSelection';
import type { EditorView } from './editorView';
import { createAliasedPaint } from './paints';

export interface CellLayer {
  readonly view: EditorView;
  readonly image: SkImage;
  /** The painted cells that the image does not show yet. */
  readonly strokeRegions: readonly Selection[];
}

/** Separates the chart from a background of its own color. The cells cover all but its rim. */
function drawChartBorder(canvas: SkCanvas, { grid, viewport, bounds, colors }: EditorView): void {
  'worklet';
  const paint = createAliasedPaint(colors.outline);
  canvas.drawRect(inflateRect(intersectRects(getChartRect(grid, viewport), bounds), 1), paint);
  paint.dispose();
}

function drawStroke(canvas: SkCanvas, view: EditorView, regions: readonly Selection[]): void {
  'worklet';
  for (const span of view.scene.brush.colorSpans) {
    const paint = createAliasedPaint(span.hex);
    for (const region of regions) {
      const columnIndex = Math.max(region.columnIndex, span.startIndex);
      const columnCount = Math.min(region.columnIndex + region.columnCount, span.endIndex) - columnIndex;
      if (columnCount <= 0) continue;
      canvas.drawRect(
        getRegionRect(view.grid, view.viewport, { ...region, columnIndex, columnCount }),
        paint,
      );
    }
    paint.dispose();
  }
}

export function drawCellLayer(canvas: SkCanvas, { view, image, strokeRegions }: CellLayer): void {
  'worklet';
  drawChartBorder(canvas, view);
  canvas.save();
  canvas.clipRect(view.bounds, ClipOp.Intersect, false);
  drawCells(canvas, image, view);
  drawNudgedCells(canvas, image, view);
  if (strokeRegions.length > 0) drawStroke(canvas, view, strokeRegions);
  canvas.restore();
}

/** Draws everything that lies above the cells. */
export function drawOverlayLayer(canvas: SkCanvas, view: EditorView): void {
  'worklet';
  canvas.save();
  canvas.clipRect(view.bounds, ClipOp.Intersect, false);
  drawGridLines(canvas, view);
  drawGuidelines(canvas, view);
  canvas.restore();
  drawHeader(canvas, view, 'row');
  drawHeader(canvas, view, 'column');
  drawRegionOutlines(canvas, view);
  drawSelectionHandles(canvas, view);
}
