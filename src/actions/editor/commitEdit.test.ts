import type { Runtime } from '@/actions/runtime';
import { loadChart } from '@/actions/storage/charts';
import { addColor } from '@/domain/colors/paletteEdits';
import { deleteLines } from '@/domain/lines/lineEdits';
import { fillRegion } from '@/domain/selection/fill';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import { createEditorRuntime, formatOpenRows, getOpenChart } from '@dev/testing/editorRuntime';

import { commitEdit, redoEdit, undoEdit } from './commitEdit';
import { setOpenChartLocked } from './editorSession';

let runtime: Runtime;
let chartId: string;

beforeEach(async () => {
  ({ runtime, chartId } = await createEditorRuntime(createChartFromRows(['A', 'A', 'A'])));
});

function paintRow(rowIndex: number, paletteIndex: number): boolean {
  const region = { rowIndex, columnIndex: 0, rowCount: 1, columnCount: 1 };
  return commitEdit(runtime, fillRegion(getOpenChart(runtime), region, paletteIndex));
}

test('an edit is saved', async () => {
  paintRow(1, 2);

  expect(formatRows(await loadChart(runtime, chartId))).toEqual(['A', 'C', 'A']);
});

test('undo reverts only the latest edit, and is saved', async () => {
  paintRow(0, 1);
  paintRow(1, 2);

  undoEdit(runtime);

  expect(formatRows(await loadChart(runtime, chartId))).toEqual(['B', 'A', 'A']);
});

test('redo applies the undone edits in their original order', () => {
  paintRow(0, 1);
  paintRow(1, 2);
  undoEdit(runtime);
  undoEdit(runtime);

  redoEdit(runtime);

  expect(formatOpenRows(runtime)).toEqual(['B', 'A', 'A']);
});

test('a new edit clears the redo stack', () => {
  paintRow(0, 1);
  undoEdit(runtime);

  paintRow(1, 2);

  expect(redoEdit(runtime)).toBe(false);
});

test('an edit that changes nothing adds no step and keeps the redo stack', () => {
  paintRow(0, 1);
  undoEdit(runtime);
  const { history } = runtime.editorStore.getState();

  expect(paintRow(0, 0)).toBe(false);
  expect(runtime.editorStore.getState().history).toBe(history);
});

test('the history keeps the latest 100 steps', () => {
  paintRow(0, 3);
  for (let editIndex = 0; editIndex < 100; editIndex++) paintRow(1, 1 + (editIndex % 2));

  let undoCount = 0;
  while (undoEdit(runtime)) undoCount++;

  expect(undoCount).toBe(100);
  expect(formatOpenRows(runtime)).toEqual(['D', 'A', 'A']);
});

test('undo reports only the edited rows for redrawing', () => {
  paintRow(1, 2);

  undoEdit(runtime);

  expect(runtime.editorStore.getState().changedRowRanges).toEqual([{ startIndex: 1, endIndex: 2 }]);
});

test.each([
  ['changes the chart', 1],
  ['changes nothing', 0],
])('an edit that %s ends the preview', (_, paletteIndex) => {
  runtime.editorStore.setState({ previewChart: createChartFromRows(['D']) });

  paintRow(0, paletteIndex);

  expect(runtime.editorStore.getState().previewChart).toBeNull();
});

test('a deletion clamps the selection', () => {
  runtime.editorStore.setState({ selection: { rowIndex: 1, columnIndex: 0, rowCount: 2, columnCount: 1 } });

  commitEdit(runtime, deleteLines(getOpenChart(runtime), 'row', { startIndex: 2, endIndex: 3 }));

  expect(runtime.editorStore.getState().selection).toMatchObject({ rowIndex: 1, rowCount: 1 });
});

test('undoing the addition of the active color activates the last remaining color', () => {
  commitEdit(runtime, { chart: addColor(getOpenChart(runtime), '#123456') });
  runtime.editorStore.setState({ activePaletteIndex: 4 });

  undoEdit(runtime);

  expect(runtime.editorStore.getState().activePaletteIndex).toBe(3);
});

describe('a locked chart', () => {
  beforeEach(() => {
    paintRow(0, 1);
    paintRow(1, 2);
    undoEdit(runtime);
    setOpenChartLocked(runtime, true);
  });

  test.each([
    ['an edit', () => paintRow(2, 3)],
    ['undo', () => undoEdit(runtime)],
    ['redo', () => redoEdit(runtime)],
  ])('rejects %s', (_, runAction) => {
    expect(runAction()).toBe(false);
    expect(formatOpenRows(runtime)).toEqual(['B', 'A', 'A']);
  });

  test('keeps its history until it is unlocked', () => {
    setOpenChartLocked(runtime, false);

    undoEdit(runtime);

    expect(formatOpenRows(runtime)).toEqual(['A', 'A', 'A']);
  });
});
