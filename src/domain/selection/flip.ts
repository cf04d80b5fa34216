import type { Chart, ColumnPalettes } from '@/domain/chart/chart';
import type { ChartEdit } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';

import { copyMotif, replaceSelection, type Motif } from './motif';

export type FlipDirection = 'leftRight' | 'topBottom';

function flipMotif(motif: Motif, direction: FlipDirection): Motif {
  const { width, height } = motif;
  const cells = motif.cells.slice();
  // Reversing all cells flips both ways; reversing each row then cancels the left-right flip.
  if (direction === 'topBottom') cells.reverse();
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    cells.subarray(rowIndex * width, (rowIndex + 1) * width).reverse();
  }
  return { width, height, cells };
}

function mirrorColumnPalettes(columnPalettes: ColumnPalettes, region: Selection): ColumnPalettes {
  const firstIndex = region.columnIndex;
  const lastIndex = firstIndex + region.columnCount - 1;
  return Object.fromEntries(
    Object.entries(columnPalettes).map(([key, columnPalette]) => {
      const columnIndex = Number(key);
      const isInRegion = columnIndex >= firstIndex && columnIndex <= lastIndex;
      return [isInRegion ? firstIndex + lastIndex - columnIndex : columnIndex, columnPalette];
    }),
  );
}

/** Column overrides stay with their columns, unless a left-right flip covers every row. */
export function flipRegion(chart: Chart, region: Selection, direction: FlipDirection): ChartEdit {
  const edit = replaceSelection(chart, region, flipMotif(copyMotif(chart, region), direction));
  const movesWholeColumns = direction === 'leftRight' && region.rowCount === chart.height;
  if (!movesWholeColumns) return edit;
  return { chart: { ...edit.chart, columnPalettes: mirrorColumnPalettes(chart.columnPalettes, region) } };
}
