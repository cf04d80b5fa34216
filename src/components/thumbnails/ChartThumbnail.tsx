import type { ReactElement } from 'react';

import { StoredThumbnail } from './StoredThumbnail';
import { TileFrame } from './TileFrame';

interface ChartThumbnailProps {
  chartId: string;
  width: number;
}

/** A library chart as its woven band, on a 3:4 tile. */
export function ChartThumbnail({ chartId, width }: ChartThumbnailProps): ReactElement {
  return (
    <TileFrame width={width}>
      <StoredThumbnail chartId={chartId} kind="tile" />
    </TileFrame>
  );
}
