import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStore } from 'zustand';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { useTheme } from '@/contexts/ThemeContext';
import type { LibraryItem } from '@/domain/library/library';
import { TILE_HEIGHT_RATIO } from '@/domain/thumbnails/thumbnail';
import type { ListGestureStore } from '@/stores/listGestureStore';
import { SPACING } from '@/theme/layout';

import { ACTION_BUTTON_HEIGHT } from './ItemActionButton';
import { isSwipeAction, SwipeActions } from './SwipeActions';
import { getActionNames } from './useItemActions';

interface SwipeableRowProps extends PropsWithChildren {
  item: LibraryItem;
  isDamaged: boolean;
  isEnabled: boolean;
  rowWidth: number;
  gestureStore: ListGestureStore;
}

const ACTION_WIDTH = 65;
const COVER_WIDTH = ACTION_BUTTON_HEIGHT / TILE_HEIGHT_RATIO;

export function SwipeableRow({
  item,
  isDamaged,
  isEnabled,
  rowWidth,
  gestureStore,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A closed row mounts no buttons: they would slow scrolling, and a screen reader would find them.
  const [isRevealed, setIsRevealed] = useState(false);
  const isLatestSwipe = useStore(gestureStore, ({ swipedItemId }) => swipedItemId === item.id);
  const actionCount = getActionNames(item, isDamaged).filter(isSwipeAction).length;
  const actionsWidth = Math.min(rowWidth, 2 * SPACING.sm + COVER_WIDTH + actionCount * ACTION_WIDTH);

  useEffect(() => {
    if (isRevealed && !(isLatestSwipe && isEnabled)) swipeableRef.current?.close();
  }, [isRevealed, isLatestSwipe, isEnabled]);

  function revealActions(): void {
    gestureStore.setState({ swipedItemId: item.id });
    setIsRevealed(true);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableWillOpen={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View style={[styles.actions, { width: actionsWidth }]}>
          {/* The row's own cover and name have left the screen. */}
          {isRevealed && <ItemCover item={item} width={COVER_WIDTH} />}
          {isRevealed && <SwipeActions item={item} onActionPress={close} />}
        </View>
      )}
      childrenContainerStyle={isRevealed && { backgroundColor: colors.background }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
