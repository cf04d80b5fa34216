import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL, type ChartBitmap } from './chartBitmap';

/** Copies the bitmap into a CPU image, which any thread can draw. The caller disposes it. */
export function createBitmapImage({ width, height, pixels }: ChartBitmap): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.RGBA_8888 },
    data,
    width * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) throw new Error(`Skia.Image.MakeImage failed for a ${width}×${height} bitmap`);
  return image;
}
