import { z } from 'zod';

/** Lengths are in `unit`; `endsPerUnit` and `rowsPerUnit` are per one `unit`. */
export const warpPlanInputsSchema = z.object({
  unit: z.enum(['centimeter', 'inch']),
  finishedLength: z.number().positive(),
  endsPerUnit: z.number().positive(),
  rowsPerUnit: z.number().positive(),
  takeUpPercent: z.number().min(0).max(90),
  shrinkagePercent: z.number().min(0).max(90),
  loomWasteLength: z.number().min(0),
});

export type WarpPlanInputs = z.infer<typeof warpPlanInputsSchema>;

export type LengthUnit = WarpPlanInputs['unit'];

export type WarpPlanField = Exclude<keyof WarpPlanInputs, 'unit'>;

const CENTIMETERS_PER_INCH = 2.54;

/** The values of published bands, rounded separately for each unit. */
export const DEFAULT_WARP_PLAN_INPUTS: Readonly<Record<LengthUnit, WarpPlanInputs>> = {
  inch: {
    unit: 'inch',
    finishedLength: 60,
    endsPerUnit: 50,
    rowsPerUnit: 14.5,
    takeUpPercent: 19,
    shrinkagePercent: 7,
    loomWasteLength: 10,
  },
  centimeter: {
    unit: 'centimeter',
    finishedLength: 150,
    endsPerUnit: 19.7,
    rowsPerUnit: 5.7,
    takeUpPercent: 19,
    shrinkagePercent: 7,
    loomWasteLength: 25,
  },
};

/** Describes the same band in `unit`. The values are not rounded, so converting back restores them. */
export function convertWarpPlanInputs(inputs: WarpPlanInputs, unit: LengthUnit): WarpPlanInputs {
  if (unit === inputs.unit) return inputs;
  const lengthFactor = unit === 'centimeter' ? CENTIMETERS_PER_INCH : 1 / CENTIMETERS_PER_INCH;
  return {
    ...inputs,
    unit,
    finishedLength: inputs.finishedLength * lengthFactor,
    endsPerUnit: inputs.endsPerUnit / lengthFactor,
    rowsPerUnit: inputs.rowsPerUnit / lengthFactor,
    loomWasteLength: inputs.loomWasteLength * lengthFactor,
  };
}
