import { getRowIndex, type RowNumbering } from '@/domain/chart/rowNumbers';

/** Previous from the start of the first pass stores -1, so that the following Next counts no repeat. */
export const MIN_REPEAT_COUNT = -1;

/** The position in one chart of one project. Every row field is a row index, counted from the top. */
export interface TrackState {
  readonly projectId: string;
  readonly chartId: string;
  readonly currentRow: number;
  /** The repeat's topmost row, in either row direction. Null exactly when `repeatEnd` is. */
  readonly repeatStart: number | null;
  /** The repeat's bottommost row, inclusive. */
  readonly repeatEnd: number | null;
  /** Completed passes through the repeat. At least `MIN_REPEAT_COUNT`. */
  readonly repeatCount: number;
  /** The row at which the latest weaving session began. Null before the first row change. */
  readonly sessionStartRow: number | null;
  /** ISO 8601 time of the user's latest row change. Null before the first one. */
  readonly lastWovenAt: string | null;
  /** ISO 8601. */
  readonly updatedAt: string;
}

/** Keyed by `getTrackKey`. A chart that a project has not started has no entry. */
export type TrackStates = ReadonlyMap<string, TrackState>;

export type TrackTarget = Pick<TrackState, 'projectId' | 'chartId'>;

export type TrackPosition = Pick<TrackState, 'currentRow' | 'repeatStart' | 'repeatEnd' | 'repeatCount'>;

export function getTrackKey({ projectId, chartId }: TrackTarget): string {
  return `${projectId}/${chartId}`;
}

/** Returns the position of a chart that has no track state: row number 1, without a repeat. */
export function createInitialPosition(numbering: RowNumbering): TrackPosition {
  return { currentRow: getRowIndex(numbering, 1), repeatStart: null, repeatEnd: null, repeatCount: 0 };
}
