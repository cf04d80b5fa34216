import type { Runtime } from '@/actions/runtime';
import { runChartTransaction } from '@/actions/storage/chartTransaction';
import { mapWithProgress, type LongTaskOptions } from '@/actions/storage/longTask';
import { summarizeChart } from '@/domain/chart/summarizeChart';
import { placeImportedItems } from '@/domain/import/importedItems';
import type { ChartSource, ImportPlan } from '@/domain/import/importPlan';
import { upsertItems, type ChartSummary, type Library, type LibraryItem } from '@/domain/library/library';
import { getChartSummary } from '@/domain/library/librarySnapshot';
import { getClampedTrackStates, removeOrphanedTrackStates } from '@/domain/recovery/repairTrackStates';

async function stageChart(
  runtime: Runtime,
  importedLibrary: Library,
  source: ChartSource,
): Promise<ChartSummary> {
  const chart = await source.readChart();
  const summary = {
    ...getChartSummary(importedLibrary, source.chartId),
    ...summarizeChart(chart),
    revision: 1,
  };
  await runtime.libraryStorage.writeStagedChart(summary, chart);
  return summary;
}

function commitImport(runtime: Runtime, plan: ImportPlan, folderId: string | null): LibraryItem[] {
  const { library } = runtime.libraryStore.getState();
  const placedItems = placeImportedItems(library, plan, folderId);
  runtime.libraryStore.setState({
    library: upsertItems(library, [...plan.library.values(), ...placedItems]),
  });

  const importedStates = removeOrphanedTrackStates(plan.trackStates, plan.library);
  if (importedStates.size > 0) {
    runtime.trackerStore.setState(({ trackStates }) => ({
      trackStates: new Map([
        ...trackStates,
        ...importedStates,
        ...getClampedTrackStates(importedStates, plan.library),
      ]),
    }));
  }
  return placedItems;
}

/**
 * Adds all of `plan` to `folderId` and resolves to the added top-level items. If it fails or is aborted,
 * it rejects and leaves the library as it was.
 */
export async function importItems(
  runtime: Runtime,
  plan: ImportPlan,
  folderId: string | null,
  options: LongTaskOptions = {},
): Promise<LibraryItem[]> {
  const chartIds = plan.chartSources.map(({ chartId }) => chartId);
  runtime.importStore.setState({ isImporting: true });
  try {
    return await runChartTransaction(runtime, chartIds, async () => {
      const summaries = await mapWithProgress(plan.chartSources, options, (source) =>
        stageChart(runtime, plan.library, source),
      );
      return commitImport(runtime, { ...plan, library: upsertItems(plan.library, summaries) }, folderId);
    });
  } finally {
    runtime.importStore.setState({ isImporting: false });
  }
}
