import { z } from 'zod';

export const LENGTH_UNITS = ['centimeter', 'inch'] as const;

export const ENDS_PER_COLUMN_OPTIONS: readonly number[] = [2, 3, 4, 6, 8];

export const MAX_LOSS_PERCENT = 90;

/** Lengths are in `unit`; `endsPerUnit` and `rowsPerUnit` are per one `unit`. */
export const warpPlanInputsSchema = z.object({
  unit: z.enum(LENGTH_UNITS),
  finishedLength: z.number().positive(),
  endsPerUnit: z.number().positive(),
  rowsPerUnit: z.number().positive(),
  takeUpPercent: z.number().min(0).max(MAX_LOSS_PERCENT),
  shrinkagePercent: z.number().min(0).max(MAX_LOSS_PERCENT),
  loomWasteLength: z.number().min(0),
  /** Replaces the weave structure's number. Plain inkle ignores it. */
  endsPerColumn: z.literal(ENDS_PER_COLUMN_OPTIONS).optional(),
});

export type WarpPlanInputs = z.infer<typeof warpPlanInputsSchema>;

export type LengthUnit = WarpPlanInputs['unit'];

/** The inputs that are typed as decimal text. */
export type WarpPlanField = Exclude<keyof WarpPlanInputs, 'unit' | 'endsPerColumn'>;

/** In display order. The fields of a pair have the same dimension. */
export const WARP_PLAN_FIELD_PAIRS: readonly (readonly WarpPlanField[])[] = [
  ['finishedLength', 'loomWasteLength'],
  ['endsPerUnit', 'rowsPerUnit'],
  ['takeUpPercent', 'shrinkagePercent'],
];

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
