import type { ReactElement } from 'react';

import type { Chart } from '@/domain/chart/chart';

import { TileFrame } from './TileFrame';
import { useRenderedImage } from './useRenderedImage';
import { WovenImage } from './WovenImage';

interface ChartPreviewProps {
  /** A new object renders a new image, so callers memoize it. */
  chart: Chart;
  width: number;
}

/** The tile of a chart that is not in the library yet. */
export function ChartPreview({ chart, width }: ChartPreviewProps): ReactElement {
  const image = useRenderedImage(chart, 'tile');

  return (
    <TileFrame width={width}>
      <WovenImage testID="chart-preview" image={image} />
    </TileFrame>
  );
}
