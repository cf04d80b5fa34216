import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { copyMotif, pasteMotif } from './motif';

const chart = createChartFromRows(['BCAA', 'DEAA', 'AAAA', 'FGAA']);
const motif = copyMotif(chart, { rowIndex: 0, columnIndex: 0, rowCount: 2, columnCount: 2 });

test('a paste leaves its source unchanged', () => {
  const edit = pasteMotif(chart, motif, { rowIndex: 2, columnIndex: 2 });

  expect(formatRows(edit.chart)).toEqual(['BCAA', 'DEAA', 'AABC', 'FGDE']);
});

test('a paste that overlaps its source writes the original cells', () => {
  const edit = pasteMotif(chart, motif, { rowIndex: 1, columnIndex: 1 });

  expect(formatRows(edit.chart)).toEqual(['BCAA', 'DBCA', 'ADEA', 'FGAA']);
});

test('a paste is clipped at the bottom and right edges', () => {
  const edit = pasteMotif(chart, motif, { rowIndex: 3, columnIndex: 3 });

  expect(formatRows(edit.chart)).toEqual(['BCAA', 'DEAA', 'AAAA', 'FGAB']);
});

test('a paste is clipped at the top and left edges', () => {
  const edit = pasteMotif(chart, motif, { rowIndex: -1, columnIndex: -1 });

  expect(formatRows(edit.chart)).toEqual(['ECAA', 'DEAA', 'AAAA', 'FGAA']);
});

test('a paste entirely outside the chart changes nothing', () => {
  expect(pasteMotif(chart, motif, { rowIndex: 4, columnIndex: 0 }).chart).toBe(chart);
});

test('a selection that spans the edge is pasted in one part', () => {
  const wrappedMotif = copyMotif(chart, { rowIndex: 3, columnIndex: 0, rowCount: 2, columnCount: 2 });

  const edit = pasteMotif(chart, wrappedMotif, { rowIndex: 1, columnIndex: 2 });

  expect(formatRows(edit.chart)).toEqual(['BCAA', 'DEFG', 'AABC', 'FGAA']);
});
