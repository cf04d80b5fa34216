import { useCallback, useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { getAutoScrollOffset, type ListGeometry } from '@/domain/library/listGeometry';

import type { DragMotion } from './useDragMotion';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

/** Returns the ref for a scroll view, which then scrolls while a drag is near its top or bottom edge. */
export function useDragAutoScroll(
  geometry: ListGeometry,
  scrollOffset: SharedValue<number>,
  { phase, pointer }: DragMotion,
  isDragging: boolean,
): (scrollView: Animated.ScrollView | null) => void {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // Scroll events lag and are rounded to pixels, so adding each step to `scrollOffset` would stutter.
  const requestedOffset = useSharedValue<number | null>(null);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (phase.get() !== 'moving') return;
    const offset = requestedOffset.get() ?? scrollOffset.get();
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const nextOffset = getAutoScrollOffset(geometry, pointer.get(), offset, elapsedMs);
    if (nextOffset === offset) return;
    requestedOffset.set(nextOffset);
    scrollTo(scrollViewRef, 0, nextOffset, false);
  }, false);

  useEffect(() => {
    requestedOffset.set(null);
    frameCallback.setActive(isDragging);
  }, [frameCallback, isDragging, requestedOffset]);

  // Legend List's `refScrollView` type rejects an animated ref, which returns a value.
  return useCallback((scrollView) => void scrollViewRef(scrollView), [scrollViewRef]);
}
