import type { Chart } from '@/domain/chart/chart';
import { checkWeaving } from '@/domain/weaving/weavingCheck';
import { i18n } from '@/i18n';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { describeFinding } from './describeFinding';

test.each<[string, string, Partial<Chart>]>([
  ['Column 1, rows 2–7', 'ABBBBBBAA', {}],
  ['Column 1, rows 3–8', 'ABBBBBBAA', { rowDirection: 'bottomUp' }],
  ['Column 1, row 6 to next repeat’s row 4', 'BBBBABB', {}],
  ['Column 1, row 4 to next repeat’s row 2', 'BBBBABB', { rowDirection: 'bottomUp' }],
  ['This weave needs a multiple of 4 rows. Add 3 or delete 1.', 'ABABA', { weaveType: 'pebble' }],
  ['This weave needs a multiple of 4 rows. Add 1.', 'ABA', { weaveType: 'pebble' }],
])('describeFinding says "%s" for the column %s with %j', (expectedDetail, column, overrides) => {
  const chart = createChartFromRows([...column], overrides);

  expect(checkWeaving(chart).map((finding) => describeFinding(i18n.t, chart, finding).detail)).toEqual([
    expectedDetail,
  ]);
});
