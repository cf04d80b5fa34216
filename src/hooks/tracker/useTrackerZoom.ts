import { useCallback, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { ChartGrid } from '@/domain/canvas/chartGrid';
import type { Size } from '@/domain/canvas/geometry';
import type { ColorRun, CountDirection } from '@/domain/tracking/colorRuns';
import {
  getRunScrollColumn,
  getTrackerLayout,
  scaleZoom,
  type TrackerLayout,
} from '@/domain/tracking/trackerLayout';

interface TrackerZoomControls {
  layout: DerivedValue<TrackerLayout>;
  gesture: ComposedGesture;
  scaleCells(scale: number): void;
  revealRun(rowIndex: number, run: ColorRun): void;
}

/** Pinch zoom and horizontal scrolling. A chart that overflows starts at the side where counting starts. */
export function useTrackerZoom(
  grid: ChartGrid,
  size: Size,
  countDirection: CountDirection,
): TrackerZoomControls {
  const cellSize = useSharedValue<number | null>(null);
  const scrollColumn = useSharedValue(countDirection === 'leftToRight' ? 0 : grid.width);
  const layout = useDerivedValue(() =>
    getTrackerLayout(grid, size, { cellSize: cellSize.get(), scrollColumn: scrollColumn.get() }),
  );

  // `layout` is recomputed asynchronously, so it is stale when a pinch and a pan update in one frame.
  const computeLayout = useCallback(() => {
    'worklet';
    return getTrackerLayout(grid, size, { cellSize: cellSize.get(), scrollColumn: scrollColumn.get() });
  }, [grid, size, cellSize, scrollColumn]);

  const applyScale = useCallback(
    (scale: number, focalX: number) => {
      'worklet';
      const zoom = scaleZoom(grid, size, computeLayout(), { scale, focalX });
      cellSize.set(zoom.cellSize);
      scrollColumn.set(zoom.scrollColumn);
    },
    [grid, size, cellSize, scrollColumn, computeLayout],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange((event) => applyScale(event.scaleChange, event.focalX));
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        const currentLayout = computeLayout();
        scrollColumn.set(currentLayout.scrollColumn - event.changeX / currentLayout.cellSize);
      })
      .onEnd((event) => {
        const currentLayout = computeLayout();
        const velocity = -event.velocityX / currentLayout.cellSize;
        scrollColumn.set(withDecay({ velocity, clamp: [0, currentLayout.maxScrollColumn] }));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [applyScale, computeLayout, scrollColumn]);

  return {
    layout,
    gesture,
    scaleCells(scale) {
      scheduleOnUI(() => {
        const { x, width } = computeLayout().rowRect;
        applyScale(scale, countDirection === 'leftToRight' ? x : x + width);
      });
    },
    revealRun(rowIndex, run) {
      scheduleOnUI(() => {
        const currentLayout = computeLayout();
        scrollColumn.set(currentLayout.scrollColumn);
        scrollColumn.set(withTiming(getRunScrollColumn(grid, currentLayout, rowIndex, run)));
      });
    },
  };
}
