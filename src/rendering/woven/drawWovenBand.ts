import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkCanvas,
} from '@shopify/react-native-skia';

import type { Rect } from '@/domain/canvas/geometry';

import type { WovenBand } from './wovenBand';

/** A section of the band, drawn at its full width. */
export interface BandSection {
  readonly bounds: Rect;
  /** The row position at the top of `bounds`. It can be fractional or outside the chart, which repeats. */
  readonly startRow: number;
  readonly rowHeight: number;
}

export function drawWovenBand(
  canvas: SkCanvas,
  band: WovenBand,
  { bounds, startRow, rowHeight }: BandSection,
  pixelRatio: number,
): void {
  'worklet';
  const uniforms = processUniforms(band.effect, {
    chartSize: [band.columnCount, band.rowCount],
    structure: band.structureId,
    columnsPerSegment: band.columnsPerSegment,
    origin: [bounds.x, bounds.y - startRow * rowHeight],
    cellSize: [bounds.width / band.columnCount, rowHeight],
    pixelRatio,
  });
  const imageShaders = [band.colorImage, band.groundImage].map((image) =>
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
  );
  const shader = band.effect.makeShaderWithChildren(uniforms, imageShaders);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(bounds, paint);
  [paint, shader, ...imageShaders].forEach((resource) => resource.dispose());
}
