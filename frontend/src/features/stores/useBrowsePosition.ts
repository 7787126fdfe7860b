import { PHNOM_PENH_CENTRE, type Coordinates } from '@super-delivery/domain';

import { useDeliveryAddress } from '../addresses/useDeliveryAddress';

/** The position that stores are listed around: the delivery address, or else the city centre. */
export function useBrowsePosition() {
  const { address, isLoading } = useDeliveryAddress();
  const { lat, lng } = address ?? PHNOM_PENH_CENTRE;
  const near: Coordinates = { lat, lng };
  return { near, isLoading, needsAddress: !address && !isLoading };
}
