import { MAX_PALETTE_SIZE, type Chart, type IndexRange } from '@/domain/chart/chart';
import { resolvePaletteIndex } from '@/domain/chart/displayedColors';
import { sliceColumns } from '@/domain/lines/spliceLines';

import { addColor, isColorInUse, replaceColor, setColorHex } from './paletteEdits';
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

/** Returns the last palette index, other than `paletteIndex`, that no cell or override uses. */
function findUnusedIndex(chart: Chart, paletteIndex: number): number | undefined {
  return [...chart.palette.keys()]
    .reverse()
    .find((index) => index !== paletteIndex && !isColorInUse(chart, index));
}

/**
 * Makes the cells of `paletteIndex` in `columnRange` display `hex`, and changes no other cell's color.
 * In a full palette a new entry overwrites an unused one. Throws `PaletteSizeError` if there is none.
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

  const unusedIndex = palette.length < MAX_PALETTE_SIZE ? undefined : findUnusedIndex(chart, paletteIndex);
  if (unusedIndex !== undefined) {
    return setOverrides(replaceColor(chart, unusedIndex, { hex }), columnRange, paletteIndex, unusedIndex);
  }
  return setOverrides(addColor(chart, hex), columnRange, paletteIndex, palette.length);
}

/** Removes every override of the columns in `columnRange`. */
export function resetColumnColors(chart: Chart, columnRange: IndexRange): Chart {
  const columnPalettes = { ...chart.columnPalettes };
  for (const columnIndex of getOverriddenColumns(chart, columnRange)) delete columnPalettes[columnIndex];
  return { ...chart, columnPalettes };
}
