import { getChartRect, type ChartGrid, type Viewport } from '@/domain/canvas/chartGrid';
import type { Point, Size } from '@/domain/canvas/geometry';

const MAX_CELL_SIZE = 32;
const MAX_PIXEL_COUNT = 16_000_000;
export const IMAGE_MARGIN = 64;
export const KEY_ENTRY_WIDTH = 216;

const MIN_CONTENT_WIDTH = 2 * KEY_ENTRY_WIDTH;
const SECTION_GAP = 56;

interface ChartImageContents {
  grid: ChartGrid;
  keyEntryCount: number;
  keyRowHeight: number;
  /** Returns the height of the title block when it is wrapped to `width`. */
  measureTitleHeight: (width: number) => number;
}

/** All values are in pixels. */
interface ChartImageLayout {
  size: Size;
  contentWidth: number;
  viewport: Viewport;
  keyEntryPositions: Point[];
}

function layOutAtCellSize(contents: ChartImageContents, cellSize: number): ChartImageLayout {
  const { grid, keyEntryCount, keyRowHeight, measureTitleHeight } = contents;
  const chartSize = getChartRect(grid, { x: 0, y: 0, cellSize });
  const contentWidth = Math.max(Math.ceil(chartSize.width), MIN_CONTENT_WIDTH);
  const chartTop = IMAGE_MARGIN + Math.ceil(measureTitleHeight(contentWidth)) + SECTION_GAP;
  const keyTop = chartTop + chartSize.height + SECTION_GAP;
  const keyColumnCount = Math.floor(contentWidth / KEY_ENTRY_WIDTH);
  const keyHeight = Math.ceil(keyEntryCount / keyColumnCount) * keyRowHeight;

  return {
    size: { width: contentWidth + 2 * IMAGE_MARGIN, height: keyTop + keyHeight + IMAGE_MARGIN },
    contentWidth,
    viewport: { x: IMAGE_MARGIN, y: chartTop, cellSize },
    keyEntryPositions: Array.from({ length: keyEntryCount }, (_, entryIndex) => ({
      x: IMAGE_MARGIN + (entryIndex % keyColumnCount) * KEY_ENTRY_WIDTH,
      y: keyTop + Math.floor(entryIndex / keyColumnCount) * keyRowHeight,
    })),
  };
}

/** Uses the largest whole cell size, up to `MAX_CELL_SIZE`, that stays within `MAX_PIXEL_COUNT`. */
export function layOutChartImage(contents: ChartImageContents): ChartImageLayout {
  for (let cellSize = MAX_CELL_SIZE; cellSize > 1; cellSize--) {
    const layout = layOutAtCellSize(contents, cellSize);
    if (layout.size.width * layout.size.height <= MAX_PIXEL_COUNT) return layout;
  }
  return layOutAtCellSize(contents, 1);
}
