import type { Chart } from '@/domain/chart/chart';
import type { ChartEdit } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';

import { replaceSelection } from './motif';

export function fillRegion(chart: Chart, region: Selection, paletteIndex: number): ChartEdit {
  const { rowCount: height, columnCount: width } = region;
  const cells = new Uint8Array(width * height).fill(paletteIndex);
  return replaceSelection(chart, region, { width, height, cells });
}
