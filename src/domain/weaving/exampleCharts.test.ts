import { getExampleCharts } from '@/domain/formats/exampleCharts';

import { checkWeaving } from './weavingCheck';

test.each(getExampleCharts())('the example chart $name passes the weaving check', ({ chart }) => {
  expect(checkWeaving(chart)).toEqual([]);
});
