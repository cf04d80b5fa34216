import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createFolder } from '@/actions/library/createItems';
import { useRuntime } from '@/contexts/RuntimeContext';

import { NameSheet } from './NameSheet';

interface NewFolderSheetProps {
  parentId: string | null;
  onCreated?: (folderId: string) => void;
}

export function NewFolderSheet({ parentId, onCreated }: NewFolderSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function handleSubmit(name: string): void {
    const folder = createFolder(runtime, { name, parentId });
    onCreated?.(folder.id);
  }

  return (
    <NameSheet
      title={t('library.add.folder')}
      confirmLabel={t('library.add.createFolder')}
      onSubmit={handleSubmit}
    />
  );
}
