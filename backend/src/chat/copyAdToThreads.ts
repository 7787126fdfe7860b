import { summarizeAd, type Ad } from '@super-delivery/domain';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { readPages } from '../core/paging';

/** Refreshes the copy of `ad` in each of its threads. */
export async function copyAdToThreads(context: BackendContext, ad: Ad): Promise<void> {
  const query = getCollection(context, 'threads').where('adId', '==', ad.id);
  for await (const page of readPages(query)) {
    const batch = context.firestore.batch();
    for (const { ref } of page) batch.update(ref, { ad: summarizeAd(ad) });
    await batch.commit();
  }
}
