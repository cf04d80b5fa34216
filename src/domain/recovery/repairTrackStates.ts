import { findChartSummary, findProject, type Library } from '@/domain/library/library';
import type { TrackState, TrackStates } from '@/domain/tracking/trackState';

const ROW_FIELDS = ['currentRow', 'repeatStart', 'repeatEnd', 'sessionStartRow'] as const;

function clampTrackState(trackState: TrackState, height: number): TrackState {
  const clampRow = (rowIndex: number): number => Math.max(0, Math.min(rowIndex, height - 1));
  const { currentRow, repeatStart, repeatEnd, sessionStartRow } = trackState;
  const hasRepeat = repeatStart !== null && repeatEnd !== null && repeatStart <= repeatEnd;
  const clampedState: TrackState = {
    ...trackState,
    currentRow: clampRow(currentRow),
    repeatStart: hasRepeat ? clampRow(repeatStart) : null,
    repeatEnd: hasRepeat ? clampRow(repeatEnd) : null,
    sessionStartRow: sessionStartRow === null ? null : clampRow(sessionStartRow),
  };
  return ROW_FIELDS.every((field) => clampedState[field] === trackState[field]) ? trackState : clampedState;
}

/**
 * Drops the states whose chart is not in their project, and clamps the others to their chart's rows.
 * Returns `trackStates` itself if it is consistent with `library`.
 */
export function repairTrackStates(trackStates: TrackStates, library: Library): TrackStates {
  const repairedStates = new Map<string, TrackState>();
  for (const [trackKey, trackState] of trackStates) {
    const summary = findChartSummary(library, trackState.chartId);
    if (summary && findProject(library, trackState.projectId)?.chartIds.includes(summary.id)) {
      repairedStates.set(trackKey, clampTrackState(trackState, summary.height));
    }
  }
  const isUnchanged = [...trackStates].every(([trackKey, state]) => repairedStates.get(trackKey) === state);
  return isUnchanged ? trackStates : repairedStates;
}
