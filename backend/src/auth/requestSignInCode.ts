import { randomInt } from 'node:crypto';

import {
  OperationError,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type Language,
} from '@super-delivery/domain';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { findUidByPhone } from './findUidByPhone';
import { getSignInCodeReference, hashSignInCode } from './signInCodes';
import { checkSignInQuotas } from './signInQuotas';
import { definePublicOperation } from '../core/operation';

/** Each text fits one SMS, which holds 70 characters in Khmer. */
const SMS_TEXTS: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Super Delivery code. Do not share it.`,
  km: (code) => `${code} ជាលេខកូដ Super Delivery របស់អ្នក។ កុំប្រាប់អ្នកដទៃ។`,
};

export const requestSignInCode = definePublicOperation(
  'requestSignInCode',
  async (context, { phone, language }, { ipAddress }) => {
    const now = context.clock.now();
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const reference = getSignInCodeReference(context, phone);
    const hasAccount = (await findUidByPhone(context, phone)) !== null;

    await context.firestore.runTransaction(async (transaction) => {
      const previous = (await transaction.get(reference)).data();
      const waitMs = previous ? previous.createdAt + SIGN_IN_RESEND_DELAY_MS - now : 0;
      if (waitMs > 0) {
        throw new OperationError(
          'sign_in_resend_too_early',
          `next code is allowed in ${waitMs} ms`,
          {
            seconds: Math.ceil(waitMs / SECOND_MS),
          },
        );
      }
      const recordUses = await checkSignInQuotas(context, transaction, {
        phone,
        ipAddress,
        hasAccount,
      });
      for (const recordUse of recordUses) recordUse();
      transaction.set(reference, {
        codeHash: hashSignInCode(context, phone, code),
        failedAttemptCount: 0,
        createdAt: now,
        deleteAt: Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MS),
      });
    });

    try {
      await context.smsSender.send(phone, SMS_TEXTS[language](code));
    } catch (error) {
      logger.error('sms_failed', { purpose: 'sign_in', cause: String(error) });
      // Lifts the resend delay, since no code arrived.
      await reference.delete();
      throw new OperationError('sms_unavailable', 'smsSender.send failed');
    }
    return { resendAt: now + SIGN_IN_RESEND_DELAY_MS };
  },
);
