import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { goToRow, setRepeat } from '@/actions/tracker/positionChanges';
import { stepRow } from '@/actions/tracker/stepRow';
import { deleteLines, insertLines } from '@/domain/lines/lineEdits';
import { getTrackKey, type TrackTarget } from '@/domain/tracking/trackState';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createEditorRuntime, formatOpenRows, getOpenChart } from '@dev/testing/editorRuntime';

import { commitEdit, redoEdit, undoEdit } from './commitEdit';

let runtime: Runtime;
let targets: TrackTarget[];

beforeEach(async () => {
  const editor = await createEditorRuntime(createChartFromRows(['B', 'C', 'D', 'E', 'F', 'G', 'H']));
  runtime = editor.runtime;
  targets = ['P1', 'P2'].map((name) => ({
    projectId: createProject(runtime, { name, folderId: null, chartIds: [editor.chartId] }).id,
    chartId: editor.chartId,
  }));
  goToRow(runtime, targets[0], 3);
  goToRow(runtime, targets[1], 6);
});

/** Returns the cells of each project's current row, which are initially `D` and `G`. */
function getCurrentRows(): (string | undefined)[] {
  return targets.map((target) => {
    const trackState = runtime.trackerStore.getState().trackStates.get(getTrackKey(target));
    return trackState && formatOpenRows(runtime)[trackState.currentRow];
  });
}

function insertRows(startIndex: number, rowCount: number): void {
  const range = { startIndex, endIndex: startIndex + 1 };
  commitEdit(runtime, insertLines(getOpenChart(runtime), 'row', range, 'before', rowCount));
}

function deleteRows(startIndex: number, endIndex: number): void {
  commitEdit(runtime, deleteLines(getOpenChart(runtime), 'row', { startIndex, endIndex }));
}

test('inserting, deleting and undoing rows above keeps both of two projects on their own row', () => {
  const steps = [
    () => insertRows(0, 3),
    () => deleteRows(1, 5),
    () => undoEdit(runtime),
    () => undoEdit(runtime),
    () => redoEdit(runtime),
    () => redoEdit(runtime),
  ];

  const results = steps.map((runStep) => {
    runStep();
    return [getOpenChart(runtime).height, ...getCurrentRows()];
  });

  expect(results).toEqual([
    [10, 'D', 'G'],
    [6, 'D', 'G'],
    [10, 'D', 'G'],
    [7, 'D', 'G'],
    [10, 'D', 'G'],
    [6, 'D', 'G'],
  ]);
});

test('rows inserted between two projects leave each on its own row', () => {
  insertRows(4, 2);

  expect(getCurrentRows()).toEqual(['D', 'G']);
});

test('deleting both current rows moves both projects to the next surviving row', () => {
  deleteRows(1, 6);

  expect(getCurrentRows()).toEqual(['H', 'H']);
});

test('undoing two deletions restores each deleted position and repeat', () => {
  setRepeat(runtime, targets[0], { firstNumber: 2, lastNumber: 4 });
  const expectedStates = runtime.trackerStore.getState().trackStates;
  deleteRows(2, 3);
  deleteRows(1, 6);

  undoEdit(runtime);
  undoEdit(runtime);

  expect(runtime.trackerStore.getState().trackStates).toEqual(expectedStates);
});

test('undoing a deletion keeps the rows that were woven after it', () => {
  deleteRows(2, 3);
  stepRow(runtime, targets[0], 'next');

  undoEdit(runtime);

  expect(getCurrentRows()).toEqual(['F', 'G']);
});

test('redoing an insertion returns a project to the inserted row that it was on', () => {
  insertRows(0, 2);
  goToRow(runtime, targets[0], 2);
  undoEdit(runtime);

  redoEdit(runtime);

  expect(getCurrentRows()).toEqual(['A', 'G']);
});
