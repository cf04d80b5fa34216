import type { Point, Rect } from '@/domain/canvas/geometry';
import { listNumbers, splitNumberRange } from '@/domain/chart/numberRanges';
import type { Figure, YarnDisplay } from '@/domain/weaving/warpPlanDisplay';

import { flowBlocks } from './blockFlow';
import { drawSwatches } from './colorCells';
import type { PrintJob, PrintPage } from './printJob';
import { createDivider, createText, INK_COLORS, type Shape, type TextStyle } from './shapes';
import { createFittedText, getCenteredBaseline, wrapText } from './textLayout';

/** Content that is never split across pages. */
interface FlowBlock {
  readonly height: number;
  drawShapes(origin: Point): Shape[];
}

const HEADING_STYLE: TextStyle = { fontSize: 38, fontWeight: 'bold' };
const BODY_STYLE: TextStyle = { fontSize: 30 };
const AMOUNT_STYLE: TextStyle = { ...BODY_STYLE, textAnchor: 'end' };
const LABEL_STYLE: TextStyle = { fontSize: 26, fill: INK_COLORS.mutedText };
const FIGURE_STYLE: TextStyle = { fontSize: 48, fontWeight: 'bold' };
const END_NUMBER_STYLE: TextStyle = { fontSize: 21, textAnchor: 'middle', fill: INK_COLORS.mutedText };

const HEADING_HEIGHT = 104;
const HEADING_BASELINE = 80;
const TEXT_LINE_HEIGHT = 44;
const SWATCH_SIZE = 48;
const YARN_ROW_HEIGHT = 72;
const YARN_AMOUNT_WIDTH = 300;
const DRAFT_LABEL_WIDTH = 140;
const DRAFT_NUMBER_HEIGHT = 32;
const DRAFT_LINE_HEIGHT = 196;
const DRAFT_CELL_PITCH = 56;
const DRAFT_ENDS_PER_LINE = 60;

/** Joins the heading to the first block, so that it never ends a page. */
function createSection(heading: string, [firstBlock, ...otherBlocks]: readonly FlowBlock[]): FlowBlock[] {
  const titledBlock: FlowBlock = {
    height: HEADING_HEIGHT + firstBlock.height,
    drawShapes: ({ x, y }) => [
      createText(heading, { x, y: y + HEADING_BASELINE }, HEADING_STYLE),
      ...firstBlock.drawShapes({ x, y: y + HEADING_HEIGHT }),
    ],
  };
  return [titledBlock, ...otherBlocks];
}

function createParagraph(text: string, style: TextStyle, width: number): FlowBlock[] {
  return wrapText(text, style.fontSize, width).map((line) => ({
    height: TEXT_LINE_HEIGHT,
    drawShapes: ({ x, y }) => [createText(line, { x, y: y + style.fontSize }, style)],
  }));
}

function createFigureRow(figures: readonly Figure[], valueStyle: TextStyle, width: number): FlowBlock {
  const figureWidth = Math.floor(width / figures.length);
  const valueBaseline = TEXT_LINE_HEIGHT + valueStyle.fontSize;
  return {
    height: valueBaseline + TEXT_LINE_HEIGHT / 2,
    drawShapes: (origin) =>
      figures.flatMap(({ label, value }, figureIndex) => {
        const x = origin.x + figureIndex * figureWidth;
        return [
          createText(label, { x, y: origin.y + LABEL_STYLE.fontSize }, LABEL_STYLE),
          createFittedText(value, { x, y: origin.y + valueBaseline }, valueStyle, figureWidth),
        ];
      }),
  };
}

