import { getChartGrid, getRowOffset } from '@/domain/canvas/chartGrid';
import type { Point, Rect } from '@/domain/canvas/geometry';
import { getGuidePositions } from '@/domain/chart/guides';
import { countNumbers, listNumbers } from '@/domain/chart/numberRanges';
import { getRowIndex, getRowNumber, type NumberRange } from '@/domain/chart/rowNumbers';
import { countColorRuns } from '@/domain/tracking/colorRuns';

import { COLUMN_NUMBER_HEIGHT, layOutChart, ROW_NUMBER_WIDTH, type ChartTile } from './chartLayout';
import { drawCellSpans } from './colorCells';
import type { PrintJob, PrintPage } from './printJob';
import { createPath, createText, INK_COLORS, type Shape, type TextStyle } from './shapes';
import { estimateTextWidth, getCenteredBaseline } from './textLayout';

/** `x` and `y` locate the top left corner of the row's first cell in the tile. */
interface TileRow extends Point {
  readonly rowIndex: number;
}

interface PositionedTile {
  /** From top to bottom. */
  readonly rows: readonly TileRow[];
  readonly columnRange: NumberRange;
  readonly origin: Point;
  readonly cellSize: number;
}

const NUMBER_FONT_SIZE = 23;
const NUMBER_GAP = 10;
const EMPHASIZED_NUMBER_INTERVAL = 5;

function positionTile({ chart }: PrintJob, tile: ChartTile, origin: Point, cellSize: number): PositionedTile {
  const grid = getChartGrid(chart);
  const rows = listNumbers(tile.rowRange)
    .map((rowNumber) => getRowIndex(chart, rowNumber))
    .sort((first, second) => first - second)
    .map((rowIndex, rowOffset) => ({
      rowIndex,
      x: origin.x + getRowOffset(grid, rowIndex) * cellSize,
      y: origin.y + rowOffset * cellSize,
    }));
  return { rows, columnRange: tile.columnRange, origin, cellSize };
}

function drawCells(job: PrintJob, { rows, columnRange, cellSize }: PositionedTile): Shape[] {
  const tileStartIndex = columnRange.firstNumber - 1;
  const spans = rows.flatMap(({ rowIndex, x, y }) =>
    countColorRuns(job.chart, rowIndex)
      .filter(
        (run) => run.startIndex < columnRange.lastNumber && run.startIndex + run.length > tileStartIndex,
      )
      .map((run) => {
        const startIndex = Math.max(run.startIndex, tileStartIndex);
        const cellCount = Math.min(run.startIndex + run.length, columnRange.lastNumber) - startIndex;
        return {
          x: x + (startIndex - tileStartIndex) * cellSize,
          y,
          cellCount,
          paletteIndex: run.paletteIndex,
        };
      }),
  );
  return drawCellSpans(job, spans, cellSize);
}

/** Traces the edge after `columnOffset` cells of every row, which steps sideways between offset rows. */
function formatColumnEdge({ rows, cellSize }: PositionedTile, columnOffset: number): string {
  const edgeOffset = columnOffset * cellSize;
  const steps = rows.map(({ x, y }, rowOffset) => {
    if (rowOffset === 0) return `M${x + edgeOffset} ${y}`;
    return x === rows[rowOffset - 1].x ? '' : `V${y}H${x + edgeOffset}`;
  });
  return `${steps.join('')}V${rows[0].y + rows.length * cellSize}`;
}

function drawGridLines(tile: PositionedTile): Shape {
  const { rows, columnRange, cellSize } = tile;
  const columnCount = countNumbers(columnRange);
  const rowWidth = columnCount * cellSize;
  const rowEdges = rows.map(({ x, y }) => `M${x} ${y}h${rowWidth}m0 ${cellSize}h${-rowWidth}`);
  const columnEdges = Array.from({ length: columnCount + 1 }, (_, columnOffset) =>
    formatColumnEdge(tile, columnOffset),
  );
  return createPath([...rowEdges, ...columnEdges], INK_COLORS.gridLine, 1.5);
}

/** A dark line on a wider light one, which shows on cells of any color. */
function drawGuidelines({ chart }: PrintJob, tile: PositionedTile): Shape[] {
  const edges = getGuidePositions(chart)
    .map((position) => position - (tile.columnRange.firstNumber - 1))
    .filter((columnOffset) => columnOffset >= 0 && columnOffset <= countNumbers(tile.columnRange))
    .map((columnOffset) => formatColumnEdge(tile, columnOffset));
  if (edges.length === 0) return [];
  return [createPath(edges, INK_COLORS.paper, 9), createPath(edges, INK_COLORS.text, 4.5)];
}

