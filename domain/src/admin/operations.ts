import { z } from 'zod';

import { adSchema } from '../ads/documents';
import {
  approvalStatusSchema,
  emptySchema,
  idSchema,
  noteSchema,
  phoneNumberSchema,
  reasonSchema,
  requestIdSchema,
  timeSchema,
} from '../common';
import { addReasonIssue } from '../errors';
import { auditEntrySchema, reportSchema, reportTargetTypeSchema } from './documents';
import { orderSchema, vehicleSchema } from '../orders/documents';
import { storeSchema } from '../stores/documents';
import { userSchema } from '../users/documents';

export const MAX_REPORTS_PER_DAY = 20;

/** The bounds catch a missing or extra digit, which would misstate every KHR amount. */
export const khrRateSchema = z.number().int().min(3000).max(6000);

/** `{createdAt}:{id}` of the last document of the previous page. */
const cursorSchema = z
  .string()
  .regex(/^\d{1,15}(\.\d{1,6})?:[A-Za-z0-9][\w-]{0,127}$/)
  .nullable()
  .default(null);

function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `name` and `phone` are empty once the account is deleted. */
const userSummarySchema = userSchema.pick({ id: true, name: true, phone: true, isSuspended: true });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const APPLICATION_SUBJECTS = ['driver', 'store'] as const;
const applicationSubjectSchema = z.enum(APPLICATION_SUBJECTS);
export type ApplicationSubject = z.infer<typeof applicationSubjectSchema>;

const applicationFields = {
  id: z.string(),
  applicant: userSummarySchema,
  approvalStatus: approvalStatusSchema,
  approvalReason: z.string().nullable(),
  createdAt: timeSchema,
};
const applicationSchema = z.discriminatedUnion('subject', [
  z.object({
    ...applicationFields,
    subject: z.literal('driver'),
    vehicle: vehicleSchema,
    plate: z.string(),
  }),
  storeSchema
    .pick({ name: true, category: true, photoUrl: true, addressText: true })
    .extend({ ...applicationFields, subject: z.literal('store') }),
]);
export type Application = z.infer<typeof applicationSchema>;

/** `targetName` is the ad's title or the order's display number; empty if the target is erased. */
const reportSummarySchema = reportSchema.extend({
  reporter: userSummarySchema,
  targetName: z.string(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

const auditSummarySchema = auditEntrySchema.extend({
  adminName: z.string().nullable(),
  subjectName: z.string().nullable(),
});
export type AuditSummary = z.infer<typeof auditSummarySchema>;

const orderIdInputSchema = z.object({ orderId: idSchema });

export const adminOperations = {
  /** The only operation here that is open to users without `isAdmin`. */
  createReport: {
    input: z.object({
      requestId: requestIdSchema,
      targetType: reportTargetTypeSchema,
      targetId: idSchema,
      reason: reasonSchema,
    }),
    output: emptySchema,
  },
  getAdminCounts: {
    input: emptySchema,
    output: z.object({
      pendingDriverCount: z.number(),
      pendingStoreCount: z.number(),
      openReportCount: z.number(),
      activeOrderCount: z.number(),
    }),
  },
  /** Pending applications are oldest first; the others are newest first. */
  listApplications: {
    input: z.object({
      subject: applicationSubjectSchema,
      status: approvalStatusSchema,
      /** Returns the application of the account with this number, whatever its status. */
      phone: phoneNumberSchema.nullable().default(null),
      cursor: cursorSchema,
    }),
    output: createPageSchema(applicationSchema),
  },
  /** `reason` is shown to the applicant, and is required unless `status` is `approved`. */
  reviewApplication: {
    input: z
      .object({
        subject: applicationSubjectSchema,
        id: idSchema,
        status: approvalStatusSchema.exclude(['pending']),
        reason: noteSchema.nullable(),
      })
      .superRefine(({ status, reason }, context) => {
        if (status !== 'approved' && !reason) addReasonIssue(context, 'required', {}, ['reason']);
      }),
    output: emptySchema,
  },
  /** Open reports are oldest first; resolved reports are newest first. */
  listReports: {
    input: z.object({ isResolved: z.boolean(), cursor: cursorSchema }),
    output: createPageSchema(reportSummarySchema),
  },
  getReport: {
    input: z.object({ reportId: idSchema }),
    output: z.object({
      report: reportSummarySchema,
      order: orderSchema.nullable(),
      ad: adSchema.nullable(),
      adOwner: userSummarySchema.nullable(),
    }),
  },
  resolveReport: { input: z.object({ reportId: idSchema }), output: emptySchema },
  removeAdAsAdmin: { input: z.object({ adId: idSchema }), output: emptySchema },
  /** Suspends a customer and removes their ads. `reviewApplication` suspends the other roles. */
  suspendUser: { input: z.object({ userId: idSchema, reason: reasonSchema }), output: emptySchema },
  reinstateUser: { input: z.object({ userId: idSchema }), output: emptySchema },
  listSuspendedUsers: {
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(userSummarySchema),
  },
  /** Oldest first. */
  listActiveOrders: {
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(orderSchema),
  },
  getOrderAsAdmin: {
    input: orderIdInputSchema,
    output: z.object({
      order: orderSchema,
      parties: z.array(userSummarySchema.extend({ role: userSchema.shape.role })),
    }),
  },
  cancelOrderAsAdmin: { input: orderIdInputSchema, output: emptySchema },
  /** Takes the order from `driverId`, the driver whom the administrator saw, and restarts dispatch. */
  reassignOrder: { input: orderIdInputSchema.extend({ driverId: idSchema }), output: emptySchema },
  saveSettings: {
    input: z.object({ khrRate: khrRateSchema, supportPhone: phoneNumberSchema.nullable() }),
    output: emptySchema,
  },
  /** Newest first. */
  listAuditEntries: {
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(auditSummarySchema),
  },
};
