import type { Runtime } from '@/actions/runtime';
import { setChartLocked } from '@/actions/storage/charts';
import type { Selection } from '@/domain/chart/selection';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createEditorRuntime, formatOpenRows } from '@dev/testing/editorRuntime';

import { redoEdit, undoEdit } from './commitEdit';
import {
  confirmPaste,
  fillSelection,
  flipSelection,
  nudgeSelection,
  selectAllCells,
  startPaste,
} from './selectionActions';
import { setToolMode, updateNudgeOptions } from './toolActions';

const INITIAL_ROWS = ['AA', 'AA', 'BC', 'DE', 'FG'];

let runtime: Runtime;
let chartId: string;

function selectRows(rowIndex: number, rowCount: number): void {
  const selection = { rowIndex, columnIndex: 0, rowCount, columnCount: 2 };
  runtime.editorStore.setState({ toolMode: 'select', selection });
}

function getSelection(): Selection | null {
  return runtime.editorStore.getState().selection;
}

function repeatNudgeUp(nudgeCount: number): void {
  const undoGroupId = Symbol();
  for (let nudgeIndex = 0; nudgeIndex < nudgeCount; nudgeIndex++) nudgeSelection(runtime, 'up', undoGroupId);
}

beforeEach(async () => {
  ({ runtime, chartId } = await createEditorRuntime(createChartFromRows(INITIAL_ROWS)));
  selectRows(3, 2);
});

describe('a nudge', () => {
  test('is undone together with the selection', () => {
    nudgeSelection(runtime, 'up');

    undoEdit(runtime);

    expect(formatOpenRows(runtime)).toEqual(INITIAL_ROWS);
    expect(getSelection()?.rowIndex).toBe(3);
  });

  test('is redone together with the selection', () => {
    nudgeSelection(runtime, 'up');
    undoEdit(runtime);

    redoEdit(runtime);

    expect(formatOpenRows(runtime)).toEqual(['AA', 'AA', 'DE', 'FG', 'BC']);
    expect(getSelection()?.rowIndex).toBe(2);
  });

  test('that is undone in Paint mode selects nothing', () => {
    nudgeSelection(runtime, 'up');
    setToolMode(runtime, 'paint');

    undoEdit(runtime);

    expect(getSelection()).toBeNull();
  });

  test('over identical rows moves the selection and adds no undo step', () => {
    selectRows(1, 1);

    nudgeSelection(runtime, 'up');

    expect(getSelection()?.rowIndex).toBe(0);
    expect(undoEdit(runtime)).toBe(false);
  });
});

describe('nudges in one undo group', () => {
  test('are reverted by one undo', () => {
    repeatNudgeUp(3);

    undoEdit(runtime);

    expect(formatOpenRows(runtime)).toEqual(INITIAL_ROWS);
    expect(getSelection()?.rowIndex).toBe(3);
  });

  test('do not merge with those of an earlier group', () => {
    repeatNudgeUp(1);
    repeatNudgeUp(2);

    undoEdit(runtime);

    expect(formatOpenRows(runtime)).toEqual(['AA', 'AA', 'DE', 'FG', 'BC']);
  });

  test('leave no undo step when they rotate the chart a full turn', () => {
    selectAllCells(runtime);
    updateNudgeOptions(runtime, { isWrapEnabled: true });

    repeatNudgeUp(5);

    expect(undoEdit(runtime)).toBe(false);
    expect(formatOpenRows(runtime)).toEqual(INITIAL_ROWS);
  });
});

describe('a duplicated motif', () => {
  test('becomes the selection, without its clipped cells', () => {
    runtime.editorStore.setState({ pastePosition: { rowIndex: 0, columnIndex: 1 } });

    confirmPaste(runtime);

    expect(getSelection()).toEqual({ rowIndex: 0, columnIndex: 1, rowCount: 2, columnCount: 1 });
  });

  test('becomes the selection even if its target already has the same cells', () => {
    selectRows(0, 1);
    startPaste(runtime);

    confirmPaste(runtime);

    expect(runtime.editorStore.getState()).toMatchObject({ selection: { rowIndex: 1 }, pastePosition: null });
  });
});

test.each([
  ['a nudge', () => nudgeSelection(runtime, 'up')],
  ['a fill', () => fillSelection(runtime)],
  ['a left-right flip', () => flipSelection(runtime, 'leftRight')],
  ['a top-bottom flip', () => flipSelection(runtime, 'topBottom')],
  ['the start of a paste', () => startPaste(runtime)],
  ['a paste', () => confirmPaste(runtime)],
  ['Select all', () => selectAllCells(runtime)],
])('a locked chart rejects %s', (_, runAction) => {
  runtime.editorStore.setState({ pastePosition: { rowIndex: 0, columnIndex: 0 } });
  setChartLocked(runtime, chartId, true);
  const expectedState = runtime.editorStore.getState();

  runAction();

  expect(runtime.editorStore.getState()).toEqual(expectedState);
});
