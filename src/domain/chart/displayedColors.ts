import type { Chart, IndexRange } from './chart';

/** Applies the column's override once; overrides do not chain. */
export function resolvePaletteIndex(chart: Chart, columnIndex: number, paletteIndex: number): number {
  return chart.columnPalettes[columnIndex]?.[paletteIndex] ?? paletteIndex;
}

/**
 * Returns the displayed palette index of each cell in `rowRange`, in a new array. Palette entries with
 * the same hex resolve to the first of them, so two results are equal exactly when their colors are.
 */
export function getDisplayedCells(
  chart: Chart,
  rowRange: IndexRange = { startIndex: 0, endIndex: chart.height },
): Uint8Array {
  const { width, palette } = chart;
  const sourceCells = chart.cells.subarray(rowRange.startIndex * width, rowRange.endIndex * width);
  const displayedCells = sourceCells.slice();
  const cellCount = sourceCells.length;
  const firstIndices = palette.map(({ hex }) => palette.findIndex((color) => color.hex === hex));
  const hasDuplicateHex = firstIndices.some((firstIndex, index) => firstIndex !== index);

  for (let columnIndex = 0; columnIndex < width; columnIndex++) {
    if (!hasDuplicateHex && !(columnIndex in chart.columnPalettes)) continue;
    const lookupTable = palette.map(
      (_, paletteIndex) => firstIndices[resolvePaletteIndex(chart, columnIndex, paletteIndex)],
    );
    for (let cellIndex = columnIndex; cellIndex < cellCount; cellIndex += width) {
      displayedCells[cellIndex] = lookupTable[sourceCells[cellIndex]];
    }
  }
  return displayedCells;
}

/** Returns the palette indices that at least one cell displays, in palette order. */
export function getDisplayedPaletteIndices(chart: Chart): number[] {
  const displayedCells = getDisplayedCells(chart);
  const cellCount = displayedCells.length;
  const isDisplayed = new Uint8Array(chart.palette.length);
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    isDisplayed[displayedCells[cellIndex]] = 1;
  }
  return chart.palette.flatMap((_, paletteIndex) => (isDisplayed[paletteIndex] ? [paletteIndex] : []));
}
