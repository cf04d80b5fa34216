import type { Chart, IndexRange } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';

import { getColumnColors, sortByBrightness } from './weaveStructure';

/** Row A starts with the light color, and row B with the dark one. */
export type PebbleRowKind = 'A' | 'B';

/** Row A is `LDDL…` with `single`, and `LLDD…` with `pair`. */
export const PEBBLE_PHASES = ['single', 'pair'] as const;

export type PebblePhase = (typeof PEBBLE_PHASES)[number];

const PERIOD_COLUMN_COUNT = 4;

/** `columnOffset` counts from the first column of the pebble row. */
export function isLightPebbleCell(kind: PebbleRowKind, phase: PebblePhase, columnOffset: number): boolean {
  const isLightInRowA = (columnOffset + (phase === 'single' ? 1 : 0)) % PERIOD_COLUMN_COUNT < 2;
  return kind === 'A' ? isLightInRowA : !isLightInRowA;
}

/** Returns the column ranges between borders that hold at least one period of a pebble row. */
function findPatternRanges(columnColors: readonly number[][]): IndexRange[] {
  const ranges: IndexRange[] = [];
  let startIndex = 0;
  for (let endIndex = 0; endIndex <= columnColors.length; endIndex++) {
    if (endIndex < columnColors.length && columnColors[endIndex].length > 1) continue;
    if (endIndex - startIndex >= PERIOD_COLUMN_COUNT) ranges.push({ startIndex, endIndex });
    startIndex = endIndex + 1;
  }
  return ranges;
}

function matchPebbleRow(lightFlags: readonly boolean[]): PebbleRowKind | null {
  const kind = lightFlags[0] ? 'A' : 'B';
  const isMatch = PEBBLE_PHASES.some((phase) =>
    lightFlags.every((isLight, columnOffset) => isLight === isLightPebbleCell(kind, phase, columnOffset)),
  );
  return isMatch ? kind : null;
}

/**
 * Returns null for a pick-up row and for other weave types. Border columns are skipped. Where they divide
 * the pattern, every part must be a pebble row, and the leftmost part determines the kind.
 */
export function getPebbleRowKind(chart: Chart, rowIndex: number): PebbleRowKind | null {
  if (chart.weaveType !== 'pebble') return null;

  const columnColors = getColumnColors(chart);
  const brightnessOrder = sortByBrightness(chart, [...chart.palette.keys()]);
  const rowCells = getDisplayedCells(chart, { startIndex: rowIndex, endIndex: rowIndex + 1 });
  const lightFlags = columnColors.map(
    (colors, columnIndex) =>
      rowCells[columnIndex] === brightnessOrder.find((paletteIndex) => colors.includes(paletteIndex)),
  );

  const kinds = findPatternRanges(columnColors).map(({ startIndex, endIndex }) =>
    matchPebbleRow(lightFlags.slice(startIndex, endIndex)),
  );
  return kinds.length > 0 && !kinds.includes(null) ? kinds[0] : null;
}
