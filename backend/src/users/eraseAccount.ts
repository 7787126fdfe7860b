import { MAX_ADDRESS_COUNT } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { closeAccount } from './closeAccount';
import { getPendingErasures } from './pendingErasures';
import { eraseAdministrationData } from '../admin/erasure';
import { eraseAdData } from '../ads/erasure';
import { eraseChatData } from '../chat/erasure';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { forEachDocument } from '../core/forEachDocument';
import { eraseOrderData, hasActiveOrder } from '../orders/erasure';
import { deletePhotosOfUser } from '../photos/references';
import { eraseStoreData } from '../stores/erasure';

function deleteNotifications({ firestore }: BackendContext, userId: string): Promise<void> {
  const query = firestore.collection('notifications').where('userId', '==', userId);
  return forEachDocument(query, ({ ref }) => ref.delete());
}

/** Leaves `users/{userId}` as a tombstone, by which rules and operations refuse an old ID token. */
async function completeErasure(context: BackendContext, userId: string): Promise<void> {
  const batch = context.firestore.batch();
  for (const index of range(MAX_ADDRESS_COUNT)) {
    batch.delete(getCollection(context, 'addresses').doc(`${userId}_${index}`));
  }
  batch.update(getCollection(context, 'users').doc(userId), {
    name: '',
    phone: '',
    language: 'en',
    isAdmin: false,
    isSuspended: false,
  });
  batch.delete(getPendingErasures(context).doc(userId));
  await batch.commit();
}

/** Erases a deleted account. Every step is idempotent, so a failed run is repeated from the start. */
export async function eraseAccount(context: BackendContext, userId: string): Promise<void> {
  if (!(await getPendingErasures(context).doc(userId).get()).exists) return;
  const user = requireData(await getCollection(context, 'users').doc(userId).get());
  await closeAccount(context, user);

  // An order can be committed while the deletion request runs. Its parties need its details.
  if (await hasActiveOrder(context, userId)) {
    logger.warn('account_erasure_deferred', { userId });
    return;
  }

  await eraseOrderData(context, user);
  await eraseStoreData(context, userId);
  await eraseChatData(context, userId);
  await eraseAdData(context, userId);
  await eraseAdministrationData(context, userId);
  await deletePhotosOfUser(context, userId);
  await deleteNotifications(context, userId);
  await completeErasure(context, userId);
  logger.info('account_erased', { userId });
}

/** Completes the erasures whose task failed, was lost or was deferred. */
export function erasePendingAccounts(context: BackendContext): Promise<void> {
  return forEachDocument(getPendingErasures(context), ({ id }) => eraseAccount(context, id));
}
