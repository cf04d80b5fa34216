import type { Chart } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';

import { getColumnColors, getWeaveStructure, sortByBrightness } from './weaveStructure';

/** A column of a warp-patterned band has threads of at most this many colors. */
export const MAX_WARP_COLORS_PER_COLUMN = 2;

/** Returns, for each column, the displayed palette index of a cell that holds palette index 0. */
function getGroundColors(chart: Chart): Uint8Array {
  return getDisplayedCells({ ...chart, height: 1, cells: new Uint8Array(chart.width) });
}

/**
 * Returns the displayed palette indices of each column's warp, lightest first. A column that shows too many
 * colors gets its most frequent ones.
 */
export function getWarpColors(chart: Chart): number[][] {
  const columnColors = getColumnColors(chart);
  if (getWeaveStructure(chart).patternSource === 'warp') {
    return columnColors.map((colors) => sortByBrightness(chart, colors.slice(0, MAX_WARP_COLORS_PER_COLUMN)));
  }
  const groundColors = getGroundColors(chart);
  return columnColors.map((colors, columnIndex) =>
    colors.length === 1 ? colors : [groundColors[columnIndex]],
  );
}

/**
 * Returns the displayed palette index of every warp end, in warping order. Even indices are heddled. With
 * an odd `endsPerColumn` the ground takes the extra end: ground, pattern, ground.
 */
export function getWarpEnds(chart: Chart, endsPerColumn: number): number[] {
  const groundColors = getGroundColors(chart);
  return getWarpColors(chart).flatMap((colors, columnIndex) => {
    const isGroundDarker = colors[1] === groundColors[columnIndex];
    const startOffset = endsPerColumn % 2 === 1 && isGroundDarker ? 1 : 0;
    return Array.from(
      { length: endsPerColumn },
      (_, endOffset) => colors[(startOffset + endOffset) % colors.length],
    );
  });
}

/** Returns the displayed palette indices that a supplementary weft supplies, in palette order. */
export function getWeftColors(chart: Chart): number[] {
  if (getWeaveStructure(chart).patternSource === 'warp') return [];
  const warpColors = getWarpColors(chart);
  const weftColors = getColumnColors(chart).flatMap((colors, columnIndex) =>
    colors.filter((paletteIndex) => !warpColors[columnIndex].includes(paletteIndex)),
  );
  return [...new Set(weftColors)].sort((first, second) => first - second);
}
