import { commitEdit } from '@/actions/editor/commitEdit';
import { getEditableChart } from '@/actions/editor/editorSession';
import type { Runtime } from '@/actions/runtime';
import type { CellPosition } from '@/domain/chart/chart';
import { paintRegions } from '@/domain/chart/paint';
import { clipRegion, type Selection } from '@/domain/chart/selection';

// These run after a hop from the UI thread, so each checks that the Editor's state still allows it.

/** Paints `regions` with the active color, as one undo step. */
export function commitStroke(runtime: Runtime, regions: readonly Selection[]): void {
  const { chart, activePaletteIndex } = runtime.editorStore.getState();
  if (chart) commitEdit(runtime, paintRegions(chart, regions, activePaletteIndex));
}

export function setStrokeActive({ editorStore }: Runtime, isStrokeActive: boolean): void {
  if (editorStore.getState().chart) editorStore.setState({ isStrokeActive });
}

/** Switches to Select, because a drag along a header selects in any mode. */
export function selectRegion(runtime: Runtime, region: Selection | null): void {
  const chart = getEditableChart(runtime)?.chart;
  if (!chart) return;
  const selection = region && clipRegion(region, chart);
  runtime.editorStore.setState({ toolMode: 'select', selection, pastePosition: null });
}

export function movePaste({ editorStore }: Runtime, pastePosition: CellPosition): void {
  if (editorStore.getState().pastePosition) editorStore.setState({ pastePosition });
}
