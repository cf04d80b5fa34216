import { formatWarpPlanInputs, warpPlanFormSchema } from './warpPlanForm';
import { convertWarpPlanInputs, DEFAULT_WARP_PLAN_INPUTS } from './warpPlanInputs';

const { finishedLength, loomWasteLength, takeUpPercent } = warpPlanFormSchema.shape;

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['12,', 12],
  [' 12 ', 12],
])('the form reads %j as %d', (text, expectedValue) => {
  expect(finishedLength.parse(text)).toBe(expectedValue);
});

test.each(['', ',', '1,2,3', '1.200,5', '1,200', '-3', '1e3', '12 cm', '0'])(
  'the form rejects a finished length of %j',
  (text) => {
    expect(finishedLength.safeParse(text).success).toBe(false);
  },
);

test('the form accepts zero loom waste', () => {
  expect(loomWasteLength.parse('0')).toBe(0);
});

test('the form rejects 100 percent take-up', () => {
  expect(takeUpPercent.safeParse('100').success).toBe(false);
});

test('converting to inches and back shows the original text', () => {
  const inchInputs = convertWarpPlanInputs(DEFAULT_WARP_PLAN_INPUTS.centimeter, 'inch');

  expect(formatWarpPlanInputs(convertWarpPlanInputs(inchInputs, 'centimeter'))).toEqual({
    finishedLength: '150',
    endsPerUnit: '19.7',
    rowsPerUnit: '5.7',
    takeUpPercent: '19',
    shrinkagePercent: '7',
    loomWasteLength: '25',
  });
});
