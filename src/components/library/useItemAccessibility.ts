import { useTranslation } from 'react-i18next';

import type { TouchableProps } from '@/components/ui/Touchable';
import type { LibraryItem } from '@/domain/library/library';
import type { LibraryView } from '@/hooks/library/useLibraryView';

import { formatItemDetails, formatItemLocation, joinDetails } from './itemText';
import { useItemMoves } from './useItemMoves';

/** Describes an item to a screen reader, which gets Move up and Move down in place of dragging. */
export function useItemAccessibility(
  item: LibraryItem,
  itemIndex: number,
  view: LibraryView,
): TouchableProps {
  const { t } = useTranslation();
  const { requestReorder } = useItemMoves();
  const isSelected = view.selection.selectedIds?.has(item.id);

  const reorderActions = [
    { name: 'moveUp', label: t('library.actions.moveUp'), insertionIndex: itemIndex - 1 },
    { name: 'moveDown', label: t('library.actions.moveDown'), insertionIndex: itemIndex + 2 },
  ].filter(
    ({ insertionIndex }) => view.isReorderable && insertionIndex >= 0 && insertionIndex <= view.items.length,
  );

  return {
    role: isSelected === undefined ? 'button' : 'checkbox',
    'aria-label': item.name,
    'aria-checked': isSelected,
    // A screen reader always speaks the value, whereas the user can turn hints off.
    'aria-valuetext': joinDetails([
      item.kind !== 'project' && t(`library.kinds.${item.kind}`),
      formatItemDetails(t, view.library, item),
      item.kind === 'chart' && item.locked && t('library.locked'),
      view.damagedChartIds.has(item.id) && t('library.damaged'),
      view.isSearching && formatItemLocation(t, view.library, item),
    ]),
    accessibilityActions: reorderActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = reorderActions.find(({ name }) => name === nativeEvent.actionName);
      if (action) requestReorder(item, action.insertionIndex);
    },
  };
}
