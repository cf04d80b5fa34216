import type { Chart, WeaveType } from '@/domain/chart/chart';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { getWeftColors } from './warpEnds';
import { calculateWarpPlan } from './warpPlan';
import { convertWarpPlanInputs, type WarpPlanInputs } from './warpPlanInputs';

const INPUTS: WarpPlanInputs = {
  unit: 'inch',
  finishedLength: 30,
  endsPerUnit: 4,
  rowsPerUnit: 10,
  takeUpPercent: 20,
  shrinkagePercent: 25,
  loomWasteLength: 10,
};

const PICKUP_CHART = createChartFromRows(['CAB', 'CBA', 'CAB', 'CBA']);

function getWarpEnds(chart: Chart, endsPerColumn?: number): readonly number[] {
  return calculateWarpPlan(chart, { ...INPUTS, endsPerColumn }).warpEnds;
}

describe('published case: degarmo.net/inkle/notes/designs.html', () => {
  const HEDDLED_ENDS = 'WWWWWWBBBWWWBBBWWWBBBWWWWWW';
  const OPEN_ENDS = 'WWWBBBWWWBBBWWWBBBWWWBBBWWW';
  const row = 'AAAAAAABABABBABABAABABABBABABAABABABBABABAABABABAAAAAA';
  const chart = createChartFromRows([row, row], { weaveType: 'inkle' });

  test('the warping order alternates the published heddled and open rows', () => {
    const letters = getWarpEnds(chart).map((paletteIndex) => 'WB'[paletteIndex]);

    expect(letters.filter((_, endIndex) => endIndex % 2 === 0).join('')).toBe(HEDDLED_ENDS);
    expect(letters.filter((_, endIndex) => endIndex % 2 === 1).join('')).toBe(OPEN_ENDS);
  });

  test('the band has 54 ends and 27 heddles', () => {
    const { warpEnds, heddleCount } = calculateWarpPlan(chart, INPUTS);

    expect(warpEnds).toHaveLength(54);
    expect(heddleCount).toBe(27);
  });

  test('the band has 33 W ends and 21 B ends', () => {
    expect(calculateWarpPlan(chart, INPUTS).yarns).toMatchObject([
      { paletteIndex: 0, warpEndCount: 33 },
      { paletteIndex: 1, warpEndCount: 21 },
    ]);
  });
});

describe('published case: cnch.org/?p=13821', () => {
  test.each([
    { finishedLength: 9.6, expectedLength: 12 },
    { finishedLength: 10, expectedLength: 12.5 },
  ])(
    'finishing at $finishedLength in with 20 percent shrinkage takes $expectedLength in of weaving',
    ({ finishedLength, expectedLength }) => {
      const plan = calculateWarpPlan(PICKUP_CHART, { ...INPUTS, finishedLength, shrinkagePercent: 20 });

      expect(plan.wovenLength).toBeCloseTo(expectedLength, 10);
    },
  );
});

test('calculateWarpPlan derives every figure from the inputs', () => {
  expect(calculateWarpPlan(PICKUP_CHART, INPUTS)).toEqual({
    warpEnds: [2, 2, 0, 1, 0, 1],
    heddleCount: 3,
    bandWidth: 1.5,
    wovenLength: 40,
    warpLength: 60,
    rowCount: 400,
    repeatCount: 100,
    yarns: [
      { paletteIndex: 0, warpEndCount: 2, yarnLength: 120 },
      { paletteIndex: 1, warpEndCount: 2, yarnLength: 120 },
      { paletteIndex: 2, warpEndCount: 2, yarnLength: 120 },
    ],
  });
});

test('an odd number of inkle ends starts and ends with a heddle', () => {
  const chart = createChartFromRows(['ABABA'], { weaveType: 'inkle' });

  expect(calculateWarpPlan(chart, INPUTS).heddleCount).toBe(3);
});

test.each<[WeaveType, number[]]>([
  ['pickup', [2, 2, 0, 1]],
  ['pebble', [2, 2, 0, 1]],
  ['warpFloat', [2, 2, 0, 1]],
  ['inkle', [2, 2, 0, 1]],
  ['doubleWeave', [2, 2, 2, 2, 0, 1, 0, 1]],
  ['supplementaryWeft', [2, 2, 0, 0]],
])('the plan threads a border and a two-color column of %s as %j', (weaveType, expectedEnds) => {
  expect(getWarpEnds(createChartFromRows(['CB', 'CB', 'CA'], { weaveType }))).toEqual(expectedEnds);
});

test('the plan uses the two most frequent colors of a column with three', () => {
  expect(getWarpEnds(createChartFromRows(['A', 'B', 'B', 'C', 'C']))).toEqual([2, 1]);
});

test('the plan follows column overrides', () => {
  const chart = createChartFromRows(['AA', 'BB'], { columnPalettes: { 1: [null, 2] } });

  expect(getWarpEnds(chart)).toEqual([0, 1, 0, 2]);
});

test('endsPerColumn replaces the number of the weave structure', () => {
  expect(getWarpEnds(createChartFromRows(['A', 'B'], { weaveType: 'warpFloat' }), 3)).toEqual([0, 1, 0]);
});

test('a dark ground takes two of three ends per column', () => {
  const palette = [{ hex: '#000000' }, { hex: '#FFFFFF' }];

  expect(getWarpEnds(createChartFromRows(['A', 'B'], { weaveType: 'warpFloat', palette }), 3)).toEqual([
    0, 1, 0,
  ]);
});

test('plain inkle ignores a stored endsPerColumn', () => {
  expect(getWarpEnds(createChartFromRows(['AB'], { weaveType: 'inkle' }), 3)).toEqual([0, 1]);
});

test('getWeftColors excludes the ground and the borders', () => {
  const chart = createChartFromRows(['CAD', 'CBA'], { weaveType: 'supplementaryWeft' });

  expect(getWeftColors(chart)).toEqual([1, 3]);
});

test('convertWarpPlanInputs multiplies lengths and divides densities', () => {
  expect(convertWarpPlanInputs(INPUTS, 'centimeter')).toEqual({
    unit: 'centimeter',
    finishedLength: expect.closeTo(76.2),
    endsPerUnit: expect.closeTo(1.575),
    rowsPerUnit: expect.closeTo(3.937),
    takeUpPercent: 20,
    shrinkagePercent: 25,
    loomWasteLength: expect.closeTo(25.4),
  });
});
