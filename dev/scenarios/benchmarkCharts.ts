import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import type { ChartSize } from '@/domain/chart/chart';

import { createRandomChart } from './randomChart';

export interface BenchmarkChart extends ChartSize {
  readonly name: string;
}

export const MEDIUM_CHART: BenchmarkChart = { name: 'Medium chart', width: 40, height: 200 };
export const LARGEST_CHART: BenchmarkChart = { name: 'Largest chart', width: 400, height: 2000 };

export function addBenchmarkCharts(runtime: Runtime): void {
  for (const { name, ...size } of [MEDIUM_CHART, LARGEST_CHART]) {
    addChart(runtime, { name, folderId: null, chart: createRandomChart(size) });
  }
}
