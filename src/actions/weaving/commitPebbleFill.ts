import { commitEdit } from '@/actions/editor/commitEdit';
import type { Runtime } from '@/actions/runtime';
import type { Selection } from '@/domain/chart/selection';
import { fillPebbleRows, type PebblePattern } from '@/domain/weaving/pebbleFill';

/** Fills `region` of the open chart as one undo step. Returns false if no cell changed. */
export function commitPebbleFill(runtime: Runtime, region: Selection, pattern: PebblePattern): boolean {
  const { chart } = runtime.editorStore.getState();
  return chart !== null && commitEdit(runtime, fillPebbleRows(chart, region, pattern));
}
