import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useTheme } from '@/contexts/ThemeContext';
import { getBreadcrumbTop, type BreadcrumbGeometry, type ListGeometry } from '@/domain/library/listGeometry';
import type { DragMotion } from '@/hooks/library/useDragMotion';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import type { ListGestureStore } from '@/stores/listGestureStore';
import { SCREEN_MARGIN } from '@/theme/layout';

import { Breadcrumb } from './Breadcrumb';

interface DropBreadcrumbProps {
  view: LibraryView;
  geometry: ListGeometry;
  breadcrumb: BreadcrumbGeometry;
  motion: DragMotion;
  gestureStore: ListGestureStore;
  onSegmentLayout: (segmentIndex: number, width: number) => void;
}

/** Covers the toolbar's breadcrumb during a drag, and stays under the header when that one scrolls away. */
export function DropBreadcrumb({
  view,
  geometry,
  breadcrumb,
  motion,
  gestureStore,
  onSegmentLayout,
}: DropBreadcrumbProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dropTarget = useStore(gestureStore, (state) => state.dropTarget);
  const { scrollOffset } = view;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: motion.travelProgress.get() * motion.liftProgress.get(),
    transform: [{ translateY: getBreadcrumbTop(geometry, breadcrumb, scrollOffset.get()) }],
  }));
  const frameStyle = {
    height: breadcrumb.height,
    paddingLeft: insets.left + SCREEN_MARGIN,
    paddingRight: insets.right + SCREEN_MARGIN,
    backgroundColor: colors.background,
  };

  return (
    <Animated.View aria-hidden testID="dropBreadcrumb" style={[styles.bar, frameStyle, animatedStyle]}>
      <Breadcrumb
        folderPath={view.folderPath}
        maxSegmentCount={view.maxSegmentCount}
        onNavigate={view.openFolder}
        dropTarget={dropTarget}
        onSegmentLayout={onSegmentLayout}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
