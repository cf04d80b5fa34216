import { useMemo } from 'react';

import { useCanvasTypeface } from '@/contexts/TypefaceContext';
import { createLabelFont, type LabelFont } from '@/rendering/chart/labelFont';

/** Returns null until the typeface has loaded. */
export function useLabelFont(size: number): LabelFont | null {
  const typeface = useCanvasTypeface();
  return useMemo(() => typeface && createLabelFont(typeface, size), [typeface, size]);
}
