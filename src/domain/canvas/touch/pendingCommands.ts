import type { CanvasScene } from '@/domain/canvas/canvasScene';
import type { Selection } from '@/domain/chart/selection';

import type { TouchCommand } from './touchState';

/** Returns `scene` with the selection and paste position that it will have once `commands` have run. */
export function predictScene(scene: CanvasScene, commands: readonly TouchCommand[]): CanvasScene {
  'worklet';
  return commands.reduce((predictedScene, command) => {
    if (command.type === 'select') return { ...predictedScene, selection: command.selection };
    if (command.type === 'movePaste') return { ...predictedScene, pastePosition: command.position };
    return predictedScene;
  }, scene);
}

/**
 * Returns the painted regions that the image does not show yet, or null. A lone stroke keeps its array
 * when it becomes a command, so that its release causes no redraw before the new image arrives.
 */
export function getUncommittedRegions(
  commands: readonly TouchCommand[],
  activeStroke: readonly Selection[] | null,
): readonly Selection[] | null {
  'worklet';
  const strokes = commands.filter((command) => command.type === 'paint').map(({ regions }) => regions);
  if (activeStroke) strokes.push(activeStroke);
  if (strokes.length === 0) return null;
  return strokes.length === 1 ? strokes[0] : strokes.flat();
}
