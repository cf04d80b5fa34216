import { z } from 'zod';

import type { Axis, Chart, ChartSize, IndexRange } from '@/domain/chart/chart';
import { getRowIndex, getRowNumberRange, type NumberRange } from '@/domain/chart/rowNumbers';
import { getSelectionRowRanges, type Selection } from '@/domain/chart/selection';

/** By displayed number: `before` is the side of the lower numbers. */
export type InsertSide = 'before' | 'after';

/** A line is a row or a column, depending on `axis`. */
export function getLineCount(size: ChartSize, axis: Axis): number {
  return axis === 'row' ? size.height : size.width;
}

export function assertLineRange(size: ChartSize, axis: Axis, { startIndex, endIndex }: IndexRange): void {
  const lineCount = getLineCount(size, axis);
  if (!(startIndex >= 0 && startIndex < endIndex && endIndex <= lineCount)) {
    throw new RangeError(`${axis} range [${startIndex}, ${endIndex}) is empty or outside [0, ${lineCount})`);
  }
}

/** Returns the empty range at `side` of `range`. */
export function getInsertionPoint(chart: Chart, axis: Axis, range: IndexRange, side: InsertSide): IndexRange {
  const isNumberingReversed = axis === 'row' && chart.rowDirection === 'bottomUp';
  const startSide: InsertSide = isNumberingReversed ? 'after' : 'before';
  const index = side === startSide ? range.startIndex : range.endIndex;
  return { startIndex: index, endIndex: index };
}

export function getLineNumberRange(chart: Chart, axis: Axis, range: IndexRange): NumberRange {
  return axis === 'row'
    ? getRowNumberRange(chart, range)
    : { firstNumber: range.startIndex + 1, lastNumber: range.endIndex };
}

/** The inverse of `getLineNumberRange`. */
export function getLineIndexRange(chart: Chart, axis: Axis, numberRange: NumberRange): IndexRange {
  const indices = [numberRange.firstNumber, numberRange.lastNumber].map((lineNumber) =>
    axis === 'row' ? getRowIndex(chart, lineNumber) : lineNumber - 1,
  );
  return { startIndex: Math.min(...indices), endIndex: Math.max(...indices) + 1 };
}

export function createNumberRangeSchema(lineCount: number): z.ZodType<NumberRange, NumberRange> {
  const lineNumberSchema = z.int().min(1).max(lineCount);
  return z
    .object({ firstNumber: lineNumberSchema, lastNumber: lineNumberSchema })
    .refine(({ firstNumber, lastNumber }) => firstNumber <= lastNumber, { path: ['lastNumber'] });
}

/** Converts typed line numbers to indices. Returns null if they are out of order or outside the chart. */
export function parseLineRange(chart: Chart, axis: Axis, numberRange: NumberRange): IndexRange | null {
  const { success } = createNumberRangeSchema(getLineCount(chart, axis)).safeParse(numberRange);
  return success ? getLineIndexRange(chart, axis, numberRange) : null;
}

/** Returns the selected lines, or line number 1. Of a wrapped selection's rows it returns the larger part. */
export function getDefaultLineRange(chart: Chart, axis: Axis, selection: Selection | null): IndexRange {
  if (!selection) return getLineIndexRange(chart, axis, { firstNumber: 1, lastNumber: 1 });
  if (axis === 'column') {
    return { startIndex: selection.columnIndex, endIndex: selection.columnIndex + selection.columnCount };
  }
  const [firstPart, wrappedPart] = getSelectionRowRanges(selection, chart.height);
  return wrappedPart && wrappedPart.endIndex > selection.rowCount / 2 ? wrappedPart : firstPart;
}

/** If `rowRange` overlaps only one part of a wrapped `selection`, returns the other part. */
export function findExcludedRowRange(
  { height }: ChartSize,
  selection: Selection,
  rowRange: IndexRange,
): IndexRange | null {
  const parts = getSelectionRowRanges(selection, height);
  const excludedParts = parts.filter(
    ({ startIndex, endIndex }) => endIndex <= rowRange.startIndex || startIndex >= rowRange.endIndex,
  );
  return parts.length === 2 && excludedParts.length === 1 ? excludedParts[0] : null;
}
