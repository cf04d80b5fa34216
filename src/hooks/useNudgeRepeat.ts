import { useEffect, useRef } from 'react';

import { nudgeSelection } from '@/actions/editor/selectionActions';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { NudgeDirection } from '@/domain/selection/nudge';

const NUDGE_REPEAT_INTERVAL_MS = 140;

interface NudgeRepeat {
  startRepeat: () => void;
  stopRepeat: () => void;
}

/** Nudges at an interval until it is stopped or a nudge is refused. One run is one undo step. */
export function useNudgeRepeat(direction: NudgeDirection): NudgeRepeat {
  const runtime = useRuntime();
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  // Each timeout starts after the previous nudge, so a slow one cannot delay the release event.
  function repeatNudge(undoGroupId: symbol): void {
    if (!nudgeSelection(runtime, direction, undoGroupId)) return;
    timeoutRef.current = setTimeout(() => repeatNudge(undoGroupId), NUDGE_REPEAT_INTERVAL_MS);
  }

  return {
    startRepeat: () => repeatNudge(Symbol('nudgeRepeat')),
    stopRepeat: () => clearTimeout(timeoutRef.current),
  };
}
