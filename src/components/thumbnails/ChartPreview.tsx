import type { ReactElement } from 'react';

import type { Chart } from '@/domain/chart/chart';

import { RenderedThumbnail } from './RenderedThumbnail';
import { TileFrame } from './TileFrame';

interface ChartPreviewProps {
  /** A new object renders a new image, so callers memoize it. */
  chart: Chart;
  width: number;
}

/** The tile of a `Chart` object, which does not have to be in the library. */
export function ChartPreview({ chart, width }: ChartPreviewProps): ReactElement {
  return (
    <TileFrame width={width}>
      <RenderedThumbnail testID="chart-preview" chart={chart} kind="tile" />
    </TileFrame>
  );
}
