import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintSheet } from '@/components/printing/PrintSheet';
import { ChartErrorScreen } from '@/components/ui/ChartErrorScreen';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTitleScreen } from '@/components/ui/LargeTitleScreen';
import { WarpPlanContent } from '@/components/weaving/WarpPlanContent';
import { WarpPlanSkeleton } from '@/components/weaving/WarpPlanSkeleton';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useChart } from '@/hooks/useChart';
import { useChartDetails } from '@/hooks/useChartDetails';
import type { ScreenProps } from '@/types/navigation';

export function WarpPlanScreen({ route }: ScreenProps<'WarpPlan'>): ReactElement {
  const { chartId } = route.params;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const details = useChartDetails(chartId);
  const loadState = useChart(chartId);

  if (!details || loadState.status === 'failed') return <ChartErrorScreen />;

  return (
    <LargeTitleScreen
      title={t('weaving.plan.title')}
      subtitle={`${details.name} · ${t(`common.weaveTypes.${details.weaveType}`)}`}
      headerTrailing={
        <IconButton
          icon={Printer}
          label={t('weaving.print.title')}
          onPress={() => openSheet(<PrintSheet chartId={chartId} />)}
        />
      }
    >
      {loadState.status === 'ready' ? (
        <WarpPlanContent chartId={chartId} initialChart={loadState.chart} />
      ) : (
        <WarpPlanSkeleton />
      )}
    </LargeTitleScreen>
  );
}
