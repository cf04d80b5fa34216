import type { Chart } from '@/domain/chart/chart';
import type { ChartEdit } from '@/domain/chart/chartEdit';

import { flipLines } from './lineEdits';
import { sliceColumns, sliceRows, spliceColumns, spliceRows } from './spliceLines';

export interface MirrorOptions {
  readonly side: 'right' | 'below';
  /** Reflects about the last line instead of the edge, so that this line is not repeated. */
  readonly hasSharedCenter: boolean;
}

/** Appends the reflection of the chart. Throws `ChartSizeError` past the size limit. */
export function mirrorAndExtend(chart: Chart, { side, hasSharedCenter }: MirrorOptions): ChartEdit {
  const { width, height } = chart;
  const startIndex = hasSharedCenter ? 1 : 0;

  if (side === 'right') {
    const reflection = flipLines(chart, 'row', { startIndex: 0, endIndex: height }).chart;
    const appendedBlock = sliceColumns(reflection, { startIndex, endIndex: width });
    return spliceColumns(chart, { startIndex: width, endIndex: width }, appendedBlock);
  }

  const reflection = flipLines(chart, 'column', { startIndex: 0, endIndex: width }).chart;
  const appendedCells = sliceRows(reflection, { startIndex, endIndex: height });
  return spliceRows(chart, { startIndex: height, endIndex: height }, appendedCells);
}
