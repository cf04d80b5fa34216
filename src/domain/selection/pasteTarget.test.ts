import { countClippedCells, getInitialPastePosition } from './pasteTarget';

const size = { width: 6, height: 6 };

test('countClippedCells counts the cells past both edges once', () => {
  const source = { rowIndex: 0, columnIndex: 0, rowCount: 3, columnCount: 3 };

  expect(countClippedCells(size, source, { rowIndex: 4, columnIndex: 5 })).toBe(7);
});

test.each([
  ['below its source', { rowIndex: 2, columnIndex: 2, rowCount: 2, columnCount: 2 }, [4, 2]],
  ['above a source on the bottom edge', { rowIndex: 4, columnIndex: 2, rowCount: 2, columnCount: 2 }, [2, 2]],
  ['beside a full-height source', { rowIndex: 0, columnIndex: 1, rowCount: 6, columnCount: 2 }, [0, 3]],
  [
    'over a source with no room beside it',
    { rowIndex: 1, columnIndex: 1, rowCount: 4, columnCount: 4 },
    [1, 1],
  ],
  [
    'inside the chart for a wrapped source',
    { rowIndex: 3, columnIndex: 0, rowCount: 5, columnCount: 6 },
    [1, 0],
  ],
])('a copy starts %s', (_, source, [rowIndex, columnIndex]) => {
  expect(getInitialPastePosition(size, source)).toEqual({ rowIndex, columnIndex });
});
