import { z } from 'zod';

import { emptySchema, idSchema, requestIdSchema, timeSchema } from '../common';
import { adContentSchema } from './content';
import { adStateSchema, adSummarySchema } from './documents';
import { adFiltersSchema } from './filters';
import { messageTextSchema } from './threads';

const cursorSchema = z
  .string()
  .regex(/^[\w-]{1,200}$/)
  .nullable();

export const adOperations = {
  /** Visible ads that match the filters, newest first. */
  browseAds: {
    input: adFiltersSchema.extend({ cursor: cursorSchema.default(null) }),
    output: z.object({ items: z.array(adSummarySchema), nextCursor: cursorSchema }),
  },
  /** The public profile of a visible ad's owner, and their newest other active ads. */
  getAdSeller: {
    input: z.object({ adId: idSchema }),
    output: z.object({
      name: z.string(),
      joinedAt: timeSchema,
      otherAds: z.array(adSummarySchema),
    }),
  },
  /** Creates an ad when `adId` is null, and updates it otherwise. */
  saveAd: {
    input: adContentSchema.safeExtend({ requestId: requestIdSchema, adId: idSchema.nullable() }),
    output: z.object({ adId: z.string() }),
  },
  /** Marks the caller's ad sold, relists it or removes it. Removal is final. */
  setAdState: { input: z.object({ adId: idSchema, state: adStateSchema }), output: emptySchema },
  /** The buyer's first message creates the thread. */
  sendMessage: {
    input: z.object({
      requestId: requestIdSchema,
      adId: idSchema,
      buyerId: idSchema,
      /** The ad's owner. Naming it lets the server read both users with the ad. */
      sellerId: idSchema,
      text: messageTextSchema,
    }),
    output: z.object({ sentAt: timeSchema }),
  },
  /** Blocks the other participant of the thread, in every thread and in both directions. */
  blockUser: { input: z.object({ threadId: idSchema }), output: emptySchema },
  unblockUser: { input: z.object({ blockedUserId: idSchema }), output: emptySchema },
};
