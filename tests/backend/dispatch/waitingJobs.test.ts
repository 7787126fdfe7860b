import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  DRIVER_SEARCH_TIMEOUT_MS,
  MINUTE_MS,
  OFFER_TIMEOUT_MS,
  SECOND_MS,
} from '@super-delivery/domain';

import {
  advanceOrder,
  buildLocation,
  findOfferedDriverId,
  offsetPosition,
  performAction,
  readOrder,
} from '../../../dev/seed/orders';
import { TEST_POSITION } from '../../../dev/testLogins';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { advanceWithHeartbeat, createDriver, placeDelivery, readOffer, requestRide, sendParcel } =
  createOrderFixtures(backend);

const findOfferHolder = (orderId: string) => findOfferedDriverId(backend, orderId);

it('offers a ride to a driver who goes online 60 s after the request', async () => {
  const driverId = await createDriver(100, { online: false });
  const { orderId } = await requestRide();
  await backend.advanceTime(MINUTE_MS);
  await backend.call(driverId, 'goOnline', { position: TEST_POSITION });
  expect(await findOfferHolder(orderId)).toBe(driverId);
});

it('offers the oldest waiting job first', async () => {
  const driverId = await createDriver(100, { online: false });
  const oldest = await sendParcel({ pickup: buildLocation(offsetPosition(TEST_POSITION, 2000)) });
  await backend.advanceTime(SECOND_MS);
  await requestRide();
  await backend.call(driverId, 'goOnline', { position: TEST_POSITION });
  expect((await readOffer(driverId))?.orderId).toBe(oldest.orderId);
});

it('offers a waiting job to a driver who finishes one', async () => {
  const driverId = await createDriver();
  const current = await requestRide();
  await advanceOrder(backend, current.orderId, 'in_progress');
  const waiting = await sendParcel();
  await advanceOrder(backend, current.orderId, 'completed');
  expect(await findOfferHolder(waiting.orderId)).toBe(driverId);
});

it('offers a waiting job before repeating one whose offer expired', async () => {
  const driverId = await createDriver();
  await requestRide();
  const waiting = await sendParcel();
  await backend.advanceTime(OFFER_TIMEOUT_MS);
  expect(await findOfferHolder(waiting.orderId)).toBe(driverId);
});

it('offers a waiting job in the sweep to a driver who moved into range', async () => {
  const driverId = await createDriver(6000);
  const { orderId } = await requestRide();
  await getCollection(backend.context, 'driverStates').doc(driverId).update(TEST_POSITION);
  await backend.runMinuteJobs();
  expect(await findOfferHolder(orderId)).toBe(driverId);
});

it('shortens an offer to the end of the search', async () => {
  const driverId = await createDriver(100, { online: false });
  await requestRide();
  await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS - 20 * SECOND_MS);
  await backend.call(driverId, 'goOnline', { position: TEST_POSITION });
  expect((await readOffer(driverId))?.expiresAt).toBe(backend.clock.now() + 20 * SECOND_MS);
});

describe('delivery', () => {
  async function acceptDelivery(prepMinutes: number) {
    const driverId = await createDriver();
    const { orderId, storeId } = await placeDelivery();
    await performAction(backend, storeId, orderId, 'accept', { prepMinutes });
    return { driverId, orderId, storeId };
  }

  it('starts dispatch 10 minutes before the prep time ends', async () => {
    const { driverId, orderId } = await acceptDelivery(30);
    await advanceWithHeartbeat(20 * MINUTE_MS - 1);
    await backend.runMinuteJobs();
    expect(await findOfferHolder(orderId)).toBeNull();
    await backend.advanceTime(1);
    expect(await findOfferHolder(orderId)).toBe(driverId);
  });

  it('starts dispatch at ready if that is earlier', async () => {
    const { driverId, orderId, storeId } = await acceptDelivery(30);
    await performAction(backend, storeId, orderId, 'mark_ready');
    expect(await findOfferHolder(orderId)).toBe(driverId);
  });

  it('sets driverId and leaves the status unchanged', async () => {
    const { driverId, orderId } = await acceptDelivery(10);
    await backend.call(driverId, 'acceptOffer', { orderId });
    expect(await readOrder(backend, orderId)).toMatchObject({ driverId, status: 'accepted' });
  });
});
