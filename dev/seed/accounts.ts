import { randomInt, randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  createDriverPosition,
  type Address,
  type Coordinates,
  type DriverState,
  type User,
} from '@super-delivery/domain';

import type { LocalBackend } from '../localBackend';
import { TEST_LOGINS, TEST_POSITION } from '../testLogins';

/** Creates an Auth user and a profile. The default is a customer with a random phone number. */
export async function createUser(
  backend: LocalBackend,
  overrides: Partial<User> = {},
): Promise<User> {
  const id = overrides.id ?? randomUUID();
  const user: User = {
    id,
    authId: id,
    role: 'customer',
    name: 'Sophea Chan',
    phone: `+85596${randomInt(2_000_000, 9_999_999)}`,
    language: 'en',
    isAdmin: false,
    isSuspended: false,
    createdAt: backend.clock.now(),
    deletionRequestedAt: null,
    ...overrides,
  };
  await backend.context.auth.createUser({ uid: id, phoneNumber: user.phone });
  await getCollection(backend.context, 'users').doc(id).set(user);
  return user;
}

export async function createAddress(
  backend: LocalBackend,
  userId: string,
  overrides: Partial<Address> = {},
): Promise<Address> {
  const address: Address = {
    id: `${userId}_0`,
    userId,
    label: 'Home',
    ...TEST_POSITION,
    text: 'Street 302, BKK 1',
    note: 'Blue gate beside the pharmacy',
    isApproximate: false,
    ...overrides,
  };
  await getCollection(backend.context, 'addresses').doc(address.id).set(address);
  return address;
}

/** Creates the state of an existing driver. The default is an approved, offline moto driver. */
export async function createDriverState(
  backend: LocalBackend,
  driverId: string,
  overrides: Partial<DriverState> = {},
  position: Coordinates = TEST_POSITION,
): Promise<DriverState> {
  const now = backend.clock.now();
  const state: DriverState = {
    id: driverId,
    driverId,
    vehicle: 'moto',
    plate: '1AB-2345',
    approvalStatus: 'approved',
    approvalReason: null,
    online: false,
    ...createDriverPosition(position, 0, now),
    activeOrderId: null,
    trackerIds: [],
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: now,
    ...overrides,
  };
  await getCollection(backend.context, 'driverStates').doc(driverId).set(state);
  return state;
}

export async function seedAccounts(backend: LocalBackend): Promise<void> {
  for (const { id, name, phone, role, isAdmin } of Object.values(TEST_LOGINS)) {
    await createUser(backend, { id, name, phone, role, isAdmin });
  }
  const { customer, seller, driver } = TEST_LOGINS;
  await createAddress(backend, customer.id);
  await createAddress(backend, customer.id, {
    id: `${customer.id}_1`,
    label: 'Work',
    lat: 11.5731,
    lng: 104.9188,
    text: 'Vattanac Capital, Monivong Boulevard',
    note: 'Level 12 reception',
  });
  await createAddress(backend, seller.id, {
    lat: 11.5405,
    lng: 104.9152,
    text: 'Street 450, Toul Tom Poung',
    note: '',
  });
  await createDriverState(backend, driver.id);
  await getCollection(backend.context, 'settings')
    .doc('app')
    .set({ id: 'app', khrRate: 4000, supportPhone: '+85512000000' });
}