function createYarnRow(job: PrintJob, yarn: YarnDisplay, width: number): FlowBlock {
  const nameWidth = width - YARN_ROW_HEIGHT - 2 * YARN_AMOUNT_WIDTH;
  return {
    height: YARN_ROW_HEIGHT,
    drawShapes: ({ x, y: top }) => {
      const y = getCenteredBaseline(top, SWATCH_SIZE, BODY_STYLE.fontSize);
      return [
        ...drawSwatches(job, [{ x, y: top, paletteIndex: yarn.paletteIndex }], SWATCH_SIZE),
        createFittedText(yarn.name, { x: x + YARN_ROW_HEIGHT, y }, BODY_STYLE, nameWidth),
        createText(yarn.threadCount, { x: x + width - YARN_AMOUNT_WIDTH, y }, AMOUNT_STYLE),
        createText(yarn.length, { x: x + width, y }, { ...AMOUNT_STYLE, fontWeight: 'bold' }),
        createDivider({ x, y: top + (SWATCH_SIZE + YARN_ROW_HEIGHT) / 2 }, width),
      ];
    },
  };
}

/** Each warp end is drawn half a cell to the right of the previous one, in the row of its shed. */
function createDraftLines(job: PrintJob): FlowBlock[] {
  const { warpEnds } = job.text.warpPlan;
  const lineRanges = splitNumberRange({ firstNumber: 1, lastNumber: warpEnds.length }, DRAFT_ENDS_PER_LINE);

  return lineRanges.map((lineRange) => ({
    height: DRAFT_LINE_HEIGHT,
    drawShapes: (origin) => {
      const shedTops = [0, DRAFT_CELL_PITCH].map((offset) => origin.y + DRAFT_NUMBER_HEIGHT + offset);
      const numberTops = [origin.y, shedTops[1] + SWATCH_SIZE];
      const ends = listNumbers(lineRange).map((endNumber, endOffset) => ({
        endNumber,
        paletteIndex: warpEnds[endNumber - 1],
        x: origin.x + DRAFT_LABEL_WIDTH + (endOffset * DRAFT_CELL_PITCH) / 2,
        y: shedTops[endOffset % 2],
        numberBaseline: getCenteredBaseline(
          numberTops[endOffset % 2],
          DRAFT_NUMBER_HEIGHT,
          END_NUMBER_STYLE.fontSize,
        ),
      }));
      const shedLabels = job.text.warpPlan.shedLabels.map((label, shedIndex) => {
        const y = getCenteredBaseline(shedTops[shedIndex], SWATCH_SIZE, LABEL_STYLE.fontSize);
        return createText(label, { x: origin.x, y }, LABEL_STYLE);
      });
      const endNumbers = ends.map(({ endNumber, x, numberBaseline }) =>
        createText(String(endNumber), { x: x + SWATCH_SIZE / 2, y: numberBaseline }, END_NUMBER_STYLE),
      );
      return [...shedLabels, ...drawSwatches(job, ends, SWATCH_SIZE), ...endNumbers];
    },
  }));
}

export function layOutWarpPlanPages(job: PrintJob, body: Rect): PrintPage[] {
  const { title, headings, warning, totals, inputs, results, yarns, assumptions } = job.text.warpPlan;
  const { width } = body;
  const yarnRows = yarns.map((yarn) => createYarnRow(job, yarn, width));
  const assumptionLines = assumptions.flatMap((assumption) =>
    createParagraph(assumption, LABEL_STYLE, width),
  );

  const blocks = [
    createFigureRow(totals, FIGURE_STYLE, width),
    ...(warning === null ? [] : createParagraph(warning, { ...BODY_STYLE, fontWeight: 'bold' }, width)),
    ...createSection(headings.draft, createDraftLines(job)),
    ...createSection(headings.inputs, [createFigureRow(inputs, BODY_STYLE, width)]),
    ...createSection(headings.results, [createFigureRow(results, FIGURE_STYLE, width)]),
    ...createSection(headings.yarn, yarnRows),
    ...createSection(headings.assumptions, assumptionLines),
  ];
  return flowBlocks(blocks, body.height).map((pageBlocks) => ({
    section: 'warpPlan',
    caption: title,
    drawBody: () => pageBlocks.flatMap((block) => block.drawShapes({ x: body.x, y: body.y + block.top })),
  }));
}
