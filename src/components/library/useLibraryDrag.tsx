import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { shallow } from 'zustand/shallow';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { getBreadcrumbSegments } from '@/domain/library/breadcrumb';
import { resolveDropTarget, type DropTarget } from '@/domain/library/dropTarget';
import type { ListGeometry, ListRegion } from '@/domain/library/listGeometry';
import { useDragGesture } from '@/hooks/library/useDragGesture';
import { hidePreview, returnPreviewToSource, type DragMotion } from '@/hooks/library/useDragMotion';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import type { LibraryDrag, ListGestureStore } from '@/stores/listGestureStore';

import { AncestorSheet } from './AncestorSheet';
import { ItemMenuSheet } from './ItemMenuSheet';
import { useItemMoves } from './useItemMoves';

/** Turns the drag gesture's regions into drop targets, and its drops into library actions. */
export function useLibraryDrag(
  view: LibraryView,
  geometry: ListGeometry,
  motion: DragMotion,
  gestureStore: ListGestureStore,
): PanGesture {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const openSheet = useOpenSheet();
  const { moveWithUndo, requestReorder } = useItemMoves();
  const { library, items, folderPath, isReorderable, selection, scrollOffset } = view;

  function findDropTarget(drag: LibraryDrag, region: ListRegion): DropTarget | null {
    const segments = getBreadcrumbSegments(folderPath, view.maxSegmentCount);
    return resolveDropTarget(region, { library, items, segments, draggedItems: drag.items, isReorderable });
  }

  function clearDrag(): void {
    gestureStore.setState({ drag: null });
  }

  function applyDrop(drag: LibraryDrag, dropTarget: DropTarget): void {
    const moveToFolder = (folderId: string | null): void => {
      if (moveWithUndo(drag.items, folderId)) selection.endSelection();
    };
    if (dropTarget.kind === 'gap') requestReorder(drag.sourceItem, dropTarget.insertionIndex);
    else if (dropTarget.kind === 'folder') moveToFolder(dropTarget.folderId);
    else
      openSheet(
        <AncestorSheet
          title={t('library.breadcrumb.moveTitle')}
          folderPath={folderPath}
          onSelect={moveToFolder}
        />,
      );
  }

  function handleLift(sourceIndex: number): void {
    const sourceItem = items.at(sourceIndex);
    if (!sourceItem) return;
    const draggedItems = selection.selectedIds?.has(sourceItem.id) ? selection.selectedItems : [sourceItem];
    gestureStore.setState({ drag: { sourceItem, sourceIndex, items: draggedItems }, swipedItemId: null });
    haptics.playTick();
    Keyboard.dismiss();
  }

  function handleRegionChange(region: ListRegion): void {
    const { drag, dropTarget: previousTarget } = gestureStore.getState();
    const dropTarget = drag && findDropTarget(drag, region);
    if (shallow(dropTarget, previousTarget)) return;
    gestureStore.setState({ dropTarget });
    if (dropTarget && dropTarget.kind !== 'gap') haptics.playTick();
  }

  function handleDrop(region: ListRegion): void {
    const { drag } = gestureStore.getState();
    const dropTarget = drag && findDropTarget(drag, region);
    gestureStore.setState({ dropTarget: null });
    if (drag && dropTarget) {
      hidePreview(motion, clearDrag);
      applyDrop(drag, dropTarget);
    } else {
      returnPreviewToSource(motion, clearDrag);
    }
  }

  function handleReleaseInPlace(): void {
    const { drag } = gestureStore.getState();
    if (!drag) return;
    hidePreview(motion, clearDrag);
    if (selection.selectedIds) selection.toggleItem(drag.sourceItem);
    else openSheet(<ItemMenuSheet item={drag.sourceItem} />);
  }

  return useDragGesture({
    geometry,
    scrollOffset,
    motion,
    onLift: handleLift,
    onRegionChange: handleRegionChange,
    onDrop: handleDrop,
    onReleaseInPlace: handleReleaseInPlace,
  });
}
