import { z } from 'zod';

import { warpPlanInputsSchema, type WarpPlanInputs } from './warpPlanInputs';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Matches text such as `1,200`, which can mean either 1200 or 1.2. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

const DISPLAYED_DECIMAL_COUNT = 2;

/** Accepts a decimal point or a decimal comma, because a phone's keypad has only its locale's. */
const decimalTextSchema = z
  .string()
  .trim()
  .regex(DECIMAL_PATTERN)
  .refine((text) => !AMBIGUOUS_COMMA_PATTERN.test(text))
  .transform((text) => Number(text.replace(',', '.')));

const { shape } = warpPlanInputsSchema;

export const warpPlanFormSchema = z.object({
  finishedLength: decimalTextSchema.pipe(shape.finishedLength),
  endsPerUnit: decimalTextSchema.pipe(shape.endsPerUnit),
  rowsPerUnit: decimalTextSchema.pipe(shape.rowsPerUnit),
  takeUpPercent: decimalTextSchema.pipe(shape.takeUpPercent),
  shrinkagePercent: decimalTextSchema.pipe(shape.shrinkagePercent),
  loomWasteLength: decimalTextSchema.pipe(shape.loomWasteLength),
});

export type WarpPlanFormValues = z.input<typeof warpPlanFormSchema>;

function formatDecimal(value: number): string {
  return String(Number(value.toFixed(DISPLAYED_DECIMAL_COUNT)));
}

export function formatWarpPlanInputs(inputs: WarpPlanInputs): WarpPlanFormValues {
  return {
    finishedLength: formatDecimal(inputs.finishedLength),
    endsPerUnit: formatDecimal(inputs.endsPerUnit),
    rowsPerUnit: formatDecimal(inputs.rowsPerUnit),
    takeUpPercent: formatDecimal(inputs.takeUpPercent),
    shrinkagePercent: formatDecimal(inputs.shrinkagePercent),
    loomWasteLength: formatDecimal(inputs.loomWasteLength),
  };
}
