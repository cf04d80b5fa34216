import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { goToRow, setRepeat } from '@/actions/tracker/positionChanges';
import type { Chart } from '@/domain/chart/chart';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { applyRandomEdit, randomEditArbitrary, type RandomEdit } from '@dev/testing/editArbitrary';
import { createEditorRuntime, getOpenChart } from '@dev/testing/editorRuntime';

import { redoEdit, undoEdit } from './commitEdit';

const editSequenceArbitrary = fc.array(randomEditArbitrary, { minLength: 5, maxLength: 25 });

/** Returns the initial chart, followed by the result of each edit that changed it. */
function applyEdits(runtime: Runtime, edits: RandomEdit[]): Chart[] {
  const charts = [getOpenChart(runtime)];
  for (const edit of edits) {
    applyRandomEdit(runtime, edit);
    const chart = getOpenChart(runtime);
    if (!isDeepStrictEqual(chart, charts.at(-1))) charts.push(chart);
  }
  return charts;
}

/** Returns the current chart, followed by the result of each step until the stack is empty. */
function collectCharts(runtime: Runtime, runStep: (runtime: Runtime) => boolean): Chart[] {
  const charts = [getOpenChart(runtime)];
  while (runStep(runtime)) charts.push(getOpenChart(runtime));
  return charts;
}

test('undoing and redoing any sequence of edits passes through identical charts', async () => {
  await fc.assert(
    fc.asyncProperty(chartArbitrary, editSequenceArbitrary, async (chart, edits) => {
      const { runtime } = await createEditorRuntime(chart);
      const expectedCharts = applyEdits(runtime, edits);

      expect(collectCharts(runtime, undoEdit).reverse()).toEqual(expectedCharts);
      expect(collectCharts(runtime, redoEdit)).toEqual(expectedCharts);
    }),
  );
});

test('undoing any sequence of edits restores the position and the repeat', async () => {
  await fc.assert(
    fc.asyncProperty(chartArbitrary, editSequenceArbitrary, fc.nat(), async (chart, edits, rowSeed) => {
      const { runtime, chartId } = await createEditorRuntime(chart);
      const projectId = createProject(runtime, { name: 'Belt', folderId: null, chartIds: [chartId] }).id;
      const rowNumber = (rowSeed % chart.height) + 1;
      goToRow(runtime, { projectId, chartId }, rowNumber);
      setRepeat(
        runtime,
        { projectId, chartId },
        { firstNumber: Math.ceil(rowNumber / 2), lastNumber: rowNumber },
      );
      const expectedStates = runtime.trackerStore.getState().trackStates;

      applyEdits(runtime, edits);
      collectCharts(runtime, undoEdit);

      expect(runtime.trackerStore.getState().trackStates).toEqual(expectedStates);
    }),
  );
});
