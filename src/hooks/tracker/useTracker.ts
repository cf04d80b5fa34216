import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { undoPositionChange, type PositionChange } from '@/actions/tracker/positionChanges';
import { stepRow } from '@/actions/tracker/stepRow';
import { findTrackState } from '@/actions/tracker/trackStates';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { RowNumbering } from '@/domain/chart/rowNumbers';
import { getDisplayedPosition, type DisplayedPosition } from '@/domain/tracking/displayedPosition';
import type { StepDirection } from '@/domain/tracking/rowNavigation';
import { getTrackKey, type TrackTarget } from '@/domain/tracking/trackState';
import { EMPTY_SESSION, type WeavingSession } from '@/domain/tracking/weavingSession';

type TrackerNotice = { type: 'endOfChart' } | { type: 'undo'; message: string; change: PositionChange };

/** Its identity is stable across position changes, so that memoized components can take it. */
export interface TrackerControls {
  target: TrackTarget;
  getPosition: () => DisplayedPosition;
  moveRow: (direction: StepDirection) => void;
  offerUndo: (message: string, change: PositionChange) => void;
  undoChange: (change: PositionChange) => void;
}

export interface Tracker {
  controls: TrackerControls;
  position: DisplayedPosition;
  session: WeavingSession;
  /** Lasts until the position changes again. */
  notice: TrackerNotice | null;
}

export function useTracker({ projectId, chartId }: TrackTarget, numbering: RowNumbering): Tracker {
  const runtime = useRuntime();
  const trackState = useStore(runtime.trackerStore, ({ trackStates }) =>
    trackStates.get(getTrackKey({ projectId, chartId })),
  );
  const [notice, setNotice] = useState<TrackerNotice | null>(null);

  const controls = useMemo((): TrackerControls => {
    const target = { projectId, chartId };
    return {
      target,
      getPosition: () => getDisplayedPosition(numbering, findTrackState(runtime, target)),
      moveRow(direction) {
        const outcome = stepRow(runtime, target, direction);
        setNotice(outcome === 'endOfChart' ? { type: 'endOfChart' } : null);
      },
      offerUndo: (message, change) => setNotice({ type: 'undo', message, change }),
      undoChange: (change) => undoPositionChange(runtime, change),
    };
  }, [runtime, projectId, chartId, numbering]);

  const position = getDisplayedPosition(numbering, trackState);
  const isNoticeCurrent =
    notice?.type === 'undo' ? notice.change.nextState === trackState : position.isLastRow;

  return {
    controls,
    position,
    session: trackState ?? EMPTY_SESSION,
    notice: isNoticeCurrent ? notice : null,
  };
}
