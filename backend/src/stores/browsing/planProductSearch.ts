import { chunk, minBy } from 'es-toolkit';

import type { BackendContext } from '../../core/context';
import { listQueryTokens } from '../../search/ngrams';
import { queryShardsWithToken } from '../indexing/productIndex';

const MAX_SAMPLED_TOKEN_COUNT = 8;
/** A count of up to 1,000 index entries is billed as one read. */
const COUNT_LIMIT = 1000;
const RARE_TOKEN_SHARD_COUNT = 20;

interface ProductSearchPlan {
  token: string;
  /** The only shards that hold `token`, or null when they are too many to list. */
  shardIds: string[] | null;
  readCount: number;
}

function sampleEvenly(tokens: string[]): string[] {
  const stride = Math.ceil(tokens.length / MAX_SAMPLED_TOKEN_COUNT);
  return chunk(tokens, stride).flatMap((group) => group.slice(-1));
}

/**
 * Selects the rarest token of a non-empty query, which minimizes reads of shards without a match.
 * Listing the shards of a rare token replaces dozens of batch queries that would return nothing.
 */
export async function planProductSearch(
  context: BackendContext,
  normalizedQuery: string,
): Promise<ProductSearchPlan> {
  const frequencies = await Promise.all(
    sampleEvenly(listQueryTokens(normalizedQuery)).map(async (token) => {
      const snapshot = await queryShardsWithToken(context, token).limit(COUNT_LIMIT).count().get();
      return { token, shardCount: snapshot.data().count };
    }),
  );
  const rarest = minBy(frequencies, ({ shardCount }) => shardCount);
  if (!rarest) throw new Error('normalizedQuery must not be empty');

  const { token, shardCount } = rarest;
  const readCount = frequencies.length;
  if (shardCount === 0) return { token, shardIds: [], readCount };
  if (shardCount > RARE_TOKEN_SHARD_COUNT) return { token, shardIds: null, readCount };
  const { docs } = await queryShardsWithToken(context, token).select().limit(COUNT_LIMIT).get();
  return { token, shardIds: docs.map(({ id }) => id), readCount: readCount + docs.length };
}
