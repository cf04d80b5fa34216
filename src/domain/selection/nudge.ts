import type { Chart, ChartSize } from '@/domain/chart/chart';
import { mergeEdits, type ChartEdit } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';

import { copyMotif, replaceSelection, type Motif } from './motif';

export const NUDGE_DIRECTIONS = ['up', 'down', 'left', 'right'] as const;
export const NUDGE_STEPS = [1, 2, 4] as const;

export type NudgeDirection = (typeof NUDGE_DIRECTIONS)[number];
export type NudgeStep = (typeof NUDGE_STEPS)[number];

export interface NudgeOptions {
  /** The number of single nudges that one nudge performs. */
  readonly step: NudgeStep;
  readonly isWrapEnabled: boolean;
}

export interface NudgeResult {
  readonly edit: ChartEdit;
  /** Where the selected cells are after `edit`. */
  readonly selection: Selection;
}

function isVertical(direction: NudgeDirection): boolean {
  return direction === 'up' || direction === 'down';
}

function spansChart(size: ChartSize, selection: Selection, direction: NudgeDirection): boolean {
  return isVertical(direction) ? selection.rowCount === size.height : selection.columnCount === size.width;
}

/** Returns the number of lines between the selection's leading side and the chart edge ahead of it. */
function getEdgeDistance(size: ChartSize, selection: Selection, direction: NudgeDirection): number {
  switch (direction) {
    case 'up':
      return selection.rowIndex;
    case 'down':
      return size.height - 1 - ((selection.rowIndex + selection.rowCount - 1) % size.height);
    case 'left':
      return selection.columnIndex;
    case 'right':
      return size.width - selection.columnIndex - selection.columnCount;
  }
}

export function canNudge(
  size: ChartSize,
  selection: Selection,
  direction: NudgeDirection,
  { step, isWrapEnabled }: NudgeOptions,
): boolean {
  const canWrap = isWrapEnabled && (isVertical(direction) || spansChart(size, selection, direction));
  return canWrap || getEdgeDistance(size, selection, direction) >= step;
}

function shiftSelection({ height }: ChartSize, selection: Selection, direction: NudgeDirection): Selection {
  const offset = direction === 'up' || direction === 'left' ? -1 : 1;
  return isVertical(direction)
    ? { ...selection, rowIndex: (selection.rowIndex + offset + height) % height }
    : { ...selection, columnIndex: selection.columnIndex + offset };
}

/** Returns the selection together with the line that a single nudge displaces. */
function includeDisplacedLine(size: ChartSize, selection: Selection, direction: NudgeDirection): Selection {
  const origin =
    direction === 'up' || direction === 'left' ? shiftSelection(size, selection, direction) : selection;
  return isVertical(direction)
    ? { ...origin, rowCount: selection.rowCount + 1 }
    : { ...origin, columnCount: selection.columnCount + 1 };
}

/** Moves the first `cellCount` elements of `cells` to its end, in place. */
function rotateCells(cells: Uint8Array, cellCount: number): void {
  const leadingCells = cells.slice(0, cellCount);
  cells.copyWithin(0, cellCount);
  cells.set(leadingCells, cells.length - cellCount);
}

/** Moves every line by one; the line that leaves on one side enters on the other. */
function rotateMotif(motif: Motif, direction: NudgeDirection): Motif {
  const { width, height } = motif;
  const cells = motif.cells.slice();
  if (isVertical(direction)) {
    rotateCells(cells, direction === 'up' ? width : cells.length - width);
  } else {
    for (let rowIndex = 0; rowIndex < height; rowIndex++) {
      const rowCells = cells.subarray(rowIndex * width, (rowIndex + 1) * width);
      rotateCells(rowCells, direction === 'left' ? 1 : width - 1);
    }
  }
  return { width, height, cells };
}

function nudgeByOne(chart: Chart, selection: Selection, direction: NudgeDirection): NudgeResult {
  const isRotation = spansChart(chart, selection, direction);
  const region = isRotation ? selection : includeDisplacedLine(chart, selection, direction);
  return {
    edit: replaceSelection(chart, region, rotateMotif(copyMotif(chart, region), direction)),
    selection: isRotation ? selection : shiftSelection(chart, selection, direction),
  };
}

/**
 * Moves the cells of `region` by `options.step` lines and puts the displaced cells on the vacated side.
 * Returns null when `canNudge` is false.
 */
export function nudgeRegion(
  chart: Chart,
  region: Selection,
  direction: NudgeDirection,
  options: NudgeOptions,
): NudgeResult | null {
  if (!canNudge(chart, region, direction, options)) return null;
  let result = nudgeByOne(chart, region, direction);
  for (let nudgeCount = 1; nudgeCount < options.step; nudgeCount++) {
    const { edit, selection } = nudgeByOne(result.edit.chart, result.selection, direction);
    result = { edit: mergeEdits(result.edit, edit), selection };
  }
  return result;
}
