import { z } from 'zod';

import {
  createCodeSchema,
  emptySchema,
  MINUTE_MS,
  mobileNumberSchema,
  nameSchema,
  SECOND_MS,
  timeSchema,
} from '../common';
import { languageSchema, roleSchema } from '../users/documents';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const SIGN_IN_RESEND_DELAY_MS = 60 * SECOND_MS;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;

export const authOperations = {
  requestSignInCode: {
    input: z.object({ phone: mobileNumberSchema, language: languageSchema }),
    output: z.object({ resendAt: timeSchema }),
  },
  verifySignInCode: {
    input: z.object({ phone: mobileNumberSchema, code: createCodeSchema(SIGN_IN_CODE_LENGTH) }),
    output: z.object({ customToken: z.string() }),
  },
  createProfile: {
    input: z.object({ name: nameSchema, role: roleSchema, language: languageSchema }),
    output: emptySchema,
  },
};
