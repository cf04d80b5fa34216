import fc from 'fast-check';
import { ZodError } from 'zod';

import type { RowNumbering } from '@/domain/chart/rowNumbers';

import { getDisplayedRepeatCount } from './repeat';
import { moveToRowNumber, resetPosition, stepPosition } from './rowNavigation';

const TOP_DOWN: RowNumbering = { height: 12, rowDirection: 'topDown' };
const BOTTOM_UP: RowNumbering = { height: 12, rowDirection: 'bottomUp' };
const NO_REPEAT = { repeatStart: null, repeatEnd: null, repeatCount: 0 };
const REPEAT = { repeatStart: 7, repeatEnd: 9, repeatCount: 2 };

describe('stepPosition', () => {
  test.each([
    { numbering: TOP_DOWN, direction: 'next', expectedRow: 5 },
    { numbering: TOP_DOWN, direction: 'previous', expectedRow: 3 },
    { numbering: BOTTOM_UP, direction: 'next', expectedRow: 3 },
    { numbering: BOTTOM_UP, direction: 'previous', expectedRow: 5 },
  ] as const)(
    '$direction moves from row index 4 to $expectedRow in a $numbering.rowDirection chart',
    ({ numbering, direction, expectedRow }) => {
      expect(stepPosition({ ...NO_REPEAT, currentRow: 4 }, numbering, direction)).toEqual({
        position: { ...NO_REPEAT, currentRow: expectedRow },
        outcome: 'moved',
      });
    },
  );

  test.each([
    { numbering: TOP_DOWN, direction: 'next', currentRow: 11, outcome: 'endOfChart' },
    { numbering: TOP_DOWN, direction: 'previous', currentRow: 0, outcome: 'startOfChart' },
    { numbering: BOTTOM_UP, direction: 'next', currentRow: 0, outcome: 'endOfChart' },
    { numbering: BOTTOM_UP, direction: 'previous', currentRow: 11, outcome: 'startOfChart' },
  ] as const)(
    '$direction stays at the $outcome of a $numbering.rowDirection chart',
    ({ numbering, direction, currentRow, outcome }) => {
      const position = { ...NO_REPEAT, currentRow };

      expect(stepPosition(position, numbering, direction)).toEqual({ position, outcome });
    },
  );

  test.each([
    { numbering: TOP_DOWN, direction: 'next', currentRow: 9, expectedRow: 7, expectedCount: 3 },
    { numbering: TOP_DOWN, direction: 'previous', currentRow: 7, expectedRow: 9, expectedCount: 1 },
    { numbering: BOTTOM_UP, direction: 'next', currentRow: 7, expectedRow: 9, expectedCount: 3 },
    { numbering: BOTTOM_UP, direction: 'previous', currentRow: 9, expectedRow: 7, expectedCount: 1 },
  ] as const)(
    '$direction wraps the repeat of a $numbering.rowDirection chart and sets the count to $expectedCount',
    ({ numbering, direction, currentRow, expectedRow, expectedCount }) => {
      expect(stepPosition({ ...REPEAT, currentRow }, numbering, direction)).toEqual({
        position: { ...REPEAT, currentRow: expectedRow, repeatCount: expectedCount },
        outcome: 'wrapped',
      });
    },
  );

  test('next in a one-row repeat counts a repeat and keeps the row', () => {
    const position = { currentRow: 3, repeatStart: 3, repeatEnd: 3, repeatCount: 0 };

    expect(stepPosition(position, TOP_DOWN, 'next').position).toEqual({ ...position, repeatCount: 1 });
  });

  test('previous from the start of the first pass displays zero repeats', () => {
    const { position } = stepPosition({ ...REPEAT, currentRow: 7, repeatCount: 0 }, TOP_DOWN, 'previous');

    expect(getDisplayedRepeatCount(position)).toBe(0);
  });

  test('next reverses previous anywhere in a repeat, the first pass included', () => {
    const positionArbitrary = fc
      .record({ currentRow: fc.integer({ min: 7, max: 9 }), repeatCount: fc.nat(2) })
      .map((fields) => ({ ...REPEAT, ...fields }));

    fc.assert(
      fc.property(positionArbitrary, fc.constantFrom(TOP_DOWN, BOTTOM_UP), (position, numbering) => {
        const previousPosition = stepPosition(position, numbering, 'previous').position;

        expect(stepPosition(previousPosition, numbering, 'next').position).toEqual(position);
      }),
    );
  });
});

describe('moveToRowNumber', () => {
  test('keeps a repeat that contains the row', () => {
    expect(moveToRowNumber({ ...REPEAT, currentRow: 7 }, TOP_DOWN, 10)).toEqual({ ...REPEAT, currentRow: 9 });
  });

  test('removes a repeat that excludes the row', () => {
    expect(moveToRowNumber({ ...REPEAT, currentRow: 7 }, TOP_DOWN, 11)).toEqual({
      ...NO_REPEAT,
      currentRow: 10,
    });
  });

  test('counts from the bottom of a bottomUp chart', () => {
    expect(moveToRowNumber({ ...NO_REPEAT, currentRow: 0 }, BOTTOM_UP, 2).currentRow).toBe(10);
  });

  test.each([0, 13, 1.5, NaN])('rejects row number %d', (rowNumber) => {
    expect(() => moveToRowNumber({ ...NO_REPEAT, currentRow: 0 }, TOP_DOWN, rowNumber)).toThrow(ZodError);
  });
});

describe('resetPosition', () => {
  test('moves to row number 1', () => {
    expect(resetPosition({ ...NO_REPEAT, currentRow: 4 }, BOTTOM_UP).currentRow).toBe(11);
  });

  test('moves to the start of the repeat with a count of zero', () => {
    expect(resetPosition({ ...REPEAT, currentRow: 9 }, TOP_DOWN)).toEqual({
      ...REPEAT,
      currentRow: 7,
      repeatCount: 0,
    });
  });
});
