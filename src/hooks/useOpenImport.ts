import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { openImportRequest } from '@/actions/import/importRequests';
import { useRuntime } from '@/contexts/RuntimeContext';
import { reportError } from '@/services/reportError';
import type { ExternalFile } from '@/services/services';

/** Returns a function that shows the Import screen for `pendingFiles`, or for the failure to open them. */
export function useOpenImport(): (pendingFiles: Promise<ExternalFile[]>) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useNavigation();

  return useCallback(
    async (pendingFiles) => {
      const files = await pendingFiles.catch((error: unknown) => reportError(runtime.services, error));
      const wasPickerCancelled = files?.length === 0;
      if (wasPickerCancelled) return;
      openImportRequest(runtime, files ?? []);
      runtime.sheetStore.getState().closeAllSheets();
      navigation.navigate('Import');
    },
    [runtime, navigation],
  );
}
