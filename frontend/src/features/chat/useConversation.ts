import {
  getThreadId,
  getThreadSides,
  summarizeAd,
  type AdSummary,
  type Thread,
} from '@super-delivery/domain';

import { useLiveDocument } from '../../services/liveData';
import { useOperationQuery } from '../../services/operations';
import type { QueryState } from '../../services/queryState';
import { useCurrentUser } from '../../services/session';
import { useLiveAd } from '../ads/useLiveAd';

export interface Conversation {
  adId: string;
  buyerId: string;
  sellerId: string;
  ad: AdSummary;
  /** Null until the buyer's first message. */
  thread: Thread | null;
  peerId: string;
  /** Undefined while the seller of a conversation without a thread loads. */
  peerName: string | undefined;
}

/** `data` is null when there is neither a thread nor a visible ad to start one about. */
export function useConversation(adId: string, buyerId: string): QueryState<Conversation | null> {
  const user = useCurrentUser();
  const threadQuery = useLiveDocument('threads', getThreadId(adId, buyerId));
  const thread = threadQuery.data;
  const adQuery = useLiveAd(thread === null ? adId : null);
  const seller = useOperationQuery('getAdSeller', adQuery.data ? { adId } : null).data;

  if (thread === undefined) return { ...threadQuery, data: undefined };
  if (thread) {
    const { peerSide } = getThreadSides(thread, user.id);
    const peer = { peerId: thread[`${peerSide}Id`], peerName: thread[`${peerSide}Name`] };
    const { sellerId, ad } = thread;
    return { ...threadQuery, data: { adId, buyerId, sellerId, ad, thread, ...peer } };
  }
  const ad = adQuery.data;
  return {
    ...adQuery,
    data: ad && {
      adId,
      buyerId,
      sellerId: ad.ownerId,
      ad: summarizeAd(ad),
      thread,
      peerId: ad.ownerId,
      peerName: seller?.name,
    },
  };
}
