import { ChartSizeError, createChart } from '@/domain/chart/chart';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { mirrorAndExtend } from './mirrorExtend';

test.each([
  ['right', false, ['ABCCBA', 'BCDDCB']],
  ['right', true, ['ABCBA', 'BCDCB']],
  ['below', false, ['ABC', 'BCD', 'BCD', 'ABC']],
  ['below', true, ['ABC', 'BCD', 'ABC']],
] as const)('mirrorAndExtend appends on side %s with hasSharedCenter %s', (side, hasSharedCenter, rows) => {
  const edit = mirrorAndExtend(createChartFromRows(['ABC', 'BCD']), { side, hasSharedCenter });

  expect(formatRows(edit.chart)).toEqual(rows);
});

test('mirrorAndExtend reflects the column overrides', () => {
  const chart = createChartFromRows(['AAA'], { columnPalettes: { 0: [1], 2: [3] } });

  const edit = mirrorAndExtend(chart, { side: 'right', hasSharedCenter: true });

  expect(edit.chart.columnPalettes).toEqual({ 0: [1], 2: [3], 4: [1] });
});

test('mirrorAndExtend reports the appended rows as a row splice', () => {
  const edit = mirrorAndExtend(createChartFromRows(['A', 'B', 'C']), {
    side: 'below',
    hasSharedCenter: true,
  });

  expect(edit.rowSplice).toEqual({ startIndex: 3, deletedCount: 0, insertedCount: 2 });
});

test.each(['right', 'below'] as const)('mirrorAndExtend adds nothing %s a single shared line', (side) => {
  const edit = mirrorAndExtend(createChartFromRows(['B']), { side, hasSharedCenter: true });

  expect(formatRows(edit.chart)).toEqual(['B']);
});

test.each([
  ['right', { width: 401, height: 1001 }],
  ['below', { width: 201, height: 2001 }],
] as const)('mirrorAndExtend refuses side %s past the size limit', (side, size) => {
  const chart = createChart({ width: 201, height: 1001 }, 'pickup');

  expect(() => mirrorAndExtend(chart, { side, hasSharedCenter: true })).toThrow(new ChartSizeError(size));
});
