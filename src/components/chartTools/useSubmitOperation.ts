import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { reportError } from '@/services/reportError';

import { describeRefusal } from './refusals';

/**
 * Returns a function that runs `operation` and closes the calling sheet. If `operation` throws, the sheet
 * stays open with its input, and a toast says why.
 */
export function useSubmitOperation(): (operation: () => void) => void {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const closeSheet = useCloseSheet();
  const dismissToastRef = useRef<() => void>(undefined);

  function showFailure(error: unknown): void {
    services.haptics.playWarning();
    const refusal = describeRefusal(t, error);
    if (!refusal) reportError(services, error);
    const text = refusal ?? t('chartTools.unexpectedError', { returnObjects: true });
    dismissToastRef.current = showToast({ ...text, tone: refusal ? 'warning' : 'danger' });
  }

  return (operation) => {
    dismissToastRef.current?.();
    try {
      operation();
      closeSheet();
    } catch (error) {
      showFailure(error);
    }
  };
}
