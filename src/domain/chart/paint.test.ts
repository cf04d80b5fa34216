import { createRegion } from '@dev/testing/canvasScenes';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';

import { paintRegions } from './paint';

const chart = createChartFromRows(['AAA', 'AAA', 'AAA']);

test('paintRegions recolors the cells of every region', () => {
  const edit = paintRegions(chart, [createRegion(0, 0, 1, 2), createRegion(1, 2, 2, 1)], 1);

  expect(formatRows(edit.chart)).toEqual(['BBA', 'AAB', 'AAB']);
});

test('paintRegions does not continue a region into the next row', () => {
  expect(formatRows(paintRegions(chart, [createRegion(0, 2, 1, 3)], 1).chart)).toEqual(['AAB', 'AAA', 'AAA']);
});

test('paintRegions reports only the painted rows as changed', () => {
  expect(paintRegions(chart, [createRegion(1, 0, 1, 1)], 1).changedRowRanges).toEqual([
    { startIndex: 1, endIndex: 2 },
  ]);
});
