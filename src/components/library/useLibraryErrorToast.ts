import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MAX_FOLDER_DEPTH } from '@/domain/library/library';
import { PlacementError } from '@/domain/library/placement';
import { reportError } from '@/services/reportError';

/** Returns a function that explains a refusal, or reports any other error of a library action. */
export function useLibraryErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { services } = useRuntime();

  return (error) => {
    const cause = error instanceof PlacementError ? error.refusal : 'unexpected';
    if (cause === 'unexpected') reportError(services, error);
    services.haptics.playWarning();
    showToast({
      tone: 'warning',
      title: t(`library.refusals.${cause}.title`, { max: MAX_FOLDER_DEPTH }),
      message: t(`library.refusals.${cause}.message`),
    });
  };
}
