import dayjs from 'dayjs';

import type { TrackState } from './trackState';

const SESSION_TIMEOUT_MINUTES = 30;

export type WeavingSession = Pick<TrackState, 'sessionStartRow' | 'lastWovenAt'>;

export const EMPTY_SESSION: WeavingSession = { sessionStartRow: null, lastWovenAt: null };

/** Records a move away from `previousRowIndex`. The first move after the timeout starts a new session. */
export function recordRowChange(
  { sessionStartRow, lastWovenAt }: WeavingSession,
  previousRowIndex: number,
  timestamp: string,
): WeavingSession {
  // The absolute value covers a device clock that was set back.
  const isSameSession =
    lastWovenAt !== null && Math.abs(dayjs(timestamp).diff(lastWovenAt, 'minute')) < SESSION_TIMEOUT_MINUTES;
  return {
    sessionStartRow: isSameSession ? (sessionStartRow ?? previousRowIndex) : previousRowIndex,
    lastWovenAt: timestamp,
  };
}
