import { openChart } from '@/actions/editor/editorSession';
import { createRuntime, type Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import type { Chart } from '@/domain/chart/chart';

import { formatRows } from './chartBuilders';
import { createMemoryServices } from '../memory/memoryServices';

/** Returns a runtime with `chart` open in the editor. Autosave is not started, so no timer runs. */
export async function createEditorRuntime(chart: Chart): Promise<{ runtime: Runtime; chartId: string }> {
  const runtime = createRuntime(createMemoryServices());
  const chartId = addChart(runtime, { name: 'Test', folderId: null, chart }).id;
  await openChart(runtime, chartId);
  return { runtime, chartId };
}

export function getOpenChart({ editorStore }: Runtime): Chart {
  const { chart } = editorStore.getState();
  if (!chart) throw new Error('editorStore.chart is null');
  return chart;
}

export function formatOpenRows(runtime: Runtime): string[] {
  return formatRows(getOpenChart(runtime));
}
