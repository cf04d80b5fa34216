import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { colord, type RgbaColor } from 'colord';

import { TEST_PALETTE } from './chartBuilders';

export interface DecodedPng {
  width: number;
  height: number;
  /** `a` is 0 to 1. Fractional coordinates round down. */
  getPixel(x: number, y: number): RgbaColor;
}

export function decodePng(pngBytes: Uint8Array): DecodedPng {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  if (!image) throw new Error(`pngBytes (${pngBytes.length} bytes) is not an image`);
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  if (!pixels) throw new Error(`readPixels failed for a ${size.width}×${size.height} image`);

  return {
    ...size,
    getPixel(x, y) {
      const byteOffset = (Math.floor(y) * size.width + Math.floor(x)) * 4;
      const [r, g, b, alpha] = pixels.subarray(byteOffset, byteOffset + 4);
      return { r, g, b, a: alpha / 255 };
    },
  };
}

/** Returns the letter of the `TEST_PALETTE` color nearest to the pixel, or `.` if it is mostly transparent. */
export function getNearestColorLetter(image: DecodedPng, x: number, y: number): string {
  const pixel = image.getPixel(x, y);
  if (pixel.a < 0.5) return '.';
  const distances = TEST_PALETTE.map(({ hex }) => {
    const { r, g, b } = colord(hex).toRgb();
    return Math.hypot(r - pixel.r, g - pixel.g, b - pixel.b);
  });
  return String.fromCharCode('A'.charCodeAt(0) + distances.indexOf(Math.min(...distances)));
}
