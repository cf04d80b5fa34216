import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredThumbnail } from './StoredThumbnail';

interface ChartOverviewProps {
  chartId: string;
  width: number;
  height: number;
}

/** The whole chart stretched to the given size, so that each row takes an equal share of `height`. */
export function ChartOverview({ chartId, width, height }: ChartOverviewProps): ReactElement {
  return (
    <View style={{ width, height }}>
      <StoredThumbnail chartId={chartId} kind="overview" />
    </View>
  );
}
