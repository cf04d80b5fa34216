import { z } from 'zod';

import type { NumberRange } from '@/domain/chart/rowNumbers';

export const MAX_ENTERED_REPEAT_COUNT = 9999;

export const repeatCountSchema = z.int().min(0).max(MAX_ENTERED_REPEAT_COUNT);

export function createRowNumberSchema(rowCount: number): z.ZodType<number, number> {
  return z.int().min(1).max(rowCount);
}

/** A reversed range is a `custom` issue of `lastNumber`. */
export function createRepeatRangeSchema(rowCount: number): z.ZodType<NumberRange, NumberRange> {
  const rowNumberSchema = createRowNumberSchema(rowCount);
  return z
    .object({ firstNumber: rowNumberSchema, lastNumber: rowNumberSchema })
    .refine(({ firstNumber, lastNumber }) => firstNumber <= lastNumber, {
      path: ['lastNumber'],
      message: 'lastNumber is less than firstNumber',
      when: ({ issues }) => issues.length === 0,
    });
}
