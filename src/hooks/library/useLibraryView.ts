import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { setOpenFolder } from '@/actions/library/viewSettings';
import { useRuntime } from '@/contexts/RuntimeContext';
import { COMPACT_SEGMENT_COUNT, WIDE_SEGMENT_COUNT } from '@/domain/library/breadcrumb';
import type { Folder, Library, LibraryItem } from '@/domain/library/library';
import { sortItems } from '@/domain/library/sortItems';
import type { SortOrder } from '@/domain/library/sortOrder';
import { getChildren, getFolderPath, resolveFolderId } from '@/domain/library/tree';
import type { Settings } from '@/domain/settings';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { useItemSearch, type ItemSearch } from './useItemSearch';
import { useItemSelection, type ItemSelection } from './useItemSelection';

/** What the Library screen shows. */
export interface LibraryView {
  library: Library;
  damagedChartIds: ReadonlySet<string>;
  folderId: string | null;
  folderPath: readonly Folder[];
  maxSegmentCount: number;
  /** The search results, or else the open folder's items, in display order. */
  items: readonly LibraryItem[];
  isSearching: boolean;
  isReorderable: boolean;
  layout: Settings['libraryLayout'];
  sortOrder: SortOrder;
  search: ItemSearch;
  selection: ItemSelection;
  scrollOffset: SharedValue<number>;
  /** The offset at which the user left the open folder for one of its subfolders. */
  initialScrollOffset: number;
  revealedItemId: string | null;
  /** Scrolls to an item of the open folder. */
  revealItem: (itemId: string) => void;
  openFolder: (folderId: string | null) => void;
}

export function useLibraryView(): LibraryView {
  const runtime = useRuntime();
  const windowLayout = useWindowLayout();
  const { library, damagedChartIds } = useFocusedStore(runtime.libraryStore, (state) => state);
  const lastFolderId = useFocusedStore(runtime.settingsStore, (settings) => settings.lastFolderId);
  const folderLayout = useFocusedStore(runtime.settingsStore, (settings) => settings.libraryLayout);
  const sortOrder = useFocusedStore(runtime.settingsStore, (settings) => settings.librarySortOrder);

  const folderId = resolveFolderId(library, lastFolderId);
  const folderItems = useMemo(
    () => sortItems(library, getChildren(library, folderId), sortOrder),
    [library, folderId, sortOrder],
  );
  const search = useItemSearch(library, sortOrder);
  const isSearching = search.results !== null;
  const items = search.results ?? folderItems;
  const selection = useItemSelection(items);

  const folderPath = getFolderPath(library, folderId);
  const scrollOffset = useSharedValue(0);
  const [ancestorOffsets, setAncestorOffsets] = useState<ReadonlyMap<string | null, number>>(new Map());
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);

  function openFolder(nextFolderId: string | null): void {
    const offsets = new Map(ancestorOffsets).set(folderId, isSearching ? 0 : scrollOffset.get());
    const nextPathIds = [null, ...getFolderPath(library, nextFolderId).map(({ id }) => id)];
    setAncestorOffsets(new Map(Array.from(offsets).filter(([id]) => nextPathIds.includes(id))));
    setRevealedItemId(null);
    search.setQuery('');
    search.setIsFieldFocused(false);
    selection.endSelection();
    setOpenFolder(runtime, nextFolderId);
  }

  return {
    library,
    damagedChartIds,
    folderId,
    folderPath,
    maxSegmentCount: windowLayout === 'phone' ? COMPACT_SEGMENT_COUNT : WIDE_SEGMENT_COUNT,
    items,
    isSearching,
    isReorderable: !isSearching && selection.selectedIds === null,
    // A grid tile is too narrow for a result's folder path.
    layout: isSearching ? 'list' : folderLayout,
    sortOrder,
    search,
    selection,
    scrollOffset,
    initialScrollOffset: ancestorOffsets.get(folderId) ?? 0,
    revealedItemId,
    revealItem: setRevealedItemId,
    openFolder,
  };
}
