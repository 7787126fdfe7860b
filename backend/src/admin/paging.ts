import { FieldPath, type Query } from 'firebase-admin/firestore';

export const PAGE_SIZE = 12;

/** Reads one page of `query` in `createdAt` order. `cursor` is a previous `nextCursor`. */
export async function readPage<Item extends { id: string; createdAt: number }>(
  query: Query<Item>,
  direction: 'asc' | 'desc',
  cursor: string | null,
): Promise<{ items: Item[]; nextCursor: string | null }> {
  const orderedQuery = query
    .orderBy('createdAt', direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(PAGE_SIZE);
  const [createdAt, id] = cursor?.split(':') ?? [];
  const pageQuery = id ? orderedQuery.startAfter(Number(createdAt), id) : orderedQuery;
  const items = (await pageQuery.get()).docs.map((snapshot) => snapshot.data());
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? `${lastItem.createdAt}:${lastItem.id}` : null };
}
