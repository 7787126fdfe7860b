import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  AD_RADII_KM,
  createAdMatcher,
  DAY_MS,
  DEFAULT_SETTINGS,
  getAdSearchText,
  isAdVisible,
  NO_AD_FILTERS,
  snapAdPosition,
  type Ad,
  type AdFilters,
  type User,
} from '@super-delivery/domain';
import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { createUser } from '../../../dev/seed/accounts';
import { buildAd, createAd, storeAds } from '../../../dev/seed/ads';
import { browseAllAds } from '../../support/adFixtures';
import { countUsage } from '../../support/countUsage';
import { setUpBackend } from '../../support/testBackend';

const SEED = 20_270_110;
const WORDS = [
  'Honda',
  'phone',
  'iPhone',
  'Café',
  'sofa',
  'ត្រី',
  'តារា',
  'បាយ\u200bឆា',
  '🍜',
  '2019',
];
const QUERIES = ['hon', 'PHONE', 'cafe', 'sofa honda', 'ត្រី', 'បាយឆា', '🍜', '២០១៩', 'o f', 'xyz'];
const KHR_RATES = [3900, 4000, 4150];

const backend = setUpBackend();
let user: User;

beforeEach(async () => {
  user = await createUser(backend);
});

const categoryArbitrary = fc.constantFrom('items', 'cars', 'jobs');
const textArbitrary = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 3 })
  .map((words) => words.join(' '));
const positionArbitrary = fc
  .record({
    lat: fc.integer({ min: 11_450, max: 11_650 }),
    lng: fc.integer({ min: 104_800, max: 105_000 }),
  })
  .map(({ lat, lng }) => ({ lat: lat / 1000, lng: lng / 1000 }));
// The amounts lie on and beside each other's equivalents at every rate of KHR_RATES.
const usdArbitrary = fc.constantFrom(null, 0, 9.99, 10, 10.25, 500);
const khrArbitrary = fc.constantFrom(null, 0, 39_000, 40_000, 41_500, 2_000_000);

const adArbitrary = fc.record({
  category: categoryArbitrary,
  title: textArbitrary,
  description: textArbitrary,
  position: positionArbitrary,
  pricing: fc.oneof(
    fc.record({ currency: fc.constant('USD'), price: usdArbitrary }),
    fc.record({ currency: fc.constant('KHR'), price: khrArbitrary }),
  ),
  state: fc.constantFrom('active', 'active', 'active', 'sold', 'removed'),
  ageDays: fc.integer({ min: 0, max: 14 }),
});

const filtersArbitrary: fc.Arbitrary<AdFilters> = fc.record({
  category: fc.option(categoryArbitrary, { freq: 2 }),
  query: fc.oneof(fc.constant(''), fc.constantFrom(...QUERIES)),
  area: fc.option(
    fc.record({ center: positionArbitrary, radiusKm: fc.constantFrom(...AD_RADII_KM) }),
    { freq: 2 },
  ),
  priceRange: fc.option(
    fc.oneof(
      fc.record({ currency: fc.constant('USD'), min: usdArbitrary, max: usdArbitrary }),
      fc.record({ currency: fc.constant('KHR'), min: khrArbitrary, max: khrArbitrary }),
    ),
    { freq: 2 },
  ),
});

/** Whole-day ages give many ads the same `createdAt`, also across page boundaries. */
function generateAds(adCount: number): Ad[] {
  return fc
    .sample(adArbitrary, { seed: SEED, numRuns: adCount })
    .map(({ position, pricing, ageDays, ...fields }, index) => {
      const createdAt = backend.clock.now() - ageDays * DAY_MS;
      const soldAt = fields.state === 'sold' ? createdAt : null;
      const overrides = { ...fields, ...pricing, ...snapAdPosition(position), createdAt, soldAt };
      return buildAd(backend, user.id, { ...overrides, id: `ad${index}` });
    });
}

function scanAds(ads: Ad[], filters: AdFilters, khrRate: number): Ad[] {
  const matchesFilters = createAdMatcher(filters, khrRate);
  const matches = ads.filter(
    (ad) =>
      isAdVisible(ad, backend.clock.now()) &&
      matchesFilters({ ...ad, searchText: getAdSearchText(ad) }),
  );
  return orderBy(matches, ['createdAt', 'id'], ['desc', 'desc']);
}

const listIds = (ads: { id: string }[]) => ads.map(({ id }) => id);

it('returns the same ads in the same order as a full scan', async () => {
  const ads = generateAds(200);
  await storeAds(backend, ads);
  const settingsReference = getCollection(backend.context, 'settings').doc('app');

  await fc.assert(
    fc.asyncProperty(filtersArbitrary, fc.constantFrom(...KHR_RATES), async (filters, khrRate) => {
      await settingsReference.set({ ...DEFAULT_SETTINGS, khrRate });
      const browsedAds = await browseAllAds(backend, user.id, filters);
      expect(listIds(browsedAds)).toEqual(listIds(scanAds(ads, filters, khrRate)));
    }),
    { seed: SEED, numRuns: 80, endOnFailure: true },
  );
});

it('repeats and skips no ad when one is posted between two pages', async () => {
  const ads = range(30).map((index) => buildAd(backend, user.id, { createdAt: 1000 - index }));
  await storeAds(backend, ads);
  const firstPage = await backend.call(user.id, 'browseAds', NO_AD_FILTERS);
  await createAd(backend, user.id);

  const cursor = firstPage.nextCursor;
  const secondPage = await backend.call(user.id, 'browseAds', { ...NO_AD_FILTERS, cursor });

  expect(listIds([...firstPage.items, ...secondPage.items])).toEqual(listIds(ads));
});

it('returns a short page with a cursor when no candidate within the read budget matches', async () => {
  const ads = range(240).map((index) =>
    buildAd(backend, user.id, { title: index % 2 === 0 ? 'Honda' : 'Sofa' }),
  );
  await storeAds(backend, ads);

  const { result, readCount } = await countUsage(() =>
    backend.call(user.id, 'browseAds', { ...NO_AD_FILTERS, query: 'honda sofa' }),
  );

  expect(result.nextCursor).not.toBeNull();
  expect(readCount).toBeLessThanOrEqual(100);
});

it('finds an old ad on the first page by the rarest term of the query', async () => {
  const rareAd = buildAd(backend, user.id, { title: 'Bicycle bell', createdAt: 1 });
  await storeAds(backend, [rareAd, ...range(100).map(() => buildAd(backend, user.id))]);

  const page = await backend.call(user.id, 'browseAds', {
    ...NO_AD_FILTERS,
    query: 'bicycle bell',
  });

  expect(listIds(page.items)).toEqual([rareAd.id]);
});

it('refuses a malformed cursor', async () => {
  await expect(
    backend.call(user.id, 'browseAds', { ...NO_AD_FILTERS, cursor: '../users' }),
  ).rejects.toMatchObject({ errorReason: 'invalid_input', parameters: { field: 'cursor' } });
});
