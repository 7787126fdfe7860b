import { range } from 'es-toolkit';

import {
  addRecentSearch,
  clearRecentSearches,
  MAX_RECENT_SEARCH_COUNT,
  useRecentSearchStore,
} from './recentSearchStore';

beforeEach(clearRecentSearches);

it('moves a query that differs only in case and accents to the front', () => {
  ['cafe', 'rice', 'Café'].forEach(addRecentSearch);
  expect(useRecentSearchStore.getState().queries).toEqual(['Café', 'rice']);
});

it('drops the oldest query past the limit', () => {
  for (const index of range(MAX_RECENT_SEARCH_COUNT + 1)) addRecentSearch(`query ${index}`);
  expect(useRecentSearchStore.getState().queries.at(-1)).toBe('query 1');
});
