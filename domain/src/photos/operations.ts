import { z } from 'zod';

import { photoUrlSchema, requestIdSchema } from '../common';
import { addReasonIssue } from '../errors';

export const PHOTO_LONG_EDGE_PIXELS = 1280;
export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 25;

/** Base64 encodes 3 bytes as 4 characters. */
const MAX_BASE64_LENGTH = Math.ceil((MAX_PHOTO_MEGABYTES * 1024 * 1024) / 3) * 4;

export const photoOperations = {
  uploadPhoto: {
    input: z.object({
      requestId: requestIdSchema,
      base64: z.string().superRefine((text, context) => {
        if (text.length > MAX_BASE64_LENGTH) {
          addReasonIssue(context, 'photo_too_large', { limit: MAX_PHOTO_MEGABYTES });
        }
      }),
    }),
    output: z.object({ photoUrl: photoUrlSchema }),
  },
};
