import type { TFunction } from 'i18next';

import type { Chart } from '@/domain/chart/chart';
import { getRowNumber } from '@/domain/chart/rowNumbers';
import type { Selection } from '@/domain/chart/selection';
import type { Finding } from '@/domain/weaving/weavingCheck';

interface FindingText {
  title: string;
  detail: string;
}

function describeWarpFloatPosition(t: TFunction, chart: Chart, region: Selection): string {
  const topNumber = getRowNumber(chart, region.rowIndex);
  const bottomNumber = getRowNumber(chart, (region.rowIndex + region.rowCount - 1) % chart.height);
  const [first, last] =
    chart.rowDirection === 'topDown' ? [topNumber, bottomNumber] : [bottomNumber, topNumber];
  const key = first < last ? 'weaving.check.warpFloatPosition' : 'weaving.check.seamFloatPosition';
  return t(key, { column: region.columnIndex + 1, first, last });
}

export function describeFinding(t: TFunction, chart: Chart, finding: Finding): FindingText {
  const { rowIndex, rowCount, columnIndex, columnCount } = finding.region;

  switch (finding.kind) {
    case 'warpFloat':
      return {
        title: t('weaving.check.warpFloat', { count: rowCount }),
        detail: describeWarpFloatPosition(t, chart, finding.region),
      };
    case 'weftFloat':
      return {
        title: t('weaving.check.weftFloat', { count: columnCount }),
        detail: t('weaving.check.weftFloatPosition', {
          row: getRowNumber(chart, rowIndex),
          first: columnIndex + 1,
          last: columnIndex + columnCount,
        }),
      };
    case 'excessColors':
      return {
        title: t('weaving.check.excessColors', { count: finding.paletteIndices.length }),
        detail: t('weaving.check.excessColorsAdvice', { column: columnIndex + 1 }),
      };
    case 'rowCount':
      return {
        title: t('weaving.check.rowCount', { count: chart.height }),
        detail: t(rowCount === chart.height ? 'weaving.check.addRows' : 'weaving.check.addOrDeleteRows', {
          cycle: finding.cycleRowCount,
          addCount: finding.cycleRowCount - rowCount,
          deleteCount: rowCount,
        }),
      };
  }
}
