import type { Chart } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';
import type { Settings } from '@/domain/settings';

/** Adjacent cells of one displayed color. */
export interface ColorRun {
  /** The displayed palette index, after column overrides. */
  readonly paletteIndex: number;
  /** The column index of the leftmost cell. */
  readonly startIndex: number;
  readonly length: number;
}

export type CountDirection = Settings['countDirection'];

export function countColorRuns(
  chart: Chart,
  rowIndex: number,
  direction: CountDirection = 'leftToRight',
): ColorRun[] {
  const cells = getDisplayedCells(chart, { startIndex: rowIndex, endIndex: rowIndex + 1 });
  const runs: ColorRun[] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= cells.length; endIndex++) {
    if (endIndex < cells.length && cells[endIndex] === cells[startIndex]) continue;
    runs.push({ paletteIndex: cells[startIndex], startIndex, length: endIndex - startIndex });
    startIndex = endIndex;
  }
  return direction === 'leftToRight' ? runs : runs.reverse();
}
