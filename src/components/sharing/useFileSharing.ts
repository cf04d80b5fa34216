import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';

import type { ExportFile } from '@/actions/sharing/exportFiles';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { reportError } from '@/services/reportError';
import type { Services } from '@/services/services';

/** Resolves to false if the share sheet could not open. */
async function openShareSheet(services: Services, { path, mimeType, uti }: ExportFile): Promise<boolean> {
  const { width, height } = Dimensions.get('window');
  // Sharing always starts in a bottom sheet, so the iPad popover opens from the bottom center.
  const anchor = { x: width / 2, y: height - 80, width: 1, height: 1 };
  try {
    if (!(await services.shareService.isSharingAvailable())) return false;
    await services.shareService.shareFile({
      uri: services.cacheFileStore.getFileUri(path),
      mimeType,
      uti,
      anchor,
    });
    return true;
  } catch (error) {
    reportError(services, error);
    return false;
  }
}

/** Returns a function that opens the system share sheet, or shows a message if there is no share target. */
export function useFileSharing(): (file: ExportFile) => Promise<void> {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const isSharingRef = useRef(false);

  return useCallback(
    async (file) => {
      // Android rejects a concurrent call, so a double tap would report that there is no share target.
      if (isSharingRef.current) return;
      isSharingRef.current = true;
      const hasOpened = await openShareSheet(services, file);
      isSharingRef.current = false;
      if (hasOpened) return;
      showToast({
        title: t('sharing.noTarget.title'),
        message: t('sharing.noTarget.message'),
        tone: 'warning',
      });
    },
    [services, t],
  );
}
