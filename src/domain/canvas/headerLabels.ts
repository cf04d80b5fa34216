import type { Axis, IndexRange } from '@/domain/chart/chart';
import { getRowNumber } from '@/domain/chart/rowNumbers';

import type { ChartGrid } from './chartGrid';

const LABEL_STEPS = [5, 10, 20, 50, 100, 200, 500];
const MAX_LABEL_STEP = 1000;
const SPARSE_SPACING_RATIO = 1.5;

export interface HeaderLabel {
  readonly lineIndex: number;
  readonly lineNumber: number;
}

/** Labels every line if `minSpacing` (in cells) allows, else line 1 and the multiples of a round step. */
export function getHeaderLabels(
  grid: ChartGrid,
  axis: Axis,
  range: IndexRange,
  minSpacing: number,
): HeaderLabel[] {
  'worklet';
  const sparseStep =
    LABEL_STEPS.find((candidate) => candidate >= minSpacing * SPARSE_SPACING_RATIO) ?? MAX_LABEL_STEP;
  const step = minSpacing <= 1 ? 1 : sparseStep;
  const labels: HeaderLabel[] = [];
  for (let lineIndex = range.startIndex; lineIndex < range.endIndex; lineIndex++) {
    const lineNumber = axis === 'row' ? getRowNumber(grid, lineIndex) : lineIndex + 1;
    if (lineNumber % step === 0 || lineNumber === 1) labels.push({ lineIndex, lineNumber });
  }
  return labels;
}
