import { clampSelection, createLineSelection, getSelectionRowRanges } from './selection';

const size = { width: 4, height: 6 };

describe('getSelectionRowRanges', () => {
  test('returns one range for a selection that ends on the last row', () => {
    const selection = { rowIndex: 4, columnIndex: 0, rowCount: 2, columnCount: 1 };

    expect(getSelectionRowRanges(selection, 6)).toEqual([{ startIndex: 4, endIndex: 6 }]);
  });

  test('returns the bottom part and then the top part of a wrapped selection', () => {
    const selection = { rowIndex: 5, columnIndex: 0, rowCount: 3, columnCount: 1 };

    expect(getSelectionRowRanges(selection, 6)).toEqual([
      { startIndex: 5, endIndex: 6 },
      { startIndex: 0, endIndex: 2 },
    ]);
  });
});

test.each([
  ['row', { rowIndex: 1, columnIndex: 0, rowCount: 2, columnCount: 4 }],
  ['column', { rowIndex: 0, columnIndex: 1, rowCount: 6, columnCount: 2 }],
] as const)('createLineSelection covers each whole %s', (axis, expectedSelection) => {
  expect(createLineSelection(size, axis, { startIndex: 1, endIndex: 3 })).toEqual(expectedSelection);
});

describe('clampSelection', () => {
  const selection = { rowIndex: 3, columnIndex: 1, rowCount: 3, columnCount: 3 };
  const wrappedSelection = { ...selection, rowIndex: 5 };

  test('removes the rows and columns that no longer exist', () => {
    expect(clampSelection(selection, size, { width: 3, height: 4 })).toEqual({
      rowIndex: 3,
      columnIndex: 1,
      rowCount: 1,
      columnCount: 2,
    });
  });

  test('returns null when no selected cell remains', () => {
    expect(clampSelection(selection, size, { width: 4, height: 3 })).toBeNull();
  });

  test('keeps a wrapped selection when the size is unchanged', () => {
    expect(clampSelection(wrappedSelection, size, size)).toBe(wrappedSelection);
  });

  test('does not extend a wrapped selection into appended rows', () => {
    expect(clampSelection(wrappedSelection, size, { width: 4, height: 12 })).toMatchObject({
      rowIndex: 5,
      rowCount: 1,
    });
  });
});
