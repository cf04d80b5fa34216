import type { Chart } from '@/domain/chart/chart';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import type { CountDirection } from '@/domain/tracking/colorRuns';
import type { PebbleRowKind } from '@/domain/weaving/pebble';
import type { WarpPlanDisplay } from '@/domain/weaving/warpPlanDisplay';

import type { PaperFormat } from './paper';
import type { Shape } from './shapes';

export interface PrintOptions {
  readonly paperFormat: PaperFormat;
  readonly rowRange: NumberRange;
  readonly hasLargeCells: boolean;
  readonly hasSymbols: boolean;
  readonly hasRowCounts: boolean;
  readonly hasWarpPlan: boolean;
}

/** The translated text of a printout. Every string is plain text. */
export interface PrintText {
  readonly title: string;
  readonly subtitle: string;
  readonly footer: string;
  readonly pebbleRowLabels: Readonly<Record<PebbleRowKind, string>>;
  readonly warpPlan: WarpPlanDisplay;
  /** `columnRange` is null for a page that holds every column. */
  formatChartCaption(rowRange: NumberRange, columnRange: NumberRange | null): string;
  formatCountsCaption(rowRange: NumberRange, direction: CountDirection): string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

export interface PrintJob {
  readonly chart: Chart;
  readonly options: PrintOptions;
  readonly countDirection: CountDirection;
  readonly text: PrintText;
}

/** A page that is laid out but not drawn, so that counting pages is cheap. */
export interface PrintPage {
  readonly section: 'chart' | 'counts' | 'warpPlan';
  readonly caption: string;
  drawBody(): Shape[];
}
