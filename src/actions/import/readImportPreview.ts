import type { Runtime } from '@/actions/runtime';
import { mapWithProgress, type LongTaskOptions } from '@/actions/storage/longTask';
import type { NamedChart } from '@/domain/formats/chartJson';
import type { ImportPlan } from '@/domain/import/importPlan';
import { getChartSummary } from '@/domain/library/librarySnapshot';
import type { ExternalFile } from '@/services/services';

import { readImportFiles } from './readImportFiles';

const MAX_PREVIEW_CHART_COUNT = 6;

export interface ImportPreview {
  readonly plan: ImportPlan;
  /** The first charts of the plan. */
  readonly charts: readonly NamedChart[];
}

export async function readImportPreview(
  runtime: Runtime,
  files: readonly ExternalFile[],
  options: LongTaskOptions,
): Promise<ImportPreview> {
  const plan = await readImportFiles(runtime, files, options);
  const sources = plan.chartSources.slice(0, MAX_PREVIEW_CHART_COUNT);
  const charts = await mapWithProgress(sources, { signal: options.signal }, async (source) => ({
    name: getChartSummary(plan.library, source.chartId).name,
    chart: await source.readChart(),
  }));
  return { plan, charts };
}
