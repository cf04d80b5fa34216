import { ZodError } from 'zod';

import type { RowNumbering } from '@/domain/chart/rowNumbers';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { applyRepeat, cropToRepeat, getRepeatRange, suggestRepeatRange } from './repeat';

const TOP_DOWN: RowNumbering = { height: 12, rowDirection: 'topDown' };
const BOTTOM_UP: RowNumbering = { height: 12, rowDirection: 'bottomUp' };
const POSITION = { currentRow: 8, repeatStart: null, repeatEnd: null, repeatCount: 0 };

test('applyRepeat keeps a current row that is inside the range', () => {
  expect(applyRepeat(POSITION, TOP_DOWN, { firstNumber: 8, lastNumber: 10 })).toEqual({
    currentRow: 8,
    repeatStart: 7,
    repeatEnd: 9,
    repeatCount: 0,
  });
});

test('applyRepeat moves an excluded current row to the first row of the range', () => {
  expect(applyRepeat(POSITION, TOP_DOWN, { firstNumber: 2, lastNumber: 4 }).currentRow).toBe(1);
});

test('applyRepeat starts at the bottommost row of the range in a bottomUp chart', () => {
  expect(applyRepeat(POSITION, BOTTOM_UP, { firstNumber: 8, lastNumber: 10 })).toEqual({
    currentRow: 4,
    repeatStart: 2,
    repeatEnd: 4,
    repeatCount: 0,
  });
});

test.each([
  { firstNumber: 5, lastNumber: 4 },
  { firstNumber: 0, lastNumber: 4 },
  { firstNumber: 5, lastNumber: 13 },
])('applyRepeat rejects rows $firstNumber to $lastNumber of 12', (range) => {
  expect(() => applyRepeat(POSITION, TOP_DOWN, range)).toThrow(ZodError);
});

test('getRepeatRange returns ascending row numbers for a bottomUp chart', () => {
  const position = { currentRow: 4, repeatStart: 2, repeatEnd: 4, repeatCount: 0 };

  expect(getRepeatRange(position, BOTTOM_UP)).toEqual({ firstNumber: 8, lastNumber: 10 });
});

test.each([
  { rowNumber: 1, firstNumber: 1, lastNumber: 16 },
  { rowNumber: 16, firstNumber: 1, lastNumber: 16 },
  { rowNumber: 17, firstNumber: 17, lastNumber: 32 },
  { rowNumber: 35, firstNumber: 25, lastNumber: 40 },
])(
  'suggestRepeatRange offers rows $firstNumber to $lastNumber at row $rowNumber of 40',
  ({ rowNumber, firstNumber, lastNumber }) => {
    expect(suggestRepeatRange(40, 16, rowNumber)).toEqual({ firstNumber, lastNumber });
  },
);

test('cropToRepeat counts row numbers from the bottom of a bottomUp chart', () => {
  const chart = createChartFromRows(['A', 'B', 'C', 'D'], { rowDirection: 'bottomUp' });

  expect(formatRows(cropToRepeat(chart, { firstNumber: 1, lastNumber: 2 }))).toEqual(['C', 'D']);
});
