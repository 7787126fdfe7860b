import { randomUUID } from 'node:crypto';

import { writeAd } from '@super-delivery/backend/src/ads/listings';
import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import { snapAdPosition, type Ad } from '@super-delivery/domain';
import { chunk } from 'es-toolkit';

import type { LocalBackend } from '../localBackend';
import { TEST_POSITION } from '../testLogins';

const ADS_PER_BATCH = 200;

/** Returns an ad without storing it. The default is active, near `TEST_POSITION`, without photos. */
export function buildAd(backend: LocalBackend, ownerId: string, overrides: Partial<Ad> = {}): Ad {
  const now = backend.clock.now();
  return {
    id: randomUUID(),
    ownerId,
    category: 'items',
    title: 'Road bicycle',
    description: '',
    price: 120,
    currency: 'USD',
    photos: [],
    ...snapAdPosition(TEST_POSITION),
    areaText: 'BKK 1, Phnom Penh',
    state: 'active',
    soldAt: overrides.state === 'sold' ? now : null,
    removedBy: overrides.state === 'removed' ? 'owner' : null,
    createdAt: now,
    ...overrides,
  };
}

/** Stores `ads` with their listings. */
export async function storeAds({ context }: LocalBackend, ads: Ad[]): Promise<void> {
  for (const batchAds of chunk(ads, ADS_PER_BATCH)) {
    const batch = context.firestore.batch();
    for (const ad of batchAds) writeAd(context, batch, ad);
    await batch.commit();
  }
}

export async function createAd(
  backend: LocalBackend,
  ownerId: string,
  overrides: Partial<Ad> = {},
): Promise<Ad> {
  const ad = buildAd(backend, ownerId, overrides);
  await storeAds(backend, [ad]);
  return ad;
}

/** Sends `text` as `senderId` in the thread of `adId` and `buyerId`. */
export async function sendMessageAs(
  backend: LocalBackend,
  senderId: string,
  message: { adId: string; buyerId: string; text: string },
) {
  const ad = requireData(await getCollection(backend.context, 'ads').doc(message.adId).get());
  return backend.call(senderId, 'sendMessage', {
    ...message,
    sellerId: ad.ownerId,
    requestId: randomUUID(),
  });
}
