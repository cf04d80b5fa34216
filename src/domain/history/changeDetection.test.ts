import type { Chart } from '@/domain/chart/chart';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { getRedrawRowRanges, hasChanges } from './changeDetection';

const WHITE = { hex: '#FFFFFF' };

function createTestChart(overrides: Partial<Chart> = {}): Chart {
  return createChartFromRows(['AB', 'BA'], {
    palette: [WHITE, { hex: '#000000' }],
    columnPalettes: { 0: [1] },
    guides: { enabled: true, spacing: 5, offset: 0 },
    ...overrides,
  });
}

describe('hasChanges', () => {
  test('is false for an equal copy', () => {
    expect(hasChanges(createTestChart(), { chart: createTestChart() })).toBe(false);
  });

  test('treats a null override and a missing one as equal', () => {
    const edit = { chart: createTestChart({ columnPalettes: { 0: [1, null] } }) };

    expect(hasChanges(createTestChart(), edit)).toBe(false);
  });

  test.each<[string, Partial<Chart>]>([
    ['the last cell', { cells: Uint8Array.of(0, 1, 1, 1) }],
    ['a hex value', { palette: [WHITE, { hex: '#000001' }] }],
    ['a yarn name', { palette: [WHITE, { hex: '#000000', yarnName: 'Ink' }] }],
    ['an added override', { columnPalettes: { 0: [1], 1: [1] } }],
    ['a removed override', { columnPalettes: {} }],
    ['the guideline offset', { guides: { enabled: true, spacing: 5, offset: 1 } }],
  ])('detects a difference in %s', (_, overrides) => {
    expect(hasChanges(createTestChart(), { chart: createTestChart(overrides) })).toBe(true);
  });
});

test('getRedrawRowRanges ignores changedRowRanges when the overrides change too', () => {
  const edit = {
    chart: createTestChart({ columnPalettes: {} }),
    changedRowRanges: [{ startIndex: 0, endIndex: 1 }],
  };

  expect(getRedrawRowRanges(createTestChart(), edit)).toBeNull();
});
