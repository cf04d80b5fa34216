import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/domain/clampNumber';
import { getCellOrigin, type ListGeometry } from '@/domain/library/listGeometry';
import type { CellMetrics } from '@/hooks/library/useCellMetrics';
import type { DragMotion } from '@/hooks/library/useDragMotion';
import type { LibraryDrag } from '@/stores/listGestureStore';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

interface DragPreviewProps {
  drag: LibraryDrag;
  motion: DragMotion;
  metrics: CellMetrics;
  geometry: ListGeometry;
  scrollOffset: SharedValue<number>;
}

const ROW_PREVIEW_WIDTH = 190;
const TRAVEL_SCALES = { grid: 0.56, list: 0.88 };
const LIFT_SCALE = 1.06;
const TRAVEL_ROTATION_DEGREES = -3;
/** The distance between the fingertip and the preview, which leaves the drop target visible. */
const POINTER_GAP = 14;

/** The lifted item. It starts over its cell, and shrinks to travel beside the pointer. */
export function DragPreview({
  drag,
  motion,
  metrics,
  geometry,
  scrollOffset,
}: DragPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { sourceItem, sourceIndex, items } = drag;
  const { layout, cellPadding: padding, coverWidth, coverHeight } = metrics;
  const width = layout === 'grid' ? metrics.cellWidth : ROW_PREVIEW_WIDTH;
  const height = coverHeight + 2 * padding;
  const sourceTop = layout === 'grid' ? 0 : (metrics.cellHeight - height) / 2;
  const travelScale = TRAVEL_SCALES[layout];

  const animatedStyle = useAnimatedStyle(() => {
    const lift = motion.liftProgress.get();
    const travel = motion.travelProgress.get();
    const pointer = motion.pointer.get();
    const cellOrigin = getCellOrigin(geometry, sourceIndex, scrollOffset.get());

    const halfWidth = (width * travelScale) / 2;
    const cellsRight = geometry.cellsLeft + geometry.columnCount * geometry.cellWidth;
    const centerX = clampNumber(pointer.x + POINTER_GAP + halfWidth, halfWidth, cellsRight - halfWidth);
    const centerY = pointer.y - (height * travelScale) / 2;
    return {
      opacity: lift,
      transform: [
        { translateX: interpolate(travel, [0, 1], [cellOrigin.x, centerX - width / 2]) },
        { translateY: interpolate(travel, [0, 1], [cellOrigin.y + sourceTop, centerY - height / 2]) },
        {
          scale:
            interpolate(travel, [0, 1], [1, travelScale / LIFT_SCALE]) *
            interpolate(lift, [0, 1], [1, LIFT_SCALE]),
        },
        { rotate: `${travel * TRAVEL_ROTATION_DEGREES}deg` },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="dragPreview"
      style={[
        styles.preview,
        { width, height, padding, backgroundColor: colors.surfaceRaised },
        animatedStyle,
      ]}
    >
      <ItemCover item={sourceItem} width={coverWidth} />
      {layout === 'list' && (
        <AppText variant="label" isCompact numberOfLines={2} style={styles.name}>
          {sourceItem.name}
        </AppText>
      )}
      {items.length > 1 && (
        <View style={[styles.countBadge, { backgroundColor: colors.accent }]}>
          <AppText variant="subtitle" color="onAccent" isCompact>
            {items.length}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.card + 4,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  name: { flex: 1 },
  countBadge: {
    position: 'absolute',
    top: -14,
    left: -14,
    minWidth: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
