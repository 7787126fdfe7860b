import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { HOUR_MS, type Report } from '@super-delivery/domain';

import type { LocalBackend } from '../localBackend';
import { TEST_LOGINS } from '../testLogins';
import { createDriverState, createUser } from './accounts';
import { createAd } from './ads';
import { createSeedPhoto } from './photos';
import { createStore } from './stores';

// The simulator approves no application whose ID starts with `applicant-`.
const DRIVER_APPLICANTS = [
  { id: 'applicant-driver-1', name: 'Kosal Phan', vehicle: 'tuk_tuk', plate: '1KD-7731' },
  { id: 'applicant-driver-2', name: 'ហេង សុវណ្ណ', vehicle: 'moto', plate: '1HS-4092' },
  { id: 'applicant-driver-3', name: 'Sreymom Touch', vehicle: 'car', plate: '2BT-1568' },
] as const;

const STORE_APPLICANTS = [
  {
    id: 'applicant-store-1',
    ownerName: 'Chenda Ouk',
    store: { name: 'Num Pang Corner', category: 'food', addressText: 'Street 240, Daun Penh' },
    photo: { emoji: '🥖', tint: '#FFE9E2' },
  },
  {
    id: 'applicant-store-2',
    ownerName: 'Malis Srey',
    store: { name: 'ផ្កាម្លិះ Florist', category: 'flowers', addressText: 'Street 315, Toul Kork' },
    photo: { emoji: '🌷', tint: '#FCE8F0' },
  },
] as const;

async function seedApplications(backend: LocalBackend): Promise<void> {
  const getCreatedAt = (index: number) => backend.clock.now() - (30 - index * 9) * HOUR_MS;
  for (const [index, { id, name, ...state }] of DRIVER_APPLICANTS.entries()) {
    await createUser(backend, { id, name, role: 'driver' });
    const createdAt = getCreatedAt(index);
    await createDriverState(backend, id, { ...state, createdAt, approvalStatus: 'pending' });
  }
  for (const [index, { id, ownerName, store, photo }] of STORE_APPLICANTS.entries()) {
    await createUser(backend, { id, name: ownerName, role: 'merchant' });
    await createStore(backend, {
      ...store,
      id,
      photoUrl: await createSeedPhoto(backend, id, photo),
      isOpen: false,
      approvalStatus: 'pending',
      createdAt: getCreatedAt(index),
    });
  }
}

async function seedReports(backend: LocalBackend): Promise<void> {
  const reporterId = TEST_LOGINS.customer.id;
  const createReport = (report: Pick<Report, 'targetType' | 'targetId' | 'reason'>) =>
    backend.call(reporterId, 'createReport', { ...report, requestId: randomUUID() });

  const owner = await createUser(backend, { id: 'reported-seller', name: 'Visal Nhem' });
  const ad = await createAd(backend, owner.id, {
    title: 'New smartphone, sealed in box',
    description: 'Half the shop price. Send a $50 deposit today and I will post it tomorrow.',
    price: 250,
    photos: [await createSeedPhoto(backend, owner.id, { emoji: '📱', tint: '#E6EFFC' })],
    createdAt: backend.clock.now() - 72 * HOUR_MS,
  });
  await createReport({
    targetType: 'ad',
    targetId: ad.id,
    reason: 'The seller asks for a deposit first and will not meet in person.',
  });

  const orders = await getCollection(backend.context, 'orders')
    .where('customerId', '==', reporterId)
    .get();
  const delivery = orders.docs
    .map((snapshot) => snapshot.data())
    .find(({ type, status }) => type === 'delivery' && status === 'delivered');
  if (delivery) {
    await createReport({
      targetType: 'order',
      targetId: delivery.id,
      reason: 'One item was missing from the bag, but I paid the full total.',
    });
  }
}

export async function seedAdministration(backend: LocalBackend): Promise<void> {
  await seedApplications(backend);
  await seedReports(backend);
}
