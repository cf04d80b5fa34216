import type { Point, Rect } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';
import { listNumbers } from '@/domain/chart/numberRanges';
import { getRowIndex } from '@/domain/chart/rowNumbers';
import { memoizeByIdentity } from '@/domain/library/memoizeByIdentity';
import { countColorRuns } from '@/domain/tracking/colorRuns';
import { getPebbleRowKind } from '@/domain/weaving/pebble';

import { flowBlocks, type PositionedBlock } from './blockFlow';
import { drawSwatches } from './colorCells';
import type { PrintJob, PrintPage } from './printJob';
import { createDivider, createText, INK_COLORS, type Shape, type TextStyle } from './shapes';
import { getCenteredBaseline } from './textLayout';

/** The list of rows flows through `listColumnCount` columns on each page. */
interface CountLayout {
  readonly listColumnCount: number;
  readonly listColumnWidth: number;
  readonly labelWidth: number;
  readonly runWidth: number;
  readonly runsPerLine: number;
}

interface RowBlock {
  readonly rowNumber: number;
  readonly height: number;
}

const LINE_HEIGHT = 46;
const SWATCH_SIZE = 30;
const COUNT_OFFSET = SWATCH_SIZE + 7;
const DIGIT_WIDTH = 17;
const RUN_GAP = 12;
const ROW_NUMBER_RIGHT = 70;
const ROW_NUMBER_WIDTH = 104;
const PEBBLE_LABEL_WIDTH = 130;
const LIST_COLUMN_GAP = 40;

const ROW_NUMBER_STYLE: TextStyle = { fontSize: 30, fontWeight: 'bold', textAnchor: 'end' };
const COUNT_STYLE: TextStyle = { fontSize: 30 };
const PEBBLE_LABEL_STYLE: TextStyle = { fontSize: 24, fill: INK_COLORS.mutedText };

/** Returns the number of color runs in each row. It allocates no runs, of which a chart can have 800,000. */
const getRunCounts = memoizeByIdentity((chart: Chart): number[] => {
  const { width, height } = chart;
  const cells = getDisplayedCells(chart);
  return Array.from({ length: height }, (_, rowIndex) => {
    const rowEnd = (rowIndex + 1) * width;
    let runCount = 1;
    for (let cellIndex = rowIndex * width + 1; cellIndex < rowEnd; cellIndex++) {
      if (cells[cellIndex] !== cells[cellIndex - 1]) runCount++;
    }
    return runCount;
  });
});

function getCountLayout(chart: Chart, bodyWidth: number, maxRunCount: number): CountLayout {
  const labelWidth = ROW_NUMBER_WIDTH + (chart.weaveType === 'pebble' ? PEBBLE_LABEL_WIDTH : 0);
  const runWidth = COUNT_OFFSET + String(chart.width).length * DIGIT_WIDTH + RUN_GAP;
  const widestRowPitch = labelWidth + maxRunCount * runWidth + LIST_COLUMN_GAP;
  const listColumnCount = Math.max(1, Math.floor((bodyWidth + LIST_COLUMN_GAP) / widestRowPitch));
  const listColumnWidth = Math.floor((bodyWidth + LIST_COLUMN_GAP) / listColumnCount) - LIST_COLUMN_GAP;
  const runsPerLine = Math.floor((listColumnWidth - labelWidth) / runWidth);
  return { listColumnCount, listColumnWidth, labelWidth, runWidth, runsPerLine };
}

function getLineBaseline(lineTop: number): number {
  return getCenteredBaseline(lineTop, SWATCH_SIZE, COUNT_STYLE.fontSize);
}

function drawRowLabel({ chart, text }: PrintJob, rowNumber: number, origin: Point): Shape[] {
  const y = getLineBaseline(origin.y);
  const numberText = createText(String(rowNumber), { x: origin.x + ROW_NUMBER_RIGHT, y }, ROW_NUMBER_STYLE);
  const pebbleRowKind = getPebbleRowKind(chart, getRowIndex(chart, rowNumber));
  if (!pebbleRowKind) return [numberText];
  const labelOrigin = { x: origin.x + ROW_NUMBER_WIDTH, y };
  return [numberText, createText(text.pebbleRowLabels[pebbleRowKind], labelOrigin, PEBBLE_LABEL_STYLE)];
}

function drawListColumn(
  job: PrintJob,
  layout: CountLayout,
  rows: readonly PositionedBlock<RowBlock>[],
  origin: Point,
): Shape[] {
  const { chart, countDirection } = job;
  const runs = rows.flatMap(({ rowNumber, top }) =>
    countColorRuns(chart, getRowIndex(chart, rowNumber), countDirection).map(
      ({ paletteIndex, length }, runIndex) => ({
        paletteIndex,
        length,
        x: origin.x + layout.labelWidth + (runIndex % layout.runsPerLine) * layout.runWidth,
        y: origin.y + top + Math.floor(runIndex / layout.runsPerLine) * LINE_HEIGHT,
      }),
    ),
  );
  const dividerOffset = (LINE_HEIGHT - SWATCH_SIZE) / 2;

  return [
    ...rows.flatMap(({ rowNumber, top, height }) => [
      ...drawRowLabel(job, rowNumber, { x: origin.x, y: origin.y + top }),
      createDivider({ x: origin.x, y: origin.y + top + height - dividerOffset }, layout.listColumnWidth),
    ]),
    ...drawSwatches(job, runs, SWATCH_SIZE),
    ...runs.map(({ x, y, length }) =>
      createText(String(length), { x: x + COUNT_OFFSET, y: getLineBaseline(y) }, COUNT_STYLE),
    ),
  ];
}

/** Lays out the written counts: for each row, a swatch and a number per color run. */
export function layOutCountPages(job: PrintJob, body: Rect): PrintPage[] {
  const { chart, options, text } = job;
  const rowNumbers = listNumbers(options.rowRange);
  const runCounts = rowNumbers.map((rowNumber) => getRunCounts(chart)[getRowIndex(chart, rowNumber)]);
  const layout = getCountLayout(chart, body.width, Math.max(...runCounts));
  const { listColumnCount, listColumnWidth, runsPerLine } = layout;

  const rowBlocks = rowNumbers.map((rowNumber, index) => ({
    rowNumber,
    height: Math.ceil(runCounts[index] / runsPerLine) * LINE_HEIGHT,
  }));
  const listColumns = flowBlocks(rowBlocks, body.height);

  return Array.from({ length: Math.ceil(listColumns.length / listColumnCount) }, (_, pageIndex) => {
    const pageColumns = listColumns.slice(pageIndex * listColumnCount, (pageIndex + 1) * listColumnCount);
    const pageRowNumbers = pageColumns.flat().map(({ rowNumber }) => rowNumber);
    const pageRows = { firstNumber: Math.min(...pageRowNumbers), lastNumber: Math.max(...pageRowNumbers) };
    return {
      section: 'counts',
      caption: text.formatCountsCaption(pageRows, job.countDirection),
      drawBody: () =>
        pageColumns.flatMap((rows, listColumnIndex) => {
          const x = body.x + listColumnIndex * (listColumnWidth + LIST_COLUMN_GAP);
          return drawListColumn(job, layout, rows, { x, y: body.y });
        }),
    };
  });
}
