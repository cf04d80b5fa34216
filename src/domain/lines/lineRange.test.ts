import { createChart, type Chart } from '@/domain/chart/chart';

import {
  findExcludedRowRange,
  getDefaultLineRange,
  getLineIndexRange,
  getLineNumberRange,
  parseLineRange,
} from './lineRange';

const topDownChart = createChart({ width: 6, height: 10 }, 'pickup');
const bottomUpChart: Chart = { ...topDownChart, rowDirection: 'bottomUp' };

test.each([
  ['row', { startIndex: 7, endIndex: 9 }],
  ['column', { startIndex: 1, endIndex: 3 }],
] as const)('%s numbers 2 to 3 of a bottomUp chart convert to indices and back', (axis, range) => {
  expect(getLineIndexRange(bottomUpChart, axis, { firstNumber: 2, lastNumber: 3 })).toEqual(range);
  expect(getLineNumberRange(bottomUpChart, axis, range)).toEqual({ firstNumber: 2, lastNumber: 3 });
});

test('getDefaultLineRange returns row number 1 without a selection', () => {
  expect(getDefaultLineRange(bottomUpChart, 'row', null)).toEqual({ startIndex: 9, endIndex: 10 });
});

test('getDefaultLineRange returns the selected columns', () => {
  const selection = { rowIndex: 0, rowCount: 1, columnIndex: 2, columnCount: 3 };

  expect(getDefaultLineRange(topDownChart, 'column', selection)).toEqual({ startIndex: 2, endIndex: 5 });
});

test('getDefaultLineRange ends a wrapped selection at the bottom edge', () => {
  const selection = { rowIndex: 8, rowCount: 4, columnIndex: 0, columnCount: 6 };

  expect(getDefaultLineRange(topDownChart, 'row', selection)).toEqual({ startIndex: 8, endIndex: 10 });
});

test('getDefaultLineRange returns the top part of a wrapped selection if it is larger', () => {
  const selection = { rowIndex: 9, rowCount: 3, columnIndex: 0, columnCount: 6 };

  expect(getDefaultLineRange(topDownChart, 'row', selection)).toEqual({ startIndex: 0, endIndex: 2 });
});

test.each([
  ['one part', { startIndex: 0, endIndex: 2 }, { startIndex: 9, endIndex: 10 }],
  ['both parts', { startIndex: 0, endIndex: 10 }, null],
  ['neither part', { startIndex: 2, endIndex: 9 }, null],
])('findExcludedRowRange handles a range that overlaps %s of a selection', (_, rowRange, expectedRange) => {
  const selection = { rowIndex: 9, rowCount: 3, columnIndex: 0, columnCount: 6 };

  expect(findExcludedRowRange(topDownChart, selection, rowRange)).toEqual(expectedRange);
});

test.each([
  [0, 1],
  [1, 11],
  [3, 2],
  [NaN, 2],
])('parseLineRange rejects row numbers %d to %d', (firstNumber, lastNumber) => {
  expect(parseLineRange(topDownChart, 'row', { firstNumber, lastNumber })).toBeNull();
});
