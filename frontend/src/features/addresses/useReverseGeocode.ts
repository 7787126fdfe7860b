import { DAY_MS, type Coordinates } from '@super-delivery/domain';

import { useIsOnline } from '../../services/connectivity';
import { useLanguage } from '../../services/language';
import { useOperationQuery } from '../../services/operations';

/** Names `position`. Null disables it. `hasFailed` is also true offline. */
export function useReverseGeocode(position: Coordinates | null) {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data, isError } = useOperationQuery(
    'reverseGeocode',
    position && { position: { lat: position.lat, lng: position.lng }, language },
    { staleTime: DAY_MS },
  );
  const isMissing = position !== null && data === undefined;
  const hasFailed = isMissing && (isError || !isOnline);
  return { description: data, hasFailed, isLoading: isMissing && !hasFailed };
}
