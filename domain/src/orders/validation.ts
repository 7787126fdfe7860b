import { formatUsd, toCents, type Coordinates } from '../common';
import type { ErrorDetails } from '../errors';
import { isStoreOpen, isWithinDeliveryRadius } from '../stores/availability';
import type { Store } from '../stores/documents';

interface DeliveryRequest {
  store: Store;
  dropoff: Coordinates;
  subtotalCents: number;
  now: number;
}

/** Returns the first rule that a delivery order violates. Checkout and the server both call it. */
export function findDeliveryViolation(request: DeliveryRequest): ErrorDetails | null {
  const { store, dropoff, subtotalCents, now } = request;
  if (store.approvalStatus !== 'approved' || !isStoreOpen(store, now)) {
    return { errorReason: 'store_closed', parameters: {} };
  }
  if (!isWithinDeliveryRadius(store, dropoff)) {
    return { errorReason: 'address_out_of_range', parameters: { limit: store.deliveryRadiusKm } };
  }
  const minimumCents = toCents(store.minOrder);
  if (subtotalCents < minimumCents) {
    return {
      errorReason: 'below_minimum_order',
      parameters: {
        minimum: formatUsd(minimumCents),
        shortfall: formatUsd(minimumCents - subtotalCents),
      },
    };
  }
  return null;
}
