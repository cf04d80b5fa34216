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

export function getPaintedRegions(commands: readonly TouchCommand[]): Selection[] {
  'worklet';
  return commands.flatMap((command) => (command.type === 'paint' ? command.regions : []));
}
