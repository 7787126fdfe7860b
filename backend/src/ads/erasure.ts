import { removeAdsOfUser } from './moderation';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deleteQueryResults } from '../core/paging';

/** Deletes the ads of `userId` with their listings and photos. It is idempotent. */
export async function eraseAdData(context: BackendContext, userId: string): Promise<void> {
  await removeAdsOfUser(context, userId);
  await deleteQueryResults(getCollection(context, 'ads').where('ownerId', '==', userId));
}
