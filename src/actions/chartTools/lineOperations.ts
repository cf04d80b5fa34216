import { commitEdit } from '@/actions/editor/commitEdit';
import { getEditableChart } from '@/actions/editor/editorSession';
import type { Runtime } from '@/actions/runtime';
import type { Axis, Chart, IndexRange } from '@/domain/chart/chart';
import type { ChartEdit } from '@/domain/chart/chartEdit';
import { deleteLines, duplicateLines, flipLines, insertLines } from '@/domain/lines/lineEdits';
import type { InsertSide } from '@/domain/lines/lineRange';

export type LineOperation =
  | { type: 'insert'; side: InsertSide; count: number }
  | { type: 'duplicate' }
  | { type: 'flip' }
  | { type: 'delete' };

function createLineEdit(chart: Chart, axis: Axis, range: IndexRange, operation: LineOperation): ChartEdit {
  switch (operation.type) {
    case 'insert':
      return insertLines(chart, axis, range, operation.side, operation.count);
    case 'duplicate':
      return duplicateLines(chart, axis, range);
    case 'flip':
      return flipLines(chart, axis, range);
    case 'delete':
      return deleteLines(chart, axis, range);
  }
}

/** Returns false if the chart is locked or nothing changed. Throws `ChartSizeError` at a size limit. */
export function applyLineOperation(
  runtime: Runtime,
  axis: Axis,
  range: IndexRange,
  operation: LineOperation,
): boolean {
  const openChart = getEditableChart(runtime);
  return openChart !== null && commitEdit(runtime, createLineEdit(openChart.chart, axis, range, operation));
}
