import { getSearchTerms } from '@super-delivery/domain';
import { minBy, uniq } from 'es-toolkit';

import { getListings } from './listings';
import type { BackendContext } from '../core/context';
import { listQueryTokens } from '../search/ngrams';

const MAX_CANDIDATE_COUNT = 4;
/** Counting costs one read per 1,000 listings. */
const MAX_COUNTED_LISTINGS = 2000;

async function countListings(context: BackendContext, token: string): Promise<number> {
  const query = getListings(context).where('searchTokens', 'array-contains', token);
  return (await query.limit(MAX_COUNTED_LISTINGS).count().get()).data().count;
}

/** The first and last n-gram of each term, longest first. */
function listCandidateTokens(query: string): string[] {
  const tokens = getSearchTerms(query)
    .map(listQueryTokens)
    .flatMap((termTokens) => [...termTokens.slice(0, 1), ...termTokens.slice(-1)]);
  return uniq(tokens)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the rarest candidate n-gram of `query`, because a Firestore query can filter on only one.
 * Returns null when `query` has no term.
 */
export async function selectSearchToken(
  context: BackendContext,
  query: string,
): Promise<string | null> {
  const tokens = listCandidateTokens(query);
  if (tokens.length <= 1) return tokens[0] ?? null;
  const counts = await Promise.all(
    tokens.map(async (token) => ({ token, listingCount: await countListings(context, token) })),
  );
  return minBy(counts, ({ listingCount }) => listingCount)?.token ?? null;
}
