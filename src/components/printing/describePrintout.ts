import type { TFunction } from 'i18next';

import { describeWarpPlan } from '@/components/weaving/describeWarpPlan';
import type { Chart } from '@/domain/chart/chart';
import type { PrintText } from '@/domain/printing/printJob';
import type { WarpPlanInputs } from '@/domain/weaving/warpPlanInputs';

export function describePrintout(
  t: TFunction,
  name: string,
  chart: Chart,
  warpPlanInputs: WarpPlanInputs,
): PrintText {
  return {
    title: name,
    subtitle: t('weaving.print.subtitle', {
      width: chart.width,
      height: chart.height,
      weaveType: t(`common.weaveTypes.${chart.weaveType}`),
      direction: t(`weaving.print.rowDirections.${chart.rowDirection}`),
    }),
    footer: t('weaving.print.footer'),
    pebbleRowLabels: t('weaving.pebble.rowKinds', { returnObjects: true }),
    warpPlan: describeWarpPlan(t, chart, warpPlanInputs),
    formatChartCaption: (rows, columns) =>
      t(columns ? 'weaving.print.chartPartCaption' : 'weaving.print.chartCaption', { rows, columns }),
    formatCountsCaption: (rows, direction) => t(`weaving.print.countsCaption.${direction}`, { ...rows }),
    formatPageNumber: (pageNumber, pageCount) => t('weaving.print.pageNumber', { pageNumber, pageCount }),
  };
}
