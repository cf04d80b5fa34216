import { useWindowDimensions } from 'react-native';

import { SHORT_LAYOUT_MAX_HEIGHT, WIDE_LAYOUT_MIN_WIDTH } from '@/theme/layout';

export type WindowLayout = 'phone' | 'phoneLandscape' | 'tablet';

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_LAYOUT_MAX_HEIGHT && width > height) return 'phoneLandscape';
  return width >= WIDE_LAYOUT_MIN_WIDTH ? 'tablet' : 'phone';
}
