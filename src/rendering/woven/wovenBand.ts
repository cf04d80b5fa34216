import type { SkImage, SkRuntimeEffect } from '@shopify/react-native-skia';

import type { Chart } from '@/domain/chart/chart';
import { getWarpColors } from '@/domain/weaving/warpEnds';
import { createBitmapImage } from '@/rendering/chart/bitmapImage';
import { createChartBitmap, type ChartBitmap } from '@/rendering/chart/chartBitmap';

import { getWovenEffect } from './shader/wovenEffect';
import { getWeaveGeometry, type WeaveGeometry } from './weaveGeometry';

/** Everything needed to draw a chart as cloth. It holds no cells, so a worklet can take it. */
export interface WovenBand extends WeaveGeometry {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly effect: SkRuntimeEffect;
  readonly colorImage: SkImage;
  readonly groundImage: SkImage;
}

/** Only supplementary weft draws a ground, so the other weave types skip the scan of their cells. */
function createGroundBitmap(chart: Chart): ChartBitmap {
  const cells = new Uint8Array(chart.width);
  if (chart.weaveType === 'supplementaryWeft') cells.set(getWarpColors(chart).flat());
  return createChartBitmap({ ...chart, height: 1, cells, columnPalettes: {} });
}

/** The caller releases the result with `disposeWovenBand`. */
export function createWovenBand(chart: Chart, bitmap: ChartBitmap = createChartBitmap(chart)): WovenBand {
  return {
    ...getWeaveGeometry(chart),
    columnCount: chart.width,
    rowCount: chart.height,
    effect: getWovenEffect(),
    colorImage: createBitmapImage(bitmap),
    groundImage: createBitmapImage(createGroundBitmap(chart)),
  };
}

export function disposeWovenBand(band: WovenBand): void {
  band.colorImage.dispose();
  band.groundImage.dispose();
}
