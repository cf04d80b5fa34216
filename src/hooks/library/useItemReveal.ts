import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { isCellVisible, type ListGeometry } from '@/domain/library/listGeometry';

import type { LibraryView } from './useLibraryView';

/** Returns the ref for the list, which then scrolls each new `view.revealedItemId` into view. */
export function useItemReveal(
  { items, revealedItemId, scrollOffset }: LibraryView,
  geometry: ListGeometry,
): RefObject<LegendListRef | null> {
  const listRef = useRef<LegendListRef>(null);

  const scrollToItem = useEffectEvent((itemId: string) => {
    const itemIndex = items.findIndex(({ id }) => id === itemId);
    if (itemIndex === -1 || isCellVisible(geometry, itemIndex, scrollOffset.get())) return;
    void listRef.current?.scrollToIndex({ index: itemIndex, viewPosition: 0.6, animated: false });
  });

  useEffect(() => {
    if (revealedItemId === null) return;
    // The list grows in a later commit than this one, and a scroll is clamped to the current content.
    const frameId = requestAnimationFrame(() => scrollToItem(revealedItemId));
    return () => cancelAnimationFrame(frameId);
  }, [revealedItemId]);

  return listRef;
}
