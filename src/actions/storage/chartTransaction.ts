import type { Runtime } from '@/actions/runtime';
import { reportError } from '@/services/reportError';

import { flushSaves } from './flushSaves';

/**
 * Stores the charts of `chartIds` together or not at all, even if the process ends. `addItems` writes each
 * one with `LibraryStorage.writeStagedChart`, and as its last step adds the items to the stores in one tick.
 */
export async function runChartTransaction<Result>(
  runtime: Runtime,
  chartIds: readonly string[],
  addItems: () => Promise<Result>,
): Promise<Result> {
  const { libraryStorage, services } = runtime;
  try {
    await libraryStorage.stageChartIds(chartIds);
    const result = await addItems();
    await flushSaves(runtime);
    return result;
  } catch (error) {
    // If the rollback fails too, the files stay pending deletion and the next launch removes them.
    await libraryStorage
      .deleteStagedCharts(chartIds)
      .catch((rollbackError: unknown) => reportError(services, rollbackError));
    throw error;
  }
}
