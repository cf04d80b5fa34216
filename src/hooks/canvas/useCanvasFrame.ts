import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type View } from 'react-native';

import { useIsSheetOpen, useOpenSheetHeight } from '@/contexts/SheetContext';
import type { CanvasFrame } from '@/domain/canvas/canvasLayout';
import type { Point } from '@/domain/canvas/geometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSheetBounds } from '@/hooks/useSheetBounds';

interface MeasuredFrame {
  /** Null while the canvas has no size. */
  frame: CanvasFrame | null;
  containerRef: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the canvas, and how much of it `controlsInset` and an open sheet cover. */
export function useCanvasFrame(controlsInset: number): MeasuredFrame {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isSheetOpen = useIsSheetOpen();
  const sheetHeight = useOpenSheetHeight();
  const previewSheetBounds = useSheetBounds(true);
  const containerRef = useRef<View>(null);
  const { size, onLayout } = useLayoutSize();
  // In window coordinates. Measured only while a sheet is open, so that mounting needs no extra render.
  const [bottomRight, setBottomRight] = useState<Point>({ x: 0, y: 0 });

  useEffect(() => {
    if (!isSheetOpen) return;
    containerRef.current?.measureInWindow((x, y, width, height) =>
      setBottomRight({ x: x + width, y: y + height }),
    );
  }, [isSheetOpen, size]);

  // A sheet that is docked at the right edge reports no height.
  const isSheetDocked = isSheetOpen && sheetHeight === 0 && previewSheetBounds.isDocked;
  const rightInset = isSheetDocked ? Math.max(bottomRight.x - previewSheetBounds.marginLeft, 0) : 0;
  const sheetInset = sheetHeight > 0 ? bottomRight.y - (windowHeight - sheetHeight) : 0;
  const bottomInset = Math.max(controlsInset, sheetInset);

  const frame = useMemo(
    () => (size.width > 0 && size.height > 0 ? { ...size, fontScale, bottomInset, rightInset } : null),
    [size, fontScale, bottomInset, rightInset],
  );
  return { frame, containerRef, onLayout };
}
