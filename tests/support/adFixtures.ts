import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  NO_AD_FILTERS,
  type AdFilters,
  type AdSummary,
  type OperationInput,
  type OperationOutput,
} from '@super-delivery/domain';

import type { LocalBackend } from '../../dev/localBackend';
import { createUser } from '../../dev/seed/accounts';
import { createAd, sendMessageAs } from '../../dev/seed/ads';
import { TEST_POSITION } from '../../dev/testLogins';

export function buildAdInput(
  overrides: Partial<OperationInput<'saveAd'>> = {},
): OperationInput<'saveAd'> {
  return {
    requestId: randomUUID(),
    adId: null,
    category: 'items',
    title: 'Road bicycle',
    description: '',
    price: 120,
    currency: 'USD',
    photos: [],
    area: { ...TEST_POSITION, areaText: 'BKK 1, Phnom Penh' },
    ...overrides,
  };
}

export async function readAd({ context }: LocalBackend, adId: string) {
  return (await getCollection(context, 'ads').doc(adId).get()).data();
}

/** Follows the cursor of `browseAds` to the end of the list. */
export async function browseAllAds(
  backend: LocalBackend,
  userId: string,
  filters: Partial<AdFilters> = {},
): Promise<AdSummary[]> {
  const ads: AdSummary[] = [];
  let cursor: string | null = null;
  do {
    const input = { ...NO_AD_FILTERS, ...filters, cursor };
    const page: OperationOutput<'browseAds'> = await backend.call(userId, 'browseAds', input);
    ads.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ads;
}

/** Creates a seller with an ad, and a buyer who has not written yet. */
export async function createParticipants(backend: LocalBackend) {
  const seller = await createUser(backend, { name: 'Vanna Keo' });
  const buyer = await createUser(backend, { name: 'Maly Heng' });
  const ad = await createAd(backend, seller.id);
  const threadId = `${ad.id}_${buyer.id}`;
  return {
    seller,
    buyer,
    ad,
    threadId,
    chatPath: `/chat/${ad.id}/${buyer.id}`,
    sendMessage: (senderId: string, text = 'Hello') =>
      sendMessageAs(backend, senderId, { adId: ad.id, buyerId: buyer.id, text }),
    readThread: async () =>
      (await getCollection(backend.context, 'threads').doc(threadId).get()).data(),
  };
}

export type Participants = Awaited<ReturnType<typeof createParticipants>>;
