import { shallow } from 'zustand/vanilla/shallow';

import { getEditableChart } from '@/actions/editor/editorSession';
import type { Runtime } from '@/actions/runtime';
import type { CanvasScene } from '@/domain/canvas/canvasScene';
import { getChartGrid } from '@/domain/canvas/chartGrid';
import { getBrushColorSpans, type BrushOptions } from '@/domain/canvas/stroke';
import type { Chart, IndexRange } from '@/domain/chart/chart';
import { getChangedRowRanges } from '@/domain/chart/chartEdit';
import { getSelectionRowRanges } from '@/domain/chart/selection';
import { copyMotif, pasteMotif } from '@/domain/selection/motif';
import { getPasteRegion } from '@/domain/selection/pasteTarget';
import { createChartBitmap, updateChartBitmap, type ChartBitmap } from '@/rendering/chart/chartBitmap';
import type { Unsubscribe } from '@/services/services';

/** The part of the scene that comes from the stores. */
export type SceneContent = Omit<CanvasScene, 'layout'>;

/**
 * `content` is the previous object if only cells changed. `changedBitmap` is null if no pixel changed; it is
 * reused, so the listener must copy what it keeps.
 */
export type SceneListener = (content: SceneContent, changedBitmap: ChartBitmap | null) => void;

interface SceneInputs
  extends
    BrushOptions,
    Pick<CanvasScene, 'tool' | 'isStylusOnly' | 'selection' | 'pastePosition' | 'highlightedRegion'> {
  readonly chart: Chart;
  readonly isPreview: boolean;
  readonly activePaletteIndex: number;
}

function getSceneInputs(runtime: Runtime): SceneInputs | null {
  const state = runtime.editorStore.getState();
  if (!state.chart) return null;
  return {
    chart: state.previewChart ?? state.chart,
    isPreview: state.previewChart !== null,
    tool: getEditableChart(runtime) ? state.toolMode : 'none',
    isStylusOnly: runtime.settingsStore.getState().stylusOnlyPaint,
    activePaletteIndex: state.activePaletteIndex,
    isMirrorPaintEnabled: state.isMirrorPaintEnabled,
    isColumnPaintEnabled: state.isColumnPaintEnabled,
    selection: state.selection,
    pastePosition: state.previewChart ? null : state.pastePosition,
    highlightedRegion: state.highlightedRegion,
  };
}

function createSceneContent(inputs: SceneInputs): SceneContent {
  const { chart, tool, isStylusOnly, selection, pastePosition, highlightedRegion } = inputs;
  // A previewed palette can be shorter than the one that activePaletteIndex refers to.
  const paletteIndex = Math.min(inputs.activePaletteIndex, chart.palette.length - 1);
  return {
    grid: getChartGrid(chart),
    tool,
    isStylusOnly,
    brush: {
      isMirrorPaintEnabled: inputs.isMirrorPaintEnabled,
      isColumnPaintEnabled: inputs.isColumnPaintEnabled,
      colorSpans: getBrushColorSpans(chart, paletteIndex),
    },
    selection,
    pastePosition,
    highlightedRegion,
    overriddenColumnIndices: Object.keys(chart.columnPalettes).map(Number),
  };
}

function haveSamePixels(first: Chart, second: Chart): boolean {
  return (
    first.cells === second.cells &&
    first.columnPalettes === second.columnPalettes &&
    first.palette.every(({ hex }, paletteIndex) => hex === second.palette[paletteIndex]?.hex)
  );
}

function differOnlyInCells(first: SceneInputs, second: SceneInputs): boolean {
  return (
    shallow({ ...first, chart: second.chart }, second) &&
    shallow({ ...first.chart, cells: second.chart.cells }, second.chart)
  );
}

/** A floating duplicate is shown as pasted, so that it takes the overrides of the columns under it. */
function getDisplayedChart({ chart, selection, pastePosition }: SceneInputs): Chart {
  if (!selection || !pastePosition) return chart;
  return pasteMotif(chart, copyMotif(chart, selection), pastePosition).chart;
}

function getFloatingRowRanges({ chart, selection, pastePosition }: SceneInputs): IndexRange[] {
  const region = selection && pastePosition && getPasteRegion(chart, selection, pastePosition);
  return region ? getSelectionRowRanges(region, chart.height) : [];
}

/** Returns the rows whose pixels can differ, or null for all rows. */
function getStaleRowRanges(
  previous: SceneInputs,
  next: SceneInputs,
  changedRowRanges: readonly IndexRange[] | null,
): IndexRange[] | null {
  const floatingRowRanges = [previous, next].flatMap(getFloatingRowRanges);
  if (haveSamePixels(previous.chart, next.chart)) return floatingRowRanges;
  // changedRowRanges compares two committed charts, so it says nothing about a preview.
  if (previous.isPreview || next.isPreview || !changedRowRanges) return null;
  return [...changedRowRanges, ...floatingRowRanges];
}

function refreshBitmap(
  bitmap: ChartBitmap | null,
  chart: Chart,
  rowRanges: readonly IndexRange[] | null,
): ChartBitmap {
  if (bitmap?.width !== chart.width || bitmap.height !== chart.height) return createChartBitmap(chart);
  for (const rowRange of getChangedRowRanges({ chart, changedRowRanges: rowRanges ?? undefined })) {
    updateChartBitmap(bitmap, chart, rowRange);
  }
  return bitmap;
}

/** Calls `listener` at once, and then whenever something that the canvas shows or obeys changes. */
export function watchCanvasScene(runtime: Runtime, listener: SceneListener): Unsubscribe {
  let inputs: SceneInputs | null = null;
  let content: SceneContent | null = null;
  let bitmap: ChartBitmap | null = null;

  function publishScene(): void {
    const previousInputs = inputs;
    inputs = getSceneInputs(runtime);
    if (!inputs || shallow(inputs, previousInputs)) return;
    if (!content || !previousInputs || !differOnlyInCells(previousInputs, inputs)) {
      content = createSceneContent(inputs);
    }
    const { changedRowRanges } = runtime.editorStore.getState();
    const staleRowRanges = previousInputs && getStaleRowRanges(previousInputs, inputs, changedRowRanges);
    if (staleRowRanges?.length === 0) {
      listener(content, null);
      return;
    }
    bitmap = refreshBitmap(bitmap, getDisplayedChart(inputs), staleRowRanges);
    listener(content, bitmap);
  }

  publishScene();
  const stores = [runtime.editorStore, runtime.libraryStore, runtime.settingsStore];
  const unsubscribeFunctions = stores.map((store) => store.subscribe(publishScene));
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
