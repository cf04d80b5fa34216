import { useMemo, useState } from 'react';

import type { LibraryItem } from '@/domain/library/library';

export interface ItemSelection {
  /** Null outside selection mode. In the order of selection. */
  selectedIds: ReadonlySet<string> | null;
  /** Only the selected items that are listed now, so that an action never affects a hidden one. */
  selectedItems: readonly LibraryItem[];
  /** Enters selection mode with exactly `items` selected. */
  selectItems: (items: readonly LibraryItem[]) => void;
  toggleItem: (item: LibraryItem) => void;
  endSelection: () => void;
}

export function useItemSelection(listedItems: readonly LibraryItem[]): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedItems = useMemo(
    () => (selectedIds ? listedItems.filter(({ id }) => selectedIds.has(id)) : []),
    [listedItems, selectedIds],
  );

  function toggleItem({ id }: LibraryItem): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    selectedIds,
    selectedItems,
    selectItems: (items) => setSelectedIds(new Set(items.map(({ id }) => id))),
    toggleItem,
    endSelection: () => setSelectedIds(null),
  };
}
