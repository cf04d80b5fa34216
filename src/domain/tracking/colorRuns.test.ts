import fc from 'fast-check';

import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { countColorRuns } from './colorRuns';

test('countColorRuns counts the requested row from left to right', () => {
  const chart = createChartFromRows(['AAAAAA', 'BBBAAB']);

  expect(countColorRuns(chart, 1)).toEqual([
    { paletteIndex: 1, startIndex: 0, length: 3 },
    { paletteIndex: 0, startIndex: 3, length: 2 },
    { paletteIndex: 1, startIndex: 5, length: 1 },
  ]);
});

test('countColorRuns reverses the order, but not the start indices, for rightToLeft', () => {
  const chart = createChartFromRows(['BBA']);

  expect(countColorRuns(chart, 0, 'rightToLeft')).toEqual([
    { paletteIndex: 0, startIndex: 2, length: 1 },
    { paletteIndex: 1, startIndex: 0, length: 2 },
  ]);
});

test('countColorRuns counts a column override as its displayed color', () => {
  const chart = createChartFromRows(['AAC'], { columnPalettes: { 1: [2] } });

  expect(countColorRuns(chart, 0)).toEqual([
    { paletteIndex: 0, startIndex: 0, length: 1 },
    { paletteIndex: 2, startIndex: 1, length: 2 },
  ]);
});

test('countColorRuns merges palette entries that have the same hex', () => {
  const chart = createChartFromRows(['AB'], { palette: [{ hex: '#112233' }, { hex: '#112233' }] });

  expect(countColorRuns(chart, 0)).toEqual([{ paletteIndex: 0, startIndex: 0, length: 2 }]);
});

test('the run lengths of any row sum to the chart width', () => {
  fc.assert(
    fc.property(chartArbitrary, (chart) => {
      const runs = countColorRuns(chart, chart.height - 1);

      expect(runs.reduce((sum, run) => sum + run.length, 0)).toBe(chart.width);
    }),
  );
});
