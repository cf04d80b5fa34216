import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { fillRegion } from './fill';

const chart = createChartFromRows(['AAA', 'AAA', 'AAA', 'AAA']);

test('fillRegion recolors only the region', () => {
  const edit = fillRegion(chart, { rowIndex: 1, columnIndex: 1, rowCount: 2, columnCount: 2 }, 2);

  expect(formatRows(edit.chart)).toEqual(['AAA', 'ACC', 'ACC', 'AAA']);
});

test('fillRegion fills both parts of a selection that spans the edge', () => {
  const edit = fillRegion(chart, { rowIndex: 3, columnIndex: 0, rowCount: 2, columnCount: 2 }, 1);

  expect(formatRows(edit.chart)).toEqual(['BBA', 'AAA', 'AAA', 'BBA']);
});
