import { getCollection } from '@super-delivery/backend/src/core/collections';
import type { OperationInput } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import { buildDeliveryInput, performAction, readOrder } from '../../../dev/seed/orders';
import { createProduct, createStore } from '../../../dev/seed/stores';
import { findByTestId } from '../../support/browser';
import type { ScenarioTools } from '../scenario';

export async function captureStoreSetup({ backend, openApp, capture }: ScenarioTools) {
  const { id } = await createUser(backend, { role: 'merchant' });
  const page = await openApp(id);
  await findByTestId(page, 'store-setup').waitFor();
  await capture(page, 'merchant-first-run');
  await findByTestId(page, 'store-setup').getByRole('button').click();
  await findByTestId(page, 'store-form').waitFor();
  await capture(page, 'merchant-store-new');
  await findByTestId(page, 'save-store').click();
  await findByTestId(page, 'store-has-hours').scrollIntoViewIfNeeded();
  await capture(page, 'merchant-store-invalid');
  await findByTestId(page, 'toast').waitFor({ state: 'hidden' });
  await findByTestId(page, 'back').click();

  await createStore(backend, {
    id,
    approvalStatus: 'pending',
    openingHours: { opensAt: 17 * 60, closesAt: 90 },
  });
  await findByTestId(page, 'store-pending').waitFor();
  await capture(page, 'merchant-pending');
  const storeReference = getCollection(backend.context, 'stores').doc(id);
  for (const approvalStatus of ['suspended', 'rejected'] as const) {
    await storeReference.update({ approvalStatus, approvalReason: 'The pin is not on the store.' });
    await findByTestId(page, `store-${approvalStatus}`).waitFor();
    await capture(page, `merchant-${approvalStatus}`);
  }
  await findByTestId(page, 'edit-store').click();
  await findByTestId(page, 'store-closes-at').scrollIntoViewIfNeeded();
  await capture(page, 'merchant-store-delivery');
  await findByTestId(page, 'store-closes-at').click();
  await findByTestId(page, 'time-done').waitFor();
  await capture(page, 'merchant-store-time-sheet');
}

export async function captureQueue({ backend, openApp, capture }: ScenarioTools) {
  const store = await createStore(backend, { isOpen: false });
  const customer = await createUser(backend);
  const noodles = await createProduct(backend, store.id);
  const coffee = await createProduct(backend, store.id, { name: 'Iced coffee', priceUsd: 1.5 });
  const products = [noodles, coffee];
  const page = await openApp(store.id);
  await findByTestId(page, 'queue-closed').waitFor();
  await capture(page, 'merchant-queue-closed');
  await findByTestId(page, 'store-open').click();
  await findByTestId(page, 'queue-empty').waitFor();
  await capture(page, 'merchant-queue-empty');

  async function placeOrder(input: OperationInput<'createDeliveryOrder'>) {
    const { orderId } = await backend.call(customer.id, 'createDeliveryOrder', input);
    await findByTestId(page, `queue-order-${orderId}`).waitFor();
    return readOrder(backend, orderId);
  }

  const giftOrder = await placeOrder(
    buildDeliveryInput(store, products, {
      note: 'Please pack the soup separately',
      receiver: { name: 'Maly Heng', phone: '012345678' },
      cardMessage: 'រីករាយថ្ងៃកំណើត!',
    }),
  );
  await findByTestId(page, 'accept-order').click();
  const newOrder = await placeOrder({
    ...buildDeliveryInput(store, [noodles, noodles, coffee]),
    items: [
      { productId: noodles.id, qty: 2, note: 'No chilli' },
      { productId: coffee.id, qty: 1, note: '' },
    ],
  });
  await capture(page, 'merchant-queue-new');
  await findByTestId(page, 'order-options').click();
  await findByTestId(page, 'order-sheet').waitFor();
  await capture(page, 'merchant-order-options');
  await findByTestId(page, 'end-order').click();
  await findByTestId(page, 'reason-sold_out').click();
  await capture(page, 'merchant-order-reject');

  await performAction(backend, customer.id, newOrder.id, 'cancel');
  await findByTestId(page, 'order-sheet').waitFor({ state: 'hidden' });
  await capture(page, 'merchant-queue-cancelled');
  await findByTestId(page, 'cancellation-notice').getByRole('button').click();
  await findByTestId(page, 'queue-preparing').click();
  await capture(page, 'merchant-queue-preparing');

  await backend.call(store.id, 'removeOrderItem', {
    orderId: giftOrder.id,
    lineId: giftOrder.items[1]?.lineId ?? '',
  });
  await getCollection(backend.context, 'orders')
    .doc(giftOrder.id)
    .update({ driver: { name: 'Dara Sok', vehicle: 'moto', plate: '1AB-2345' } });
  await findByTestId(page, 'arriving-driver').waitFor();
  await page.context().setOffline(true);
  await findByTestId(page, 'mark-ready').click();
  await findByTestId(page, 'queue-ready').click();
  await capture(page, 'merchant-queue-offline');
  await page.context().setOffline(false);
  await findByTestId(page, 'offline-banner').waitFor({ state: 'hidden' });
  await capture(page, 'merchant-queue-ready');

  // An order that is left ready would be offered to the drivers of later scenarios.
  await performAction(backend, store.id, giftOrder.id, 'cancel', { reason: 'closing' });
  // An open store would precede the seeded stores in the lists of later scenarios.
  await getCollection(backend.context, 'stores').doc(store.id).update({ isOpen: false });
}
