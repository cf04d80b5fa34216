import { useMemo } from 'react';
import { Easing, useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ViewportPoint } from '@/domain/library/listGeometry';

/** The values that place the drag preview, on the UI thread. */
export interface DragMotion {
  /** `lifted` lasts from the long press until the pointer first moves. */
  phase: SharedValue<'idle' | 'lifted' | 'moving'>;
  pointer: SharedValue<ViewportPoint>;
  /** 0 hides the preview and 1 shows it raised. */
  liftProgress: SharedValue<number>;
  /** 0 puts the preview on its source cell and 1 at the pointer. */
  travelProgress: SharedValue<number>;
}

export const LIFT_TIMING = { duration: 120 };
export const TRAVEL_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

export function useDragMotion(): DragMotion {
  const phase = useSharedValue<'idle' | 'lifted' | 'moving'>('idle');
  const pointer = useSharedValue<ViewportPoint>({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);
  const travelProgress = useSharedValue(0);
  return useMemo(
    () => ({ phase, pointer, liftProgress, travelProgress }),
    [phase, pointer, liftProgress, travelProgress],
  );
}

/** Fades the preview out where it is. A new lift interrupts it, and `onHidden` is then not called. */
export function hidePreview({ liftProgress }: DragMotion, onHidden: () => void, delayMs = 0): void {
  const fadeOut = withTiming(0, LIFT_TIMING, (isFinished) => {
    if (isFinished) scheduleOnRN(onHidden);
  });
  liftProgress.set(withDelay(delayMs, fadeOut));
}

export function returnPreviewToSource(motion: DragMotion, onHidden: () => void): void {
  motion.travelProgress.set(withTiming(0, TRAVEL_TIMING));
  hidePreview(motion, onHidden, TRAVEL_TIMING.duration);
}
