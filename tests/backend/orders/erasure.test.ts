import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import { eraseOrderData, hasActiveOrder } from '@super-delivery/backend/src/orders/erasure';

import { createUser } from '../../../dev/seed/accounts';
import { advanceOrder, performAction, readOrder, RECEIVER_PHONE } from '../../../dev/seed/orders';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { countDocuments, createDriver, placeDelivery, requestRide, sendParcel } =
  createOrderFixtures(backend);

async function eraseUser(userId: string) {
  const user = requireData(await getCollection(backend.context, 'users').doc(userId).get());
  await eraseOrderData(backend.context, user);
}

async function readStoredOrder(orderId: string) {
  return JSON.stringify((await backend.context.firestore.doc(`orders/${orderId}`).get()).data());
}

it('reports an active order for each of its parties until it ends', async () => {
  const driverId = await createDriver();
  const { orderId, customerId, storeId } = await placeDelivery();
  const checkParties = () =>
    Promise.all([customerId, storeId, driverId].map((id) => hasActiveOrder(backend.context, id)));
  await advanceOrder(backend, orderId, 'picked_up');
  expect(await checkParties()).toEqual([true, true, true]);
  await advanceOrder(backend, orderId, 'delivered');
  expect(await checkParties()).toEqual([false, false, false]);
});

it("erases a customer's names, notes, locations and contacts, and keeps the total", async () => {
  const { orderId, customerId } = await sendParcel({ note: 'Passport inside' });
  await performAction(backend, customerId, orderId, 'cancel', { note: 'Changed plans' });
  await eraseUser(customerId);
  expect(await readStoredOrder(orderId)).not.toMatch(
    /Sophea|Chenda|Passport|Changed plans|Street|11\.5519/,
  );
  expect([await countDocuments('orderContacts'), await countDocuments('deliveryCodes')]).toEqual([
    0, 0,
  ]);
  expect((await readOrder(backend, orderId)).total).toBe(2.75);
});

it("erases a driver's name, plate and state", async () => {
  const driverId = await createDriver();
  const { orderId } = await requestRide();
  await advanceOrder(backend, orderId, 'completed');
  await eraseUser(driverId);
  expect(await readStoredOrder(orderId)).not.toMatch(/Dara|1AB-2345/);
  expect(await countDocuments('driverStates')).toBe(0);
});

it("erases a receiver's name and location", async () => {
  const receiver = await createUser(backend, { phone: RECEIVER_PHONE });
  const { orderId, customerId } = await sendParcel();
  await performAction(backend, customerId, orderId, 'cancel');
  await eraseOrderData(backend.context, receiver);
  expect(await readStoredOrder(orderId)).not.toMatch(/Chenda|Srah Chak/);
});

it("erases a merchant's store name and location", async () => {
  const { orderId, customerId, storeId } = await placeDelivery();
  await performAction(backend, customerId, orderId, 'cancel');
  await eraseUser(storeId);
  expect(await readStoredOrder(orderId)).not.toMatch(/Bopha|Street 57/);
});

it('erases a recipient whom a delivery names by phone number only', async () => {
  const recipient = await createUser(backend, { phone: RECEIVER_PHONE });
  const { orderId, customerId } = await placeDelivery({
    receiver: { name: 'Chenda', phone: RECEIVER_PHONE },
  });
  await performAction(backend, customerId, orderId, 'cancel');
  await eraseUser(recipient.id);
  expect(await readStoredOrder(orderId)).not.toMatch(/Chenda|Srah Chak/);
  expect(await countDocuments('orderContacts')).toBe(0);
});
