import fc from 'fast-check';

import { createChart, MAX_PALETTE_SIZE } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';
import { createPatternChart } from '@dev/scenarios/largeLibrary';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createPrintJob } from '@dev/testing/printJobs';

import type { PrintJob } from './printJob';
import { drawPage, findPrintableRowRange, layOutPages } from './printPages';
import { INK_COLORS, type Shape } from './shapes';
import { getColorSymbols } from './symbols';

const MIN_CELL_SIZE = 30;

function getTexts(shapes: Shape[]): string[] {
  return shapes.flatMap((shape) => (shape.kind === 'text' ? [shape.text] : []));
}

function getPaths(shapes: Shape[]) {
  return shapes.filter((shape) => shape.kind === 'path');
}

/** Parses the cells that `shapes` draw, in reading order. */
function readCells(shapes: Shape[]) {
  return getPaths(shapes)
    .filter(({ strokeWidth }) => strokeWidth >= MIN_CELL_SIZE)
    .flatMap(({ d, stroke: hex, strokeWidth: size }) =>
      [...d.matchAll(/M(\d+) (\d+)h(\d+)/g)].flatMap((match) => {
        const [x, y, width] = match.slice(1).map(Number);
        return Array.from({ length: width / size }, (_, offset) => ({ x: x + offset * size, y, size, hex }));
      }),
    )
    .sort((first, second) => first.y - second.y || first.x - second.x);
}

function drawBody(job: PrintJob, pageIndex = 0): Shape[] {
  return layOutPages(job)[pageIndex].drawBody();
}

function getCaptions(job: PrintJob): string[] {
  return layOutPages(job).map(({ caption }) => caption);
}

describe('chart pages', () => {
  test('every cell prints in its displayed color', () => {
    fc.assert(
      fc.property(chartArbitrary, (chart) => {
        const expectedHexes = Array.from(
          getDisplayedCells(chart),
          (paletteIndex) => chart.palette[paletteIndex].hex,
        );

        expect(readCells(drawBody(createPrintJob(chart))).map(({ hex }) => hex)).toEqual(expectedHexes);
      }),
    );
  });

  test('a color run that crosses a page boundary continues on the next page', () => {
    const job = createPrintJob(createChartFromRows(['A'.repeat(42) + 'B'.repeat(38)]));

    expect(readCells(drawBody(job, 1)).map(({ hex }) => hex)).toEqual([
      ...Array(2).fill('#FFFFFF'),
      ...Array(38).fill('#000000'),
    ]);
  });

  test('a wide chart prints all the columns of some rows before the next rows', () => {
    expect(getCaptions(createPrintJob(createChart({ width: 80, height: 100 }, 'pickup')))).toEqual([
      'Rows 1–50, columns 1–40',
      'Rows 1–50, columns 41–80',
      'Rows 51–100, columns 1–40',
      'Rows 51–100, columns 41–80',
    ]);
  });

  test('a later page shows the row and column numbers of the whole chart', () => {
    const texts = getTexts(drawBody(createPrintJob(createChart({ width: 80, height: 100 }, 'pickup')), 3));

    expect([texts[0], texts.at(-1)]).toEqual(['51', '80']);
  });

  test('a row range of a bottom-up chart counts from the bottom', () => {
    const chart = createChartFromRows(['A', 'B', 'C'], { rowDirection: 'bottomUp' });

    const shapes = drawBody(createPrintJob(chart, { rowRange: { firstNumber: 1, lastNumber: 2 } }));

    expect(readCells(shapes).map(({ hex }) => hex)).toEqual(['#000000', '#FF0000']);
    expect(getTexts(shapes).slice(0, 4)).toEqual(['2', '2', '1', '1']);
  });

  test('offset rows print half a cell to the right', () => {
    const chart = createChartFromRows(['A', 'A', 'A'], { weaveType: 'doubleWeave', hasOffsetRows: true });

    const cells = readCells(drawBody(createPrintJob(chart)));

    expect(cells.map(({ x, size }) => (x - cells[0].x) / size)).toEqual([0, 0.5, 0]);
  });

  test('guidelines print after their columns', () => {
    const shapes = drawBody(
      createPrintJob(createChartFromRows(['AAAAAA'], { guides: { enabled: true, spacing: 3, offset: 1 } })),
    );
    const [{ x: left, size }] = readCells(shapes);

    const [guidelines] = getPaths(shapes).filter(({ stroke }) => stroke === INK_COLORS.text);

    expect([...guidelines.d.matchAll(/M(\d+)/g)].map(([, x]) => (Number(x) - left) / size)).toEqual([1, 4]);
  });
});

