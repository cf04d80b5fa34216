import type { ReactElement } from 'react';

import { ChartErrorScreen } from '@/components/ui/ChartErrorScreen';
import { Screen } from '@/components/ui/Screen';
import { WovenView } from '@/components/woven/WovenView';
import { WovenViewSkeleton } from '@/components/woven/WovenViewSkeleton';
import { useChart } from '@/hooks/useChart';
import { useChartDetails } from '@/hooks/useChartDetails';
import type { ScreenProps } from '@/types/navigation';

export function WovenViewScreen({ route }: ScreenProps<'WovenView'>): ReactElement {
  const details = useChartDetails(route.params.chartId);
  const loadState = useChart(route.params.chartId);

  if (!details || loadState.status === 'failed') return <ChartErrorScreen />;

  return (
    <Screen>
      {loadState.status === 'ready' ? (
        <WovenView name={details.name} chart={loadState.chart} />
      ) : (
        <WovenViewSkeleton name={details.name} />
      )}
    </Screen>
  );
}
