import {
  PHNOM_PENH_CENTRE,
  type Location,
  type Order,
  type OrderItem,
  type User,
} from '@super-delivery/domain';

import type { Party } from './parties';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { forEachDocument } from '../core/forEachDocument';

/** Language-neutral, because the other parties' receipts still show these fields. */
const ERASED_TEXT = '—';
const ERASED_LOCATION: Location = {
  ...PHNOM_PENH_CENTRE,
  text: ERASED_TEXT,
  note: '',
  isApproximate: true,
};

const eraseItemNotes = (items: OrderItem[]) => items.map((item) => ({ ...item, note: '' }));

interface PartyErasure {
  idField: keyof Order;
  getErasedFields: (order: Order) => Partial<Order>;
}

const ERASURES: Record<Party, PartyErasure> = {
  customer: {
    idField: 'customerId',
    getErasedFields: (order) => ({
      customerName: ERASED_TEXT,
      receiverName: order.receiverName && ERASED_TEXT,
      items: eraseItemNotes(order.items),
      removedItems: eraseItemNotes(order.removedItems),
      note: '',
      cardMessage: '',
      ...(order.storeId === null && { pickup: ERASED_LOCATION }),
      dropoff: ERASED_LOCATION,
      parcelPhotoUrl: null,
      rating: order.rating && { ...order.rating, comment: '' },
    }),
  },
  merchant: {
    idField: 'storeId',
    getErasedFields: (order) => ({
      storeName: ERASED_TEXT,
      pickup: ERASED_LOCATION,
      items: order.items.map((item) => ({ ...item, photoUrl: null })),
      removedItems: order.removedItems.map((item) => ({ ...item, photoUrl: null })),
    }),
  },
  driver: {
    idField: 'driverId',
    getErasedFields: ({ driver }) => ({
      driver: driver && { ...driver, name: ERASED_TEXT, plate: ERASED_TEXT },
    }),
  },
  receiver: {
    idField: 'receiverId',
    getErasedFields: () => ({ receiverName: ERASED_TEXT, dropoff: ERASED_LOCATION }),
  },
};

/** Whether the user is any party of an active order, including a parcel's receiver. */
export async function hasActiveOrder(context: BackendContext, userId: string): Promise<boolean> {
  const activeOrders = getCollection(context, 'orders').where('isActive', '==', true).limit(1);
  const snapshots = await Promise.all(
    Object.values(ERASURES).map(({ idField }) => activeOrders.where(idField, '==', userId).get()),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}

/** A transaction, because another party's erasure can rewrite the same lines. */
function eraseParty(context: BackendContext, orderId: string, party: Party): Promise<void> {
  const reference = getCollection(context, 'orders').doc(orderId);
  return context.firestore.runTransaction(async (transaction) => {
    const order = (await transaction.get(reference)).data();
    // Another customer's active order to the user's phone number still needs its drop-off.
    if (!order || (order.isActive && party === 'receiver')) return;
    transaction.update(reference, { ...ERASURES[party].getErasedFields(order), cancelNote: '' });
    if (party === 'customer' || party === 'receiver') {
      transaction.delete(getCollection(context, 'orderContacts').doc(orderId));
      transaction.delete(getCollection(context, 'deliveryCodes').doc(orderId));
    }
  });
}

/** Erases the user's personal fields from orders, whose totals stay. Idempotent. */
export async function eraseOrderData(
  context: BackendContext,
  user: Pick<User, 'id' | 'phone'>,
): Promise<void> {
  for (const party of Object.keys(ERASURES) as Party[]) {
    const orders = getCollection(context, 'orders').where(ERASURES[party].idField, '==', user.id);
    await forEachDocument(orders, ({ id }) => eraseParty(context, id, party));
  }
  // These orders name the user as recipient by phone number only.
  const contacts = getCollection(context, 'orderContacts').where('receiverPhone', '==', user.phone);
  await forEachDocument(contacts, ({ id }) => eraseParty(context, id, 'receiver'));
  await getCollection(context, 'driverStates').doc(user.id).delete();
}
