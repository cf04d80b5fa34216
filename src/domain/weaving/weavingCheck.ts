import { z } from 'zod';

import type { Chart } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';

import { findWarpFloats, findWeftFloats, type FloatFinding } from './floats';
import { MAX_WARP_COLORS_PER_COLUMN } from './warpEnds';
import { getColumnColors, getWeaveStructure } from './weaveStructure';

export const MIN_FLOAT_LIMIT = 1;
export const MAX_FLOAT_LIMIT = 99;

export const floatLimitSchema = z.int().min(MIN_FLOAT_LIMIT).max(MAX_FLOAT_LIMIT);

interface ExcessColorsFinding {
  readonly kind: 'excessColors';
  /** The whole column. */
  readonly region: Selection;
  /** Most frequent first. */
  readonly paletteIndices: readonly number[];
}

interface RowCountFinding {
  readonly kind: 'rowCount';
  /** The rows after the last complete cycle. */
  readonly region: Selection;
  readonly cycleRowCount: number;
}

export type Finding = RowCountFinding | ExcessColorsFinding | FloatFinding;

/** Returns null if the chart's structure has no floats, whatever limit the chart stores. */
export function getFloatLimit(chart: Chart): number | null {
  const { defaultFloatLimit } = getWeaveStructure(chart);
  return defaultFloatLimit === null ? null : (chart.floatLimit ?? defaultFloatLimit);
}

function findIncompleteCycle(chart: Chart): RowCountFinding[] {
  const { cycleRowCount } = getWeaveStructure(chart);
  const rowCount = chart.height % cycleRowCount;
  if (rowCount === 0) return [];

  const rowIndex = chart.rowDirection === 'topDown' ? chart.height - rowCount : 0;
  const region = { rowIndex, columnIndex: 0, rowCount, columnCount: chart.width };
  return [{ kind: 'rowCount', region, cycleRowCount }];
}

export function findExcessColors(chart: Chart): ExcessColorsFinding[] {
  if (getWeaveStructure(chart).patternSource === 'weft') return [];

  return getColumnColors(chart).flatMap((paletteIndices, columnIndex) => {
    if (paletteIndices.length <= MAX_WARP_COLORS_PER_COLUMN) return [];
    const region = { rowIndex: 0, columnIndex, rowCount: chart.height, columnCount: 1 };
    return [{ kind: 'excessColors', region, paletteIndices }];
  });
}

function findLongFloats(chart: Chart): FloatFinding[] {
  const floatLimit = getFloatLimit(chart);
  if (floatLimit === null) return [];
  return getWeaveStructure(chart).patternSource === 'warp'
    ? findWarpFloats(chart, floatLimit)
    : findWeftFloats(chart, floatLimit);
}

/** Returns what prevents weaving the chart as drawn, most severe kind first. */
export function checkWeaving(chart: Chart): Finding[] {
  return [...findExcessColors(chart), ...findIncompleteCycle(chart), ...findLongFloats(chart)];
}
