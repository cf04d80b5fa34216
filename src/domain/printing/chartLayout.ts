import { getChartGrid, getRowOffset } from '@/domain/canvas/chartGrid';
import type { Size } from '@/domain/canvas/geometry';
import { countNumbers, getEvenPartSize, splitNumberRange } from '@/domain/chart/numberRanges';
import type { NumberRange } from '@/domain/chart/rowNumbers';

import type { PrintJob } from './printJob';

/** A rectangular part of the chart, printed with its own row and column numbers. */
export interface ChartTile {
  readonly rowRange: NumberRange;
  readonly columnRange: NumberRange;
}

interface ChartLayout {
  readonly cellSize: number;
  /** The horizontal space of one tile, including the row numbers on both sides. */
  readonly tileWidth: number;
  /** The tiles of each page, from left to right. The tiles of a page have the same `columnRange`. */
  readonly pages: readonly ChartTile[][];
}

export const COLUMN_NUMBER_HEIGHT = 40;
export const ROW_NUMBER_WIDTH = 84;

const MIN_CELL_SIZE = 30;
const MIN_LARGE_CELL_SIZE = 60;
const MAX_CELL_SIZE = 90;

/** Even cell sizes keep cell centers and offset rows on integer coordinates. */
const CELL_SIZE_STEP = 2;

function layOutAtCellSize({ chart, options }: PrintJob, bodySize: Size, cellSize: number): ChartLayout {
  const overhang = getRowOffset(getChartGrid(chart), 1);
  const maxColumnCount = (bodySize.width - 2 * ROW_NUMBER_WIDTH) / cellSize - overhang;
  const maxRowCount = (bodySize.height - 2 * COLUMN_NUMBER_HEIGHT) / cellSize;
  const columnsPerTile = getEvenPartSize(chart.width, maxColumnCount);
  const rowsPerTile = getEvenPartSize(countNumbers(options.rowRange), maxRowCount);
  const tileWidth = (columnsPerTile + overhang) * cellSize + 2 * ROW_NUMBER_WIDTH;
  const rowsPerPage = rowsPerTile * Math.floor(bodySize.width / tileWidth);

  const columnRanges = splitNumberRange({ firstNumber: 1, lastNumber: chart.width }, columnsPerTile);
  const pages = splitNumberRange(options.rowRange, rowsPerPage).flatMap((pageRows) =>
    columnRanges.map((columnRange) =>
      splitNumberRange(pageRows, rowsPerTile).map((rowRange) => ({ rowRange, columnRange })),
    ),
  );
  return { cellSize, tileWidth, pages };
}

/** Returns the layout with the largest cells that needs no more pages or tiles than the smallest cells do. */
export function layOutChart(job: PrintJob, bodySize: Size): ChartLayout {
  let layout = layOutAtCellSize(
    job,
    bodySize,
    job.options.hasLargeCells ? MIN_LARGE_CELL_SIZE : MIN_CELL_SIZE,
  );
  while (layout.cellSize < MAX_CELL_SIZE) {
    const largerLayout = layOutAtCellSize(job, bodySize, layout.cellSize + CELL_SIZE_STEP);
    const hasMorePages = largerLayout.pages.length > layout.pages.length;
    const hasMoreTiles = largerLayout.pages.flat().length > layout.pages.flat().length;
    if (hasMorePages || hasMoreTiles) break;
    layout = largerLayout;
  }
  return layout;
}
