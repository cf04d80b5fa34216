import { Platform } from 'react-native';
import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getFocusRegion } from '@/domain/canvas/sceneTransition';
import { reduceTouch } from '@/domain/canvas/touch/touchReducer';
import type { CanvasTouchEvent, FrameEvent, TouchCommand } from '@/domain/canvas/touch/touchState';
import { revealRegion } from '@/domain/canvas/viewport';

import {
  animateViewport,
  flingViewport,
  getScene,
  getViewport,
  setViewport,
  type CanvasState,
} from './useCanvasState';

export const CANVAS_GESTURE_TEST_ID = 'chart-canvas-gesture';

/** Limits the jump of an edge scroll after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

// The iOS recognizer stays active after its touches are cancelled. Android sends the cancel event from
// inside the handler's own state change, which must not be reentered.
const MUST_END_AFTER_CANCEL = Platform.OS === 'ios';

export interface GestureTarget {
  readonly state: CanvasState;
  /** Runs on the JavaScript thread, and must remove the command from `state.pendingCommands`. */
  readonly onCommand: (command: TouchCommand) => void;
  /** Runs on the JavaScript thread. */
  readonly onStrokeActiveChange: (isStrokeActive: boolean) => void;
}

function dispatchEvent(target: GestureTarget, event: CanvasTouchEvent | FrameEvent): void {
  'worklet';
  const { state } = target;
  const scene = getScene(state);
  if (!scene) return;

  const wasStrokeActive = state.touchState.get().phase === 'stroke';
  const result = reduceTouch(state.touchState.get(), event, { scene, viewport: getViewport(state.viewport) });
  state.touchState.set(result.state);
  if (result.viewport) setViewport(state.viewport, result.viewport);
  if (result.flingVelocity) flingViewport(state.viewport, scene, result.flingVelocity);
  if (result.command) {
    state.pendingCommands.set([...state.pendingCommands.get(), result.command]);
    scheduleOnRN(target.onCommand, result.command);
  }

  const strokeRegions = result.state.phase === 'stroke' ? result.state.regions : null;
  const isStrokeActive = strokeRegions !== null;
  state.strokeRegions.set(strokeRegions);
  if (isStrokeActive !== wasStrokeActive) scheduleOnRN(target.onStrokeActiveChange, isStrokeActive);
}

function dispatchFramesWhileDragging(target: GestureTarget): void {
  'worklet';
  const requestTime = performance.now();
  requestAnimationFrame(() => {
    if (target.state.touchState.get().phase !== 'drag') return;
    const elapsedMs = Math.min(performance.now() - requestTime, MAX_FRAME_DURATION_MS);
    dispatchEvent(target, { type: 'frame', elapsedMs });
    dispatchFramesWhileDragging(target);
  });
}

function revealFocusRegion(state: CanvasState): void {
  'worklet';
  const scene = getScene(state);
  const region = scene && getFocusRegion(scene);
  if (scene && region)
    animateViewport(state.viewport, revealRegion(scene, getViewport(state.viewport), region));
}

function handleTouchEvent(
  target: GestureTarget,
  type: CanvasTouchEvent['type'],
  event: GestureTouchEvent,
): void {
  'worklet';
  const { state } = target;
  const { allTouches, changedTouches } = event;
  const wasDragging = state.touchState.get().phase === 'drag';
  // allTouches still lists the pointers that an event lifts.
  const liftedIds = type === 'up' || type === 'cancel' ? changedTouches.map(({ id }) => id) : [];

  dispatchEvent(target, {
    type,
    changedPointers: changedTouches,
    activePointers: allTouches.filter(({ id }) => !liftedIds.includes(id)),
    isStylus: event.pointerType === PointerType.STYLUS,
    timestamp: performance.now(),
  });

  const { phase } = state.touchState.get();
  if (!wasDragging && phase === 'drag') dispatchFramesWhileDragging(target);
  if (wasDragging && phase === 'idle') revealFocusRegion(state);
}

/** One manual gesture feeds every touch to the reducer, so no two recognizers compete for a pointer. */
export function createCanvasGesture(target: GestureTarget): ManualGesture {
  const { viewport } = target.state;
  return Gesture.Manual()
    .withTestId(CANVAS_GESTURE_TEST_ID)
    .onTouchesDown((event, stateManager) => {
      'worklet';
      if (event.numberOfTouches === event.changedTouches.length) stateManager.activate();
      // Stops a fling under the pointer.
      setViewport(viewport, getViewport(viewport));
      handleTouchEvent(target, 'down', event);
    })
    .onTouchesMove((event) => {
      'worklet';
      handleTouchEvent(target, 'move', event);
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      handleTouchEvent(target, 'up', event);
      if (event.numberOfTouches === 0) stateManager.end();
    })
    .onTouchesCancelled((event, stateManager) => {
      'worklet';
      handleTouchEvent(target, 'cancel', event);
      if (MUST_END_AFTER_CANCEL) stateManager.end();
    });
}
