import type { Runtime } from '@/actions/runtime';
import { stepPosition, type StepDirection, type StepOutcome } from '@/domain/tracking/rowNavigation';
import type { TrackTarget } from '@/domain/tracking/trackState';

import { readPosition, writePosition } from './trackStates';

/** Reads the position from the store on each call, so inputs that arrive between renders all count. */
export function stepRow(runtime: Runtime, target: TrackTarget, direction: StepDirection): StepOutcome {
  const { position, numbering } = readPosition(runtime, target);
  const result = stepPosition(position, numbering, direction);
  if (result.position === position) {
    runtime.services.haptics.playWarning();
  } else {
    writePosition(runtime, target, result.position, position.currentRow);
    runtime.services.haptics.playTick();
  }
  return result.outcome;
}
