import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

import { clampNumber } from '@/domain/clampNumber';

/** Leaves room for the error message under the field. */
const INPUT_BOTTOM_MARGIN = 32;

interface FocusedInputScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** The scroll view's `onLayout`. */
  scrollToFocusedInput: (event: LayoutChangeEvent) => void;
}

/** Keeps the focused text input visible when the keyboard reduces the height of its scroll view. */
export function useScrollToFocusedInput(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    if (!focusedInput || !contentRef.current) return;
    focusedInput.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflowHeight = top + height + INPUT_BOTTOM_MARGIN - viewportHeight;
      // A sheet's height animates, so an animated scroll would end at an offset for an earlier height.
      scrollViewRef.current?.scrollTo({ y: clampNumber(overflowHeight, 0, top), animated: false });
    });
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}
