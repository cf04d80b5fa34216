import { Skia } from '@shopify/react-native-skia';
import { Easing, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getCanvasLayout } from '@/domain/canvas/canvasLayout';
import * as sceneTransition from '@/domain/canvas/sceneTransition';
import * as zoomCommands from '@/domain/canvas/zoomCommands';
import * as editorLayers from '@/rendering/chart/drawEditorLayers';

import { createCanvasGesture, type GestureTarget } from './createCanvasGesture';

// Jest and Chromium run worklets as plain functions. On a phone, a worklet throws if it calls a function
// that is not a worklet, or one that was still undefined when the worklet captured it.

const LIBRARY_VALUES: unknown[] = [Skia, Easing, scheduleOnRN, withDecay, withTiming];

/** Returns the path of each value reachable from `value` that the UI thread could not call. */
function findUncallableValues(value: unknown, path: string): string[] {
  if (value === undefined) return [path];
  if (typeof value !== 'function' || LIBRARY_VALUES.includes(value)) return [];
  if (!('__closure' in value)) return [path];
  return Object.entries(value.__closure as object).flatMap(([name, capturedValue]) =>
    findUncallableValues(capturedValue, `${path} > ${name}`),
  );
}

const { onTouchesDown, onTouchesMove, onTouchesUp, onTouchesCancelled } = createCanvasGesture({
  state: { viewport: {} },
} as GestureTarget).handlers;
const entryPoints = {
  onTouchesDown,
  onTouchesMove,
  onTouchesUp,
  onTouchesCancelled,
  getCanvasLayout,
  ...sceneTransition,
  ...zoomCommands,
  ...editorLayers,
};

test.each(Object.entries(entryPoints))('%s calls only worklets', (name, entryPoint) => {
  expect(findUncallableValues(entryPoint, name)).toEqual([]);
});
