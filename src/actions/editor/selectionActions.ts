import type { Runtime } from '@/actions/runtime';
import type { Chart } from '@/domain/chart/chart';
import { createFullSelection, type Selection } from '@/domain/chart/selection';
import { fillRegion } from '@/domain/selection/fill';
import { flipRegion, type FlipDirection } from '@/domain/selection/flip';
import { copyMotif, pasteMotif } from '@/domain/selection/motif';
import { nudgeRegion, type NudgeDirection } from '@/domain/selection/nudge';
import { getInitialPastePosition, getPasteRegion } from '@/domain/selection/pasteTarget';

import { commitEdit } from './commitEdit';
import { getEditableChart } from './editorSession';

function getEditableSelection(runtime: Runtime): { chart: Chart; selection: Selection } | null {
  const chart = getEditableChart(runtime)?.chart;
  const { selection } = runtime.editorStore.getState();
  return chart && selection ? { chart, selection } : null;
}

export function selectAllCells(runtime: Runtime): void {
  const chart = getEditableChart(runtime)?.chart;
  if (!chart) return;
  runtime.editorStore.setState({
    toolMode: 'select',
    selection: createFullSelection(chart),
    pastePosition: null,
  });
}

export function clearSelection({ editorStore }: Runtime): void {
  editorStore.setState({ selection: null, pastePosition: null });
}

export function fillSelection(runtime: Runtime): void {
  const target = getEditableSelection(runtime);
  const { activePaletteIndex } = runtime.editorStore.getState();
  if (target) commitEdit(runtime, fillRegion(target.chart, target.selection, activePaletteIndex));
}

export function flipSelection(runtime: Runtime, direction: FlipDirection): void {
  const target = getEditableSelection(runtime);
  if (target) commitEdit(runtime, flipRegion(target.chart, target.selection, direction));
}

/**
 * Returns false if the nudge is refused. Over cells of one color it moves the selection and adds no undo
 * step. Nudges that share `undoGroupId` are one undo step.
 */
export function nudgeSelection(runtime: Runtime, direction: NudgeDirection, undoGroupId?: symbol): boolean {
  const target = getEditableSelection(runtime);
  const { nudgeOptions } = runtime.editorStore.getState();
  const result = target && nudgeRegion(target.chart, target.selection, direction, nudgeOptions);
  if (!result) return false;
  commitEdit(runtime, result.edit, { selection: result.selection, undoGroupId });
  runtime.services.haptics.playTick();
  return true;
}

/** Shows a floating copy of the selection. The chart is unchanged until `confirmPaste`. */
export function startPaste(runtime: Runtime): void {
  const target = getEditableSelection(runtime);
  if (!target) return;
  runtime.editorStore.setState({ pastePosition: getInitialPastePosition(target.chart, target.selection) });
}

export function cancelPaste({ editorStore }: Runtime): void {
  editorStore.setState({ pastePosition: null });
}

/** Writes the floating copy into the chart and selects it. */
export function confirmPaste(runtime: Runtime): void {
  const target = getEditableSelection(runtime);
  const { pastePosition } = runtime.editorStore.getState();
  if (!target || !pastePosition) return;

  const { chart, selection } = target;
  const pasteRegion = getPasteRegion(chart, selection, pastePosition);
  if (pasteRegion) {
    const edit = pasteMotif(chart, copyMotif(chart, selection), pastePosition);
    commitEdit(runtime, edit, { selection: pasteRegion });
  }
  cancelPaste(runtime);
}
