import { z } from 'zod';

import { timeSchema } from '../common';

export const reportTargetTypeSchema = z.enum(['order', 'ad']);

/** `reports/{id}`, unreadable by clients. */
export const reportSchema = z.object({
  id: z.string(),
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  userId: z.string(),
  reason: z.string(),
  isResolved: z.boolean(),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const adminDocuments = { reports: reportSchema };
