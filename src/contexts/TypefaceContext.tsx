import { useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';

import { FONT_ASSETS } from '@/theme/fontAssets';

const TypefaceContext = createContext<SkTypeface | null>(null);

export function TypefaceProvider({ children }: PropsWithChildren): ReactElement {
  // The typeface is bundled because a system font from matchFont can draw nothing on Android.
  const typeface = useTypeface(FONT_ASSETS.Manrope_600SemiBold);
  return <TypefaceContext value={typeface}>{children}</TypefaceContext>;
}

/** Returns the typeface for text that Skia draws, or null until it has loaded. */
export function useCanvasTypeface(): SkTypeface | null {
  return useContext(TypefaceContext);
}
