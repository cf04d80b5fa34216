import { BlurStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { BandPlacement } from '@/domain/woven/bandViewport';
import { createFillPaint } from '@/rendering/chart/paints';

import { drawWovenBand } from './drawWovenBand';
import type { WovenBand } from './wovenBand';

const SHADOW_COLOR = '#00000059';
const SHADOW_SIGMA = 7;
// Every frame shares it, because the native SkMaskFilter has no dispose().
const SHADOW_FILTER = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW_SIGMA, true);

export interface PlacedBand {
  readonly band: WovenBand;
  readonly placement: BandPlacement;
  readonly pixelRatio: number;
}

function drawBandShadow(canvas: SkCanvas, { x, width, height }: BandPlacement): void {
  'worklet';
  const overhang = 3 * SHADOW_SIGMA;
  const paint = createFillPaint(SHADOW_COLOR);
  paint.setMaskFilter(SHADOW_FILTER);
  canvas.drawRect({ x, y: -overhang, width, height: height + 2 * overhang }, paint);
  paint.dispose();
}

/** Draws the band through the whole height of a view, above its shadow. */
export function drawPlacedBand(canvas: SkCanvas, { band, placement, pixelRatio }: PlacedBand): void {
  'worklet';
  const { x, originY, width, height } = placement;
  const rowHeight = (width / band.columnCount) * band.cellHeightRatio;
  const section = { bounds: { x, y: 0, width, height }, startRow: -originY / rowHeight, rowHeight };
  drawBandShadow(canvas, placement);
  drawWovenBand(canvas, band, section, pixelRatio);
}
