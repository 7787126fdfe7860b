import { createHash } from 'node:crypto';

import { groupBy, uniq } from 'es-toolkit';
import { FieldPath, FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { NameShard } from './nameShards';
import type { BackendContext } from '../../core/context';

/**
 * The most documents that a search reads to find its shards. At 1 MiB each they hold about a
 * million product names. Changing the count invalidates every stored digest.
 */
const BUCKET_COUNT = 32;
/** Normalized text has no line break, so a query cannot match across two names. */
const NAME_SEPARATOR = '\n';

/** `productNameDigests/{bucket}`: the names of each approved store's shard, joined, by shard ID. */
interface DigestDocument {
  digests?: Record<string, string>;
}

function getBucketId(shardId: string): string {
  return String(createHash('sha256').update(shardId).digest().readUInt16BE() % BUCKET_COUNT);
}

function getBucketReference({ firestore }: BackendContext, bucketId: string) {
  return firestore.collection('productNameDigests').doc(bucketId);
}

function createDigest(shard: NameShard): string {
  return uniq(shard.map(({ searchText }) => searchText)).join(NAME_SEPARATOR);
}

/** Replaces the digest of each shard ID, or deletes it when the shard is null. */
export function writeDigests(
  context: BackendContext,
  transaction: Transaction,
  changes: { shardId: string; shard: NameShard | null }[],
): void {
  const changesByBucket = groupBy(changes, ({ shardId }) => getBucketId(shardId));
  for (const [bucketId, bucketChanges] of Object.entries(changesByBucket)) {
    const digests = Object.fromEntries(
      bucketChanges.map(({ shardId, shard }) => [
        shardId,
        shard ? createDigest(shard) : FieldValue.delete(),
      ]),
    );
    transaction.set(getBucketReference(context, bucketId), { digests }, { merge: true });
  }
}

/** Returns those of `shardIds` that have a name containing `normalizedQuery`. */
export async function findMatchingShardIds(
  context: BackendContext,
  shardIds: string[],
  normalizedQuery: string,
): Promise<{ shardIds: Set<string>; readCount: number }> {
  // The field mask keeps the digests of stores in other areas out of the response.
  const buckets = await Promise.all(
    Object.entries(groupBy(shardIds, getBucketId)).map(([bucketId, bucketShardIds]) =>
      context.firestore.getAll(getBucketReference(context, bucketId), {
        fieldMask: bucketShardIds.map((shardId) => new FieldPath('digests', shardId)),
      }),
    ),
  );
  const matchingIds = buckets
    .flat()
    .flatMap((bucket) =>
      Object.entries((bucket.data() as DigestDocument | undefined)?.digests ?? {}),
    )
    .filter(([, digest]) => digest.includes(normalizedQuery))
    .map(([shardId]) => shardId);
  return { shardIds: new Set(matchingIds), readCount: buckets.length };
}
