import { z } from 'zod';

import { MAX_CHART_HEIGHT, MAX_CHART_WIDTH } from './chart/chart';
import { sortOrderSchema } from './library/sortOrder';

/** Each `catch` holds the default, so a missing or invalid value resets only its own key. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  tapAnywhere: z.boolean().catch(false),
  defaultWidth: z.int().min(1).max(MAX_CHART_WIDTH).catch(20),
  defaultHeight: z.int().min(1).max(MAX_CHART_HEIGHT).catch(30),
  countDirection: z.enum(['leftToRight', 'rightToLeft']).catch('leftToRight'),
  stylusOnlyPaint: z.boolean().catch(false),
  lastFolderId: z.string().nullable().catch(null),
  libraryLayout: z.enum(['grid', 'list']).catch('grid'),
  librarySortOrder: sortOrderSchema.catch({ key: 'manual', direction: 'ascending' }),
  dismissedHintIds: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
