import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  findCellRegion,
  findDragRegion,
  type ListGeometry,
  type ListRegion,
  type ViewportPoint,
} from '@/domain/library/listGeometry';

import { LIFT_TIMING, TRAVEL_TIMING, type DragMotion } from './useDragMotion';

interface DragGestureOptions {
  geometry: ListGeometry;
  scrollOffset: SharedValue<number>;
  motion: DragMotion;
  onLift: (itemIndex: number) => void;
  onRegionChange: (region: ListRegion) => void;
  /** A canceled gesture drops on the `none` region. */
  onDrop: (region: ListRegion) => void;
  onReleaseInPlace: () => void;
}

const LONG_PRESS_MS = 350;
/** The distance in points within which a lifted item counts as not moved. */
const MOVE_THRESHOLD = 10;

/** The long-press pan on the list's container. Only a change of region reaches the JavaScript thread. */
export function useDragGesture({
  geometry,
  scrollOffset,
  motion,
  onLift,
  onRegionChange,
  onDrop,
  onReleaseInPlace,
}: DragGestureOptions): PanGesture {
  const { phase, pointer, liftProgress, travelProgress } = motion;
  const liftPoint = useSharedValue<ViewportPoint>({ x: 0, y: 0 });

  useAnimatedReaction(
    () => (phase.get() === 'moving' ? findDragRegion(geometry, pointer.get(), scrollOffset.get()) : null),
    (region, previousRegion) => {
      if (region && JSON.stringify(region) !== JSON.stringify(previousRegion))
        scheduleOnRN(onRegionChange, region);
    },
  );

  return Gesture.Pan()
    .withTestId('libraryDrag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onTouchesDown(({ changedTouches }, stateManager) => {
      // Activation would cancel a long press on the search field or on a toolbar button.
      const isOnCell = findCellRegion(geometry, changedTouches[0], scrollOffset.get()).kind === 'cell';
      if (phase.get() === 'idle' && !isOnCell) stateManager.fail();
    })
    .onStart(({ x, y }) => {
      const region = findCellRegion(geometry, { x, y }, scrollOffset.get());
      if (region.kind !== 'cell') return;
      phase.set('lifted');
      liftPoint.set({ x, y });
      pointer.set({ x, y });
      travelProgress.set(0);
      liftProgress.set(withTiming(1, LIFT_TIMING));
      scheduleOnRN(onLift, region.itemIndex);
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
      const distance = Math.hypot(x - liftPoint.get().x, y - liftPoint.get().y);
      if (phase.get() !== 'lifted' || distance <= MOVE_THRESHOLD) return;
      phase.set('moving');
      travelProgress.set(withTiming(1, TRAVEL_TIMING));
    })
    .onEnd((_event, isSuccessful) => {
      const endedPhase = phase.get();
      if (endedPhase === 'idle') return;
      phase.set('idle');
      if (!isSuccessful) scheduleOnRN(onDrop, { kind: 'none' });
      else if (endedPhase === 'lifted') scheduleOnRN(onReleaseInPlace);
      else scheduleOnRN(onDrop, findDragRegion(geometry, pointer.get(), scrollOffset.get()));
    });
}
