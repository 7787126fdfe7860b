import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Yields every result of `query` in non-empty pages. The caller may change or delete each page. */
export async function* readPages<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
): AsyncGenerator<QueryDocumentSnapshot<Model, Stored>[]> {
  let pageQuery = query;
  for (;;) {
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    if (docs.length > 0) yield docs;
    const lastDocument = docs[PAGE_SIZE - 1];
    if (!lastDocument) return;
    pageQuery = query.startAfter(lastDocument);
  }
}

export async function deleteQueryResults<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}
