import { clampNumber } from '@/domain/clampNumber';

import type { Rect, Size } from './geometry';

const MAX_LABEL_SCALE = 1.5;
const COLUMN_HEADER_HEIGHT = 26;
const MIN_ROW_HEADER_WIDTH = 34;
const ROW_HEADER_PADDING = 12;
const ROW_HEADER_DIGIT_WIDTH = 7.5;
const MIN_UNCOVERED_LENGTH = 48;

/** What the screen gives the canvas. */
export interface CanvasFrame extends Size {
  /** The height at the bottom that the action bar or a sheet covers. */
  readonly bottomInset: number;
  /** The width at the right that a docked sheet covers. */
  readonly rightInset: number;
  /** The system text size factor. */
  readonly fontScale: number;
}

export interface CanvasLayout {
  /** The canvas without its headers. */
  readonly cellArea: Rect;
  /** The part of `cellArea` outside the frame's insets. */
  readonly uncoveredArea: Rect;
}

export function getLabelScale(fontScale: number): number {
  'worklet';
  return clampNumber(fontScale, 1, MAX_LABEL_SCALE);
}

export function getCanvasLayout(frame: CanvasFrame, rowCount: number): CanvasLayout {
  'worklet';
  const labelScale = getLabelScale(frame.fontScale);
  const rowLabelWidth = ROW_HEADER_PADDING + String(rowCount).length * ROW_HEADER_DIGIT_WIDTH;
  const x = Math.round(Math.max(rowLabelWidth, MIN_ROW_HEADER_WIDTH) * labelScale);
  const y = Math.round(COLUMN_HEADER_HEIGHT * labelScale);
  const cellArea = { x, y, width: Math.max(frame.width - x, 0), height: Math.max(frame.height - y, 0) };
  const uncoveredArea = {
    ...cellArea,
    width: Math.max(cellArea.width - frame.rightInset, MIN_UNCOVERED_LENGTH),
    height: Math.max(cellArea.height - frame.bottomInset, MIN_UNCOVERED_LENGTH),
  };
  return { cellArea, uncoveredArea };
}
