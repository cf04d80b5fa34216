import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DropTarget } from '@/domain/library/dropTarget';
import type { LibraryItem } from '@/domain/library/library';

export interface LibraryDrag {
  /** The item that was long-pressed. */
  sourceItem: LibraryItem;
  sourceIndex: number;
  /** The source item alone, or the whole selection if the source item is selected. */
  items: readonly LibraryItem[];
}

interface ListGestureState {
  /** Set from the long press until the end of the release animation. */
  drag: LibraryDrag | null;
  dropTarget: DropTarget | null;
  /** The only row whose swipe actions may stay open. */
  swipedItemId: string | null;
}

export type ListGestureStore = StoreApi<ListGestureState>;

/** One per library list. Cells select from it, so a change renders only the cells that it affects. */
export function createListGestureStore(): ListGestureStore {
  return createStore<ListGestureState>(() => ({ drag: null, dropTarget: null, swipedItemId: null }));
}
