import fc from 'fast-check';

import { redoEdit, undoEdit } from '@/actions/editor/commitEdit';
import { setOpenChartLocked } from '@/actions/editor/editorSession';
import { cancelPaste } from '@/actions/editor/selectionActions';
import type { Chart } from '@/domain/chart/chart';
import { createChartBitmap } from '@/rendering/chart/chartBitmap';
import { createRegion } from '@dev/testing/canvasScenes';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { applyRandomEdit, randomEditArbitrary } from '@dev/testing/editArbitrary';
import { createEditorRuntime, getOpenChart } from '@dev/testing/editorRuntime';

import { commitStroke, movePaste, setStrokeActive } from './canvasCommands';
import { watchCanvasScene, type SceneContent } from './watchCanvasScene';

const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];
const RED = [255, 0, 0, 255];

async function watchChart(chart: Chart) {
  const { runtime } = await createEditorRuntime(chart);
  const contents: SceneContent[] = [];
  const bitmaps: number[][] = [];
  watchCanvasScene(runtime, (content, changedBitmap) => {
    contents.push(content);
    if (changedBitmap) bitmaps.push([...changedBitmap.pixels]);
  });
  return { runtime, contents, bitmaps };
}

test('publishes the displayed colors at once', async () => {
  const { bitmaps } = await watchChart(createChartFromRows(['ABB'], { columnPalettes: { 2: [null, 2] } }));

  expect(bitmaps).toEqual([[...WHITE, ...BLACK, ...RED]]);
});

test('publishes nothing when a stroke starts', async () => {
  const { runtime, contents } = await watchChart(createChartFromRows(['AA']));

  setStrokeActive(runtime, true);

  expect(contents).toHaveLength(1);
});

test('publishes no bitmap for a preview of guidelines', async () => {
  const { runtime, contents, bitmaps } = await watchChart(createChartFromRows(['AAAA']));
  const guides = { enabled: true, spacing: 2, offset: 0 };

  runtime.editorStore.setState({ previewChart: { ...getOpenChart(runtime), guides } });

  expect(contents.at(-1)?.grid.guidePositions).toEqual([2]);
  expect(bitmaps).toHaveLength(1);
});

test('publishes the tool "none" when the chart is locked', async () => {
  const { runtime, contents } = await watchChart(createChartFromRows(['AA']));

  setOpenChartLocked(runtime, true);

  expect(contents.at(-1)?.tool).toBe('none');
});

test('the updated bitmap equals a rebuilt one after any strokes, previews, undos and redos', async () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('paint', 'preview', 'undo', 'redo'),
    index: fc.nat(11),
  });
  await fc.assert(
    fc.asyncProperty(chartArbitrary, fc.array(stepArbitrary), async (chart, steps) => {
      const { runtime, bitmaps } = await watchChart(chart);
      const reversedChart = { ...chart, cells: chart.cells.slice().reverse() };

      for (const { type, index } of steps) {
        if (type === 'paint') commitStroke(runtime, [createRegion(index, 0, 1, 3)]);
        if (type === 'preview') runtime.editorStore.setState({ previewChart: reversedChart });
        if (type === 'undo') undoEdit(runtime);
        if (type === 'redo') redoEdit(runtime);
      }

      const shownChart = runtime.editorStore.getState().previewChart ?? getOpenChart(runtime);
      expect(bitmaps.at(-1)).toEqual([...createChartBitmap(shownChart).pixels]);
    }),
  );
});

test('the updated bitmap equals a rebuilt one after every kind of edit and its undo', async () => {
  const stepsArbitrary = fc.array(fc.tuple(randomEditArbitrary, fc.boolean()));
  await fc.assert(
    fc.asyncProperty(chartArbitrary, stepsArbitrary, async (chart, steps) => {
      const { runtime, bitmaps } = await watchChart(chart);

      for (const [edit, isUndone] of steps) {
        applyRandomEdit(runtime, edit);
        if (isUndone) undoEdit(runtime);

        expect(bitmaps.at(-1)).toEqual([...createChartBitmap(getOpenChart(runtime)).pixels]);
      }
    }),
  );
});

test('a stroke keeps the content object, so that the lines and headers are not recorded again', async () => {
  const { runtime, contents } = await watchChart(createChartFromRows(['AA']));

  commitStroke(runtime, [createRegion(0, 0, 1, 1)]);

  expect(contents[1]).toBe(contents[0]);
});

describe('a floating duplicate', () => {
  async function watchDuplicate() {
    const watcher = await watchChart(createChartFromRows(['BA', 'AA'], { columnPalettes: { 1: [null, 2] } }));
    watcher.runtime.editorStore.setState({
      selection: createRegion(0, 0, 1, 1),
      pastePosition: { rowIndex: 0, columnIndex: 1 },
    });
    return watcher;
  }

  test('shows the overrides of the column under it', async () => {
    const { bitmaps } = await watchDuplicate();

    expect(bitmaps.at(-1)).toEqual([...BLACK, ...RED, ...WHITE, ...WHITE]);
  });

  test('restores the cells that it leaves', async () => {
    const { runtime, bitmaps } = await watchDuplicate();

    movePaste(runtime, { rowIndex: 1, columnIndex: 0 });

    expect(bitmaps.at(-1)).toEqual([...BLACK, ...WHITE, ...BLACK, ...WHITE]);
  });

  test('disappears when it is cancelled', async () => {
    const { runtime, bitmaps } = await watchDuplicate();

    cancelPaste(runtime);

    expect(bitmaps.at(-1)).toEqual([...BLACK, ...WHITE, ...WHITE, ...WHITE]);
  });
});
