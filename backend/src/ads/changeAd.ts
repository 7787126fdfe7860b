import { OperationError, type Ad } from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { writeAd } from './listings';
import { copyAdToThreads } from '../chat/copyAdToThreads';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { preparePhotoChange } from '../photos/references';

export interface AdChange {
  ad: Ad;
  /** Adds the change's other writes to the transaction, after its last read. */
  addWrites?: () => void;
}

/**
 * Replaces `ads/{adId}` with the result of `createChange`, and updates its listing, its photos and
 * its threads. `storedAd` is undefined when the ad does not exist.
 */
export async function changeAd(
  context: BackendContext,
  adId: string,
  createChange: (
    storedAd: Ad | undefined,
    transaction: Transaction,
  ) => AdChange | Promise<AdChange>,
): Promise<void> {
  const { ad, isNew } = await context.firestore.runTransaction(async (transaction) => {
    const storedAd = (await transaction.get(getCollection(context, 'ads').doc(adId))).data();
    const change = await createChange(storedAd, transaction);
    const writePhotoChange = await preparePhotoChange(context, transaction, {
      ownerId: change.ad.ownerId,
      previousUrls: storedAd?.photos ?? [],
      nextUrls: change.ad.photos,
    });
    writePhotoChange();
    change.addWrites?.();
    writeAd(context, transaction, change.ad);
    return { ad: change.ad, isNew: !storedAd };
  });
  if (!isNew) await copyAdToThreads(context, ad);
}

export function requireAd(storedAd: Ad | undefined): Ad {
  if (!storedAd) throw new OperationError('not_found', 'adId does not name an ad');
  return storedAd;
}

export function requireOwnAd(storedAd: Ad | undefined, userId: string): Ad {
  const ad = requireAd(storedAd);
  if (ad.ownerId !== userId) {
    throw new OperationError('permission_denied', `ads/${ad.id} has another ownerId`);
  }
  return ad;
}

export function requireNotRemoved(ad: Ad): Ad {
  if (ad.state === 'removed') throw new OperationError('ad_unavailable', `ads/${ad.id} is removed`);
  return ad;
}

/** Returns `ad` as removed. An ad that is already removed keeps its `removedBy`. */
export function markRemoved(ad: Ad, removedBy: NonNullable<Ad['removedBy']>): Ad {
  return {
    ...ad,
    state: 'removed',
    soldAt: null,
    photos: [],
    removedBy: ad.removedBy ?? removedBy,
  };
}
