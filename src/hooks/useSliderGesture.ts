import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '@/domain/clampNumber';

export const THUMB_SIZE = 30;

/** A touch becomes a drag along the axis on which it first moves this far. */
const TOUCH_SLOP = 6;

interface SliderOptions {
  value: number;
  max: number;
  trackWidth: number;
  onChange: (value: number) => void;
}

interface SliderGesture {
  gesture: ComposedGesture;
  thumbStyle: AnimatedStyle<ViewStyle>;
}

/**
 * Moves the thumb on the UI thread, so it follows the finger while the JavaScript thread redraws a large
 * chart. A vertical drag is left to the enclosing scroll view.
 */
export function useSliderGesture({ value, max, trackWidth, onChange }: SliderOptions): SliderGesture {
  const travelDistance = Math.max(trackWidth - THUMB_SIZE, 1);
  const [isDragging, setIsDragging] = useState(false);
  const thumbValue = useSharedValue(value);

  // During a drag `value` lags behind the thumb.
  useEffect(() => {
    if (!isDragging) thumbValue.set(value);
  }, [isDragging, thumbValue, value]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbValue.get() / max) * travelDistance }],
  }));

  function moveThumb(touchX: number): void {
    'worklet';
    const nextValue = Math.round(clampNumber((touchX - THUMB_SIZE / 2) / travelDistance, 0, 1) * max);
    if (nextValue === thumbValue.get()) return;
    thumbValue.set(nextValue);
    scheduleOnRN(onChange, nextValue);
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ x }) => moveThumb(x))
    .onEnd(() => scheduleOnRN(setIsDragging, false));

  const tapGesture = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x }) => {
      const thumbLeft = (thumbValue.get() / max) * travelDistance;
      if (x < thumbLeft || x > thumbLeft + THUMB_SIZE) moveThumb(x);
    });

  return { gesture: Gesture.Race(panGesture, tapGesture), thumbStyle };
}
