import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { LibraryItem } from '@/domain/library/library';
import type { CellMetrics } from '@/hooks/library/useCellMetrics';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import type { ListGestureStore } from '@/stores/listGestureStore';
import { RADIUS } from '@/theme/layout';

import { InsertionLine } from './InsertionLine';
import type { ItemContentProps } from './itemContentProps';
import { ItemMenuSheet } from './ItemMenuSheet';
import { ItemRow } from './ItemRow';
import { formatDate, formatItemDetails, formatItemSize, joinDetails } from './itemText';
import { ItemTile } from './ItemTile';
import { SwipeableRow } from './SwipeableRow';
import { useItemAccessibility } from './useItemAccessibility';

interface LibraryCellProps {
  item: LibraryItem;
  itemIndex: number;
  view: LibraryView;
  metrics: CellMetrics;
  gestureStore: ListGestureStore;
}

export function LibraryCell({
  item,
  itemIndex,
  view,
  metrics,
  gestureStore,
}: LibraryCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const accessibilityProps = useItemAccessibility(item, itemIndex, view);
  const isDragged = useStore(gestureStore, ({ drag }) => drag?.items.includes(item) ?? false);
  const isDropTarget = useStore(
    gestureStore,
    ({ dropTarget }) => dropTarget?.kind === 'folder' && dropTarget.folderId === item.id,
  );
  const insertionSide = useStore(gestureStore, ({ dropTarget }) =>
    dropTarget?.kind === 'gap' && dropTarget.itemIndex === itemIndex ? dropTarget.side : null,
  );
  const isGrid = metrics.layout === 'grid';
  const isDamaged = view.damagedChartIds.has(item.id);
  const isSelected = view.selection.selectedIds?.has(item.id);

  function handlePress(): void {
    Keyboard.dismiss();
    gestureStore.setState({ swipedItemId: null });
    if (isSelected !== undefined) view.selection.toggleItem(item);
    else if (item.kind === 'folder') view.openFolder(item.id);
    else if (item.kind === 'project') navigation.navigate('Project', { projectId: item.id });
    else navigation.navigate('Editor', { chartId: item.id });
  }

  function getDetails(): Pick<ItemContentProps, 'details' | 'detailsColor'> {
    if (isDamaged) return { details: t('library.damaged'), detailsColor: 'danger' };
    if (isDropTarget) {
      return {
        details: isGrid ? t('library.move.confirm') : t('library.move.dropLabel', { name: item.name }),
        detailsColor: 'accent',
      };
    }
    if (isGrid) return { details: formatItemSize(t, view.library, item), detailsColor: 'textMuted' };

    // The row shows the date that the list is sorted by.
    const { key } = view.sortOrder;
    const hasDate = item.kind === 'chart' || key === 'createdAt' || key === 'updatedAt';
    const date = hasDate && formatDate(t, key === 'createdAt' ? item.createdAt : item.updatedAt, 'dates');
    return {
      details: joinDetails([formatItemDetails(t, view.library, item), date]),
      detailsColor: 'textMuted',
    };
  }

  const contentProps: ItemContentProps = {
    item,
    view,
    metrics,
    ...getDetails(),
    isSelected,
    touchableProps: { ...accessibilityProps, testID: 'libraryItem', onPress: handlePress },
    onMenuPress: () => openSheet(<ItemMenuSheet item={item} />),
  };

  return (
    <View style={{ height: metrics.cellHeight }}>
      {isDropTarget && (
        <View
          style={[
            styles.dropHighlight,
            { backgroundColor: colors.accentSurface, borderColor: colors.accent },
          ]}
        />
      )}
      {/* Without `collapsable`, the change of opacity would re-parent the native view under the finger. */}
      <View collapsable={false} style={isDragged && styles.dragged}>
        {isGrid ? (
          <ItemTile {...contentProps} />
        ) : (
          <SwipeableRow
            item={item}
            isDamaged={isDamaged}
            isEnabled={isSelected === undefined}
            rowWidth={metrics.cellWidth}
            gestureStore={gestureStore}
          >
            <ItemRow {...contentProps} />
          </SwipeableRow>
        )}
      </View>
      {insertionSide && <InsertionLine side={insertionSide} metrics={metrics} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dropHighlight: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADIUS.card + 4 },
  dragged: { opacity: 0.28 },
});
