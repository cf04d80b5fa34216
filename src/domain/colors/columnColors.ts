import type { Chart, IndexRange } from '@/domain/chart/chart';
import { resolvePaletteIndex } from '@/domain/chart/displayedColors';
import { sliceColumns } from '@/domain/lines/spliceLines';

import { addColor, isColorInUse, setColorHex } from './paletteEdits';
import { hasOverrides } from './remapPalettes';

/** A `displayedIndex` equal to `paletteIndex` removes the override. */
function setOverrides(
  chart: Chart,
  columnRange: IndexRange,
  paletteIndex: number,
  displayedIndex: number,
): Chart {
  const columnPalettes = { ...chart.columnPalettes };
  for (let columnIndex = columnRange.startIndex; columnIndex < columnRange.endIndex; columnIndex++) {
    const columnPalette = [...(columnPalettes[columnIndex] ?? [])];
    while (columnPalette.length < paletteIndex) columnPalette.push(null);
    columnPalette[paletteIndex] = displayedIndex === paletteIndex ? null : displayedIndex;

    if (hasOverrides(columnPalette)) columnPalettes[columnIndex] = columnPalette;
    else delete columnPalettes[columnIndex];
  }
  return { ...chart, columnPalettes };
}

/** Returns the indices of the columns in `columnRange` that have an override, ascending. */
export function getOverriddenColumns(chart: Chart, { startIndex, endIndex }: IndexRange): number[] {
  return Object.keys(chart.columnPalettes)
    .map(Number)
    .filter((columnIndex) => columnIndex >= startIndex && columnIndex < endIndex);
}

export function isColorInColumns(chart: Chart, columnRange: IndexRange, paletteIndex: number): boolean {
  return sliceColumns(chart, columnRange).cells.includes(paletteIndex);
}

/** Returns a palette index that only the overrides of `paletteIndex` in `columnRange` use. */
function findExclusiveIndex(chart: Chart, columnRange: IndexRange, paletteIndex: number): number | undefined {
  const displayedIndices = new Set(
    getOverriddenColumns(chart, columnRange).map((columnIndex) =>
      resolvePaletteIndex(chart, columnIndex, paletteIndex),
    ),
  );
  displayedIndices.delete(paletteIndex);
  const chartWithoutOverrides = setOverrides(chart, columnRange, paletteIndex, paletteIndex);
  return [...displayedIndices].find((index) => !isColorInUse(chartWithoutOverrides, index));
}

/**
 * Makes the cells of `paletteIndex` in `columnRange` display `hex`, and changes no other cell's color.
 * Throws `PaletteSizeError` if that needs a new entry and the palette is full.
 */
export function setColumnHex(
  chart: Chart,
  columnRange: IndexRange,
  paletteIndex: number,
  hex: string,
): Chart {
  const { palette } = chart;
  const matchingIndex =
    palette[paletteIndex].hex === hex ? paletteIndex : palette.findIndex((color) => color.hex === hex);
  if (matchingIndex !== -1) return setOverrides(chart, columnRange, paletteIndex, matchingIndex);

  const exclusiveIndex = findExclusiveIndex(chart, columnRange, paletteIndex);
  if (exclusiveIndex !== undefined) {
    return setOverrides(setColorHex(chart, exclusiveIndex, hex), columnRange, paletteIndex, exclusiveIndex);
  }
  return setOverrides(addColor(chart, hex), columnRange, paletteIndex, palette.length);
}

/** Removes every override of the columns in `columnRange`. */
export function resetColumnColors(chart: Chart, columnRange: IndexRange): Chart {
  const columnPalettes = { ...chart.columnPalettes };
  for (const columnIndex of getOverriddenColumns(chart, columnRange)) delete columnPalettes[columnIndex];
  return { ...chart, columnPalettes };
}
