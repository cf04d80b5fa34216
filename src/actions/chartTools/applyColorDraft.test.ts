import { undoEdit } from '@/actions/editor/commitEdit';
import { setOpenChartLocked } from '@/actions/editor/editorSession';
import { createColorDraft, reduceColorDraft, type ColorDraftAction } from '@/domain/colors/colorDraft';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createEditorRuntime, getOpenChart } from '@dev/testing/editorRuntime';

import { applyColorDraft } from './applyColorDraft';

const chart = createChartFromRows(['ABCD']);
const initialDraft = createColorDraft(chart, {
  paletteIndex: 1,
  scope: 'chart',
  columnRange: { startIndex: 0, endIndex: 1 },
});
const actions: ColorDraftAction[] = [
  { type: 'removeColor', replacementIndex: 0 },
  { type: 'setScope', scope: 'columns' },
  { type: 'setHex', hex: '#1A2B3C' },
  { type: 'addColor' },
];
const editedDraft = actions.reduce(reduceColorDraft, initialDraft);

test('every change of a draft is one undo step', async () => {
  const { runtime } = await createEditorRuntime(chart);
  applyColorDraft(runtime, editedDraft);

  expect(undoEdit(runtime)).toBe(true);

  expect(getOpenChart(runtime)).toEqual(chart);
});

test('an added color becomes the active color', async () => {
  const { runtime } = await createEditorRuntime(chart);

  applyColorDraft(runtime, editedDraft);

  expect(runtime.editorStore.getState().activePaletteIndex).toBe(4);
});

test('a draft with no changes adds no undo step', async () => {
  const { runtime } = await createEditorRuntime(chart);

  applyColorDraft(runtime, initialDraft);

  expect(undoEdit(runtime)).toBe(false);
});

test('a locked chart rejects a draft', async () => {
  const { runtime } = await createEditorRuntime(chart);
  setOpenChartLocked(runtime, true);

  applyColorDraft(runtime, editedDraft);

  expect(runtime.editorStore.getState()).toMatchObject({ chart, activePaletteIndex: 1 });
});
