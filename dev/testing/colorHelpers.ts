import { createChart, type Chart, type PaletteColor } from '@/domain/chart/chart';

import { getRowCells } from './chartBuilders';

/** Returns the displayed hex of each cell by row, computed independently of the code under test. */
export function getDisplayedHexRows(chart: Chart): string[][] {
  return Array.from({ length: chart.height }, (_, rowIndex) =>
    Array.from(
      getRowCells(chart, rowIndex),
      (paletteIndex, columnIndex) =>
        chart.palette[chart.columnPalettes[columnIndex]?.[paletteIndex] ?? paletteIndex].hex,
    ),
  );
}

/** Returns `size` colors with consecutive RGB values, starting at `firstRgb`. */
export function createSequentialPalette(size: number, firstRgb = 0): PaletteColor[] {
  return Array.from({ length: size }, (_, index) => ({
    hex: `#${(firstRgb + index).toString(16).padStart(6, '0').toUpperCase()}`,
  }));
}

/** Returns a single column in which each of `colorCount` sequential colors appears once. */
export function createMulticolorChart(colorCount: number, firstRgb = 0): Chart {
  return {
    ...createChart({ width: 1, height: colorCount }, 'pickup'),
    cells: Uint8Array.from({ length: colorCount }, (_, paletteIndex) => paletteIndex),
    palette: createSequentialPalette(colorCount, firstRgb),
  };
}
