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
