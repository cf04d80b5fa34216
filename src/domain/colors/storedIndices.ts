import type { Chart } from '@/domain/chart/chart';

// Combine needs the result to merge the palettes and again to remap the cells.
const cacheByChart = new WeakMap<Chart, number[][]>();

function readStoredIndices({ cells, width, palette }: Chart, columnIndex: number): number[] {
  const cellCount = cells.length;
  const isStored = new Uint8Array(palette.length);
  for (let cellIndex = columnIndex; cellIndex < cellCount; cellIndex += width) {
    isStored[cells[cellIndex]] = 1;
  }
  return [...palette.keys()].filter((paletteIndex) => isStored[paletteIndex] === 1);
}

/** Returns the palette indices that the cells of a column store, ascending. */
export function getStoredIndices(chart: Chart, columnIndex: number): readonly number[] {
  const indicesByColumn = cacheByChart.get(chart) ?? [];
  cacheByChart.set(chart, indicesByColumn);
  indicesByColumn[columnIndex] ??= readStoredIndices(chart, columnIndex);
  return indicesByColumn[columnIndex];
}
