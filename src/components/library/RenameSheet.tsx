import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { renameItem } from '@/actions/library/renameItem';
import { useRuntime } from '@/contexts/RuntimeContext';

import { NameSheet } from './NameSheet';

export function RenameSheet({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const item = useStore(runtime.libraryStore, ({ library }) => library.get(itemId));

  return (
    <NameSheet
      title={item ? t(`library.rename.${item.kind}`) : t('library.actions.rename')}
      confirmLabel={t('common.save')}
      initialName={item?.name}
      onSubmit={(name) => renameItem(runtime, itemId, name)}
    />
  );
}
