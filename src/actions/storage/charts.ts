import type { Runtime } from '@/actions/runtime';
import type { Chart, ChartOptions } from '@/domain/chart/chart';
import { summarizeChart } from '@/domain/chart/summarizeChart';
import type { NamedChart } from '@/domain/formats/chartJson';
import { getLeadingSortIndex, upsertItems, type ChartSummary } from '@/domain/library/library';
import { getChartSummary } from '@/domain/library/librarySnapshot';
import { nameSchema, truncateName } from '@/domain/library/names';
import { getClampedTrackStates } from '@/domain/recovery/repairTrackStates';

import { addRecoveryNotice } from './recoveryNotices';

export class DamagedChartError extends Error {
  constructor(chartId: string) {
    super(`chartId "${chartId}" has no valid chart file`);
    this.name = 'DamagedChartError';
  }
}

function getCurrentSummary({ libraryStore }: Runtime, chartId: string): ChartSummary {
  return getChartSummary(libraryStore.getState().library, chartId);
}

function setChartSummary({ libraryStore }: Runtime, summary: ChartSummary): void {
  libraryStore.setState(({ library }) => ({ library: upsertItems(library, [summary]) }));
}

function saveNextRevision(runtime: Runtime, summary: ChartSummary, chart: Chart): void {
  const nextSummary = { ...summary, ...summarizeChart(chart), revision: summary.revision + 1 };
  runtime.libraryStorage.setUnsavedChart(nextSummary, chart);
  setChartSummary(runtime, nextSummary);
}

function markChartDamaged({ libraryStore }: Runtime, chartId: string): void {
  const { damagedChartIds } = libraryStore.getState();
  if (damagedChartIds.has(chartId)) return;
  libraryStore.setState({ damagedChartIds: new Set([...damagedChartIds, chartId]) });
}

function clampPositions(runtime: Runtime, { id, name }: ChartSummary): void {
  const { trackStates } = runtime.trackerStore.getState();
  const chartStates = new Map([...trackStates].filter(([, { chartId }]) => chartId === id));
  if (chartStates.size === 0) return;
  const clampedStates = getClampedTrackStates(chartStates, runtime.libraryStore.getState().library);
  runtime.trackerStore.setState({ trackStates: new Map([...trackStates, ...clampedStates]) });
  addRecoveryNotice(runtime, { type: 'positionsUnverified', name });
}

/**
 * Resolves to the chart's latest contents, saved or not. If no valid file exists, it marks the chart as
 * damaged and rejects with a `DamagedChartError`. An I/O error rejects without marking it.
 */
export async function loadChart(runtime: Runtime, chartId: string): Promise<Chart> {
  const expectedRevision = getCurrentSummary(runtime, chartId).revision;
  const unsavedChart = runtime.libraryStorage.findUnsavedChart(chartId);
  if (unsavedChart) return unsavedChart;

  const { status, contents } = await runtime.libraryStorage.readChart(chartId);
  const summary = getCurrentSummary(runtime, chartId);
  const wasSavedDuringRead = summary.revision !== expectedRevision;
  if (wasSavedDuringRead) return loadChart(runtime, chartId);
  if (!contents) {
    markChartDamaged(runtime, chartId);
    throw new DamagedChartError(chartId);
  }

  const { chart, metadata } = contents;
  if (status === 'rolledBack' || metadata.revision < summary.revision) {
    addRecoveryNotice(runtime, { type: 'chartRolledBack', name: summary.name });
  }
  if (metadata.revision !== summary.revision) {
    // Thumbnails are cached by revision, so the next number must be above both.
    saveNextRevision(runtime, { ...summary, revision: Math.max(summary.revision, metadata.revision) }, chart);
    clampPositions(runtime, summary);
  }
  return chart;
}

/** Returns the summary of a new, unlocked chart in the library root, without adding it. */
export function createChartSummary({ services }: Runtime, { name, chart }: NamedChart): ChartSummary {
  const timestamp = new Date().toISOString();
  return {
    kind: 'chart',
    id: services.generateId(),
    name: nameSchema.parse(truncateName(name)),
    folderId: null,
    sortIndex: 0,
    locked: false,
    revision: 1,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...summarizeChart(chart),
  };
}

/** Adds an unlocked chart at the start of the folder's manual order. */
export function addChart(
  runtime: Runtime,
  { name, folderId, chart }: NamedChart & { folderId: string | null },
): ChartSummary {
  const sortIndex = getLeadingSortIndex(runtime.libraryStore.getState().library, folderId);
  const summary = { ...createChartSummary(runtime, { name, chart }), folderId, sortIndex };
  runtime.libraryStorage.setUnsavedChart(summary, chart);
  setChartSummary(runtime, summary);
  return summary;
}

export function saveChart(runtime: Runtime, chartId: string, chart: Chart): void {
  const summary = getCurrentSummary(runtime, chartId);
  saveNextRevision(runtime, { ...summary, updatedAt: new Date().toISOString() }, chart);
}

export function renameChart(runtime: Runtime, chartId: string, name: string): void {
  const summary = getCurrentSummary(runtime, chartId);
  setChartSummary(runtime, { ...summary, name: nameSchema.parse(name), updatedAt: new Date().toISOString() });
}

export function setChartLocked(runtime: Runtime, chartId: string, locked: boolean): void {
  setChartSummary(runtime, { ...getCurrentSummary(runtime, chartId), locked });
}

/** Options are not edits: they apply to a locked chart too, and keep `updatedAt`. */
export async function updateChartOptions(
  runtime: Runtime,
  chartId: string,
  options: Partial<ChartOptions>,
): Promise<void> {
  const loadedChart = await loadChart(runtime, chartId);
  // Another action can save between the load and this continuation.
  const latestChart = runtime.libraryStorage.findUnsavedChart(chartId) ?? loadedChart;
  const chart = { ...latestChart, ...options };
  const editorState = runtime.editorStore.getState();
  if (editorState.chartId === chartId && editorState.chart) {
    runtime.editorStore.setState({ chart, changedRowRanges: null });
  }
  saveNextRevision(runtime, getCurrentSummary(runtime, chartId), chart);
}

/** Call it in the same tick that removes the charts' summaries; the next save deletes the files. */
export function deleteChartFiles({ libraryStorage }: Runtime, chartIds: readonly string[]): void {
  libraryStorage.markChartsDeleted(chartIds);
}
