import { DEFAULT_WARP_PLAN_INPUTS } from '@/domain/weaving/warpPlanInputs';
import { i18n } from '@/i18n';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { describeWarpPlan } from './describeWarpPlan';

const { centimeter: METRIC_INPUTS, inch: INCH_INPUTS } = DEFAULT_WARP_PLAN_INPUTS;
const INKLE_CHART = createChartFromRows(['A'.repeat(42)], { weaveType: 'inkle' });

test('the results are rounded for display', () => {
  expect(describeWarpPlan(i18n.t, INKLE_CHART, METRIC_INPUTS).results).toEqual([
    { label: 'Band width', value: '2.13 cm' },
    { label: 'Warp length', value: '224.2 cm' },
    { label: 'Rows', value: '919' },
    { label: 'Chart repeats', value: '919' },
  ]);
});

test.each([
  { inputs: METRIC_INPUTS, expectedLength: '94.2 m' },
  { inputs: INCH_INPUTS, expectedLength: '104.6 yd' },
])('the yarn for 42 default ends is rounded up to $expectedLength', ({ inputs, expectedLength }) => {
  expect(describeWarpPlan(i18n.t, INKLE_CHART, inputs).yarns[0].length).toBe(expectedLength);
});

test('floating-point error does not round an exact warp length up', () => {
  const inputs = {
    ...INCH_INPUTS,
    finishedLength: 21,
    shrinkagePercent: 30,
    takeUpPercent: 0,
    loomWasteLength: 0,
  };

  expect(describeWarpPlan(i18n.t, INKLE_CHART, inputs).results).toContainEqual({
    label: 'Warp length',
    value: '30 in',
  });
});

test('a column with three colors adds a warning', () => {
  const chart = createChartFromRows(['AA', 'AB', 'AC']);

  expect(describeWarpPlan(i18n.t, chart, METRIC_INPUTS).warning).toBe(
    'Column 2 shows more than two colors. The plan uses its two main ones.',
  );
});

test('the assumptions say that inkle with pick-up is planned as warp floats', () => {
  const chart = createChartFromRows(['A', 'B'], { weaveType: 'inkle' });

  expect(describeWarpPlan(i18n.t, chart, METRIC_INPUTS).assumptions[0]).toContain('treated as warp floats');
});

test('a yarn name with translation syntax stays as typed in the assumptions', () => {
  const palette = [{ hex: '#FFFFFF' }, { hex: '#000000', yarnName: '$t(common.add) {{colors}} $&' }];
  const chart = createChartFromRows(['A', 'B'], { weaveType: 'supplementaryWeft', palette });

  expect(describeWarpPlan(i18n.t, chart, METRIC_INPUTS).assumptions).toContain(
    'You also need pattern weft in $t(common.add) {{colors}} $&.',
  );
});
