import { ImageFormat, type SkSurface } from '@shopify/react-native-skia';

import type { Size } from '@/domain/canvas/geometry';

/** Returns the PNG bytes of the top left `size` pixels of `surface`. */
export function encodeSurface(surface: SkSurface, size: Size): Uint8Array {
  const snapshot = surface.makeImageSnapshot({ x: 0, y: 0, ...size });
  // The native encoder returns null when it cannot read the pixels, which its type does not declare.
  const pngBytes: Uint8Array | null = snapshot.encodeToBytes(ImageFormat.PNG);
  snapshot.dispose();
  if (!pngBytes) throw new Error(`encodeToBytes failed for ${size.width}×${size.height} pixels`);
  return pngBytes;
}
