import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type View } from 'react-native';

import { useOpenSheetHeight } from '@/contexts/SheetContext';
import type { CanvasFrame } from '@/domain/canvas/canvasLayout';
import { useLayoutSize } from '@/hooks/useLayoutSize';

interface MeasuredFrame {
  /** Null while the canvas has no size. */
  frame: CanvasFrame | null;
  containerRef: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the canvas. Its bottom inset is the larger of `bottomInset` and the overlap of an open sheet. */
export function useCanvasFrame(bottomInset: number): MeasuredFrame {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const sheetHeight = useOpenSheetHeight();
  const containerRef = useRef<View>(null);
  const { size, onLayout } = useLayoutSize();
  const [sheetOverlap, setSheetOverlap] = useState(0);
  const coveredHeight = Math.max(bottomInset, sheetHeight > 0 ? sheetOverlap : 0);

  useEffect(() => {
    if (sheetHeight === 0) return;
    containerRef.current?.measureInWindow((_x, y, _width, height) => {
      setSheetOverlap(y + height - (windowHeight - sheetHeight));
    });
  }, [sheetHeight, windowHeight, size]);

  const frame = useMemo(
    () => (size.width > 0 && size.height > 0 ? { ...size, fontScale, bottomInset: coveredHeight } : null),
    [size, fontScale, coveredHeight],
  );
  return { frame, containerRef, onLayout };
}
