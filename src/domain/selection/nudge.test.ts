import { getChangedRowRanges } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { canNudge, nudgeRegion, type NudgeDirection, type NudgeOptions } from './nudge';

const DEFAULT_OPTIONS: NudgeOptions = { step: 1, isWrapEnabled: false };
const SINGLE_COLUMN = ['A', 'B', 'C', 'D', 'E', 'F'];

function selectRows(rowIndex: number, rowCount: number): Selection {
  return { rowIndex, columnIndex: 0, rowCount, columnCount: 1 };
}

function nudgeRows(
  rows: string[],
  selection: Selection,
  direction: NudgeDirection,
  options: Partial<NudgeOptions> = {},
) {
  const chart = createChartFromRows(rows);
  const result = nudgeRegion(chart, selection, direction, { ...DEFAULT_OPTIONS, ...options });
  return result && { rows: formatRows(result.edit.chart), selection: result.selection };
}

test('a nudge up puts the displaced row below the selection', () => {
  expect(nudgeRows(SINGLE_COLUMN, selectRows(2, 3), 'up')).toEqual({
    rows: ['A', 'C', 'D', 'E', 'B', 'F'],
    selection: selectRows(1, 3),
  });
});

test('a nudge down puts the displaced row above the selection', () => {
  expect(nudgeRows(SINGLE_COLUMN, selectRows(2, 3), 'down')).toEqual({
    rows: ['A', 'B', 'F', 'C', 'D', 'E'],
    selection: selectRows(3, 3),
  });
});

test('a vertical nudge moves only the selected columns', () => {
  const selection = { rowIndex: 1, columnIndex: 1, rowCount: 1, columnCount: 1 };

  expect(nudgeRows(['AAA', 'BBB'], selection, 'up')?.rows).toEqual(['ABA', 'BAB']);
});

test.each([
  ['left', ['BCAD', 'ABCD'], 0],
  ['right', ['ADBC', 'ABCD'], 2],
] as const)('a nudge %s moves only the selected rows', (direction, expectedRows, columnIndex) => {
  const selection = { rowIndex: 0, columnIndex: 1, rowCount: 1, columnCount: 2 };

  expect(nudgeRows(['ABCD', 'ABCD'], selection, direction)).toEqual({
    rows: expectedRows,
    selection: { ...selection, columnIndex },
  });
});

test('a step of 2 keeps the displaced rows in order', () => {
  expect(nudgeRows(SINGLE_COLUMN, selectRows(3, 2), 'up', { step: 2 })).toEqual({
    rows: ['A', 'D', 'E', 'B', 'C', 'F'],
    selection: selectRows(1, 2),
  });
});

test('a nudge through the edge reports only the selected and displaced rows as changed', () => {
  const chart = createChartFromRows(SINGLE_COLUMN);

  const result = nudgeRegion(chart, selectRows(1, 2), 'up', { step: 2, isWrapEnabled: true });

  expect(result && getChangedRowRanges(result.edit)).toEqual([
    { startIndex: 0, endIndex: 3 },
    { startIndex: 5, endIndex: 6 },
  ]);
});

test('column overrides stay with their column through a sideways nudge', () => {
  const chart = createChartFromRows(['AB'], { columnPalettes: { 0: [2] } });

  const result = nudgeRegion(chart, selectRows(0, 1), 'right', DEFAULT_OPTIONS);

  expect(result?.edit.chart.columnPalettes).toEqual({ 0: [2] });
});

describe('with wrap off', () => {
  test.each(['up', 'down', 'left', 'right'] as const)('a nudge %s is refused at the edge', (direction) => {
    expect(nudgeRows(['A'], selectRows(0, 1), direction)).toBeNull();
  });

  test('a step is refused unless all of it fits', () => {
    expect(nudgeRows(SINGLE_COLUMN, selectRows(3, 1), 'up', { step: 4 })).toBeNull();
  });

  test.each(['up', 'down'] as const)('a selection that already wraps can move %s', (direction) => {
    expect(canNudge({ width: 1, height: 6 }, selectRows(5, 2), direction, DEFAULT_OPTIONS)).toBe(true);
  });
});

describe('with wrap on', () => {
  const options = { isWrapEnabled: true };

  test('a selection crosses the top edge', () => {
    expect(nudgeRows(SINGLE_COLUMN, selectRows(0, 2), 'up', options)).toEqual({
      rows: ['B', 'F', 'C', 'D', 'E', 'A'],
      selection: selectRows(5, 2),
    });
  });

  test('a selection crosses the bottom edge', () => {
    expect(nudgeRows(SINGLE_COLUMN, selectRows(4, 2), 'down', options)).toEqual({
      rows: ['F', 'B', 'C', 'D', 'A', 'E'],
      selection: selectRows(5, 2),
    });
  });

  test('a selection that has passed through the edge is in one part again', () => {
    expect(nudgeRows(SINGLE_COLUMN, selectRows(4, 2), 'down', { ...options, step: 2 })).toEqual({
      rows: ['E', 'F', 'C', 'D', 'A', 'B'],
      selection: selectRows(0, 2),
    });
  });

  test('a full-height selection rotates and stays selected', () => {
    expect(nudgeRows(SINGLE_COLUMN, selectRows(0, 6), 'up', options)).toEqual({
      rows: ['B', 'C', 'D', 'E', 'F', 'A'],
      selection: selectRows(0, 6),
    });
  });

  test('a full-width selection rotates and stays selected', () => {
    const selection = { rowIndex: 0, columnIndex: 0, rowCount: 1, columnCount: 4 };

    expect(nudgeRows(['ABCD', 'ABCD'], selection, 'right', options)).toEqual({
      rows: ['DABC', 'ABCD'],
      selection,
    });
  });

  test('a narrower selection still stops at the side', () => {
    expect(nudgeRows(['ABCD'], selectRows(0, 1), 'left', options)).toBeNull();
  });
});
