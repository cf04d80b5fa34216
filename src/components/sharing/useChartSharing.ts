import { useTranslation } from 'react-i18next';

import {
  composeChartEmail,
  exportChartFile,
  exportChartImage,
  loadChartForExport,
} from '@/actions/sharing/exportChart';
import type { ExportFile } from '@/actions/sharing/exportFiles';
import { DamagedChartError } from '@/actions/storage/charts';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCanvasTypeface } from '@/contexts/TypefaceContext';
import type { NamedChart } from '@/domain/formats/chartJson';
import { reportError } from '@/services/reportError';
import { SHEET_ANIMATION_MS } from '@/theme/layout';

import { useFileSharing } from './useFileSharing';

/** From this many cells, an image takes long enough to need a progress message. */
const SLOW_IMAGE_CELL_COUNT = 4000;

type ChartSharing = Record<'shareImage' | 'shareFile' | 'emailChart', (chartId: string) => Promise<void>>;

export function useChartSharing(): ChartSharing {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const typeface = useCanvasTypeface();
  const shareExportFile = useFileSharing();

  async function runExport(
    chartId: string,
    sendChart: (namedChart: NamedChart) => Promise<void>,
  ): Promise<void> {
    try {
      await sendChart(await loadChartForExport(runtime, chartId));
    } catch (error) {
      reportError(runtime.services, error);
      const messageKey = error instanceof DamagedChartError ? 'common.chartError' : 'sharing.failed';
      showToast({ title: t(`${messageKey}.title`), message: t(`${messageKey}.message`), tone: 'danger' });
    }
  }

  async function exportImageWithProgress(namedChart: NamedChart): Promise<ExportFile> {
    if (namedChart.chart.cells.length < SLOW_IMAGE_CELL_COUNT)
      return exportChartImage(runtime, namedChart, typeface);
    const dismissToast = showToast({ title: t('sharing.preparing'), tone: 'accent' });
    // Rendering blocks the JavaScript thread, so the sheet must close and the toast appear before it.
    await new Promise((resolve) => setTimeout(resolve, SHEET_ANIMATION_MS));
    return exportChartImage(runtime, namedChart, typeface).finally(dismissToast);
  }

  async function sendEmail(namedChart: NamedChart): Promise<void> {
    if (!(await runtime.services.shareService.isEmailAvailable())) {
      showToast({
        title: t('sharing.noEmail.title'),
        message: t('sharing.noEmail.message'),
        tone: 'warning',
      });
      return;
    }
    const attachments = [
      await exportChartFile(runtime, namedChart),
      await exportImageWithProgress(namedChart),
    ];
    await composeChartEmail(runtime, namedChart.name, attachments);
  }

  return {
    shareImage: (chartId) =>
      runExport(chartId, async (namedChart) => shareExportFile(await exportImageWithProgress(namedChart))),
    shareFile: (chartId) =>
      runExport(chartId, async (namedChart) => shareExportFile(await exportChartFile(runtime, namedChart))),
    emailChart: (chartId) => runExport(chartId, sendEmail),
  };
}
