import { useEffect, useMemo } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { commitStroke, movePaste, selectRegion, setStrokeActive } from '@/actions/canvas/canvasCommands';
import type { Runtime } from '@/actions/runtime';
import { useRuntime } from '@/contexts/RuntimeContext';
import { IDLE_TOUCH_STATE, type TouchCommand } from '@/domain/canvas/touch/touchState';
import type { Axis, IndexRange } from '@/domain/chart/chart';

import { createCanvasGesture } from './createCanvasGesture';
import type { CanvasState } from './useCanvasState';

export type HeaderPressHandler = (axis: Axis, range: IndexRange) => void;

function runCommand(runtime: Runtime, command: TouchCommand, onHeaderPress: HeaderPressHandler): void {
  switch (command.type) {
    case 'paint':
      return commitStroke(runtime, command.regions);
    case 'select':
      return selectRegion(runtime, command.selection);
    case 'movePaste':
      return movePaste(runtime, command.position);
    case 'pressHeader':
      return onHeaderPress(command.axis, command.range);
  }
}

function removeOldestCommand({ pendingCommands }: CanvasState): void {
  'worklet';
  pendingCommands.set(pendingCommands.get().slice(1));
}

export function useCanvasGesture(state: CanvasState, onHeaderPress: HeaderPressHandler): ManualGesture {
  const runtime = useRuntime();

  // A gesture that is unmounted mid-drag gets no final event, and its frame loop would run forever.
  useEffect(() => () => state.touchState.set(IDLE_TOUCH_STATE), [state]);

  return useMemo(
    () =>
      createCanvasGesture({
        state,
        onStrokeActiveChange: (isStrokeActive) => setStrokeActive(runtime, isStrokeActive),
        onCommand: (command) => {
          runCommand(runtime, command, onHeaderPress);
          // Queued behind the scene that the command produced, so the stroke overlay outlasts the old image.
          scheduleOnUI(removeOldestCommand, state);
        },
      }),
    [runtime, state, onHeaderPress],
  );
}
