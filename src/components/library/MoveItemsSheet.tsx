import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { getParentId } from '@/domain/library/library';
import { getOutermostItems } from '@/domain/library/tree';

import { FolderPickerSheet } from './FolderPickerSheet';
import { useItemMoves } from './useItemMoves';

interface MoveItemsSheetProps {
  /** At least one. */
  itemIds: readonly string[];
  onMoved?: () => void;
}

export function MoveItemsSheet({ itemIds, onMoved }: MoveItemsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { moveWithUndo } = useItemMoves();
  const { libraryStore } = useRuntime();
  const [items] = useState(() => getOutermostItems(libraryStore.getState().library, itemIds));

  function handleSelect(folderId: string | null): void {
    if (moveWithUndo(items, folderId)) onMoved?.();
  }

  return (
    <FolderPickerSheet
      title={t('library.move.title', { count: items.length, name: items[0].name })}
      confirmLabel={t('library.move.confirm')}
      initialFolderId={getParentId(items[0])}
      movedItems={items}
      onSelect={handleSelect}
    />
  );
}
