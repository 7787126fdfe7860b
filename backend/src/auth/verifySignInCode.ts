import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  OperationError,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@super-delivery/domain';

import { findUidByPhone } from './findUidByPhone';
import { getSignInCodeReference, hashSignInCode } from './signInCodes';
import type { BackendContext } from '../core/context';
import { definePublicOperation } from '../core/operation';

const createLockedError = () => new OperationError('sign_in_code_locked', 'no attempts are left');

/** Returns a refusal instead of throwing it: an exception would roll back `failedAttemptCount`. */
function consumeCode(context: BackendContext, phone: string, code: string) {
  const reference = getSignInCodeReference(context, phone);
  return context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || context.clock.now() >= stored.createdAt + SIGN_IN_CODE_LIFETIME_MS) {
      return new OperationError('sign_in_code_expired', 'phone has no unused, unexpired code');
    }
    if (stored.failedAttemptCount >= MAX_SIGN_IN_ATTEMPT_COUNT) return createLockedError();
    if (stored.codeHash === hashSignInCode(context, phone, code)) {
      transaction.delete(reference);
      return null;
    }
    const failedAttemptCount = stored.failedAttemptCount + 1;
    transaction.update(reference, { failedAttemptCount });
    const count = MAX_SIGN_IN_ATTEMPT_COUNT - failedAttemptCount;
    return count === 0
      ? createLockedError()
      : new OperationError('sign_in_code_incorrect', `code is incorrect, ${count} attempts left`, {
          count,
        });
  });
}

export const verifySignInCode = definePublicOperation(
  'verifySignInCode',
  async (context, { phone, code }) => {
    const refusal = await consumeCode(context, phone, code);
    if (refusal) throw refusal;
    const uid =
      (await findUidByPhone(context, phone)) ??
      (await context.auth.createUser({ phoneNumber: phone })).uid;
    return { customToken: await context.auth.createCustomToken(uid) };
  },
);
