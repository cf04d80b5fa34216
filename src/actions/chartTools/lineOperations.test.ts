import { commitStroke } from '@/actions/canvas/canvasCommands';
import { undoEdit } from '@/actions/editor/commitEdit';
import { setOpenChartLocked } from '@/actions/editor/editorSession';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createEditorRuntime, formatOpenRows, getOpenChart } from '@dev/testing/editorRuntime';

import { applyLineOperation, type LineOperation } from './lineOperations';

const FIRST_LINE = { startIndex: 0, endIndex: 1 };

const OPERATIONS: LineOperation[] = [
  { type: 'insert', side: 'before', count: 2 },
  { type: 'duplicate' },
  { type: 'flip' },
  { type: 'delete' },
];

test('editing a duplicated row leaves its source unchanged', async () => {
  const { runtime } = await createEditorRuntime(createChartFromRows(['CD']));
  applyLineOperation(runtime, 'row', FIRST_LINE, { type: 'duplicate' });

  commitStroke(runtime, [{ rowIndex: 1, columnIndex: 0, rowCount: 1, columnCount: 1 }]);

  expect(formatOpenRows(runtime)).toEqual(['CD', 'BD']);
});

test.each(OPERATIONS)('one undo reverts a column $type, overrides included', async (operation) => {
  const chart = createChartFromRows(['AB', 'CD'], { columnPalettes: { 0: [3] } });
  const { runtime } = await createEditorRuntime(chart);

  expect(applyLineOperation(runtime, 'column', FIRST_LINE, operation)).toBe(true);
  undoEdit(runtime);

  expect(getOpenChart(runtime)).toEqual(chart);
});

test.each(OPERATIONS)('a locked chart rejects $type', async (operation) => {
  const { runtime } = await createEditorRuntime(createChartFromRows(['AB', 'CD']));
  setOpenChartLocked(runtime, true);

  applyLineOperation(runtime, 'row', FIRST_LINE, operation);

  expect(formatOpenRows(runtime)).toEqual(['AB', 'CD']);
});

test('flipping a symmetric row adds no undo step', async () => {
  const { runtime } = await createEditorRuntime(createChartFromRows(['ABA', 'CDD']));

  applyLineOperation(runtime, 'row', FIRST_LINE, { type: 'flip' });

  expect(undoEdit(runtime)).toBe(false);
});
