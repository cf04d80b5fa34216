import { getDistance } from '@/domain/canvas/geometry';
import { extendStroke, traceSegment } from '@/domain/canvas/stroke';

import { getDragCommand, scrollAtEdge } from './drag';
import { startPress } from './press';
import {
  IDLE_TOUCH_STATE,
  type CanvasTouchEvent,
  type DragState,
  type FrameEvent,
  type Pointer,
  type PressState,
  type StrokeState,
  type TouchContext,
  type TouchResult,
  type TouchState,
} from './touchState';
import { reduceTransform, startTransform } from './transform';

/** The distance in points that a pointer can move and still be a tap. */
const TAP_SLOP = 8;

function moveStroke(state: StrokeState, pointer: Pointer, { scene, viewport }: TouchContext): StrokeState {
  'worklet';
  const crossedRegions = traceSegment(scene.grid, viewport, scene.layout.cellArea, state.pointer, pointer);
  return { ...state, pointer, regions: extendStroke(scene.grid, scene.brush, state.regions, crossedRegions) };
}

function finishStroke({ regions }: StrokeState): TouchResult {
  'worklet';
  return { state: IDLE_TOUCH_STATE, command: regions.length > 0 ? { type: 'paint', regions } : null };
}

function startGesture({ activePointers, isStylus }: CanvasTouchEvent, context: TouchContext): TouchState {
  'worklet';
  if (activePointers.length > 1) return startTransform(activePointers, context.viewport);
  const state = startPress(context, activePointers[0], isStylus);
  return state.phase === 'stroke' ? moveStroke(state, state.pointer, context) : state;
}

function moveDrag(state: DragState, isReleased: boolean, context: TouchContext): TouchResult {
  'worklet';
  return { state: isReleased ? IDLE_TOUCH_STATE : state, command: getDragCommand(state, context) };
}

function movePress(
  state: PressState,
  pointer: Pointer,
  event: CanvasTouchEvent,
  context: TouchContext,
): TouchResult {
  'worklet';
  const isReleased = event.type === 'up';
  if (getDistance(state.pointer, pointer) <= TAP_SLOP) {
    return isReleased ? { state: IDLE_TOUCH_STATE, command: state.tapCommand } : { state };
  }
  const { isStylus, dragTarget: target } = state;
  if (!target) return reduceTransform(startTransform([state.pointer], context.viewport), event, context);

  const scrollArea = context.scene.layout.uncoveredArea;
  return moveDrag({ phase: 'drag', pointer, isStylus, target, scrollArea }, isReleased, context);
}

/** Turns the canvas's raw touch events into viewport changes and commands. */
export function reduceTouch(
  state: TouchState,
  event: CanvasTouchEvent | FrameEvent,
  context: TouchContext,
): TouchResult {
  'worklet';
  if (event.type === 'frame') {
    return state.phase === 'drag' ? scrollAtEdge(state, event.elapsedMs, context) : { state };
  }
  if (event.type === 'down' && event.activePointers.length === event.changedPointers.length) {
    return { state: startGesture(event, context) };
  }
  if (state.phase === 'idle') return { state };
  if (state.phase === 'transform') return reduceTransform(state, event, context);

  if (event.type === 'down') {
    return { state: state.isStylus ? state : startTransform(event.activePointers, context.viewport) };
  }
  if (event.type === 'cancel') {
    // When iOS rejects a palm, the gesture handler cancels every pointer, the stylus included.
    return state.phase === 'stroke' && state.isStylus ? finishStroke(state) : { state: IDLE_TOUCH_STATE };
  }

  const pointer = event.changedPointers.find(({ id }) => id === state.pointer.id);
  if (!pointer) return { state };
  if (state.phase === 'press') return movePress(state, pointer, event, context);
  if (state.phase === 'drag') return moveDrag({ ...state, pointer }, event.type === 'up', context);

  const stroke = moveStroke(state, pointer, context);
  return event.type === 'up' ? finishStroke(stroke) : { state: stroke };
}
