import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { Screen } from '@/components/ui/Screen';
import { WovenView } from '@/components/woven/WovenView';
import { WovenViewSkeleton } from '@/components/woven/WovenViewSkeleton';
import { useChart } from '@/hooks/useChart';
import { useChartDetails } from '@/hooks/useChartDetails';
import type { ScreenProps } from '@/types/navigation';

export function WovenViewScreen({ route }: ScreenProps<'WovenView'>): ReactElement {
  const { t } = useTranslation();
  const details = useChartDetails(route.params.chartId);
  const loadState = useChart(route.params.chartId);

  if (!details || loadState.status === 'failed') {
    return (
      <ErrorScreen
        hasBackButton
        title={t('common.chartError.title')}
        message={t('common.chartError.message')}
      />
    );
  }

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
