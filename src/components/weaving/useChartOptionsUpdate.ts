import { useTranslation } from 'react-i18next';

import { updateChartOptions } from '@/actions/storage/charts';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ChartOptions } from '@/domain/chart/chart';
import { reportError } from '@/services/reportError';

/** Returns a function that saves options of the chart, and shows a message if that fails. */
export function useChartOptionsUpdate(chartId: string): (options: Partial<ChartOptions>) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (options) => {
    updateChartOptions(runtime, chartId, options).catch((error: unknown) => {
      reportError(runtime.services, error);
      showToast({ title: t('weaving.saveError'), tone: 'danger' });
    });
  };
}
