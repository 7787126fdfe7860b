import { randomInt } from 'node:crypto';

import {
  calculateStraightLineMeters,
  estimateArrivalTime,
  toUsd,
  type Order,
  type User,
} from '@super-delivery/domain';

/** Omits I and O, which look like digits. */
const DISPLAY_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** What one order type contributes to a new order. */
export interface OrderDraft {
  fields: Pick<Order, 'type' | 'pickup' | 'dropoff'> & Partial<Order>;
  subtotalCents: number;
  feeCents: number;
  receiverPhone: string | null;
  /** Further writes of the same transaction. */
  writes?: (() => void)[];
}

/** A label to say aloud at a counter. It is not unique; the letter tells it from a delivery code. */
function generateDisplayNumber(): string {
  return `${DISPLAY_LETTERS.charAt(randomInt(DISPLAY_LETTERS.length))}${randomInt(1000, 10_000)}`;
}

export function buildOrder(
  id: string,
  customer: User,
  draft: OrderDraft,
  khrRate: number,
  now: number,
): Order {
  const { fields, subtotalCents, feeCents } = draft;
  const status = fields.type === 'delivery' ? 'placed' : 'requested';
  const order: Omit<Order, 'etaAt'> = {
    id,
    displayNumber: generateDisplayNumber(),
    status,
    statusHistory: [{ status, at: now }],
    isActive: true,
    customerId: customer.id,
    customerName: customer.name,
    storeId: null,
    storeName: null,
    storeCategory: null,
    driverId: null,
    driver: null,
    receiverId: null,
    receiverName: null,
    items: [],
    removedItems: [],
    note: '',
    cardMessage: '',
    straightLineMeters: calculateStraightLineMeters(fields.pickup, fields.dropoff),
    vehicle: null,
    parcelSize: null,
    parcelPhotoUrl: null,
    payer: null,
    subtotal: toUsd(subtotalCents),
    fee: toUsd(feeCents),
    total: toUsd(subtotalCents + feeCents),
    khrRate,
    paymentMethod: 'cash',
    prepMinutes: null,
    cancelReason: null,
    cancelNote: '',
    rating: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  return { ...order, etaAt: estimateArrivalTime(order, null, now) };
}
