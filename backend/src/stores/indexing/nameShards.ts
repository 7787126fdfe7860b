import { normalizeSearchText, type Product } from '@super-delivery/domain';
import { sumBy } from 'es-toolkit';

/** About 120 names. Small shards spread a large catalogue evenly over the digest documents. */
export const MAX_SHARD_TEXT_LENGTH = 3000;

export interface ProductName {
  productId: string;
  searchText: string;
}

export type NameShard = ProductName[];

export interface NameChange {
  savedProducts?: Pick<Product, 'id' | 'name'>[];
  deletedProductIds?: string[];
}

function hasCapacity(shard: NameShard, name: ProductName): boolean {
  const textLength = sumBy(shard, ({ searchText }) => searchText.length);
  return textLength + name.searchText.length <= MAX_SHARD_TEXT_LENGTH;
}

/** Returns the shards after `change`. An emptied shard stays, so shard indexes are stable. */
export function applyNameChange(
  shards: NameShard[],
  { savedProducts = [], deletedProductIds = [] }: NameChange,
): NameShard[] {
  const staleIds = new Set([...deletedProductIds, ...savedProducts.map(({ id }) => id)]);
  const nextShards = shards.map((shard) => shard.filter((name) => !staleIds.has(name.productId)));
  for (const product of savedProducts) {
    const name = { productId: product.id, searchText: normalizeSearchText(product.name) };
    const shard = nextShards.find((candidate) => hasCapacity(candidate, name));
    if (shard) shard.push(name);
    else nextShards.push([name]);
  }
  return nextShards;
}
