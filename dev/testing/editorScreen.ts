import { addChart, loadChart, setChartLocked } from '@/actions/storage/charts';
import type { Chart } from '@/domain/chart/chart';

import { formatRows } from './chartBuilders';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { createMemoryServices, type MemoryServices } from '../memory/memoryServices';
import { launchRuntime, seedStorage } from '../scenarios/seedStorage';

export interface StoredChart {
  services: MemoryServices;
  chartId: string;
}

/** Stores `chart` under the name "Test". */
export async function storeTestChart(chart: Chart, { locked = false } = {}): Promise<StoredChart> {
  const services = createMemoryServices();
  const chartId = await seedStorage(services, (runtime) => {
    const { id } = addChart(runtime, { name: 'Test', folderId: null, chart });
    setChartLocked(runtime, id, locked);
    return id;
  });
  return { services, chartId };
}

/** Launches the app with `chart` in the library, and opens it in the Editor. */
export async function renderEditor(chart: Chart, options?: { locked: boolean }): Promise<StoredChart> {
  const storedChart = await storeTestChart(chart, options);
  await renderApp(storedChart.services);
  await pressButton('Test');
  return storedChart;
}

/** Waits for autosave, and returns the chart that the next launch would load. */
export async function readStoredChart({ services, chartId }: StoredChart): Promise<Chart> {
  await advanceTime(300);
  return loadChart(await launchRuntime(services), chartId);
}

export async function readStoredRows(storedChart: StoredChart): Promise<string[]> {
  return formatRows(await readStoredChart(storedChart));
}
