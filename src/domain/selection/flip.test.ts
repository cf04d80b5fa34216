import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { flipRegion } from './flip';

const chart = createChartFromRows(['ABA', 'CDA', 'EFA', 'GHA'], { columnPalettes: { 0: [2], 2: [3] } });
const innerSelection = { rowIndex: 1, columnIndex: 0, rowCount: 2, columnCount: 2 };
const wrappedSelection = { rowIndex: 3, columnIndex: 0, rowCount: 3, columnCount: 2 };
const fullHeightSelection = { rowIndex: 0, columnIndex: 0, rowCount: 4, columnCount: 2 };

test.each([
  ['leftRight', ['ABA', 'DCA', 'FEA', 'GHA']],
  ['topBottom', ['ABA', 'EFA', 'CDA', 'GHA']],
] as const)('a %s flip changes only the selection', (direction, expectedRows) => {
  expect(formatRows(flipRegion(chart, innerSelection, direction).chart)).toEqual(expectedRows);
});

test.each([
  ['leftRight', ['BAA', 'DCA', 'EFA', 'HGA']],
  ['topBottom', ['ABA', 'GHA', 'EFA', 'CDA']],
] as const)('a %s flip treats a selection that spans the edge as one motif', (direction, expectedRows) => {
  expect(formatRows(flipRegion(chart, wrappedSelection, direction).chart)).toEqual(expectedRows);
});

test('a partial flip leaves the overrides with their columns', () => {
  expect(flipRegion(chart, innerSelection, 'leftRight').chart.columnPalettes).toEqual({ 0: [2], 2: [3] });
});

test('a left-right flip of every row mirrors the overrides of the selected columns', () => {
  expect(flipRegion(chart, fullHeightSelection, 'leftRight').chart.columnPalettes).toEqual({
    1: [2],
    2: [3],
  });
});
