import { normalizeSearchText } from '@super-delivery/domain';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { createUserStore } from '../../services/userStorage';

export const MAX_RECENT_SEARCH_COUNT = 8;

export const useRecentSearchStore = createUserStore(
  'recentSearches',
  z.object({ queries: z.array(z.string()) }),
  { queries: [] },
);

export function addRecentSearch(query: string): void {
  useRecentSearchStore.setState(({ queries }) => ({
    queries: uniqBy([query, ...queries], normalizeSearchText).slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}
