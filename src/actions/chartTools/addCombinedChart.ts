import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import type { Chart } from '@/domain/chart/chart';
import { getCombinedName } from '@/domain/combine/combinedName';
import type { ChartSummary } from '@/domain/library/library';

/** Adds `chart`, the combination of `first` and `second`, to the folder of `first`, unlocked. */
export function addCombinedChart(
  runtime: Runtime,
  first: ChartSummary,
  second: ChartSummary,
  chart: Chart,
): ChartSummary {
  const name = getCombinedName(runtime.libraryStore.getState().library, first, second);
  return addChart(runtime, { name, folderId: first.folderId, chart });
}
