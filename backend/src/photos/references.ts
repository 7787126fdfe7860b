import { DAY_MS, OperationError } from '@super-delivery/domain';
import { difference, uniq } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { addPhotoDeletion, getPhotoRecords, toPhotoId } from './photoStorage';
import type { BackendContext } from '../core/context';
import { readPages } from '../core/paging';

/** Long enough for a draft to keep its photos. */
const UNREFERENCED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

interface PhotoChange {
  ownerId: string;
  previousUrls: string[];
  nextUrls: string[];
}

/**
 * Checks that `ownerId` owns each added photo. Returns a function that updates the reference counts
 * and deletes each photo that loses its last reference: call it after the transaction's last read.
 */
export async function preparePhotoChange(
  context: BackendContext,
  transaction: Transaction,
  { ownerId, previousUrls, nextUrls }: PhotoChange,
): Promise<() => void> {
  const addedIds = uniq(difference(nextUrls, previousUrls)).map(toPhotoId);
  const removedIds = uniq(difference(previousUrls, nextUrls)).map(toPhotoId);
  const references = [...addedIds, ...removedIds].map((id) => getPhotoRecords(context).doc(id));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];

  const foreignPhoto = snapshots.find(
    (snapshot) => addedIds.includes(snapshot.id) && snapshot.data()?.ownerId !== ownerId,
  );
  if (foreignPhoto) {
    throw new OperationError(
      'photo_missing',
      `${foreignPhoto.ref.path} is not a photo of the caller`,
    );
  }
  return () => {
    for (const snapshot of snapshots) {
      const change = addedIds.includes(snapshot.id) ? 1 : -1;
      const referenceCount = (snapshot.data()?.referenceCount ?? 0) + change;
      if (referenceCount > 0) transaction.update(snapshot.ref, { referenceCount });
      else addPhotoDeletion(context, transaction, snapshot.id);
    }
  };
}

async function deleteMatchingPhotos(context: BackendContext, query: Query): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = context.firestore.batch();
    for (const { id } of page) addPhotoDeletion(context, batch, id);
    await batch.commit();
  }
}

export function deletePhotosOfUser(context: BackendContext, userId: string): Promise<void> {
  return deleteMatchingPhotos(context, getPhotoRecords(context).where('ownerId', '==', userId));
}

export function deleteUnreferencedPhotos(context: BackendContext): Promise<void> {
  const query = getPhotoRecords(context)
    .where('referenceCount', '==', 0)
    .where('createdAt', '<=', context.clock.now() - UNREFERENCED_PHOTO_LIFETIME_MS);
  return deleteMatchingPhotos(context, query);
}
