import { MAX_ADDRESS_COUNT, type Address } from '@super-delivery/domain';
import { z } from 'zod';

import { useIsOnline } from '../../services/connectivity';
import { useLiveDocuments } from '../../services/liveData';
import { useCurrentUser } from '../../services/session';
import { createUserStore } from '../../services/userStorage';

const useSelectionStore = createUserStore(
  'deliveryAddress',
  z.object({ addressId: z.string().nullable() }),
  { addressId: null },
);

export function selectDeliveryAddress(addressId: string): void {
  useSelectionStore.setState({ addressId });
}

export function useSavedAddresses() {
  const user = useCurrentUser();
  return useLiveDocuments('addresses', {
    where: [['userId', '==', user.id]],
    limit: MAX_ADDRESS_COUNT,
  });
}

/** Returns the selected saved address, or the first one when the selection no longer exists. */
export function useDeliveryAddress(): { address: Address | null; isLoading: boolean } {
  const { data: addresses, error } = useSavedAddresses();
  const addressId = useSelectionStore((state) => state.addressId);
  const isOnline = useIsOnline();
  return {
    address: addresses?.find(({ id }) => id === addressId) ?? addresses?.[0] ?? null,
    isLoading: addresses === undefined && error === null && isOnline,
  };
}
