import { getCollection } from '@super-delivery/backend/src/core/collections';
import { setStoreApproval } from '@super-delivery/backend/src/stores/storeStatus';
import { getStartOfDay, HOUR_MS, type OperationInput } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import { createUser } from '../../../dev/seed/accounts';
import { createStore } from '../../../dev/seed/stores';
import { TEST_POSITION } from '../../../dev/testLogins';
import { createFavourite, offsetPosition } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const DAYTIME_HOURS = { opensAt: 8 * 60, closesAt: 17 * 60 };
let userId: string;

beforeEach(async () => {
  userId = (await createUser(backend)).id;
});

function setHour(hour: number): void {
  backend.clock.setTime(getStartOfDay(backend.clock.now()) + hour * HOUR_MS);
}

function listStores(overrides: Partial<OperationInput<'listStores'>> = {}) {
  const input = { near: TEST_POSITION, category: null, filter: 'all', ...overrides } as const;
  return backend.call(userId, 'listStores', input);
}

async function listStoreIds(overrides: Partial<OperationInput<'listStores'>> = {}) {
  return (await listStores(overrides)).items.map(({ id }) => id);
}

describe('listStores', () => {
  it('returns an empty last page where no store delivers', async () => {
    expect(await listStores()).toEqual({ items: [], nextCursor: null });
  });

  it('orders open stores before closed ones, each by distance', async () => {
    setHour(20);
    await createStore(backend, { id: 'switched-off', ...offsetPosition(1), isOpen: false });
    await createStore(backend, { id: 'after-hours', openingHours: DAYTIME_HOURS });
    await createStore(backend, { id: 'far', ...offsetPosition(3) });
    await createStore(backend, { id: 'near', ...offsetPosition(2) });
    expect(await listStoreIds()).toEqual(['near', 'far', 'after-hours', 'switched-off']);
  });

  it("applies each store's own delivery radius", async () => {
    await createStore(backend, { id: 'short', ...offsetPosition(2), deliveryRadiusKm: 1.9 });
    await createStore(backend, { id: 'long', ...offsetPosition(0, 14.9), deliveryRadiusKm: 15 });
    expect(await listStoreIds()).toEqual(['long']);
  });

  it('filters by category', async () => {
    await createStore(backend, { id: 'florist', category: 'flowers' });
    await createStore(backend, { id: 'grocer', category: 'groceries' });
    expect(await listStoreIds({ category: 'flowers' })).toEqual(['florist']);
  });

  it('filters top_rated by the current ratingAvg', async () => {
    await createStore(backend, { id: 'improved', ratingAvg: 3 });
    await createStore(backend, { id: 'below', ratingAvg: 4.49 });
    await createStore(backend, { id: 'unrated', openingHours: { opensAt: 0, closesAt: 1 } });
    await getCollection(backend.context, 'stores').doc('improved').update({ ratingAvg: 4.5 });
    expect(await listStoreIds({ filter: 'top_rated' })).toEqual(['improved']);
  });

  it("filters by the caller's favourites", async () => {
    await createStore(backend, { id: 'own' });
    await createStore(backend, { id: 'other' });
    await createFavourite(backend, userId, 'own');
    await createFavourite(backend, 'other-user', 'other');
    expect(await listStoreIds({ filter: 'favourites' })).toEqual(['own']);
  });

  it('lists a store only after it is approved', async () => {
    await createStore(backend, { id: 'applicant', approvalStatus: 'pending' });
    expect(await listStoreIds()).toEqual([]);
    await setStoreApproval(backend.context, 'applicant', 'approved', null);
    expect(await listStoreIds()).toEqual(['applicant']);
  });

  it('stops listing a suspended store', async () => {
    const { id } = await createStore(backend);
    await setStoreApproval(backend.context, id, 'suspended', 'Complaints');
    expect(await listStoreIds()).toEqual([]);
  });

  it('does not repeat stores that reach closing time between pages', async () => {
    for (const index of range(21)) {
      await createStore(backend, { id: `store-${10 + index}`, openingHours: DAYTIME_HOURS });
    }
    setHour(16);
    const { nextCursor } = await listStores();
    setHour(18);
    expect(await listStoreIds({ cursor: nextCursor })).toEqual(['store-30']);
  });

  it('refuses a malformed cursor', async () => {
    await expect(listStores({ cursor: 'malformed' })).rejects.toMatchObject({
      errorReason: 'invalid_input',
      parameters: { field: 'cursor' },
    });
  });
});

describe('listFavouriteStores', () => {
  async function listFavouriteNames() {
    const { stores } = await backend.call(userId, 'listFavouriteStores', {});
    return stores.map(({ name }) => name);
  }

  it('sorts by name, ignoring case, accents and distance', async () => {
    for (const [index, name] of ['Zen', 'Éclair', 'bakery', 'Fern'].entries()) {
      const store = await createStore(backend, { name, ...offsetPosition(index * 50) });
      await createFavourite(backend, userId, store.id);
    }
    expect(await listFavouriteNames()).toEqual(['bakery', 'Éclair', 'Fern', 'Zen']);
  });

  it('omits suspended and deleted stores', async () => {
    const store = await createStore(backend, { approvalStatus: 'suspended' });
    await createFavourite(backend, userId, store.id);
    await createFavourite(backend, userId, 'deleted');
    expect(await listFavouriteNames()).toEqual([]);
  });
});
