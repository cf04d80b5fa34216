import type { StepDirection } from './rowNavigation';

/** Page-turner pedals send the arrow, page, Space and Enter keys, depending on their mode. */
const STEP_DIRECTIONS_BY_KEY_CODE = new Map<string, StepDirection>([
  ['Space', 'next'],
  ['ArrowRight', 'next'],
  ['ArrowDown', 'next'],
  ['PageDown', 'next'],
  ['Enter', 'next'],
  ['NumpadEnter', 'next'],
  ['ArrowLeft', 'previous'],
  ['ArrowUp', 'previous'],
  ['PageUp', 'previous'],
]);

/** `keyCode` is a W3C `KeyboardEvent.code` value. */
export function getKeyStepDirection(keyCode: string): StepDirection | undefined {
  return STEP_DIRECTIONS_BY_KEY_CODE.get(keyCode);
}
