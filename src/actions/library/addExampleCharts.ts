import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { getExampleCharts } from '@/domain/formats/exampleCharts';
import { getAvailableName, getSiblingNames } from '@/domain/library/names';

/** Returns the number of charts added. */
export function addExampleCharts(runtime: Runtime, folderId: string | null): number {
  const examples = getExampleCharts();
  const takenNames = getSiblingNames(runtime.libraryStore.getState().library, folderId, 'chart');
  // A new item goes first in its folder, so adding in reverse keeps the examples' order.
  for (const { name, chart } of [...examples].reverse()) {
    addChart(runtime, { name: getAvailableName(name, takenNames), folderId, chart });
  }
  return examples.length;
}
