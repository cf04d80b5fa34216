import { z } from 'zod';

import { MAX_CHART_HEIGHT, MAX_CHART_WIDTH } from './chart';

export const chartSizeSchema = z.object({
  width: z.int().min(1).max(MAX_CHART_WIDTH),
  height: z.int().min(1).max(MAX_CHART_HEIGHT),
});
