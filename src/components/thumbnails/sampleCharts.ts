import type { Chart, WeaveType } from '@/domain/chart/chart';
import { getExampleCharts } from '@/domain/formats/exampleCharts';

let sampleCharts: Chart[] | undefined;

/** Returns the same object on every call, so that the chart's image is rendered once per launch. */
export function getSampleChart(weaveType: WeaveType): Chart {
  sampleCharts ??= getExampleCharts().map(({ chart }) => chart);
  const sampleChart = sampleCharts.find((chart) => chart.weaveType === weaveType);
  if (!sampleChart) throw new RangeError(`weaveType "${weaveType}" has no example chart`);
  return sampleChart;
}
