import { AnimatedLegendList } from '@legendapp/list/reanimated';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { LibraryItem } from '@/domain/library/library';
import { useCellMetrics } from '@/hooks/library/useCellMetrics';
import { useDragAutoScroll } from '@/hooks/library/useDragAutoScroll';
import { useDragMotion } from '@/hooks/library/useDragMotion';
import { useItemReveal } from '@/hooks/library/useItemReveal';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { createListGestureStore } from '@/stores/listGestureStore';
import { HEADER_HEIGHT } from '@/theme/layout';

import { DragPreview } from './DragPreview';
import { DropBreadcrumb } from './DropBreadcrumb';
import { LibraryCell } from './LibraryCell';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryListHeader } from './LibraryListHeader';
import { useLibraryDrag } from './useLibraryDrag';
import { useListGeometry } from './useListGeometry';

const REORDER_TRANSITION = LinearTransition.duration(220);

function getItemKey({ id }: LibraryItem): string {
  return id;
}

/** One folder's grid or list, or the search results, with the drag layer over it. */
export function LibraryList({ view }: { view: LibraryView }): ReactElement {
  const { scrollOffset } = view;
  const [gestureStore] = useState(createListGestureStore);
  const drag = useStore(gestureStore, (state) => state.drag);
  const metrics = useCellMetrics(view.layout, view.isSearching);
  const { geometry, handleListHeaderLayout, handleSegmentLayout } = useListGeometry(view, metrics);
  const motion = useDragMotion();
  const dragGesture = useLibraryDrag(view, geometry, motion, gestureStore);
  const scrollViewRef = useDragAutoScroll(geometry, scrollOffset, motion, drag !== null);
  const listRef = useItemReveal(view, geometry);
  const sharedValues = useMemo(() => ({ scrollOffset }), [scrollOffset]);
  const cellProps = useMemo(() => ({ view, metrics, gestureStore }), [view, metrics, gestureStore]);
  // The touch belongs to the source cell's view, so that cell stays mounted when it scrolls away.
  const alwaysRender = useMemo(() => ({ keys: drag ? [drag.sourceItem.id] : [] }), [drag]);

  const listHeader = (
    <View
      testID="libraryListHeader"
      onLayout={handleListHeaderLayout}
      style={{ paddingTop: geometry.headerHeight, paddingHorizontal: metrics.cellPadding }}
    >
      {(view.library.size > 0 || view.isSearching) && <LibraryListHeader view={view} />}
    </View>
  );
  const emptyHeight = geometry.viewportHeight - geometry.cellsTop - geometry.paddingBottom;

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.fill}>
          <AnimatedLegendList
            testID="libraryList"
            ref={listRef}
            refScrollView={scrollViewRef}
            sharedValues={sharedValues}
            data={view.items}
            extraData={cellProps}
            keyExtractor={getItemKey}
            renderItem={({ item, index }) => <LibraryCell item={item} itemIndex={index} {...cellProps} />}
            numColumns={metrics.columnCount}
            estimatedItemSize={metrics.cellHeight}
            getFixedItemSize={() => metrics.cellHeight}
            itemLayoutAnimation={view.isSearching ? undefined : REORDER_TRANSITION}
            alwaysRender={alwaysRender}
            initialScrollOffset={view.initialScrollOffset}
            maintainVisibleContentPosition={false}
            recycleItems={false}
            showImmediately
            ListHeaderComponent={listHeader}
            ListEmptyComponent={<LibraryEmptyState view={view} availableHeight={emptyHeight} />}
            contentContainerStyle={{
              paddingLeft: metrics.marginLeft,
              paddingRight: metrics.marginRight,
              paddingBottom: geometry.paddingBottom,
            }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={() => gestureStore.setState({ swipedItemId: null })}
            scrollEnabled={drag === null}
            scrollIndicatorInsets={{ top: HEADER_HEIGHT }}
            style={styles.fill}
          />
        </View>
      </GestureDetector>
      {drag && geometry.breadcrumb && (
        <DropBreadcrumb
          view={view}
          geometry={geometry}
          breadcrumb={geometry.breadcrumb}
          motion={motion}
          gestureStore={gestureStore}
          onSegmentLayout={handleSegmentLayout}
        />
      )}
      {drag && (
        <DragPreview
          drag={drag}
          motion={motion}
          metrics={metrics}
          geometry={geometry}
          scrollOffset={scrollOffset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
