import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readPages } from './paging';

/**
 * Calls `handle` for every result of `query`, concurrently within a page. A failure does not stop
 * the other documents: all failures are thrown together at the end.
 */
export async function forEachDocument<T>(
  query: Query<T>,
  handle: (snapshot: QueryDocumentSnapshot<T>) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of readPages(query)) {
    await Promise.all(
      page.map((snapshot) => handle(snapshot).catch((error) => errors.push(error))),
    );
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed`);
}
