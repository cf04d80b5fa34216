import type { Viewport } from '@/domain/canvas/chartGrid';
import { getDistance, getMidpoint, subtractPoints, type Point } from '@/domain/canvas/geometry';
import { zoomViewport } from '@/domain/canvas/viewport';

import {
  IDLE_TOUCH_STATE,
  type CanvasTouchEvent,
  type PanSample,
  type Pointer,
  type TouchContext,
  type TouchResult,
  type TransformState,
} from './touchState';

const VELOCITY_WINDOW_MS = 100;
/** In points per second. */
const MIN_FLING_SPEED = 200;
/** Two panning fingers never keep their distance exactly. A change within this ratio does not zoom. */
const ZOOM_DEAD_ZONE_RATIO = 1.08;

export function startTransform(pointers: readonly Pointer[], viewport: Viewport): TransformState {
  'worklet';
  return { phase: 'transform', startPointers: pointers.slice(0, 2), startViewport: viewport, samples: [] };
}

function getFocalPoint(pointers: readonly Pointer[]): Point {
  'worklet';
  return getMidpoint(pointers[0], pointers[pointers.length - 1]);
}

function getPinchScale(startPointers: readonly Pointer[], pointers: readonly Pointer[]): number {
  'worklet';
  if (pointers.length < 2) return 1;
  const startDistance = Math.max(getDistance(startPointers[0], startPointers[1]), 1);
  const scale = getDistance(pointers[0], pointers[1]) / startDistance;
  return scale > 1 ? Math.max(scale / ZOOM_DEAD_ZONE_RATIO, 1) : Math.min(scale * ZOOM_DEAD_ZONE_RATIO, 1);
}

function getRecentSamples(samples: readonly PanSample[], timestamp: number): PanSample[] {
  'worklet';
  return samples.filter((sample) => timestamp - sample.timestamp < VELOCITY_WINDOW_MS);
}

function getFlingVelocity(samples: readonly PanSample[]): Point | undefined {
  'worklet';
  const windowSeconds = VELOCITY_WINDOW_MS / 1000;
  const x = samples.reduce((sum, sample) => sum + sample.x, 0) / windowSeconds;
  const y = samples.reduce((sum, sample) => sum + sample.y, 0) / windowSeconds;
  return Math.hypot(x, y) >= MIN_FLING_SPEED ? { x, y } : undefined;
}

function moveTransform(state: TransformState, event: CanvasTouchEvent, context: TouchContext): TouchResult {
  'worklet';
  const { startPointers, startViewport } = state;
  const pointers = startPointers.map(
    (startPointer) => event.activePointers.find(({ id }) => id === startPointer.id) ?? startPointer,
  );
  const viewport = zoomViewport(
    context.scene,
    startViewport,
    startViewport.cellSize * getPinchScale(startPointers, pointers),
    getFocalPoint(startPointers),
    getFocalPoint(pointers),
  );
  const isZooming = viewport.cellSize !== context.viewport.cellSize;
  const sample = { ...subtractPoints(viewport, context.viewport), timestamp: event.timestamp };
  const samples = isZooming ? [] : [...getRecentSamples(state.samples, event.timestamp), sample];
  return { state: { ...state, samples }, viewport };
}

/** The phase lasts until every pointer has lifted, so the last finger of a pinch cannot paint. */
export function reduceTransform(
  state: TransformState,
  event: CanvasTouchEvent,
  context: TouchContext,
): TouchResult {
  'worklet';
  if (event.type === 'cancel') return { state: IDLE_TOUCH_STATE };
  if (event.type === 'move') return moveTransform(state, event, context);
  if (event.activePointers.length > 0) {
    return { state: { ...startTransform(event.activePointers, context.viewport), samples: state.samples } };
  }
  const flingVelocity = getFlingVelocity(getRecentSamples(state.samples, event.timestamp));
  return { state: IDLE_TOUCH_STATE, flingVelocity };
}
