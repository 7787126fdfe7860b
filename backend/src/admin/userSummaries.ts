import { OperationError, type User, type UserSummary } from '@super-delivery/domain';
import { memoize } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';

export function toUserSummary({ id, name, phone, isSuspended }: User): UserSummary {
  return { id, name, phone, isSuspended };
}

/** Returns a function that reads each user at most once. */
export function createUserSummaryReader(context: BackendContext) {
  return memoize(async (userId: string): Promise<UserSummary> => {
    const user = (await getCollection(context, 'users').doc(userId).get()).data();
    return user?.deletionRequestedAt === null
      ? toUserSummary(user)
      : { id: userId, name: '', phone: '', isSuspended: false };
  });
}

/** Returns the user, or refuses the operation with `not_found` if the account is deleted. */
export function requireExistingUser(snapshot: DocumentSnapshot<User>): User {
  const user = requireData(snapshot);
  if (user.deletionRequestedAt !== null) {
    throw new OperationError('not_found', `users/${user.id} is deleted`);
  }
  return user;
}
