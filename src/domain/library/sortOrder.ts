import { z } from 'zod';

export const sortOrderSchema = z.object({
  key: z.enum(['manual', 'name', 'width', 'height', 'createdAt', 'updatedAt', 'chartCount']),
  direction: z.enum(['ascending', 'descending']),
});

export type SortOrder = z.infer<typeof sortOrderSchema>;
