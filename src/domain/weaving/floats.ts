import type { Chart } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';
import type { Selection } from '@/domain/chart/selection';

import { getWarpColors } from './warpEnds';
import { getColumnColors } from './weaveStructure';

export interface FloatFinding {
  readonly kind: 'warpFloat' | 'weftFloat';
  /** Extends past the last row for a warp float that crosses the repeat seam. */
  readonly region: Selection;
  readonly paletteIndex: number;
}

/** Returns the runs down a column that exceed `floatLimit` rows, by column. The last row joins the first. */
export function findWarpFloats(chart: Chart, floatLimit: number): FloatFinding[] {
  const { width, height } = chart;
  const cells = getDisplayedCells(chart);
  const findings: FloatFinding[] = [];

  getColumnColors(chart).forEach((colors, columnIndex) => {
    if (colors.length === 1) return;

    // The leading rows in the last row's color belong to the run that crosses the seam.
    const lastPaletteIndex = cells[(height - 1) * width + columnIndex];
    let rowIndex = 0;
    while (cells[rowIndex * width + columnIndex] === lastPaletteIndex) rowIndex++;

    while (rowIndex < height) {
      const paletteIndex = cells[rowIndex * width + columnIndex];
      let rowCount = 1;
      while (cells[((rowIndex + rowCount) % height) * width + columnIndex] === paletteIndex) rowCount++;
      if (rowCount > floatLimit) {
        const region = { rowIndex, columnIndex, rowCount, columnCount: 1 };
        findings.push({ kind: 'warpFloat', region, paletteIndex });
      }
      rowIndex += rowCount;
    }
  });
  return findings;
}

/** Returns the runs of one supplementary weft that exceed `floatLimit` columns, by row. */
export function findWeftFloats(chart: Chart, floatLimit: number): FloatFinding[] {
  const { width, height } = chart;
  const cells = getDisplayedCells(chart);
  const warpColors = getWarpColors(chart).flat();
  const findings: FloatFinding[] = [];

  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const rowCells = cells.subarray(rowIndex * width, (rowIndex + 1) * width);
    let columnIndex = 0;
    while (columnIndex < width) {
      const paletteIndex = rowCells[columnIndex];
      let endIndex = columnIndex;
      while (rowCells[endIndex] === paletteIndex && warpColors[endIndex] !== paletteIndex) endIndex++;
      const columnCount = endIndex - columnIndex;
      if (columnCount > floatLimit) {
        const region = { rowIndex, columnIndex, rowCount: 1, columnCount };
        findings.push({ kind: 'weftFloat', region, paletteIndex });
      }
      columnIndex += Math.max(columnCount, 1);
    }
  }
  return findings;
}
