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

export const auditActionSchema = z.enum([
  'driver_approved',
  'driver_rejected',
  'driver_suspended',
  'store_approved',
  'store_rejected',
  'store_suspended',
  'user_suspended',
  'user_reinstated',
  'ad_removed',
  'report_resolved',
  'order_cancelled',
  'order_reassigned',
  'settings_changed',
  'admin_granted',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** `auditEntries/{id}`, unreadable by clients. It holds IDs, so that no name outlives an erasure. */
export const auditEntrySchema = z.object({
  id: z.string(),
  action: auditActionSchema,
  /** Null for the command-line script. */
  adminId: z.string().nullable(),
  targetId: z.string(),
  /** The user whom the action concerns. Erasing that account clears `note`. */
  subjectUserId: z.string().nullable(),
  /** The administrator's reason, an order's display number or the new settings. */
  note: z.string(),
  createdAt: timeSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const adminDocuments = { reports: reportSchema, auditEntries: auditEntrySchema };