describe('symbols', () => {
  test('dark cells get a white symbol, and cells of the lightest color get none', () => {
    const shapes = drawBody(createPrintJob(createChartFromRows(['ABB']), { hasSymbols: true }));

    const symbolPaths = getPaths(shapes).filter(({ fill }) => fill !== 'none');

    expect(symbolPaths.map(({ fill, d }) => [fill, d.match(/M/g)?.length])).toEqual([['#FFFFFF', 2]]);
  });

  test('a full palette has 31 distinct symbols besides the blank one', () => {
    const cells = Uint8Array.from({ length: MAX_PALETTE_SIZE }, (_, paletteIndex) => paletteIndex);
    const palette = Array.from(cells, (paletteIndex) => ({ hex: `#0000${paletteIndex + 10}` }));
    const chart = { ...createChart({ width: MAX_PALETTE_SIZE, height: 1 }, 'pickup'), cells, palette };

    const symbols = [...getColorSymbols(chart).values()].map(
      (symbol) => `${symbol.isFilled} ${symbol.commands}`,
    );

    expect(new Set(symbols).size).toBe(31);
  });
});

describe('written row counts', () => {
  const job = createPrintJob(createChartFromRows(['BBBBAAACC']), { hasRowCounts: true });

  test('a row lists its number and the length of each run, with matching swatches', () => {
    expect(getTexts(drawBody(job, 1))).toEqual(['1', '4', '3', '2']);
    expect(readCells(drawBody(job, 1)).map(({ hex }) => hex)).toEqual(['#000000', '#FFFFFF', '#FF0000']);
  });

  test('the runs follow the count direction', () => {
    expect(getTexts(drawBody({ ...job, countDirection: 'rightToLeft' }, 1))).toEqual(['1', '2', '3', '4']);
  });

  test('pebble rows are labeled', () => {
    const pebbleJob = createPrintJob(createChartFromRows(['AABB', 'AAAA', 'BBAA'], { weaveType: 'pebble' }), {
      hasRowCounts: true,
    });

    expect(getTexts(drawBody(pebbleJob, 1)).slice(0, 5)).toEqual(['1', 'Pebble A', '2', '3', 'Pebble B']);
  });

  test('a row of 400 runs wraps inside the right margin', () => {
    const swatches = readCells(
      drawBody(createPrintJob(createChartFromRows(['AB'.repeat(200)]), { hasRowCounts: true }), 8),
    );

    expect(swatches.filter(({ x, size }) => x + size < 1979)).toHaveLength(400);
  });
});

test('the draft of the widest double weave numbers all 1,600 ends across its pages', () => {
  const job = createPrintJob(createChart({ width: 400, height: 2 }, 'doubleWeave'), { hasWarpPlan: true });
  const planPages = layOutPages(job).filter(({ section }) => section === 'warpPlan');

  const endNumbers = planPages.flatMap((page) =>
    page.drawBody().filter((shape) => shape.kind === 'text' && shape.textAnchor === 'middle'),
  );

  expect(getTexts(endNumbers)).toEqual(Array.from({ length: 1600 }, (_, endIndex) => String(endIndex + 1)));
});

test('every page has the name, the key of the colors in use and its page number', () => {
  const palette = [
    { hex: '#FFFFFF', yarnName: 'Linen' },
    { hex: '#000000', yarnName: 'Unused' },
  ];
  const job = createPrintJob(createChartFromRows(['A'], { palette }), {
    hasRowCounts: true,
    hasWarpPlan: true,
  });
  const pages = layOutPages(job);

  const frameTexts = pages.map((_, pageIndex) =>
    getTexts(drawPage(job, pages, pageIndex)).filter((text) => /^(Band$|#|Page)/.test(text)),
  );

  expect(frameTexts).toEqual([
    ['Band', '#FFFFFF', 'Page 1 of 3'],
    ['Band', '#FFFFFF', 'Page 2 of 3'],
    ['Band', '#FFFFFF', 'Page 3 of 3'],
  ]);
});

test('findPrintableRowRange keeps the seven bands of 79 rows that fit 60 pages at 8 pages a band', () => {
  const job = createPrintJob(createPatternChart({ width: 400, height: 2000 }), {
    rowRange: { firstNumber: 101, lastNumber: 2000 },
  });

  expect(findPrintableRowRange(job)).toEqual({ firstNumber: 101, lastNumber: 653 });
});
