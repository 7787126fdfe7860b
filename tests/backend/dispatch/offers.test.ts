import { DRIVER_SEARCH_TIMEOUT_MS, OFFER_TIMEOUT_MS, SECOND_MS } from '@super-delivery/domain';

import {
  createOnlineDriver,
  findOfferedDriverId,
  offsetPosition,
  performAction,
  readOrder,
} from '../../../dev/seed/orders';
import { TEST_POSITION } from '../../../dev/testLogins';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const {
  advanceWithHeartbeat,
  countDocuments,
  createDriver,
  readDriver,
  readOffer,
  requestRide,
  sendParcel,
} = createOrderFixtures(backend);

const findOfferHolder = (orderId: string) => findOfferedDriverId(backend, orderId);

describe('driver selection', () => {
  it('offers the job to the nearest driver only', async () => {
    const [, nearestId] = await Promise.all([
      createDriver(900),
      createDriver(-700),
      createDriver(3000),
    ]);
    const { orderId } = await requestRide();
    expect(await readOffer(nearestId)).toMatchObject({
      orderId,
      pickupStraightLineMeters: 700,
      fee: 1.56,
      expiresAt: backend.clock.now() + 30 * SECOND_MS,
    });
    expect(await countDocuments('offers')).toBe(1);
  });

  it("prefers a nearer driver outside a step's bounding box to one in its corner", async () => {
    await createOnlineDriver(backend, offsetPosition(TEST_POSITION, 950, 950));
    const nearestId = await createDriver(1100);
    expect(await findOfferHolder((await requestRide()).orderId)).toBe(nearestId);
  });

  it.each([
    [5000, 1],
    [5001, 0],
  ])('makes a driver %i m away %i offers', async (distanceMeters, offerCount) => {
    await createDriver(distanceMeters);
    await requestRide();
    expect(await countDocuments('offers')).toBe(offerCount);
  });

  it.each([
    { online: false },
    { activeOrderId: 'another-order' },
    { vehicle: 'car' },
    { approvalStatus: 'suspended' },
  ] as const)('skips a driver with %j for a moto ride', async (overrides) => {
    await createDriver(100, overrides);
    const eligibleId = await createDriver(2000);
    expect(await findOfferHolder((await requestRide()).orderId)).toBe(eligibleId);
  });

  it('skips a driver whose position is over 90 s old', async () => {
    const cutoffTime = backend.clock.now() - 90 * SECOND_MS;
    await createDriver(100, { updatedAt: cutoffTime - 1 });
    const currentId = await createDriver(2000, { updatedAt: cutoffTime });
    expect(await findOfferHolder((await requestRide()).orderId)).toBe(currentId);
  });

  it('skips a driver who holds another offer', async () => {
    const [, secondId] = [await createDriver(100), await createDriver(200)];
    await requestRide();
    expect(await findOfferHolder((await requestRide()).orderId)).toBe(secondId);
  });

  it('offers a parcel to any vehicle', async () => {
    const driverId = await createDriver(100, { vehicle: 'tuk_tuk' });
    expect(await findOfferHolder((await sendParcel()).orderId)).toBe(driverId);
  });
});

describe('next driver', () => {
  it('passes a declined offer on', async () => {
    const [firstId, secondId] = [await createDriver(100), await createDriver(200)];
    const { orderId } = await requestRide();
    await backend.call(firstId, 'declineOffer', { orderId });
    expect(await findOfferHolder(orderId)).toBe(secondId);
  });

  it('passes an offer on after exactly 30 s', async () => {
    const [firstId, secondId] = [await createDriver(100), await createDriver(4000)];
    const { orderId } = await requestRide();
    await backend.advanceTime(OFFER_TIMEOUT_MS - 1);
    expect(await findOfferHolder(orderId)).toBe(firstId);
    await backend.advanceTime(1);
    expect(await findOfferHolder(orderId)).toBe(secondId);
  });

  it('passes an offer on when its driver goes offline', async () => {
    const [firstId, secondId] = [await createDriver(100), await createDriver(200)];
    const { orderId } = await requestRide();
    await backend.call(firstId, 'goOffline', {});
    expect(await findOfferHolder(orderId)).toBe(secondId);
  });

  it('does not ask a driver who declined again', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await backend.call(driverId, 'declineOffer', { orderId });
    await backend.runMinuteJobs();
    expect(await findOfferHolder(orderId)).toBeNull();
  });

  it('does not ask a driver who released again', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await backend.call(driverId, 'acceptOffer', { orderId });
    await performAction(backend, driverId, orderId, 'release');
    await backend.runMinuteJobs();
    expect(await findOfferHolder(orderId)).toBeNull();
  });

  it('asks drivers whose offers expired again in rotation when nobody else is available', async () => {
    const [firstId, secondId] = [await createDriver(100), await createDriver(200)];
    const { orderId } = await requestRide();
    const holderIds = [];
    for (let count = 0; count < 3; count++) {
      await advanceWithHeartbeat(OFFER_TIMEOUT_MS);
      holderIds.push(await findOfferHolder(orderId));
    }
    expect(holderIds).toEqual([secondId, firstId, secondId]);
  });

  it('leaves no offer after the search times out', async () => {
    await createDriver();
    await requestRide();
    await advanceWithHeartbeat(DRIVER_SEARCH_TIMEOUT_MS);
    expect([await countDocuments('offers'), await countDocuments('dispatchStates')]).toEqual([
      0, 0,
    ]);
  });
});

describe('acceptOffer', () => {
  it('assigns the driver and lets the customer track them', async () => {
    const driverId = await createDriver();
    const { orderId, customerId } = await requestRide();
    await backend.call(driverId, 'acceptOffer', { orderId });
    expect(await readOrder(backend, orderId)).toMatchObject({
      status: 'driver_assigned',
      driverId,
      driver: { name: 'Dara Sok', plate: '1AB-2345' },
    });
    expect(await readDriver(driverId)).toMatchObject({
      activeOrderId: orderId,
      trackerIds: [customerId],
    });
  });

  it('succeeds when repeated', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await backend.call(driverId, 'acceptOffer', { orderId });
    await expect(backend.call(driverId, 'acceptOffer', { orderId })).resolves.toEqual({});
  });

  it('refuses an expired offer whose task has not run', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    backend.clock.setTime(backend.clock.now() + OFFER_TIMEOUT_MS);
    await expect(backend.call(driverId, 'acceptOffer', { orderId })).rejects.toMatchObject({
      errorReason: 'offer_unavailable',
    });
  });
});
