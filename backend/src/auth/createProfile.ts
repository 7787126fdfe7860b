import { OperationError } from '@super-delivery/domain';

import { getCollection } from '../core/collections';
import { definePublicOperation, requireUid } from '../core/operation';
import { getSuspendedPhoneReference } from '../users/suspendedPhones';

/** The role is set once: a repeated call leaves the existing profile unchanged. */
export const createProfile = definePublicOperation(
  'createProfile',
  async (context, input, caller) => {
    const uid = requireUid(caller);
    const { users } = await context.auth.getUsers([{ uid }]);
    const phone = users[0]?.phoneNumber;
    if (!phone) throw new OperationError('unauthenticated', `Auth user ${uid} has no phone number`);

    const reference = getCollection(context, 'users').doc(uid);
    const suspension = await getSuspendedPhoneReference(context, phone).get();
    await context.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) return;
      transaction.create(reference, {
        ...input,
        id: uid,
        authId: uid,
        phone,
        isAdmin: false,
        isSuspended: suspension.exists,
        createdAt: context.clock.now(),
        deletionRequestedAt: null,
      });
    });
    return {};
  },
);
