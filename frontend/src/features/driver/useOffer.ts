import type { Offer } from '@super-delivery/domain';

import { useHasElapsed } from './useHasElapsed';
import { useLiveDocument } from '../../services/liveData';
import { useCurrentUser } from '../../services/session';

/** Listens to the driver's offer. A cached or undeleted offer past `expiresAt` is null. */
export function useOffer(): Offer | null {
  const offer = useLiveDocument('offers', useCurrentUser().id).data ?? null;
  return useHasElapsed(offer?.expiresAt ?? null) ? null : offer;
}
