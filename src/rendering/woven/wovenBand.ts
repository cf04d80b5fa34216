import type { SkImage, SkRuntimeEffect } from '@shopify/react-native-skia';

import type { Chart } from '@/domain/chart/chart';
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

/** The caller releases the result with `disposeWovenBand`. */
export function createWovenBand(chart: Chart, bitmap: ChartBitmap = createChartBitmap(chart)): WovenBand {
  const groundRow: Chart = { ...chart, height: 1, cells: new Uint8Array(chart.width) };
  return {
    ...getWeaveGeometry(chart),
    columnCount: chart.width,
    rowCount: chart.height,
    effect: getWovenEffect(),
    colorImage: createBitmapImage(bitmap),
    groundImage: createBitmapImage(createChartBitmap(groundRow)),
  };
}

export function disposeWovenBand(band: WovenBand): void {
  band.colorImage.dispose();
  band.groundImage.dispose();
}
