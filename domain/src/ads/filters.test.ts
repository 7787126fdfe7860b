import {
  createAdMatcher,
  getAdSearchText,
  NO_AD_FILTERS,
  type AdFilters,
  type FilterableAd,
} from './filters';

const ad: FilterableAd = {
  category: 'appliances',
  searchText: getAdSearchText({ title: 'Café espresso machine', description: 'ម៉ាស៊ីន\u200bកាហ្វេ' }),
  price: 41_000,
  currency: 'KHR',
  lat: 11.55,
  lng: 104.92,
};

function matchesAd(filters: Partial<AdFilters>, khrRate = 4000, overrides = {}) {
  return createAdMatcher({ ...NO_AD_FILTERS, ...filters }, khrRate)({ ...ad, ...overrides });
}

it.each([
  ['CAFE', true],
  ['press', true],
  ['machine cafe', true],
  ['ម៉ាស៊ីនកាហ្វេ', true],
  ['espresso grinder', false],
])('matches the query %s: %s', (query, expectedMatch) => {
  expect(matchesAd({ query })).toBe(expectedMatch);
});

it.each([
  [4000, false],
  [4100, true],
])('compares 41,000 riel with a maximum of $10 at the rate %d: %s', (khrRate, expectedMatch) => {
  const priceRange = { currency: 'USD', min: null, max: 10 } as const;
  expect(matchesAd({ priceRange }, khrRate)).toBe(expectedMatch);
});

it('excludes an ad without a price from every price range', () => {
  const priceRange = { currency: 'USD', min: 0, max: null } as const;
  expect(matchesAd({ priceRange }, 4000, { price: null })).toBe(false);
});

it.each([
  [11.594, true],
  [11.596, false],
])('measures 5 km in a straight line from latitude %d: %s', (lat, expectedMatch) => {
  expect(matchesAd({ area: { center: { lat, lng: 104.92 }, radiusKm: 5 } })).toBe(expectedMatch);
});
