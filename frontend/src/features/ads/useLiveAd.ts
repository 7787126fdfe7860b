import { OperationError, type Ad } from '@super-delivery/domain';

import { useLiveDocument } from '../../services/liveData';
import type { QueryState } from '../../services/queryState';

/** Listens to an ad. `data` is null for an ad that is missing or hidden: the rules deny both. */
export function useLiveAd(adId: string | null): QueryState<Ad | null> {
  const query = useLiveDocument('ads', adId);
  const isDenied =
    query.error instanceof OperationError && query.error.errorReason === 'permission_denied';
  return isDenied ? { ...query, data: null, error: null } : query;
}
