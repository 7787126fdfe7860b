import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 50;

/**
 * Calls `handle` for every result of `query`, concurrently within a page. A failure does not stop
 * the other documents: all failures are thrown together at the end.
 */
export async function forEachDocument<T>(
  query: Query<T>,
  handle: (snapshot: QueryDocumentSnapshot<T>) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map((snapshot) => handle(snapshot).catch((error) => errors.push(error))),
    );
    if (docs.length < PAGE_SIZE) break;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed`);
}
