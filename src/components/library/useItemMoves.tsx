import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { moveItems, reorderItem, undoMove } from '@/actions/library/moveItems';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { getParentId, type LibraryItem } from '@/domain/library/library';
import type { Placement } from '@/domain/library/placement';
import { getChildren } from '@/domain/library/tree';

import { formatFolderName } from './itemText';
import { useLibraryErrorToast } from './useLibraryErrorToast';

interface ItemMoves {
  /** Moves the items and offers Undo, or explains the refusal. Returns whether they moved. */
  moveWithUndo: (items: readonly LibraryItem[], folderId: string | null) => boolean;
  /** Reorders at once under the manual order, and after a confirmation under a sort. */
  requestReorder: (item: LibraryItem, insertionIndex: number) => void;
}

export function useItemMoves(): ItemMoves {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const showErrorToast = useLibraryErrorToast();

  function tryUndoMove(previousPlacements: readonly Placement[]): void {
    try {
      undoMove(runtime, previousPlacements);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function moveWithUndo(items: readonly LibraryItem[], folderId: string | null): boolean {
    try {
      const previousPlacements = moveItems(
        runtime,
        items.map(({ id }) => id),
        folderId,
      );
      const name = formatFolderName(t, runtime.libraryStore.getState().library, folderId);
      runtime.services.haptics.playSuccess();
      showToast({
        title: t('library.move.done', { count: previousPlacements.length, name }),
        action: { label: t('common.undo'), onPress: () => tryUndoMove(previousPlacements) },
      });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  function reorderAndAnnounce(item: LibraryItem, insertionIndex: number): void {
    reorderItem(runtime, item.id, insertionIndex);
    const siblings = getChildren(runtime.libraryStore.getState().library, getParentId(item));
    const position = siblings.findIndex(({ id }) => id === item.id) + 1;
    AccessibilityInfo.announceForAccessibility(t('library.reorder.done', { position }));
  }

  function requestReorder(item: LibraryItem, insertionIndex: number): void {
    const { key } = runtime.settingsStore.getState().librarySortOrder;
    if (key === 'manual') {
      reorderAndAnnounce(item, insertionIndex);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={t('library.reorder.title')}
        message={t('library.reorder.message', { key: t(`library.sort.keys.${key}`) })}
        confirmLabel={t('library.reorder.confirm')}
        onConfirm={() => reorderAndAnnounce(item, insertionIndex)}
      />,
    );
  }

  return { moveWithUndo, requestReorder };
}
