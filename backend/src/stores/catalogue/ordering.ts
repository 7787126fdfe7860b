import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';

import { getCollection, requireData } from '../../core/collections';
import type { BackendContext } from '../../core/context';

interface Sortable {
  sort: number;
}

export function querySections(context: BackendContext, storeId: string) {
  return getCollection(context, 'sections').where('storeId', '==', storeId);
}

export function querySectionProducts(context: BackendContext, storeId: string, sectionId: string) {
  return getCollection(context, 'products')
    .where('storeId', '==', storeId)
    .where('sectionId', '==', sectionId);
}

/** Returns the `sort` value that orders a new item after all of `siblings`. */
export async function readNextSort<Item extends Sortable>(
  transaction: Transaction,
  siblings: Query<Item>,
): Promise<number> {
  const [last] = (await transaction.get(siblings.orderBy('sort', 'desc').limit(1))).docs;
  return last ? last.data().sort + 1 : 0;
}

/** Exchanges `sort` with the adjacent sibling. Does nothing when `item` is already at that end. */
export async function swapWithNeighbour<Item extends Sortable>(
  transaction: Transaction,
  item: DocumentSnapshot<Item>,
  siblings: Query<Item>,
  direction: 'up' | 'down',
): Promise<void> {
  const { sort } = requireData(item);
  const query = siblings.orderBy('sort', direction === 'up' ? 'desc' : 'asc').startAfter(sort);
  const [neighbour] = (await transaction.get(query.limit(1))).docs;
  if (!neighbour) return;
  transaction.update(item.ref, 'sort', neighbour.data().sort);
  transaction.update(neighbour.ref, 'sort', sort);
}
