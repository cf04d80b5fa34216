import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/canvas/geometry';

/** Tracks the size of the view that receives `onLayout`. It is 0×0 until the first layout. */
export function useLayoutSize(): { size: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }, []);

  return { size, onLayout };
}
