import type { Product, User } from '@super-delivery/domain';
import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { requireOwnStore } from './ownership';
import { getCollection } from '../../core/collections';
import type { BackendContext } from '../../core/context';
import { preparePhotoChange } from '../../photos/references';
import { readNameShards, writeNameChange } from '../indexing/productIndex';

/** Deletes `products`, which must not share a photo, with their indexed names and photos. */
export async function removeProducts(
  context: BackendContext,
  transaction: Transaction,
  merchant: User,
  products: Product[],
): Promise<void> {
  const store = await requireOwnStore(context, transaction, merchant);
  const shards = await readNameShards(context, transaction, store.id);
  const writePhotos = await preparePhotoChange(context, transaction, {
    ownerId: merchant.id,
    previousUrls: compact(products.map(({ photoUrl }) => photoUrl)),
    nextUrls: [],
  });

  const deletedProductIds = products.map(({ id }) => id);
  for (const id of deletedProductIds)
    transaction.delete(getCollection(context, 'products').doc(id));
  writeNameChange(context, transaction, store, shards, { deletedProductIds });
  writePhotos();
}
