import { clampNumber } from '@/domain/clampNumber';
import { findChartSummary, findProject, type Library } from '@/domain/library/library';
import type { TrackState, TrackStates } from '@/domain/tracking/trackState';

const ROW_FIELDS = ['currentRow', 'repeatStart', 'repeatEnd', 'sessionStartRow'] as const;

function clampTrackState(trackState: TrackState, height: number): TrackState {
  const clampRow = (rowIndex: number): number => clampNumber(rowIndex, 0, height - 1);
  const { currentRow, repeatStart, repeatEnd, sessionStartRow } = trackState;
  const hasRepeat = repeatStart !== null && repeatEnd !== null && repeatStart <= repeatEnd;
  return {
    ...trackState,
    currentRow: clampRow(currentRow),
    repeatStart: hasRepeat ? clampRow(repeatStart) : null,
    repeatEnd: hasRepeat ? clampRow(repeatEnd) : null,
    sessionStartRow: sessionStartRow === null ? null : clampRow(sessionStartRow),
  };
}

/** Returns only the states that have a row outside their chart, each clamped to it. */
export function getClampedTrackStates(trackStates: TrackStates, library: Library): TrackStates {
  const clampedStates = new Map<string, TrackState>();
  for (const [trackKey, state] of trackStates) {
    const summary = findChartSummary(library, state.chartId);
    if (!summary) continue;
    const clampedState = clampTrackState(state, summary.height);
    if (ROW_FIELDS.some((field) => clampedState[field] !== state[field]))
      clampedStates.set(trackKey, clampedState);
  }
  return clampedStates;
}

/** Drops the states whose chart is not in their project. Returns `trackStates` itself if there are none. */
export function removeOrphanedTrackStates(trackStates: TrackStates, library: Library): TrackStates {
  const entries = [...trackStates].filter(([, { projectId, chartId }]) =>
    findProject(library, projectId)?.chartIds.includes(chartId),
  );
  return entries.length === trackStates.size ? trackStates : new Map(entries);
}
