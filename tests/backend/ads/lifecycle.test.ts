import { eraseAdData } from '@super-delivery/backend/src/ads/erasure';
import { deleteExpiredListings, getListings } from '@super-delivery/backend/src/ads/listings';
import { removeAdAsAdmin, removeAdsOfUser } from '@super-delivery/backend/src/ads/moderation';
import { getCollection } from '@super-delivery/backend/src/core/collections';
import { getPhotoRecords } from '@super-delivery/backend/src/photos/photoStorage';
import { DAY_MS, SOLD_AD_WINDOW_MS, type AdState } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import { buildAd, createAd, storeAds } from '../../../dev/seed/ads';
import { createSeedPhoto } from '../../../dev/seed/photos';
import {
  browseAllAds,
  buildAdInput,
  createParticipants,
  readAd,
  type Participants,
} from '../../support/adFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
let participants: Participants;

beforeEach(async () => {
  participants = await createParticipants(backend);
});

function setAdState(state: AdState, userId = participants.seller.id) {
  return backend.call(userId, 'setAdState', { adId: participants.ad.id, state });
}
const browseAsBuyer = () => browseAllAds(backend, participants.buyer.id);

describe('a sold ad', () => {
  beforeEach(() => setAdState('sold'));

  it('is listed until the last millisecond of its window', async () => {
    await backend.advanceTime(SOLD_AD_WINDOW_MS - 1);
    await deleteExpiredListings(backend.context);

    expect(await browseAsBuyer()).toMatchObject([{ state: 'sold' }]);
  });

  it('is hidden after its window without the expiry job', async () => {
    await backend.advanceTime(SOLD_AD_WINDOW_MS);

    expect(await browseAsBuyer()).toEqual([]);
  });

  it('loses its listing to the daily job after its window', async () => {
    const activeAd = await createAd(backend, participants.seller.id);
    await backend.advanceTime(SOLD_AD_WINDOW_MS);

    await backend.runDailyJobs();

    const { docs } = await getListings(backend.context).get();
    expect(docs.map(({ id }) => id)).toEqual([activeAd.id]);
  });

  it('does not extend its window when marked sold again', async () => {
    const soldAt = backend.clock.now();
    await backend.advanceTime(DAY_MS);

    await setAdState('sold');

    expect(await readAd(backend, participants.ad.id)).toMatchObject({ soldAt });
  });

  it('keeps createdAt when relisted within its window', async () => {
    await backend.advanceTime(DAY_MS);

    await setAdState('active');

    const { createdAt } = participants.ad;
    expect(await browseAsBuyer()).toMatchObject([{ state: 'active', soldAt: null, createdAt }]);
  });

  it('returns as the newest ad when relisted after its window', async () => {
    await backend.advanceTime(SOLD_AD_WINDOW_MS);
    await deleteExpiredListings(backend.context);

    await setAdState('active');

    expect(await browseAsBuyer()).toMatchObject([{ createdAt: backend.clock.now() }]);
  });
});

describe('removal', () => {
  it('hides the ad at once', async () => {
    await setAdState('removed');

    expect(await browseAsBuyer()).toEqual([]);
  });

  it('deletes the photos', async () => {
    const { seller, ad } = participants;
    const photoUrl = await createSeedPhoto(backend, seller.id, { emoji: '🚲', tint: '#E6EFFC' });
    await backend.call(seller.id, 'saveAd', buildAdInput({ adId: ad.id, photos: [photoUrl] }));

    await setAdState('removed');

    expect((await getPhotoRecords(backend.context).get()).size).toBe(0);
  });

  it('is final', async () => {
    await setAdState('removed');

    await expect(setAdState('active')).rejects.toMatchObject({ errorReason: 'ad_unavailable' });
  });

  it('is refused to a user who is not the owner', async () => {
    await expect(setAdState('removed', participants.buyer.id)).rejects.toMatchObject({
      errorReason: 'permission_denied',
    });
  });

  it('by an administrator notifies the owner once', async () => {
    const { seller, ad } = participants;

    await removeAdAsAdmin(backend.context, ad.id);
    await removeAdAsAdmin(backend.context, ad.id);

    const { docs } = await getCollection(backend.context, 'notifications').get();
    expect(docs.map((document) => document.data())).toMatchObject([
      { userId: seller.id, payload: { kind: 'ad_removed', adId: ad.id } },
    ]);
  });

  it("of a user's ads covers more than one page and no other user", async () => {
    const { seller, buyer } = participants;
    await storeAds(
      backend,
      range(105).map(() => buildAd(backend, seller.id)),
    );
    const otherAd = await createAd(backend, buyer.id);

    await removeAdsOfUser(backend.context, seller.id);

    expect(await browseAsBuyer()).toMatchObject([{ id: otherAd.id }]);
  });
});

it('erases the ad documents of a user', async () => {
  await eraseAdData(backend.context, participants.seller.id);

  expect(await readAd(backend, participants.ad.id)).toBeUndefined();
});

describe('getAdSeller', () => {
  const getAdSeller = () =>
    backend.call(participants.buyer.id, 'getAdSeller', { adId: participants.ad.id });

  it('returns the name and only the other active ads', async () => {
    const { seller } = participants;
    const otherAd = await createAd(backend, seller.id);
    await createAd(backend, seller.id, { state: 'sold' });

    expect(await getAdSeller()).toEqual({
      name: seller.name,
      joinedAt: seller.createdAt,
      otherAds: [expect.objectContaining({ id: otherAd.id })],
    });
  });

  it('refuses a hidden ad', async () => {
    await setAdState('removed');

    await expect(getAdSeller()).rejects.toMatchObject({ errorReason: 'not_found' });
  });
});
