import { z } from 'zod';

import type { Chart } from '@/domain/chart/chart';
import type { ChartSummary } from '@/domain/library/library';

import { CHART_FILE_HEADER } from './chartFile';
import { chartJsonSchema, decodeChart, encodeChart } from './chartJson';
import { chartSummarySchema } from './librarySchemas';
import { parseVersionedJson } from './versionedJson';

/** The part of a summary that its chart file repeats, so that a lost index can be rebuilt. */
type ChartMetadata = Pick<ChartSummary, 'name' | 'revision' | 'locked' | 'createdAt' | 'updatedAt'>;

export interface StoredChart {
  readonly chart: Chart;
  readonly metadata: ChartMetadata;
}

const storedChartFileSchema = z.object({
  chart: chartJsonSchema,
  metadata: chartSummarySchema.pick({ revision: true, locked: true, createdAt: true, updatedAt: true }),
});

export function parseStoredChartFile(text: string): StoredChart {
  const json = parseVersionedJson(text, CHART_FILE_HEADER, storedChartFileSchema);
  const { name, chart } = decodeChart(json.chart);
  return { chart, metadata: { ...json.metadata, name } };
}

export function serializeStoredChartFile({ chart, metadata }: StoredChart): string {
  const { name, revision, locked, createdAt, updatedAt } = metadata;
  return JSON.stringify({
    ...CHART_FILE_HEADER,
    metadata: { revision, locked, createdAt, updatedAt },
    chart: encodeChart({ name, chart }),
  });
}
