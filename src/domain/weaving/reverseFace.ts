import type { Chart, WeaveType } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';

import { getColumnColors, getEffectiveWeaveType } from './weaveStructure';

const ONE_SIDED_WEAVE_TYPES: readonly WeaveType[] = ['warpFloat', 'supplementaryWeft'];

/**
 * Returns the back of the band as a chart, or null for a structure whose back has no pattern. The back is
 * mirrored, and shows the color of each column that is not on the front. A one-color column keeps its
 * color, and a column with more than two shows the most frequent of the others.
 */
export function getReverseFace(chart: Chart): Chart | null {
  if (ONE_SIDED_WEAVE_TYPES.includes(getEffectiveWeaveType(chart))) return null;

  const { width } = chart;
  const frontCells = getDisplayedCells(chart);
  const cells = new Uint8Array(frontCells.length);
  getColumnColors(chart).forEach(([primaryIndex, secondaryIndex = primaryIndex], columnIndex) => {
    const mirroredColumnIndex = width - 1 - columnIndex;
    for (let rowOffset = 0; rowOffset < cells.length; rowOffset += width) {
      const isPrimary = frontCells[rowOffset + columnIndex] === primaryIndex;
      cells[rowOffset + mirroredColumnIndex] = isPrimary ? secondaryIndex : primaryIndex;
    }
  });
  return { ...chart, cells, columnPalettes: {} };
}
