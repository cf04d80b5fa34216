import { getTrackKey, type TrackState, type TrackStates } from '@/domain/tracking/trackState';

import { findChartSummary, type ChartSummary, type Library, type LibraryItem } from './library';

export const ITEM_KINDS = ['chart', 'folder', 'project'] as const;

/** Items with their tracker positions: what is stored, backed up and imported beside the chart files. */
export interface LibrarySnapshot {
  readonly library: Library;
  readonly trackStates: TrackStates;
}

export function createSnapshot(
  items: readonly LibraryItem[],
  trackStates: readonly TrackState[],
): LibrarySnapshot {
  return {
    library: new Map(items.map((item) => [item.id, item])),
    trackStates: new Map(trackStates.map((trackState) => [getTrackKey(trackState), trackState])),
  };
}

export function getChartSummaries(library: Library): ChartSummary[] {
  return [...library.values()].filter((item) => item.kind === 'chart');
}

export function getChartSummary(library: Library, chartId: string): ChartSummary {
  const summary = findChartSummary(library, chartId);
  if (!summary) throw new RangeError(`chartId "${chartId}" is not in the library`);
  return summary;
}
