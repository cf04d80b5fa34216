import type { SkImage } from '@shopify/react-native-skia';

import type { ChartGrid } from '@/domain/canvas/chartGrid';
import type { Size } from '@/domain/canvas/geometry';
import type { ColorRun } from '@/domain/tracking/colorRuns';
import type { TrackerLayout } from '@/domain/tracking/trackerLayout';
import type { LabelFont } from '@/rendering/chart/labelFont';
import type { ThemeColors } from '@/theme/colors';

export const ROW_NUMBER_FONT_SIZE = 11;
export const SCROLL_BAR_HEIGHT = 4;

export interface TrackerScene {
  readonly image: SkImage;
  readonly grid: ChartGrid;
  readonly size: Size;
  readonly layout: TrackerLayout;
  readonly rowIndex: number;
  /** Displaces the adjacent rows, in rows. The current row is never displaced. */
  readonly slideOffset: number;
  readonly highlightedRun: ColorRun | null;
  readonly labelFont: LabelFont | null;
  readonly colors: ThemeColors;
  readonly pixelRatio: number;
}

export function getChartLeft({ rowRect, scrollColumn, cellSize }: TrackerLayout): number {
  'worklet';
  return rowRect.x - scrollColumn * cellSize;
}
