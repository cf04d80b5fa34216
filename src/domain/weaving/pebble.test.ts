import type { Chart } from '@/domain/chart/chart';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { getPebbleRowKind } from './pebble';

function getRowKinds(rows: string[], overrides: Partial<Chart> = {}) {
  const chart = createChartFromRows(rows, { weaveType: 'pebble', ...overrides });
  return rows.map((_, rowIndex) => getPebbleRowKind(chart, rowIndex));
}

test('getPebbleRowKind recognizes the four-row cycle of a 16-column band', () => {
  const rows = ['ABBAABBAABBAABBA', 'BBBBAABBBBAABBBB', 'BAABBAABBAABBAAB', 'BBAABBBBBBBBAABB'];

  expect(getRowKinds(rows)).toEqual(['A', null, 'B', null]);
});

test('getPebbleRowKind recognizes rows that start with a pair', () => {
  expect(getRowKinds(['AABBAA', 'BBAABB'])).toEqual(['A', 'B']);
});

test('getPebbleRowKind takes the light color from brightness, not from palette order', () => {
  const palette = [{ hex: '#16425B' }, { hex: '#F1E9D2' }];

  expect(getRowKinds(['BAAB', 'ABBA'], { palette })).toEqual(['A', 'B']);
});

test('getPebbleRowKind skips border columns', () => {
  expect(getRowKinds(['CABBAC', 'CBAABC'])).toEqual(['A', 'B']);
});

test('getPebbleRowKind accepts a different dark color in each column', () => {
  expect(getRowKinds(['ABBAAEEA', 'BAABEAAE'])).toEqual(['A', 'B']);
});

test('getPebbleRowKind requires a match on both sides of a center stripe', () => {
  expect(getRowKinds(['ABBACABBA', 'BAABCBAAB', 'ABBACAAAA'])).toEqual(['A', 'B', null]);
});

test('getPebbleRowKind returns null for a blank chart', () => {
  expect(getRowKinds(['AAAA', 'AAAA'])).toEqual([null, null]);
});

test('getPebbleRowKind returns null for another weave type', () => {
  expect(getRowKinds(['ABBA', 'BAAB'], { weaveType: 'pickup' })).toEqual([null, null]);
});
