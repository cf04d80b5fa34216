import fc from 'fast-check';

import { createChartFromRows } from '@dev/testing/chartBuilders';

import { findVerticalRepeat } from './verticalRepeat';

test.each([
  ['a single row', ['AB'], 1],
  ['identical rows', ['AB', 'AB', 'AB'], 1],
  ['four repetitions of two rows', [...'ABABABAB'], 2],
  ['a section with a repeat of its own', [...'AABAAB'], 3],
  ['an incomplete last repetition', [...'ABCABCAB'], 3],
  ['a section that occurs less than twice', [...'ABCAB'], 5],
  ['a last row that breaks the repeat in its last cell', ['AB', 'BA', 'AB', 'BA', 'AB', 'BB'], 6],
])('findVerticalRepeat of %s', (_description, rows, expectedRowCount) => {
  expect(findVerticalRepeat(createChartFromRows(rows))).toBe(expectedRowCount);
});

test('repeating the section reproduces every row', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('A', 'B'), { minLength: 1, maxLength: 12 }), (rows) => {
      const rowCount = findVerticalRepeat(createChartFromRows(rows));

      expect(rows.map((_, rowIndex) => rows[rowIndex % rowCount])).toEqual(rows);
    }),
  );
});
