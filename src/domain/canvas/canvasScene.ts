import type { Axis, CellPosition, IndexRange } from '@/domain/chart/chart';
import { getSelectionRowRanges, type Selection } from '@/domain/chart/selection';

import type { CanvasLayout } from './canvasLayout';
import type { ChartGrid, Viewport } from './chartGrid';
import type { Rect } from './geometry';
import type { Brush } from './stroke';

/** A locked chart has the tool `none`. */
export type CanvasTool = 'tap' | 'paint' | 'select' | 'none';

/** What the UI thread knows of the Editor. It holds no cells. */
export interface CanvasScene {
  readonly grid: ChartGrid;
  readonly layout: CanvasLayout;
  readonly tool: CanvasTool;
  readonly isStylusOnly: boolean;
  readonly brush: Brush;
  readonly selection: Selection | null;
  readonly pastePosition: CellPosition | null;
  readonly highlightedRegion: Selection | null;
  readonly overriddenColumnIndices: readonly number[];
}

/** Returns the floating copy of the selection, which can extend past any edge of the chart. */
export function getFloatingRegion({ selection, pastePosition }: CanvasScene): Selection | null {
  'worklet';
  if (!selection || !pastePosition) return null;
  return { ...selection, rowIndex: pastePosition.rowIndex, columnIndex: pastePosition.columnIndex };
}

/** Returns `region` itself, or its two parts if it wraps past the last row. */
export function splitRegion(grid: ChartGrid, region: Selection): Selection[] {
  'worklet';
  return getSelectionRowRanges(region, grid.height).map(({ startIndex, endIndex }) => ({
    ...region,
    rowIndex: startIndex,
    rowCount: endIndex - startIndex,
  }));
}

export function getRegionLineRanges(grid: ChartGrid, region: Selection | null, axis: Axis): IndexRange[] {
  'worklet';
  if (!region) return [];
  if (axis === 'row') return getSelectionRowRanges(region, grid.height);
  return [{ startIndex: region.columnIndex, endIndex: region.columnIndex + region.columnCount }];
}

/** The row header follows the chart's left edge until that edge scrolls out of view. */
export function getHeaderRect({ cellArea }: CanvasLayout, viewport: Viewport, axis: Axis): Rect {
  'worklet';
  return axis === 'row'
    ? { ...cellArea, x: Math.max(viewport.x - cellArea.x, 0), width: cellArea.x }
    : { ...cellArea, y: 0, height: cellArea.y };
}
