import type { Runtime } from '@/actions/runtime';
import { loadChart, setChartLocked } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import type { Chart } from '@/domain/chart/chart';
import { findChartSummary } from '@/domain/library/library';
import { INITIAL_EDITOR_STATE } from '@/stores/editorStore';

export interface OpenChart {
  chartId: string;
  chart: Chart;
}

/** Replaces the open chart and its history. Rejects if the chart's file cannot be read. */
export async function openChart(runtime: Runtime, chartId: string): Promise<void> {
  const { editorStore } = runtime;
  editorStore.setState({ ...INITIAL_EDITOR_STATE, chartId });
  const chart = await loadChart(runtime, chartId);

  const state = editorStore.getState();
  const isSuperseded = state.chartId !== chartId || state.chart !== null;
  if (isSuperseded) return;
  editorStore.setState({
    chart,
    activePaletteIndex: Math.min(state.activePaletteIndex, chart.palette.length - 1),
  });
}

/** Discards the history and the tool state, and writes pending changes at once. */
export function closeChart(runtime: Runtime): void {
  runtime.editorStore.setState(INITIAL_EDITOR_STATE);
  void flushSaves(runtime);
}

/** Returns null if no chart is open, or if the open chart is locked or has been deleted. */
export function getEditableChart({ editorStore, libraryStore }: Runtime): OpenChart | null {
  const { chartId, chart } = editorStore.getState();
  if (chartId === null || !chart) return null;
  const summary = findChartSummary(libraryStore.getState().library, chartId);
  return summary && !summary.locked ? { chartId, chart } : null;
}

/** Keeps the history, so the edits made before locking can be undone after unlocking. */
export function setOpenChartLocked(runtime: Runtime, locked: boolean): void {
  const { chartId } = runtime.editorStore.getState();
  if (chartId === null) return;
  setChartLocked(runtime, chartId, locked);
  runtime.editorStore.setState({ selection: null, pastePosition: null });
}
