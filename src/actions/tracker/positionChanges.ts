import type { Runtime } from '@/actions/runtime';
import type { NumberRange, RowNumbering } from '@/domain/chart/rowNumbers';
import { applyRepeat, removeRepeat } from '@/domain/tracking/repeat';
import { moveToRowNumber, resetPosition } from '@/domain/tracking/rowNavigation';
import { repeatCountSchema } from '@/domain/tracking/trackingSchemas';
import type { TrackPosition, TrackState, TrackTarget } from '@/domain/tracking/trackState';

import { findTrackState, readPosition, setTrackState, writePosition } from './trackStates';

export interface PositionChange {
  /** Undefined if the project had not started the chart. */
  readonly previousState: TrackState | undefined;
  readonly nextState: TrackState;
}

function changePosition(
  runtime: Runtime,
  target: TrackTarget,
  getNextPosition: (position: TrackPosition, numbering: RowNumbering) => TrackPosition,
): PositionChange {
  const previousState = findTrackState(runtime, target);
  const { position, numbering } = readPosition(runtime, target);
  const nextPosition = getNextPosition(position, numbering);
  const previousRowIndex = nextPosition.currentRow === position.currentRow ? null : position.currentRow;
  return { previousState, nextState: writePosition(runtime, target, nextPosition, previousRowIndex) };
}

/** Clears the repeat if it excludes `rowNumber`. */
export function goToRow(runtime: Runtime, target: TrackTarget, rowNumber: number): PositionChange {
  return changePosition(runtime, target, (position, numbering) =>
    moveToRowNumber(position, numbering, rowNumber),
  );
}

export function restartChart(runtime: Runtime, target: TrackTarget): PositionChange {
  return changePosition(runtime, target, resetPosition);
}

export function setRepeat(runtime: Runtime, target: TrackTarget, range: NumberRange): PositionChange {
  return changePosition(runtime, target, (position, numbering) => applyRepeat(position, numbering, range));
}

export function clearRepeat(runtime: Runtime, target: TrackTarget): PositionChange {
  return changePosition(runtime, target, removeRepeat);
}

export function setRepeatCount(runtime: Runtime, target: TrackTarget, repeatCount: number): PositionChange {
  repeatCountSchema.parse(repeatCount);
  return changePosition(runtime, target, (position) => ({ ...position, repeatCount }));
}

/** Does nothing once a later step or a chart edit has replaced `nextState`. */
export function undoPositionChange(runtime: Runtime, { previousState, nextState }: PositionChange): void {
  if (findTrackState(runtime, nextState) === nextState) setTrackState(runtime, nextState, previousState);
}
