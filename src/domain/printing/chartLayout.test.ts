import fc from 'fast-check';

import { createChart, MAX_CHART_HEIGHT, MAX_CHART_WIDTH } from '@/domain/chart/chart';
import { countNumbers } from '@/domain/chart/numberRanges';
import { createPrintJob } from '@dev/testing/printJobs';

import { COLUMN_NUMBER_HEIGHT, layOutChart } from './chartLayout';
import { getBodyRect } from './pageFrame';
import { PAPER_FORMATS } from './paper';
import type { PrintJob } from './printJob';

const jobArbitrary = fc
  .record({
    width: fc.integer({ min: 1, max: MAX_CHART_WIDTH }),
    height: fc.integer({ min: 1, max: MAX_CHART_HEIGHT }),
    paperFormat: fc.constantFrom(...PAPER_FORMATS),
    hasOffsetRows: fc.boolean(),
  })
  .map(({ paperFormat, hasOffsetRows, ...size }) =>
    createPrintJob({ ...createChart(size, 'doubleWeave'), hasOffsetRows }, { paperFormat }),
  );

function layOutJob(job: PrintJob) {
  return layOutChart(job, getBodyRect(job));
}

test('a cell is at least 3 mm at every chart size', () => {
  fc.assert(
    fc.property(jobArbitrary, (job) => {
      expect(layOutJob(job).cellSize).toBeGreaterThanOrEqual(30);
    }),
  );
});

test('the tiles of a page fit inside its body', () => {
  fc.assert(
    fc.property(jobArbitrary, (job) => {
      const { cellSize, tileWidth, pages } = layOutJob(job);
      const tileHeight = countNumbers(pages[0][0].rowRange) * cellSize + 2 * COLUMN_NUMBER_HEIGHT;

      expect(pages[0].length * tileWidth).toBeLessThanOrEqual(getBodyRect(job).width);
      expect(tileHeight).toBeLessThanOrEqual(getBodyRect(job).height);
    }),
  );
});

test('large cells are at least 6 mm', () => {
  const job = createPrintJob(createChart({ width: 21, height: 300 }, 'pickup'), { hasLargeCells: true });

  expect(layOutJob(job).cellSize).toBeGreaterThanOrEqual(60);
});

test('a 21×300 chart takes two A4 pages of two tiles each', () => {
  const { pages } = layOutJob(createPrintJob(createChart({ width: 21, height: 300 }, 'pickup')));

  expect(
    pages.map((tiles) => tiles.map(({ rowRange }) => `${rowRange.firstNumber}-${rowRange.lastNumber}`)),
  ).toEqual([
    ['1-75', '76-150'],
    ['151-225', '226-300'],
  ]);
});

test('a chart that fits one page is enlarged to fill it without being split', () => {
  const { cellSize, pages } = layOutJob(createPrintJob(createChart({ width: 8, height: 48 }, 'pickup')));

  expect({ cellSize, tileCount: pages.flat().length }).toEqual({ cellSize: 48, tileCount: 1 });
});
