import { HOUR_MS } from '@super-delivery/domain';
import { collection, getDocs } from 'firebase/firestore';

import {
  deleteDocument,
  readDocument,
  setDocument,
  setUpRules,
  updateDocument,
} from './rulesFixture';

const order = {
  customerId: 'customer',
  storeId: null,
  driverId: 'driver',
  receiverId: null,
  status: 'picked_up',
  total: 9,
};
const position = { lat: 11.55, lng: 104.92, heading: 90, updatedAt: 1 };
const driverState = {
  ...position,
  online: true,
  approvalStatus: 'pending',
  activeOrderId: 'delivery',
  trackerIds: ['customer'],
};
const nextPosition = { ...position, lat: 11.56, updatedAt: Date.now() };

const listAllowedCallers = setUpRules({
  'orders/delivery': { ...order, storeId: 'merchant' },
  'orders/parcel': { ...order, receiverId: 'receiver' },
  'deliveryCodes/parcel': {
    code: '1234',
    failedAttemptCount: 5,
    readerIds: ['customer', 'receiver'],
  },
  'dailyTotals/driver_0': { userId: 'driver', earnedCents: 100 },
  'driverStates/driver': driverState,
  'driverStates/otherDriver': {
    ...driverState,
    online: false,
    activeOrderId: null,
    trackerIds: [],
  },
  'offers/driver': { orderId: 'delivery', expiresAt: 1 },
});

it.each([
  ['orders/delivery', ['customer', 'merchant', 'driver']],
  ['orders/parcel', ['customer', 'receiver', 'driver']],
  ['deliveryCodes/parcel', ['customer', 'receiver']],
  ['dailyTotals/driver_0', ['driver']],
  ['offers/driver', ['driver']],
  ['driverStates/driver', ['customer', 'driver']],
  ['driverStates/otherDriver', ['otherDriver']],
])('lets %s be read only by %j', async (path, expectedCallers) => {
  expect(await listAllowedCallers(readDocument(path))).toEqual(expectedCallers);
});

it.each(['orders', 'driverStates', 'offers', 'deliveryCodes'])(
  'lets nobody list all of %s',
  async (name) => {
    expect(await listAllowedCallers((firestore) => getDocs(collection(firestore, name)))).toEqual(
      [],
    );
  },
);

it('lets only the driver write their position', async () => {
  expect(await listAllowedCallers(updateDocument('driverStates/driver', nextPosition))).toEqual([
    'driver',
  ]);
});

it('denies the position of an offline driver', async () => {
  expect(
    await listAllowedCallers(updateDocument('driverStates/otherDriver', nextPosition)),
  ).toEqual([]);
});

it('denies a position whose time is in the future', async () => {
  expect(
    await listAllowedCallers(
      updateDocument('driverStates/driver', { updatedAt: Date.now() + HOUR_MS }),
    ),
  ).toEqual([]);
});

it.each([
  ['orders/delivery', { status: 'delivered' }],
  ['orders/delivery', { total: 0 }],
  ['orders/delivery', { driverId: 'otherDriver' }],
  ['deliveryCodes/parcel', { failedAttemptCount: 0 }],
  ['dailyTotals/driver_0', { earnedCents: 999 }],
  ['offers/driver', { expiresAt: 2 }],
  ['driverStates/driver', { approvalStatus: 'approved' }],
  ['driverStates/driver', { activeOrderId: null }],
  ['driverStates/driver', { trackerIds: ['stranger'] }],
  ['driverStates/driver', { lat: 48.85 }],
  ['driverStates/otherDriver', { online: true }],
])('denies updating %s with %j', async (path, fields) => {
  expect(await listAllowedCallers(updateDocument(path, fields))).toEqual([]);
});

it('denies creating an order', async () => {
  expect(await listAllowedCallers(setDocument('orders/forged', order))).toEqual([]);
});

it('denies deleting an order', async () => {
  expect(await listAllowedCallers(deleteDocument('orders/delivery'))).toEqual([]);
});