function getNumberStyle(lineNumber: number, textAnchor: TextStyle['textAnchor']): TextStyle {
  const style = { fontSize: NUMBER_FONT_SIZE, textAnchor };
  return lineNumber % EMPHASIZED_NUMBER_INTERVAL === 0
    ? { ...style, fontWeight: 'bold' }
    : { ...style, fill: INK_COLORS.mutedText };
}

function drawRowNumbers(
  { chart }: PrintJob,
  { rows, columnRange, origin, cellSize }: PositionedTile,
): Shape[] {
  const right = Math.max(...rows.map(({ x }) => x)) + countNumbers(columnRange) * cellSize;
  return rows.flatMap((row) => {
    const rowNumber = getRowNumber(chart, row.rowIndex);
    const y = getCenteredBaseline(row.y, cellSize, NUMBER_FONT_SIZE);
    return [
      createText(String(rowNumber), { x: origin.x - NUMBER_GAP, y }, getNumberStyle(rowNumber, 'end')),
      createText(String(rowNumber), { x: right + NUMBER_GAP, y }, getNumberStyle(rowNumber, 'start')),
    ];
  });
}

/** Returns every column number if they fit, and otherwise the first, the last and every fifth. */
function getLabeledColumnNumbers({ columnRange, cellSize }: PositionedTile): number[] {
  const { firstNumber, lastNumber } = columnRange;
  const columnNumbers = listNumbers(columnRange);
  if (estimateTextWidth(String(lastNumber), NUMBER_FONT_SIZE) + NUMBER_GAP <= cellSize) return columnNumbers;

  return columnNumbers.filter((columnNumber) => {
    const edgeDistance = Math.min(columnNumber - firstNumber, lastNumber - columnNumber);
    return edgeDistance === 0 || (edgeDistance > 1 && columnNumber % EMPHASIZED_NUMBER_INTERVAL === 0);
  });
}

function drawColumnNumbers(tile: PositionedTile): Shape[] {
  const { rows, columnRange, cellSize } = tile;
  const bottomRow = rows[rows.length - 1];
  const lineOrigins = [
    { x: rows[0].x, y: rows[0].y - COLUMN_NUMBER_HEIGHT },
    { x: bottomRow.x, y: bottomRow.y + cellSize },
  ];
  return lineOrigins.flatMap((lineOrigin) =>
    getLabeledColumnNumbers(tile).map((columnNumber) => {
      const x = lineOrigin.x + (columnNumber - columnRange.firstNumber + 0.5) * cellSize;
      const y = getCenteredBaseline(lineOrigin.y, COLUMN_NUMBER_HEIGHT, NUMBER_FONT_SIZE);
      return createText(String(columnNumber), { x, y }, getNumberStyle(columnNumber, 'middle'));
    }),
  );
}

function drawTile(job: PrintJob, tile: PositionedTile): Shape[] {
  return [
    ...drawCells(job, tile),
    drawGridLines(tile),
    ...drawGuidelines(job, tile),
    ...drawRowNumbers(job, tile),
    ...drawColumnNumbers(tile),
  ];
}

export function layOutChartPages(job: PrintJob, body: Rect): PrintPage[] {
  const { cellSize, tileWidth, pages } = layOutChart(job, body);
  const left = body.x + Math.floor((body.width - pages[0].length * tileWidth) / 2) + ROW_NUMBER_WIDTH;

  return pages.map((tiles) => {
    const { rowRange, columnRange } = tiles[0];
    const pageRows = { ...rowRange, lastNumber: tiles[tiles.length - 1].rowRange.lastNumber };
    const hasEveryColumn = countNumbers(columnRange) === job.chart.width;
    return {
      section: 'chart',
      caption: job.text.formatChartCaption(pageRows, hasEveryColumn ? null : columnRange),
      drawBody: () =>
        tiles.flatMap((tile, tileIndex) => {
          const origin = { x: left + tileIndex * tileWidth, y: body.y + COLUMN_NUMBER_HEIGHT };
          return drawTile(job, positionTile(job, tile, origin, cellSize));
        }),
    };
  });
}
