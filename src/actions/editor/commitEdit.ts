import type { Runtime } from '@/actions/runtime';
import { saveChart } from '@/actions/storage/charts';
import type { ChartEdit } from '@/domain/chart/chartEdit';
import { clampSelection, type Selection } from '@/domain/chart/selection';
import { getRedrawRowRanges, hasChanges } from '@/domain/history/changeDetection';
import { applyPatch } from '@/domain/history/chartPatch';
import {
  recordEdit,
  recordReversal,
  type EditHistory,
  type HistoryDirection,
} from '@/domain/history/history';
import { spliceTrackStates, type TrackDisplacements } from '@/domain/tracking/rowSplice';
import type { TrackStates } from '@/domain/tracking/trackState';

import { getEditableChart, type OpenChart } from './editorSession';

export interface CommitOptions {
  /** The selection after the edit. Undo and redo move the selection back and forth with the cells. */
  selection?: Selection;
  /** Consecutive edits with the same id are one undo step. They must keep the chart's size. */
  undoGroupId?: symbol;
}

interface Change {
  edit: ChartEdit;
  history: EditHistory;
  trackStates: TrackStates;
  selection?: Selection;
}

function getEditedTrackStates(
  runtime: Runtime,
  chartId: string,
  { chart, rowSplice }: ChartEdit,
  revertedDisplacements?: TrackDisplacements,
): { trackStates: TrackStates; displacements?: TrackDisplacements } {
  const { trackStates } = runtime.trackerStore.getState();
  if (!rowSplice) return { trackStates };
  return spliceTrackStates(trackStates, { chartId, rowSplice, numbering: chart }, revertedDisplacements);
}

function applyChange(runtime: Runtime, { chartId, chart }: OpenChart, change: Change): void {
  const { edit, history, trackStates, selection } = change;
  saveChart(runtime, chartId, edit.chart);
  if (edit.rowSplice) runtime.trackerStore.setState({ trackStates });
  runtime.editorStore.setState((state) => ({
    chart: edit.chart,
    changedRowRanges: getRedrawRowRanges(chart, edit),
    previewChart: null,
    history,
    activePaletteIndex: Math.min(state.activePaletteIndex, edit.chart.palette.length - 1),
    selection: selection ?? clampSelection(state.selection, chart, edit.chart),
    pastePosition: null,
    highlightedRegion: clampSelection(state.highlightedRegion, chart, edit.chart),
  }));
}

/**
 * The only path by which the open chart's contents change: records the undo step, queues the save and
 * moves the Tracker positions. Returns false if the chart is locked or `edit` changes nothing.
 */
export function commitEdit(runtime: Runtime, edit: ChartEdit, options: CommitOptions = {}): boolean {
  const { editorStore } = runtime;
  const openChart = getEditableChart(runtime);
  if (!openChart) {
    editorStore.setState({ previewChart: null });
    return false;
  }

  const { history, selection: previousSelection } = editorStore.getState();
  const { selection, undoGroupId } = options;
  if (!hasChanges(openChart.chart, edit)) {
    editorStore.setState({ previewChart: null, selection: selection ?? previousSelection });
    return false;
  }

  const { trackStates, displacements } = getEditedTrackStates(runtime, openChart.chartId, edit);
  const nextHistory = recordEdit(history, openChart.chart, edit, {
    trackDisplacements: displacements,
    selectionChange:
      previousSelection && selection ? { before: previousSelection, after: selection } : undefined,
    undoGroupId,
  });
  applyChange(runtime, openChart, { edit, history: nextHistory, trackStates, selection });
  return true;
}

function revertChange(runtime: Runtime, direction: HistoryDirection): boolean {
  const { history, toolMode } = runtime.editorStore.getState();
  const openChart = getEditableChart(runtime);
  const entry = history[direction].at(-1);
  if (!openChart || !entry) return false;

  const { patch, trackDisplacements, selectionChange } = entry;
  const { edit, inversePatch } = applyPatch(openChart.chart, patch);
  const { trackStates, displacements } = getEditedTrackStates(
    runtime,
    openChart.chartId,
    edit,
    trackDisplacements,
  );
  const nextHistory = recordReversal(history, direction, {
    patch: inversePatch,
    trackDisplacements: displacements,
    selectionChange: selectionChange && { before: selectionChange.after, after: selectionChange.before },
  });
  const selection = toolMode === 'select' ? selectionChange?.before : undefined;
  applyChange(runtime, openChart, { edit, history: nextHistory, trackStates, selection });
  return true;
}

/** Returns false if the chart is locked or there is nothing to undo. */
export function undoEdit(runtime: Runtime): boolean {
  return revertChange(runtime, 'undo');
}

/** Returns false if the chart is locked or there is nothing to redo. */
export function redoEdit(runtime: Runtime): boolean {
  return revertChange(runtime, 'redo');
}
