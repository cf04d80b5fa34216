import { createChart, type Chart, type PaletteColor } from '@/domain/chart/chart';

const PALETTE_LETTERS = 'ABCDEFGH';

/** A is white, B black, C red, D green, E blue, F yellow, G cyan and H magenta. */
export const TEST_PALETTE: readonly PaletteColor[] = [
  '#FFFFFF',
  '#000000',
  '#FF0000',
  '#00FF00',
  '#0000FF',
  '#FFFF00',
  '#00FFFF',
  '#FF00FF',
].map((hex) => ({ hex }));

/** Builds a chart from one string per row, where `A` is palette index 0. It has at least four colors. */
export function createChartFromRows(rows: string[], overrides: Partial<Chart> = {}): Chart {
  const cells = Uint8Array.from(rows.join(''), (letter) => PALETTE_LETTERS.indexOf(letter));
  const paletteSize = cells.reduce((size, paletteIndex) => Math.max(size, paletteIndex + 1), 4);
  return {
    ...createChart({ width: rows[0].length, height: rows.length }, 'pickup'),
    cells,
    palette: TEST_PALETTE.slice(0, paletteSize),
    ...overrides,
  };
}

export function getRowCells(chart: Chart, rowIndex: number): Uint8Array {
  return chart.cells.subarray(rowIndex * chart.width, (rowIndex + 1) * chart.width);
}

/** The inverse of `createChartFromRows`. */
export function formatRows(chart: Chart): string[] {
  return Array.from({ length: chart.height }, (_, rowIndex) =>
    Array.from(getRowCells(chart, rowIndex), (paletteIndex) => PALETTE_LETTERS[paletteIndex]).join(''),
  );
}
