import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getParentId, type LibraryItem } from '@/domain/library/library';

import { FolderPickerSheet } from './FolderPickerSheet';
import { useItemMoves } from './useItemMoves';

interface MoveItemsSheetProps {
  /** At least one. */
  items: readonly LibraryItem[];
  onMoved?: () => void;
}

export function MoveItemsSheet({ items, onMoved }: MoveItemsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { moveWithUndo } = useItemMoves();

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
