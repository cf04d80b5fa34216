import { colord } from 'colord';

import type { Chart, WeaveType } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';
import { memoizeByIdentity } from '@/domain/library/memoizeByIdentity';

export interface WeaveStructure {
  readonly endsPerColumn: number;
  /** The threads that form the pattern. Warp floats run down a column, weft floats along a row. */
  readonly patternSource: 'warp' | 'weft';
  /** In cells. Null for a structure that has no floats. */
  readonly defaultFloatLimit: number | null;
  /** A chart repeats only if its height is a multiple of this. */
  readonly cycleRowCount: number;
}

/** docs/weaving.md gives the source of each value. */
const WEAVE_STRUCTURES: Readonly<Record<WeaveType, WeaveStructure>> = {
  pickup: { endsPerColumn: 2, patternSource: 'warp', defaultFloatLimit: 5, cycleRowCount: 1 },
  pebble: { endsPerColumn: 2, patternSource: 'warp', defaultFloatLimit: 3, cycleRowCount: 4 },
  warpFloat: { endsPerColumn: 2, patternSource: 'warp', defaultFloatLimit: 5, cycleRowCount: 1 },
  doubleWeave: { endsPerColumn: 4, patternSource: 'warp', defaultFloatLimit: null, cycleRowCount: 2 },
  supplementaryWeft: { endsPerColumn: 2, patternSource: 'weft', defaultFloatLimit: 5, cycleRowCount: 1 },
  inkle: { endsPerColumn: 1, patternSource: 'warp', defaultFloatLimit: null, cycleRowCount: 1 },
};

function scanColumnColors(chart: Chart): number[][] {
  const { width, palette } = chart;
  const displayedCells = getDisplayedCells(chart);
  const cellCount = displayedCells.length;

  return Array.from({ length: width }, (_, columnIndex) => {
    const cellCounts = new Uint32Array(palette.length);
    for (let cellIndex = columnIndex; cellIndex < cellCount; cellIndex += width) {
      cellCounts[displayedCells[cellIndex]]++;
    }
    return [...palette.keys()]
      .filter((paletteIndex) => cellCounts[paletteIndex] > 0)
      .sort((first, second) => cellCounts[second] - cellCounts[first] || first - second);
  });
}

/**
 * Returns the displayed palette indices of each column, most frequent first. A column with one entry is
 * a border. The result is cached, so callers must not mutate it.
 */
export const getColumnColors = memoizeByIdentity(scanColumnColors);

/** An inkle chart with more than one color in a column needs pick-up, and is treated as `warpFloat`. */
export function getEffectiveWeaveType(chart: Chart): WeaveType {
  if (chart.weaveType !== 'inkle') return chart.weaveType;
  return getColumnColors(chart).some((colors) => colors.length > 1) ? 'warpFloat' : 'inkle';
}

export function getWeaveStructure(chart: Chart): WeaveStructure {
  return WEAVE_STRUCTURES[getEffectiveWeaveType(chart)];
}

/** Returns a copy of `paletteIndices`, from the lightest color to the darkest. */
export function sortByBrightness({ palette }: Chart, paletteIndices: readonly number[]): number[] {
  const getBrightness = (paletteIndex: number): number => colord(palette[paletteIndex].hex).brightness();
  return [...paletteIndices].sort(
    (first, second) => getBrightness(second) - getBrightness(first) || first - second,
  );
}
