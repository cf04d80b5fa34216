import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportChartPdf, printChart } from '@/actions/printing/printChart';
import { useFileSharing } from '@/components/sharing/useFileSharing';
import { Button } from '@/components/ui/Button';
import { ControlRow } from '@/components/ui/ControlRow';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { PrintJob } from '@/domain/printing/printJob';
import { reportError } from '@/services/reportError';

type PrintTarget = 'print' | 'pdf';

export function PrintButtons({ job, disabled }: { job: PrintJob; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const shareFile = useFileSharing();
  const [activeTarget, setActiveTarget] = useState<PrintTarget | null>(null);

  async function sendJob(target: PrintTarget): Promise<void> {
    setActiveTarget(target);
    // Lets the spinner render before drawing the pages blocks the JavaScript thread.
    await new Promise((resolve) => setTimeout(resolve, 0));
    try {
      if (target === 'print') await printChart(runtime, job);
      else await shareFile(await exportChartPdf(runtime, job));
    } catch (error) {
      reportError(runtime.services, error);
      showToast({
        title: t(`weaving.print.${target}Error`),
        message: t(`weaving.print.${target}ErrorMessage`),
        tone: 'danger',
      });
    } finally {
      setActiveTarget(null);
    }
  }

  const isDisabled = disabled || activeTarget !== null;

  return (
    <ControlRow>
      <Button
        label={t('weaving.print.savePdf')}
        icon={FileDown}
        variant="secondary"
        isBusy={activeTarget === 'pdf'}
        disabled={isDisabled}
        onPress={() => void sendJob('pdf')}
      />
      <Button
        label={t('weaving.print.print')}
        icon={Printer}
        isBusy={activeTarget === 'print'}
        disabled={isDisabled}
        onPress={() => void sendJob('print')}
      />
    </ControlRow>
  );
}
