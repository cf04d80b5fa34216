import { z } from 'zod';

import { chartSizeSchema } from './chart/chartSizeSchema';
import { sortOrderSchema } from './library/sortOrder';

export const HINT_IDS = ['libraryDrag', 'twoFingerPan', 'headerMenu'] as const;

export type HintId = (typeof HINT_IDS)[number];

/** Each `catch` holds the default, so a missing or invalid value resets only its own key. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  tapAnywhere: z.boolean().catch(false),
  defaultWidth: chartSizeSchema.shape.width.catch(20),
  defaultHeight: chartSizeSchema.shape.height.catch(30),
  countDirection: z.enum(['leftToRight', 'rightToLeft']).catch('leftToRight'),
  stylusOnlyPaint: z.boolean().catch(false),
  lastFolderId: z.string().nullable().catch(null),
  libraryLayout: z.enum(['grid', 'list']).catch('grid'),
  librarySortOrder: sortOrderSchema.catch({ key: 'manual', direction: 'ascending' }),
  dismissedHintIds: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
