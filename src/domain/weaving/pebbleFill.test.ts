import type { Chart } from '@/domain/chart/chart';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import {
  fillPebbleRows,
  getRegionInsideBorders,
  setPebbleColor,
  suggestPebbleColors,
  type PebblePattern,
} from './pebbleFill';

const PATTERN: PebblePattern = { paletteIndices: [0, 1], phase: 'single', firstRowNumber: 1 };
const RED_ROWS = ['CCCC', 'CCCC', 'CCCC', 'CCCC'];

function fillChart(chart: Chart, pattern: Partial<PebblePattern> = {}): string[] {
  return formatRows(fillPebbleRows(chart, getRegionInsideBorders(chart), { ...PATTERN, ...pattern }).chart);
}

test('fillPebbleRows writes LDDL and DLLD on alternate rows of a 16-column band', () => {
  const chart = createChartFromRows(Array(4).fill('CCCCCCCCCCCCCCCC'));

  expect(fillChart(chart)).toEqual([
    'ABBAABBAABBAABBA',
    'CCCCCCCCCCCCCCCC',
    'BAABBAABBAABBAAB',
    'CCCCCCCCCCCCCCCC',
  ]);
});

test('fillPebbleRows starts with two light cells in the pair phase', () => {
  expect(fillChart(createChartFromRows(RED_ROWS), { phase: 'pair' })).toEqual([
    'AABB',
    'CCCC',
    'BBAA',
    'CCCC',
  ]);
});

test('fillPebbleRows continues the cycle before firstRowNumber', () => {
  const chart = createChartFromRows(RED_ROWS);

  expect(fillChart(chart, { firstRowNumber: 4 })).toEqual(['CCCC', 'BAAB', 'CCCC', 'ABBA']);
});

test('fillPebbleRows starts row A with the brighter color in either order', () => {
  expect(fillChart(createChartFromRows(['CCCC']), { paletteIndices: [1, 0] })).toEqual(['ABBA']);
});

test('fillPebbleRows counts from the bottom of a bottom-up chart', () => {
  const chart = createChartFromRows(RED_ROWS, { rowDirection: 'bottomUp' });

  expect(fillChart(chart)).toEqual(['CCCC', 'BAAB', 'CCCC', 'ABBA']);
});

test('fillPebbleRows fills a selection in step with the row numbers of the chart', () => {
  const selection = { rowIndex: 1, columnIndex: 1, rowCount: 2, columnCount: 3 };

  const { chart } = fillPebbleRows(createChartFromRows(RED_ROWS), selection, PATTERN);

  expect(formatRows(chart)).toEqual(['CCCC', 'CCCC', 'CBAA', 'CCCC']);
});

test('fillPebbleRows fills both parts of a wrapped selection', () => {
  const selection = { rowIndex: 2, columnIndex: 0, rowCount: 3, columnCount: 2 };

  const { chart } = fillPebbleRows(createChartFromRows(RED_ROWS), selection, PATTERN);

  expect(formatRows(chart)).toEqual(['ABCC', 'CCCC', 'BACC', 'CCCC']);
});

test('getRegionInsideBorders excludes painted edge columns and keeps blank ones', () => {
  const chart = createChartFromRows(['CDAAAAC', 'CDAAAAC']);

  expect(getRegionInsideBorders(chart)).toEqual({ rowIndex: 0, rowCount: 2, columnIndex: 2, columnCount: 4 });
});

test('getRegionInsideBorders excludes edge columns that overrides color', () => {
  const chart = createChartFromRows(['AAAAAA'], { columnPalettes: { 0: [2], 5: [2] } });

  expect(getRegionInsideBorders(chart)).toMatchObject({ columnIndex: 1, columnCount: 4 });
});

test('suggestPebbleColors pairs the color of a blank chart with the active color', () => {
  const chart = createChartFromRows(['AAAA']);

  expect(suggestPebbleColors(chart, getRegionInsideBorders(chart), 2)).toEqual([0, 2]);
});

test('suggestPebbleColors prefers the colors of an existing pattern', () => {
  const chart = createChartFromRows(['BD', 'DB']);

  expect(suggestPebbleColors(chart, getRegionInsideBorders(chart), 2)).toEqual([1, 3]);
});

test('suggestPebbleColors returns null for a palette of one color', () => {
  const chart = createChartFromRows(['AAAA'], { palette: [{ hex: '#FFFFFF' }] });

  expect(suggestPebbleColors(chart, getRegionInsideBorders(chart), 0)).toBeNull();
});

test('setPebbleColor replaces one color of the pair', () => {
  expect(setPebbleColor(PATTERN, 1, 3).paletteIndices).toEqual([0, 3]);
});

test('setPebbleColor exchanges the colors when given the other one', () => {
  expect(setPebbleColor(PATTERN, 0, 1).paletteIndices).toEqual([1, 0]);
});
