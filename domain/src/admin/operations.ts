import { z } from 'zod';

import { emptySchema, idSchema, reasonSchema, requestIdSchema } from '../common';
import { reportTargetTypeSchema } from './documents';

export const MAX_REPORTS_PER_DAY = 20;

export const adminOperations = {
  createReport: {
    input: z.object({
      requestId: requestIdSchema,
      targetType: reportTargetTypeSchema,
      targetId: idSchema,
      reason: reasonSchema,
    }),
    output: emptySchema,
  },
};
