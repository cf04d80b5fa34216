import type { CanvasScene } from '@/domain/canvas/canvasScene';
import type { ChartGrid, Viewport } from '@/domain/canvas/chartGrid';
import type { Selection } from '@/domain/chart/selection';

export const TEST_GRID: ChartGrid = {
  width: 100,
  height: 100,
  rowDirection: 'topDown',
  hasOffsetRows: false,
  guidePositions: [],
};

/** The headers are 100 points deep and the cells 10 wide, so the point (125, 135) is in column 2 of row 3. */
export const TEST_VIEWPORT: Viewport = { x: 100, y: 100, cellSize: 10 };

/** Shows 30 columns and 40 rows at `TEST_VIEWPORT`. */
export const TEST_CELL_AREA = { x: 100, y: 100, width: 300, height: 400 };

export function createTestScene(overrides: Partial<CanvasScene> = {}): CanvasScene {
  return {
    grid: TEST_GRID,
    layout: { cellArea: TEST_CELL_AREA, uncoveredArea: TEST_CELL_AREA },
    tool: 'select',
    isStylusOnly: false,
    brush: { isMirrorPaintEnabled: false, isColumnPaintEnabled: false, colorSpans: [] },
    selection: null,
    pastePosition: null,
    highlightedRegion: null,
    overriddenColumnIndices: [],
    ...overrides,
  };
}

export function createRegion(
  rowIndex: number,
  columnIndex: number,
  rowCount: number,
  columnCount: number,
): Selection {
  return { rowIndex, columnIndex, rowCount, columnCount };
}
