import { OperationError, type Store, type User } from '@super-delivery/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { getCollection, requireData } from '../../core/collections';
import type { BackendContext } from '../../core/context';

export async function requireOwnStore(
  context: BackendContext,
  transaction: Transaction,
  merchant: User,
): Promise<Store> {
  const store = (await transaction.get(getCollection(context, 'stores').doc(merchant.id))).data();
  if (!store) throw new OperationError('store_required', `stores/${merchant.id} does not exist`);
  return store;
}

/** Returns the section or product, or refuses when it is missing or in another merchant's store. */
export function requireOwnData<Item extends { storeId: string }>(
  snapshot: DocumentSnapshot<Item>,
  merchant: User,
): Item {
  const item = requireData(snapshot);
  if (item.storeId === merchant.id) return item;
  throw new OperationError('permission_denied', `${snapshot.ref.path} belongs to another store`);
}
