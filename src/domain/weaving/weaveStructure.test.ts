import { createChartFromRows } from '@dev/testing/chartBuilders';

import { getColumnColors, getEffectiveWeaveType } from './weaveStructure';

test('getColumnColors lists the most frequent color of a column first', () => {
  const chart = createChartFromRows(['AA', 'CA', 'CA']);

  expect(getColumnColors(chart)).toEqual([[2, 0], [0]]);
});

test('getColumnColors applies column overrides', () => {
  const chart = createChartFromRows(['AA', 'BB'], { columnPalettes: { 1: [1] } });

  expect(getColumnColors(chart)).toEqual([[0, 1], [1]]);
});

test('getColumnColors counts palette entries with the same hex as one color', () => {
  const chart = createChartFromRows(['A', 'B'], { palette: [{ hex: '#112233' }, { hex: '#112233' }] });

  expect(getColumnColors(chart)).toEqual([[0]]);
});

test('getEffectiveWeaveType keeps inkle when every column has one color', () => {
  const chart = createChartFromRows(['AB', 'AB'], { weaveType: 'inkle' });

  expect(getEffectiveWeaveType(chart)).toBe('inkle');
});

test('getEffectiveWeaveType returns warpFloat for inkle with two colors in a column', () => {
  const chart = createChartFromRows(['AB', 'AA'], { weaveType: 'inkle' });

  expect(getEffectiveWeaveType(chart)).toBe('warpFloat');
});
