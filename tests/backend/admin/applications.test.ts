import { PAGE_SIZE } from '@super-delivery/backend/src/admin/paging';
import type { DriverState, OperationInput } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import { createDriverState, createUser } from '../../../dev/seed/accounts';
import { findOfferedDriverId } from '../../../dev/seed/orders';
import { createStore } from '../../../dev/seed/stores';
import { TEST_POSITION } from '../../../dev/testLogins';
import { ADMIN_ID, createAdmin, readAuditEntries } from '../../support/adminFixtures';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const fixtures = createOrderFixtures(backend);

beforeEach(() => createAdmin(backend));

async function createApplicant(overrides: Partial<DriverState> = {}) {
  const user = await createUser(backend, { role: 'driver', name: 'Kosal Phan' });
  await createDriverState(backend, user.id, { approvalStatus: 'pending', ...overrides });
  return user;
}

function review(id: string, overrides: Partial<OperationInput<'reviewApplication'>> = {}) {
  return backend.call(ADMIN_ID, 'reviewApplication', {
    subject: 'driver',
    id,
    status: 'approved',
    reason: null,
    ...overrides,
  });
}

function listApplications(overrides: Partial<OperationInput<'listApplications'>> = {}) {
  const input = { subject: 'driver', status: 'pending', ...overrides } as const;
  return backend.call(ADMIN_ID, 'listApplications', input);
}

async function listVisibleStoreIds() {
  const input = { near: TEST_POSITION, category: null, filter: 'all' } as const;
  return (await backend.call(ADMIN_ID, 'listStores', input)).items.map(({ id }) => id);
}

describe('listApplications', () => {
  it.each([
    ['pending', [1, 2]],
    ['approved', [2, 1]],
  ] as const)('orders %s drivers by createdAt as %j', async (status, expectedTimes) => {
    await createApplicant({ approvalStatus: status, createdAt: 2 });
    await createApplicant({ approvalStatus: status, createdAt: 1 });

    const { items } = await listApplications({ status });

    expect(items.map(({ createdAt }) => createdAt)).toEqual(expectedTimes);
  });

  it.each(['pending', 'suspended'] as const)('lists a %s store with its owner', async (status) => {
    const store = await createStore(backend, { approvalStatus: status });

    const { items } = await listApplications({ subject: 'store', status });

    expect(items).toMatchObject([{ name: store.name, applicant: { name: 'Bopha Lim' } }]);
  });

  it('pages applications with equal createdAt without a repeat or an omission', async () => {
    const applicants = await Promise.all(range(PAGE_SIZE + 2).map(() => createApplicant()));

    const firstPage = await listApplications();
    const secondPage = await listApplications({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      applicants.map(({ id }) => id).sort(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  it('finds an application of any status by phone', async () => {
    await createApplicant();
    const { id, phone } = await createApplicant({ approvalStatus: 'approved' });

    expect((await listApplications({ phone })).items).toMatchObject([{ id }]);
  });
});

describe('reviewApplication', () => {
  it('lets an approved driver go online', async () => {
    const { id } = await createApplicant();

    await review(id);
    await backend.call(id, 'goOnline', { position: TEST_POSITION });

    expect(await fixtures.readDriver(id)).toMatchObject({ online: true });
  });

  it('stores the reason of a rejection', async () => {
    const { id } = await createApplicant();

    await review(id, { status: 'rejected', reason: 'Plate does not match' });

    expect(await fixtures.readDriver(id)).toMatchObject({
      approvalStatus: 'rejected',
      approvalReason: 'Plate does not match',
    });
  });

  it.each([null, '  '])('refuses a rejection with reason %j', async (reason) => {
    const { id } = await createApplicant();

    await expect(review(id, { status: 'rejected', reason })).rejects.toMatchObject({
      errorReason: 'required',
    });
  });

  it('refuses to reject an application that is already approved', async () => {
    const { id } = await createApplicant({ approvalStatus: 'approved' });

    await expect(review(id, { status: 'rejected', reason: 'No' })).rejects.toMatchObject({
      errorReason: 'approval_status_changed',
    });
  });

  it('notifies the applicant once when the review is repeated', async () => {
    const { id } = await createApplicant();

    await review(id);
    await review(id);

    expect(await fixtures.listNotifications(id)).toEqual(['approved']);
  });

  it('records the administrator and the time', async () => {
    await review((await createApplicant()).id);

    expect(await readAuditEntries(backend)).toMatchObject([
      {
        action: 'driver_approved',
        adminName: 'Rithy Meas',
        subjectName: 'Kosal Phan',
        createdAt: backend.clock.now(),
      },
    ]);
  });

  it('passes the offer of a suspended driver to the next driver', async () => {
    const nearDriverId = await fixtures.createDriver(100);
    const farDriverId = await fixtures.createDriver(900);
    const { orderId } = await fixtures.requestRide();

    await review(nearDriverId, { status: 'suspended', reason: 'Unsafe driving' });

    expect(await findOfferedDriverId(backend, orderId)).toBe(farDriverId);
  });

  it('hides a suspended store from customers', async () => {
    const { id } = await createStore(backend);

    await review(id, { subject: 'store', status: 'suspended', reason: 'Hygiene' });

    expect(await listVisibleStoreIds()).toEqual([]);
  });

  it('shows a reinstated store to customers', async () => {
    const { id } = await createStore(backend, { approvalStatus: 'suspended' });

    await review(id, { subject: 'store' });

    expect(await listVisibleStoreIds()).toEqual([id]);
  });

  it('refuses to reinstate the store of a deleted account', async () => {
    const { id } = await createStore(backend);
    await backend.call(id, 'deleteAccount', {});

    await expect(review(id, { subject: 'store' })).rejects.toMatchObject({
      errorReason: 'not_found',
    });
  });
});
