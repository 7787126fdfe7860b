import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { deleteQueryResults } from '@super-delivery/backend/src/core/paging';
import { DAY_MS, getThreadId, HOUR_MS, MINUTE_MS, type AdCategory } from '@super-delivery/domain';

import { createUser } from './accounts';
import { createAd, sendMessageAs } from './ads';
import { createSeedPhoto } from './photos';
import {
  SAMPLE_ADS,
  SAMPLE_AREAS,
  SAMPLE_CONVERSATIONS,
  SAMPLE_POSTERS,
  SOLD_SAMPLE_IDS,
  type SampleAd,
  type SampleConversation,
} from './sampleAds';
import type { LocalBackend } from '../localBackend';

const TINTS: Record<AdCategory, string> = {
  items: '#E6EFFC',
  cars: '#FFE9E2',
  property: '#E7F4DF',
  clothes: '#FCE8F0',
  furniture: '#FCF1DD',
  appliances: '#E0F6F0',
  jobs: '#FCF1DD',
  services: '#E6EFFC',
};
const MESSAGE_INTERVAL_MS = 3 * MINUTE_MS;

function getOwnerId(adId: string): string {
  const sample = SAMPLE_ADS.find(([id]) => id === adId);
  if (!sample) throw new Error(`SAMPLE_ADS has no id ${adId}`);
  return SAMPLE_POSTERS[sample[5]].id;
}

async function seedAd(backend: LocalBackend, sample: SampleAd, index: number) {
  const [id, category, title, price, currency, , areaName, samplePhotos, description] = sample;
  const ownerId = getOwnerId(id);
  const area = SAMPLE_AREAS[areaName];
  const photos = await Promise.all(
    samplePhotos.map(([emoji, file]) =>
      createSeedPhoto(backend, ownerId, {
        emoji,
        tint: TINTS[category],
        dataFile: file && `${file}.jpg`,
      }),
    ),
  );
  // createAd fixes the ID and the age; saveAd adds the content and references the photos.
  await createAd(backend, ownerId, {
    id,
    createdAt: backend.clock.now() - (2 + index * 3) * HOUR_MS,
  });
  const content = { category, title, price, currency, description, photos, area };
  await backend.call(ownerId, 'saveAd', { ...content, adId: id, requestId: randomUUID() });
}

async function seedConversation(backend: LocalBackend, sample: SampleConversation, now: number) {
  const { adId, texts, hoursAgo, isLastMessageRead } = sample;
  const buyerId = SAMPLE_POSTERS[sample.buyer].id;
  const threadReference = getCollection(backend.context, 'threads').doc(getThreadId(adId, buyerId));
  for (const [index, text] of texts.entries()) {
    const remainingCount = texts.length - 1 - index;
    const isFromBuyer = index % 2 === 0;
    const recipientSide = isFromBuyer ? 'seller' : 'buyer';
    backend.clock.setTime(now - hoursAgo * HOUR_MS - remainingCount * MESSAGE_INTERVAL_MS);
    const senderId = isFromBuyer ? buyerId : getOwnerId(adId);
    const { sentAt } = await sendMessageAs(backend, senderId, { adId, buyerId, text });
    if (remainingCount > 0 || isLastMessageRead) {
      await threadReference.update({
        [`${recipientSide}ReadAt`]: sentAt,
        [`${recipientSide}UnreadCount`]: 0,
      });
    }
  }
  backend.clock.setTime(now);
}

/** The sample conversations are history, so their notifications would only fill the bell. */
function deleteMessageNotifications({ context }: LocalBackend) {
  return deleteQueryResults(
    getCollection(context, 'notifications').where('payload.kind', '==', 'message'),
  );
}

export async function seedAds(backend: LocalBackend): Promise<void> {
  const now = backend.clock.now();
  const { kosal, sreyneang, mekong, piseth } = SAMPLE_POSTERS;
  for (const poster of [kosal, sreyneang, mekong, piseth]) {
    await createUser(backend, { ...poster, createdAt: now - 400 * DAY_MS });
  }
  await Promise.all(SAMPLE_ADS.map((sample, index) => seedAd(backend, sample, index)));
  for (const sample of SAMPLE_CONVERSATIONS) await seedConversation(backend, sample, now);
  for (const adId of SOLD_SAMPLE_IDS) {
    await backend.call(getOwnerId(adId), 'setAdState', { adId, state: 'sold' });
  }
  await deleteMessageNotifications(backend);
}
