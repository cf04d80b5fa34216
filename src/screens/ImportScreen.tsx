import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { closeAllImportRequests, closeImportRequest } from '@/actions/import/importRequests';
import { setOpenFolder } from '@/actions/library/viewSettings';
import type { ImportOutcome } from '@/components/import/ImportForm';
import { ImportRequestView } from '@/components/import/ImportRequestView';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/types/navigation';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const request = useStore(runtime.importStore, ({ requests }) => requests.at(0));

  useEffect(
    () => navigation.addListener('beforeRemove', () => closeAllImportRequests(runtime)),
    [navigation, runtime],
  );

  function closeRequest(): void {
    const { requests } = runtime.importStore.getState();
    if (requests.length > 1) closeImportRequest(runtime, requests[0]);
    else if (navigation.isFocused()) navigation.goBack();
  }

  function handleImported({ folderId, message }: ImportOutcome): void {
    const showAction = {
      label: t('storage.import.show'),
      onPress: (): void => {
        setOpenFolder(runtime, folderId);
        navigation.popTo('Library');
      },
    };
    const returnsToLibrary = navigation.getState().routes.at(-2)?.name === 'Library';
    if (returnsToLibrary) setOpenFolder(runtime, folderId);
    runtime.services.haptics.playSuccess();
    showToast({ title: message, action: returnsToLibrary ? undefined : showAction });
    closeRequest();
  }

  if (!request) return null;
  return (
    <ImportRequestView
      key={request.id}
      request={request}
      onImported={handleImported}
      onCancel={closeRequest}
    />
  );
}
