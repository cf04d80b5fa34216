import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { HEADER_HEIGHT } from '@/theme/layout';

/** Shows toasts under the header, where they cover neither Back nor a bottom toolbar. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + HEADER_HEIGHT}
      visibleToasts={2}
      fullWindowOverlay={false}
    />
  );
}
