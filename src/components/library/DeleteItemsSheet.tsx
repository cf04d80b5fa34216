import FolderOpen from 'lucide-react-native/icons/folder-open';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteItems } from '@/actions/library/deleteItems';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { planDeletion } from '@/domain/library/deletion';
import type { LibraryItem } from '@/domain/library/library';
import { ITEM_KINDS } from '@/domain/library/librarySnapshot';

import { joinDetails } from './itemText';

interface DeleteItemsSheetProps {
  itemIds: readonly string[];
  onDeleted?: () => void;
}

function countKind(items: readonly LibraryItem[], kind: LibraryItem['kind']): number {
  return items.filter((item) => item.kind === kind).length;
}

export function DeleteItemsSheet({ itemIds, onDeleted }: DeleteItemsSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // Computed once, so that the text stays while the sheet closes after the deletion.
  const [{ outermostItems, containedItems, affectedProjects }] = useState(() =>
    planDeletion(runtime.libraryStore.getState().library, itemIds),
  );

  const contentCounts = ITEM_KINDS.map((kind) => {
    const count = countKind(containedItems, kind);
    return count > 0 && t(kind === 'chart' ? 'common.chartCount' : `library.${kind}Count`, { count });
  });
  const hasOnlyProjects = countKind(outermostItems, 'project') === outermostItems.length;

  function handleConfirm(): void {
    deleteItems(runtime, itemIds);
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('library.delete.title', { count: outermostItems.length, name: outermostItems.at(0)?.name })}
      message={t(hasOnlyProjects ? 'library.delete.projectMessage' : 'library.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={handleConfirm}
    >
      {containedItems.length > 0 && (
        <Banner
          icon={FolderOpen}
          tone="danger"
          title={t('library.delete.contents', { count: countKind(outermostItems, 'folder') })}
          message={joinDetails(contentCounts)}
        />
      )}
      {affectedProjects.length > 0 && (
        <Banner
          icon={Play}
          tone="warning"
          title={t('library.delete.affectedProjects', { count: affectedProjects.length })}
          message={affectedProjects.map(({ name }) => name).join('\n')}
        />
      )}
    </ConfirmSheet>
  );
}
