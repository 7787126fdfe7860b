import { parseMobileNumber, type User } from '@super-delivery/domain';

import { addAuditEntry } from './audit';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';

/** Sets `isAdmin` on the account of `phoneInput` and returns the user. No operation calls this. */
export async function grantAdmin(
  context: Pick<BackendContext, 'firestore' | 'clock'>,
  phoneInput: string,
): Promise<User> {
  const phone = parseMobileNumber(phoneInput);
  if (!phone.ok) throw new Error(`phone must be a Cambodian mobile number: ${phone.errorReason}`);

  const query = getCollection(context, 'users').where('phone', '==', phone.value).limit(1);
  return context.firestore.runTransaction(async (transaction) => {
    const [snapshot] = (await transaction.get(query)).docs;
    if (!snapshot) {
      throw new Error(`no user has phone ${phone.value}: sign in and create a profile first`);
    }
    const user = snapshot.data();
    if (user.isAdmin) return user;
    transaction.update(snapshot.ref, { isAdmin: true });
    addAuditEntry(context, transaction, {
      action: 'admin_granted',
      adminId: null,
      targetId: user.id,
      subjectUserId: user.id,
    });
    return { ...user, isAdmin: true };
  });
}
