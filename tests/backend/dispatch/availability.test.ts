import { OFFLINE_POSITION_AGE_MS } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import { advanceOrder } from '../../../dev/seed/orders';
import { TEST_POSITION } from '../../../dev/testLogins';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { createDriver, readDriver, readOffer, requestRide } = createOrderFixtures(backend);

describe('saveDriverProfile', () => {
  it('creates a pending application with the normalized plate', async () => {
    const { id } = await createUser(backend, { role: 'driver' });
    await backend.call(id, 'saveDriverProfile', { vehicle: 'car', plate: '2ab 1234' });
    expect(await readDriver(id)).toMatchObject({
      approvalStatus: 'pending',
      online: false,
      plate: '2AB-1234',
    });
  });

  it.each([
    ['approved', 'moto', 'approved'],
    ['approved', 'car', 'pending'],
    ['rejected', 'moto', 'pending'],
  ] as const)(
    'moves a moto driver who is %s and saves %s to %s',
    async (approvalStatus, vehicle, expectedStatus) => {
      const driverId = await createDriver(100, { approvalStatus });
      await backend.call(driverId, 'saveDriverProfile', { vehicle, plate: '1AB-2345' });
      expect((await readDriver(driverId)).approvalStatus).toBe(expectedStatus);
    },
  );

  it('withdraws the offer of a driver who changes vehicle', async () => {
    const driverId = await createDriver();
    await requestRide();
    await backend.call(driverId, 'saveDriverProfile', { vehicle: 'car', plate: '2AB-1234' });
    expect(await readOffer(driverId)).toBeUndefined();
  });

  it('does not lift a suspension', async () => {
    const driverId = await createDriver(100, { approvalStatus: 'suspended', online: false });
    await expect(
      backend.call(driverId, 'saveDriverProfile', { vehicle: 'car', plate: '2AB-1234' }),
    ).rejects.toMatchObject({ errorReason: 'driver_suspended' });
  });
});

it('refuses goOnline before approval', async () => {
  const driverId = await createDriver(100, { approvalStatus: 'pending', online: false });
  await expect(
    backend.call(driverId, 'goOnline', { position: TEST_POSITION }),
  ).rejects.toMatchObject({ errorReason: 'driver_not_approved' });
});

it('refuses goOffline during a job', async () => {
  const driverId = await createDriver();
  await advanceOrder(backend, (await requestRide()).orderId, 'driver_assigned');
  await expect(backend.call(driverId, 'goOffline', {})).rejects.toMatchObject({
    errorReason: 'driver_has_active_job',
  });
});

it('takes only idle drivers with a 30-minute-old position offline', async () => {
  const updatedAt = backend.clock.now() - OFFLINE_POSITION_AGE_MS - 1;
  const driverIds = await Promise.all([
    createDriver(100, { updatedAt }),
    createDriver(100, { updatedAt, activeOrderId: 'an-order' }),
    createDriver(100, { updatedAt: updatedAt + 1 }),
  ]);
  await backend.runMinuteJobs();
  const drivers = await Promise.all(driverIds.map(readDriver));
  expect(drivers.map(({ online }) => online)).toEqual([false, true, true]);
});

it('estimates the pickup time of the nearest driver of each vehicle', async () => {
  await Promise.all([
    createDriver(500),
    createDriver(3000),
    createDriver(4000, { vehicle: 'car' }),
  ]);
  const { id } = await createUser(backend);
  expect(await backend.call(id, 'getPickupEtas', { pickup: TEST_POSITION })).toEqual({
    moto: 2,
    tuk_tuk: null,
    car: 16,
  });
});
