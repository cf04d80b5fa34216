import { PaintStyle, Skia, type SkPaint } from '@shopify/react-native-skia';

/** The caller disposes the paint. */
export function createFillPaint(color: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** Without antialiasing, an edge rounds to the same pixel as a cell edge does under nearest sampling. */
export function createAliasedPaint(color: string): SkPaint {
  'worklet';
  const paint = createFillPaint(color);
  paint.setAntiAlias(false);
  return paint;
}

export function createStrokePaint(color: string, strokeWidth: number): SkPaint {
  'worklet';
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  return paint;
}
