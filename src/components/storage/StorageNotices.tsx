import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { flushSaves } from '@/actions/storage/flushSaves';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsSheetOpen, useOpenSheet } from '@/contexts/SheetContext';

import { RecoverySheet } from './RecoverySheet';
import { SaveErrorBanner } from './SaveErrorBanner';

/** Shows save errors and recovery notices, and saves when the app leaves the foreground. Mount it once. */
export function StorageNotices(): ReactElement | null {
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const isSheetOpen = useIsSheetOpen();
  const hasSaveError = useStore(runtime.storageStore, (state) => state.hasSaveError);
  const recoveryNotices = useStore(runtime.storageStore, (state) => state.recoveryNotices);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushSaves(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);

  useEffect(() => {
    if (recoveryNotices.length > 0 && !isSheetOpen) openSheet(<RecoverySheet notices={recoveryNotices} />);
  }, [recoveryNotices, isSheetOpen, openSheet]);

  return hasSaveError ? <SaveErrorBanner /> : null;
}
