import type { RowSplice } from '@/domain/chart/chartEdit';
import type { RowNumbering } from '@/domain/chart/rowNumbers';

import type { TrackState, TrackStates } from './trackState';

/** A track state on both sides of a row deletion, which the inverse insertion alone cannot restore. */
interface TrackDisplacement {
  readonly before: TrackState;
  readonly after: TrackState;
}

/** Keyed by `getTrackKey`. */
export type TrackDisplacements = ReadonlyMap<string, TrackDisplacement>;

export interface ChartRowSplice {
  readonly chartId: string;
  readonly rowSplice: RowSplice;
  /** The chart's height and row direction after `rowSplice`. */
  readonly numbering: RowNumbering;
}

/** Returns the index of the same row after `rowSplice`, or null if the row was deleted. */
function mapRowIndex(
  rowIndex: number,
  { startIndex, deletedCount, insertedCount }: RowSplice,
): number | null {
  if (rowIndex < startIndex) return rowIndex;
  return rowIndex < startIndex + deletedCount ? null : rowIndex - deletedCount + insertedCount;
}

/** Returns the first surviving row after the deleted ones in weaving order, else the last row. */
function getNextSurvivingRow({ rowSplice, numbering }: ChartRowSplice): number {
  return numbering.rowDirection === 'topDown'
    ? Math.min(rowSplice.startIndex + rowSplice.insertedCount, numbering.height - 1)
    : Math.max(rowSplice.startIndex - 1, 0);
}

function isOutsideRepeat({ currentRow, repeatStart, repeatEnd }: TrackState): boolean {
  return repeatStart !== null && repeatEnd !== null && (currentRow < repeatStart || currentRow > repeatEnd);
}

function spliceRepeat(trackState: TrackState, { rowSplice, numbering }: ChartRowSplice): TrackState {
  if (trackState.repeatStart === null || trackState.repeatEnd === null) return trackState;
  const repeatStart =
    mapRowIndex(trackState.repeatStart, rowSplice) ?? rowSplice.startIndex + rowSplice.insertedCount;
  const repeatEnd = mapRowIndex(trackState.repeatEnd, rowSplice) ?? rowSplice.startIndex - 1;
  if (repeatStart > repeatEnd) return { ...trackState, repeatStart: null, repeatEnd: null, repeatCount: 0 };

  const splicedState = { ...trackState, repeatStart, repeatEnd };
  if (!isOutsideRepeat(splicedState)) return splicedState;
  // The remaining rows of the current pass were deleted, so the next surviving row starts a new pass.
  const currentRow = numbering.rowDirection === 'topDown' ? repeatStart : repeatEnd;
  return { ...splicedState, currentRow, repeatCount: trackState.repeatCount + 1 };
}

function spliceTrackState(trackState: TrackState, splice: ChartRowSplice): TrackState {
  const followRow = (rowIndex: number): number =>
    mapRowIndex(rowIndex, splice.rowSplice) ?? getNextSurvivingRow(splice);
  const currentRow = followRow(trackState.currentRow);
  const sessionStartRow = trackState.sessionStartRow === null ? null : followRow(trackState.sessionStartRow);
  return spliceRepeat({ ...trackState, currentRow, sessionStartRow }, splice);
}

const RESTORED_FIELD_GROUPS = [
  ['currentRow', 'repeatCount'],
  ['repeatStart', 'repeatEnd'],
  ['sessionStartRow'],
] as const;

/** Reverts a displacement, except for the fields that the user has changed in the Tracker since. */
function restoreTrackState(
  trackState: TrackState,
  splice: ChartRowSplice,
  { before, after }: TrackDisplacement,
): TrackState {
  const splicedState = spliceTrackState(trackState, splice);
  const unchangedFields = RESTORED_FIELD_GROUPS.filter((fields) =>
    fields.every((field) => trackState[field] === after[field]),
  ).flat();
  const restoredState = unchangedFields.reduce(
    (state, field) => ({ ...state, [field]: before[field] }),
    splicedState,
  );
  return isOutsideRepeat(restoredState) ? splicedState : restoredState;
}

/**
 * Moves the chart's position and repeat in every project with their rows. When `splice` reverts a
 * deletion, `revertedDisplacements` is the `displacements` that the deletion returned.
 */
export function spliceTrackStates(
  trackStates: TrackStates,
  splice: ChartRowSplice,
  revertedDisplacements?: TrackDisplacements,
): { trackStates: TrackStates; displacements: TrackDisplacements } {
  const splicedStates = new Map(trackStates);
  const displacements = new Map<string, TrackDisplacement>();
  for (const [trackKey, before] of trackStates) {
    if (before.chartId !== splice.chartId) continue;
    const displacement = revertedDisplacements?.get(trackKey);
    const after = displacement
      ? restoreTrackState(before, splice, displacement)
      : spliceTrackState(before, splice);
    splicedStates.set(trackKey, after);
    if (splice.rowSplice.deletedCount > 0) displacements.set(trackKey, { before, after });
  }
  return { trackStates: splicedStates, displacements };
}
