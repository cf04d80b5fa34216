import { z } from 'zod';

import { WEAVE_TYPES } from '@/domain/chart/chart';
import type { LibraryItem } from '@/domain/library/library';
import type { TrackState } from '@/domain/tracking/trackState';

// These schemas read files that users already have. A new key needs a default, and no rule may tighten.

export const timestampSchema = z.iso.datetime();

const itemMetadataShape = {
  id: z.string(),
  name: z.string(),
  sortIndex: z.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const folderSchema = z.object({
  kind: z.literal('folder'),
  ...itemMetadataShape,
  parentId: z.string().nullable(),
});

export const chartSummarySchema = z.object({
  kind: z.literal('chart'),
  ...itemMetadataShape,
  folderId: z.string().nullable(),
  locked: z.boolean(),
  revision: z.int(),
  width: z.int(),
  height: z.int(),
  weaveType: z.enum(WEAVE_TYPES),
  rowDirection: z.enum(['topDown', 'bottomUp']),
  accentHex: z.string(),
});

const projectSchema = z.object({
  kind: z.literal('project'),
  ...itemMetadataShape,
  folderId: z.string().nullable(),
  chartIds: z.array(z.string()),
});

export const libraryItemSchema: z.ZodType<LibraryItem> = z.discriminatedUnion('kind', [
  folderSchema,
  chartSummarySchema,
  projectSchema,
]);

export const trackStateSchema: z.ZodType<TrackState> = z.object({
  projectId: z.string(),
  chartId: z.string(),
  currentRow: z.int(),
  repeatStart: z.int().nullable(),
  repeatEnd: z.int().nullable(),
  repeatCount: z.int(),
  sessionStartRow: z.int().nullable(),
  lastWovenAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
