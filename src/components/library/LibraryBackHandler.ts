import { useIsFocused } from '@react-navigation/native';

import { useIsSheetOpen } from '@/contexts/SheetContext';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { useBackButton } from '@/hooks/useBackButton';

/**
 * Android Back ends the selection, then the search, and then goes up one folder. It is a component,
 * so that a change of focus or an opened sheet does not render the whole screen.
 */
export function LibraryBackHandler({ view }: { view: LibraryView }): null {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const isSelecting = view.selection.selectedIds !== null;
  const folder = view.folderPath.at(-1);
  const canGoBack = isSelecting || view.isSearching || folder !== undefined;

  useBackButton(isFocused && !isSheetOpen && canGoBack, () => {
    if (isSelecting) view.selection.endSelection();
    else if (view.isSearching) view.search.setQuery('');
    else if (folder) view.openFolder(folder.parentId);
  });

  return null;
}
