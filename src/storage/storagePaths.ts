import { CHART_FILE_SUFFIX } from '@/domain/formats/chartFile';

export const INDEX_PATH = 'library.json';
export const TRACKING_PATH = 'tracking.json';
export const CHART_DIRECTORY = 'charts';

export function getChartPath(chartId: string): string {
  return `${CHART_DIRECTORY}/${chartId}${CHART_FILE_SUFFIX}`;
}
