import {
  OperationError,
  type CollectionName,
  type DocumentOf,
  type User,
} from '@super-delivery/domain';
import { compact, uniq } from 'es-toolkit';

import { getCollection } from '../../core/collections';
import type { BackendContext } from '../../core/context';

const FAVOURITE_PAGE_SIZE = 500;

/** Returns the documents that exist, in the order of `ids` and without duplicates. */
export async function readDocuments<Name extends CollectionName>(
  context: BackendContext,
  name: Name,
  ids: string[],
): Promise<DocumentOf<Name>[]> {
  if (ids.length === 0) return [];
  const references = uniq(ids).map((id) => getCollection(context, name).doc(id));
  const snapshots = await context.firestore.getAll(...references);
  // `getAll` applies the converter of each reference, but its declared type omits that.
  return compact(snapshots.map((snapshot) => snapshot.data() as DocumentOf<Name> | undefined));
}

export async function readFavouriteStoreIds(
  context: BackendContext,
  userId: string,
): Promise<string[]> {
  const storeIds: string[] = [];
  let query = getCollection(context, 'favourites')
    .where('userId', '==', userId)
    .limit(FAVOURITE_PAGE_SIZE);
  for (;;) {
    const { docs } = await query.get();
    storeIds.push(...docs.map((document) => document.data().storeId));
    if (docs.length < FAVOURITE_PAGE_SIZE) return storeIds;
    query = query.startAfter(docs.at(-1));
  }
}

/** As in the security rules, only the owner reads the catalogue of a store that is not approved. */
export async function requireCatalogueAccess(
  context: BackendContext,
  storeId: string,
  user: User,
): Promise<void> {
  if (storeId === user.id) return;
  const store = (await getCollection(context, 'stores').doc(storeId).get()).data();
  if (store?.approvalStatus !== 'approved') {
    throw new OperationError('not_found', `stores/${storeId} is not an approved store`);
  }
}
