import { describePrintout } from '@/components/printing/describePrintout';
import type { Chart } from '@/domain/chart/chart';
import type { PrintJob, PrintOptions } from '@/domain/printing/printJob';
import { DEFAULT_WARP_PLAN_INPUTS } from '@/domain/weaving/warpPlanInputs';
import { i18n } from '@/i18n';

/** By default, the job prints every row on A4, and only the chart pages. */
export function createPrintJob(chart: Chart, options: Partial<PrintOptions> = {}, name = 'Band'): PrintJob {
  return {
    chart,
    countDirection: 'leftToRight',
    text: describePrintout(i18n.t, name, chart, DEFAULT_WARP_PLAN_INPUTS.centimeter),
    options: {
      paperFormat: 'a4',
      hasLargeCells: false,
      hasSymbols: false,
      hasRowCounts: false,
      hasWarpPlan: false,
      rowRange: { firstNumber: 1, lastNumber: chart.height },
      ...options,
    },
  };
}
