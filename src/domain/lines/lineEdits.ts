import type { Axis, Chart, IndexRange } from '@/domain/chart/chart';
import type { ChartEdit } from '@/domain/chart/chartEdit';
import { createLineSelection } from '@/domain/chart/selection';
import { flipRegion } from '@/domain/selection/flip';

import { assertLineRange, getInsertionPoint, type InsertSide } from './lineRange';
import { sliceColumns, sliceRows, spliceColumns, spliceRows } from './spliceLines';

function replaceWithBlankLines(chart: Chart, axis: Axis, range: IndexRange, count: number): ChartEdit {
  if (axis === 'row') return spliceRows(chart, range, new Uint8Array(count * chart.width));
  const cells = new Uint8Array(count * chart.height);
  return spliceColumns(chart, range, { width: count, cells, columnPalettes: {} });
}

/** Adds `count` lines of palette index 0 next to `range`. Throws `ChartSizeError` past the size limit. */
export function insertLines(
  chart: Chart,
  axis: Axis,
  range: IndexRange,
  side: InsertSide,
  count: number,
): ChartEdit {
  assertLineRange(chart, axis, range);
  if (!Number.isInteger(count) || count < 1) throw new RangeError(`count ${count} is not a positive integer`);
  return replaceWithBlankLines(chart, axis, getInsertionPoint(chart, axis, range, side), count);
}

/** Throws `ChartSizeError` if no line would remain. */
export function deleteLines(chart: Chart, axis: Axis, range: IndexRange): ChartEdit {
  assertLineRange(chart, axis, range);
  return replaceWithBlankLines(chart, axis, range, 0);
}

/** Adds a copy of `range` right after it. Throws `ChartSizeError` past the size limit. */
export function duplicateLines(chart: Chart, axis: Axis, range: IndexRange): ChartEdit {
  assertLineRange(chart, axis, range);
  const insertionPoint = getInsertionPoint(chart, axis, range, 'after');
  return axis === 'row'
    ? spliceRows(chart, insertionPoint, sliceRows(chart, range))
    : spliceColumns(chart, insertionPoint, sliceColumns(chart, range));
}

/** Reverses rows left to right, or columns top to bottom. */
export function flipLines(chart: Chart, axis: Axis, range: IndexRange): ChartEdit {
  assertLineRange(chart, axis, range);
  const direction = axis === 'row' ? 'leftRight' : 'topBottom';
  return flipRegion(chart, createLineSelection(chart, axis, range), direction);
}
