import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CellPosition, Chart, IndexRange } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';
import { EMPTY_HISTORY, type EditHistory } from '@/domain/history/history';
import { canNudge, type NudgeDirection, type NudgeOptions } from '@/domain/selection/nudge';

export type ToolMode = 'tap' | 'paint' | 'select';

export interface EditorState {
  chartId: string | null;
  chart: Chart | null;
  /** The only rows that display differently from the previous `chart`. Null means all rows. */
  changedRowRanges: readonly IndexRange[] | null;
  /** Drawn instead of `chart` while a sheet previews an uncommitted edit. */
  previewChart: Chart | null;
  history: EditHistory;
  toolMode: ToolMode;
  activePaletteIndex: number;
  selection: Selection | null;
  /** The top left cell of the floating copy of `selection`, while a duplicate is being positioned. */
  pastePosition: CellPosition | null;
  /** Outlined and scrolled into view: a header menu's target or a weaving check finding. */
  highlightedRegion: Selection | null;
  nudgeOptions: NudgeOptions;
  isStrokeActive: boolean;
  isMirrorPaintEnabled: boolean;
  isColumnPaintEnabled: boolean;
}

export const INITIAL_EDITOR_STATE: EditorState = {
  chartId: null,
  chart: null,
  changedRowRanges: null,
  previewChart: null,
  history: EMPTY_HISTORY,
  toolMode: 'tap',
  activePaletteIndex: 1,
  selection: null,
  pastePosition: null,
  highlightedRegion: null,
  nudgeOptions: { step: 1, isWrapEnabled: false },
  isStrokeActive: false,
  isMirrorPaintEnabled: false,
  isColumnPaintEnabled: false,
};

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>(() => INITIAL_EDITOR_STATE);
}

export function selectCanNudge(
  { chart, selection, nudgeOptions }: EditorState,
  direction: NudgeDirection,
): boolean {
  return chart !== null && selection !== null && canNudge(chart, selection, direction, nudgeOptions);
}

/** Returns the chart edge that disables Nudge up or Nudge down. */
export function selectBlockingEdge(state: EditorState): 'top' | 'bottom' | 'both' | null {
  const canNudgeDown = selectCanNudge(state, 'down');
  if (selectCanNudge(state, 'up')) return canNudgeDown ? null : 'bottom';
  return canNudgeDown ? 'top' : 'both';
}
