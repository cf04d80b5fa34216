import type { SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { Easing, useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { CanvasScene } from '@/domain/canvas/canvasScene';
import type { Viewport } from '@/domain/canvas/chartGrid';
import type { Point } from '@/domain/canvas/geometry';
import { predictScene } from '@/domain/canvas/touch/pendingCommands';
import { IDLE_TOUCH_STATE, type TouchCommand, type TouchState } from '@/domain/canvas/touch/touchState';
import { getScrollLimits } from '@/domain/canvas/viewport';
import { getZoomTarget, type ZoomCommand } from '@/domain/canvas/zoomCommands';
import type { Selection } from '@/domain/chart/selection';

const ANIMATION_DURATION_MS = 160;

/** One shared value per field, because each axis flings independently. */
export type SharedViewport = Readonly<Record<keyof Viewport, SharedValue<number>>>;

/** The canvas's state on the UI thread. Only worklets read and write it. */
export interface CanvasState {
  /** The latest scene from the stores. Null until the canvas has a chart and a size. */
  readonly publishedScene: SharedValue<CanvasScene | null>;
  readonly image: SharedValue<SkImage | null>;
  /** Commands that the JavaScript thread has not run yet, oldest first. They are drawn as if it had. */
  readonly pendingCommands: SharedValue<readonly TouchCommand[]>;
  readonly viewport: SharedViewport;
  readonly touchState: SharedValue<TouchState>;
  /** The stroke in progress. Unlike `touchState`, it changes only when the stroke enters a new cell. */
  readonly strokeRegions: SharedValue<readonly Selection[] | null>;
  /** Where the last nudge started, in cells from the selection. */
  readonly nudgeOffset: SharedValue<Point>;
  /** Runs from 0 to 1 during the nudge animation. */
  readonly nudgeProgress: SharedValue<number>;
}

export function getScene(state: CanvasState): CanvasScene | null {
  'worklet';
  const publishedScene = state.publishedScene.get();
  return publishedScene && predictScene(publishedScene, state.pendingCommands.get());
}

export function getViewport({ x, y, cellSize }: SharedViewport): Viewport {
  'worklet';
  return { x: x.get(), y: y.get(), cellSize: cellSize.get() };
}

/** Also stops a fling or an animation. */
export function setViewport(viewport: SharedViewport, { x, y, cellSize }: Viewport): void {
  'worklet';
  viewport.x.set(x);
  viewport.y.set(y);
  viewport.cellSize.set(cellSize);
}

/** Reanimated skips the animation when the system asks for reduced motion. */
export function animateValue(value: SharedValue<number>, target: number): void {
  'worklet';
  value.set(withTiming(target, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
}

export function animateViewport(viewport: SharedViewport, { x, y, cellSize }: Viewport): void {
  'worklet';
  animateValue(viewport.x, x);
  animateValue(viewport.y, y);
  animateValue(viewport.cellSize, cellSize);
}

export function flingViewport(viewport: SharedViewport, scene: CanvasScene, velocity: Point): void {
  'worklet';
  const limits = getScrollLimits(scene, viewport.cellSize.get());
  viewport.x.set(withDecay({ velocity: velocity.x, clamp: limits.x }));
  viewport.y.set(withDecay({ velocity: velocity.y, clamp: limits.y }));
}

/** Call it on the JavaScript thread. */
export function requestZoom(state: CanvasState, command: ZoomCommand): void {
  scheduleOnUI(() => {
    'worklet';
    const scene = getScene(state);
    if (scene) animateViewport(state.viewport, getZoomTarget(scene, getViewport(state.viewport), command));
  });
}

/** Returns the same object on every render. */
export function useCanvasState(): CanvasState {
  const [state] = useState<CanvasState>({
    publishedScene: useSharedValue<CanvasScene | null>(null),
    image: useSharedValue<SkImage | null>(null),
    pendingCommands: useSharedValue<readonly TouchCommand[]>([]),
    viewport: { x: useSharedValue(0), y: useSharedValue(0), cellSize: useSharedValue(1) },
    touchState: useSharedValue(IDLE_TOUCH_STATE),
    strokeRegions: useSharedValue<readonly Selection[] | null>(null),
    nudgeOffset: useSharedValue({ x: 0, y: 0 }),
    nudgeProgress: useSharedValue(1),
  });
  return state;
}
