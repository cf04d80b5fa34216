import type { Chart } from '@/domain/chart/chart';
import { mergeEdits, type ChartEdit } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';
import type { TrackDisplacements } from '@/domain/tracking/rowSplice';

import { hasChanges } from './changeDetection';
import { applyPatch, createInversePatch, type ChartPatch } from './chartPatch';

export const MAX_HISTORY_LENGTH = 100;

export interface SelectionChange {
  readonly before: Selection;
  readonly after: Selection;
}

/** What a change did besides altering the chart. */
export interface ChangeMetadata {
  readonly trackDisplacements?: TrackDisplacements;
  readonly selectionChange?: SelectionChange;
  /** Consecutive edits with the same id form one entry. They must keep the chart's size. */
  readonly undoGroupId?: symbol;
}

/** Reverts one change: an edit or a redo on the undo stack, an undo on the redo stack. */
export interface HistoryEntry extends ChangeMetadata {
  readonly patch: ChartPatch;
}

export type HistoryDirection = 'undo' | 'redo';

/** Two stacks, each with its next entry last. */
export type EditHistory = Readonly<Record<HistoryDirection, readonly HistoryEntry[]>>;

export const EMPTY_HISTORY: EditHistory = { undo: [], redo: [] };

function pushEntry(undoEntries: readonly HistoryEntry[], entry: HistoryEntry): EditHistory {
  return { undo: [...undoEntries, entry].slice(-MAX_HISTORY_LENGTH), redo: [] };
}

/** Records that `edit` was applied to `chart`, and clears the redo stack. */
export function recordEdit(
  history: EditHistory,
  chart: Chart,
  edit: ChartEdit,
  metadata: ChangeMetadata,
): EditHistory {
  const lastEntry = history.undo.at(-1);
  if (!metadata.undoGroupId || lastEntry?.undoGroupId !== metadata.undoGroupId) {
    return pushEntry(history.undo, { ...metadata, patch: createInversePatch(chart, edit) });
  }

  const earlierEntries = history.undo.slice(0, -1);
  const { chart: initialChart, changedRowRanges } = applyPatch(chart, lastEntry.patch).edit;
  const groupEdit = mergeEdits({ chart, changedRowRanges }, edit);
  if (!hasChanges(initialChart, groupEdit)) return { undo: earlierEntries, redo: [] };

  const before = lastEntry.selectionChange?.before;
  const after = metadata.selectionChange?.after;
  return pushEntry(earlierEntries, {
    ...metadata,
    selectionChange: before && after && { before, after },
    patch: createInversePatch(initialChart, groupEdit),
  });
}

/** Pops the `direction` stack, and pushes `inverseEntry` on the other one. */
export function recordReversal(
  { undo, redo }: EditHistory,
  direction: HistoryDirection,
  inverseEntry: HistoryEntry,
): EditHistory {
  return direction === 'undo'
    ? { undo: undo.slice(0, -1), redo: [...redo, inverseEntry] }
    : { undo: [...undo, inverseEntry], redo: redo.slice(0, -1) };
}
