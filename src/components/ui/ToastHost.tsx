import type { ReactElement } from 'react';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { HEADER_HEIGHT } from '@/theme/layout';

const TOAST_ANIMATION = { enter: FadeInUp.duration(200), exit: FadeOutUp.duration(150) };

/** Shows toasts under the header, where they cover neither Back nor a bottom toolbar. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      animation={TOAST_ANIMATION}
      offset={insets.top + HEADER_HEIGHT}
      visibleToasts={2}
      fullWindowOverlay={false}
    />
  );
}
