import type { Runtime } from '@/actions/runtime';
import type { RowNumbering } from '@/domain/chart/rowNumbers';
import { findChartSummary, findProject } from '@/domain/library/library';
import {
  createInitialPosition,
  getTrackKey,
  type TrackPosition,
  type TrackState,
  type TrackTarget,
} from '@/domain/tracking/trackState';
import { EMPTY_SESSION, recordRowChange } from '@/domain/tracking/weavingSession';

export function findTrackState(runtime: Runtime, target: TrackTarget): TrackState | undefined {
  return runtime.trackerStore.getState().trackStates.get(getTrackKey(target));
}

/** An undefined `trackState` deletes the entry. */
export function setTrackState(
  runtime: Runtime,
  target: TrackTarget,
  trackState: TrackState | undefined,
): void {
  const trackStates = new Map(runtime.trackerStore.getState().trackStates);
  if (trackState) trackStates.set(getTrackKey(target), trackState);
  else trackStates.delete(getTrackKey(target));
  runtime.trackerStore.setState({ trackStates });
}

export function readPosition(
  runtime: Runtime,
  target: TrackTarget,
): { position: TrackPosition; numbering: RowNumbering } {
  const { projectId, chartId } = target;
  const { library } = runtime.libraryStore.getState();
  const summary = findChartSummary(library, chartId);
  if (!summary || !findProject(library, projectId)?.chartIds.includes(chartId)) {
    throw new Error(`chartId "${chartId}" is not a chart of projectId "${projectId}"`);
  }
  return { position: findTrackState(runtime, target) ?? createInitialPosition(summary), numbering: summary };
}

/** `previousRowIndex` is the row that the weaver left, or null if the change is not a row change. */
export function writePosition(
  runtime: Runtime,
  { projectId, chartId }: TrackTarget,
  { currentRow, repeatStart, repeatEnd, repeatCount }: TrackPosition,
  previousRowIndex: number | null,
): TrackState {
  const target = { projectId, chartId };
  const updatedAt = new Date().toISOString();
  const session = findTrackState(runtime, target) ?? EMPTY_SESSION;
  const { sessionStartRow, lastWovenAt } =
    previousRowIndex === null ? session : recordRowChange(session, previousRowIndex, updatedAt);
  const trackState = {
    ...target,
    currentRow,
    repeatStart,
    repeatEnd,
    repeatCount,
    sessionStartRow,
    lastWovenAt,
    updatedAt,
  };
  setTrackState(runtime, target, trackState);
  return trackState;
}
