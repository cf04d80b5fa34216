import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType, State, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/canvas/geometry';
import type { Axis, CellPosition } from '@/domain/chart/chart';
import { CANVAS_GESTURE_TEST_ID } from '@/hooks/canvas/createCanvasGesture';

import { getCellPoint, getHeaderPoint, type GridShape } from './canvasPoints';
import { advanceTime } from './renderApp';

/** Tall enough that a chart of 60 rows never scrolls, so the cells stay where `getCellPoint` puts them. */
export const TEST_CANVAS_SIZE = { width: 390, height: 2400 };

const UI_THREAD_DELAY_MS = 50;
const TOUCH_EVENT_TYPES = { onTouchesDown: 1, onTouchesMove: 2, onTouchesUp: 3 } as const;

/** Jest runs no layout, and the canvas ignores touches until it has a size. */
export async function layOutCanvas(): Promise<void> {
  const layout = { x: 0, y: 0, ...TEST_CANVAS_SIZE };
  fireEvent(screen.getByLabelText('Chart grid'), 'layout', { nativeEvent: { layout } });
  await advanceTime(UI_THREAD_DELAY_MS);
}

/** `fireGestureHandler` sends no touch events, so this calls the gesture's callback itself. */
export async function fireTouch(
  callbackName: keyof typeof TOUCH_EVENT_TYPES,
  { x, y }: Point,
  pointerType = PointerType.TOUCH,
): Promise<void> {
  const { handlers, handlerTag } = getByGestureTestId(CANVAS_GESTURE_TEST_ID) as ManualGesture;
  const touches = [{ id: 0, x, y, absoluteX: x, absoluteY: y }];
  const event: GestureTouchEvent = {
    handlerTag,
    pointerType,
    state: State.ACTIVE,
    eventType: TOUCH_EVENT_TYPES[callbackName],
    numberOfTouches: callbackName === 'onTouchesUp' ? 0 : 1,
    allTouches: touches,
    changedTouches: touches,
  };
  const stateManager = { handlerTag, begin: jest.fn(), activate: jest.fn(), fail: jest.fn(), end: jest.fn() };
  await act(async () => handlers[callbackName]?.(event, stateManager));
  await advanceTime(UI_THREAD_DELAY_MS);
}

async function dragBetweenPoints(start: Point, end: Point, pointerType?: PointerType): Promise<void> {
  await layOutCanvas();
  await fireTouch('onTouchesDown', start, pointerType);
  await fireTouch('onTouchesMove', end, pointerType);
  await fireTouch('onTouchesUp', end, pointerType);
}

/** Moves from `startCell` to `endCell` in a single touch sample. */
export function dragAcrossCells(
  shape: GridShape,
  startCell: CellPosition,
  endCell: CellPosition,
  pointerType?: PointerType,
): Promise<void> {
  const [start, end] = [startCell, endCell].map((cell) => getCellPoint(TEST_CANVAS_SIZE, shape, cell));
  return dragBetweenPoints(start, end, pointerType);
}

export function tapCell(shape: GridShape, cell: CellPosition): Promise<void> {
  return dragAcrossCells(shape, cell, cell);
}

/** Both indices are inclusive. */
export function dragAlongHeader(
  shape: GridShape,
  axis: Axis,
  firstIndex: number,
  lastIndex: number,
): Promise<void> {
  const [start, end] = [firstIndex, lastIndex].map((index) =>
    getHeaderPoint(TEST_CANVAS_SIZE, shape, axis, index),
  );
  return dragBetweenPoints(start, end);
}

/** Also waits for the sheet that the tap opens. */
export async function tapHeader(shape: GridShape, axis: Axis, lineIndex: number): Promise<void> {
  await dragAlongHeader(shape, axis, lineIndex, lineIndex);
  await advanceTime(300);
}
