import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createEditorRuntime, formatOpenRows } from '@dev/testing/editorRuntime';

import { commitEdit, undoEdit } from './commitEdit';
import { closeChart, openChart } from './editorSession';

let runtime: Runtime;
let chartId: string;

beforeEach(async () => {
  ({ runtime, chartId } = await createEditorRuntime(createChartFromRows(['A'])));
});

test('closing a chart keeps its edits and resets its history', async () => {
  commitEdit(runtime, { chart: createChartFromRows(['B']) });

  closeChart(runtime);
  await openChart(runtime, chartId);

  expect(undoEdit(runtime)).toBe(false);
  expect(formatOpenRows(runtime)).toEqual(['B']);
});

test('a chart that is closed while it loads stays closed', async () => {
  const opening = openChart(runtime, chartId);

  closeChart(runtime);
  await opening;

  expect(runtime.editorStore.getState().chart).toBeNull();
});

test('an earlier load never replaces the chart that was opened last', async () => {
  const otherId = addChart(runtime, { name: 'Other', folderId: null, chart: createChartFromRows(['D']) }).id;

  await Promise.all([openChart(runtime, chartId), openChart(runtime, otherId)]);

  expect(formatOpenRows(runtime)).toEqual(['D']);
});

test('a chart with one color opens with that color active', async () => {
  const editor = await createEditorRuntime(createChartFromRows(['A'], { palette: [{ hex: '#FFFFFF' }] }));

  expect(editor.runtime.editorStore.getState().activePaletteIndex).toBe(0);
});
