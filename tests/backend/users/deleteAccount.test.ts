import { NO_AD_FILTERS, type User } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import { createAd } from '../../../dev/seed/ads';
import { advanceOrder } from '../../../dev/seed/orders';
import { createStore } from '../../../dev/seed/stores';
import { TEST_POSITION } from '../../../dev/testLogins';
import { ADMIN_ID, createAdmin, readUser } from '../../support/adminFixtures';
import { dumpDatabase } from '../../support/databaseDump';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const fixtures = createOrderFixtures(backend);

afterEach(() => jest.restoreAllMocks());

const deleteAccount = (userId: string) => backend.call(userId, 'deleteAccount', {});

/** Signs in with `phone` and creates a customer profile. */
async function signUp(phone: string): Promise<User> {
  await backend.call(null, 'requestSignInCode', { phone, language: 'en' });
  const code = backend.smsSender.messages.at(-1)?.text.slice(0, 6) ?? '';
  await backend.call(null, 'verifySignInCode', { phone, code });
  const { uid } = await backend.context.auth.getUserByPhoneNumber(phone);
  await backend.call(uid, 'createProfile', { name: 'New Name', role: 'customer', language: 'en' });
  return readUser(backend, uid);
}

describe('before the erasure runs', () => {
  it.each(['customerId', 'storeId'] as const)(
    'refuses the %s of an active order',
    async (party) => {
      const delivery = await fixtures.placeDelivery();

      await expect(deleteAccount(delivery[party])).rejects.toMatchObject({
        errorReason: 'deletion_blocked_by_order',
      });
    },
  );

  it('refuses the driver of an active order', async () => {
    const driverId = await fixtures.createDriver();
    await advanceOrder(backend, (await fixtures.requestRide()).orderId, 'driver_assigned');

    await expect(deleteAccount(driverId)).rejects.toMatchObject({
      errorReason: 'deletion_blocked_by_order',
    });
  });

  it('sets deletionRequestedAt', async () => {
    const { id } = await createUser(backend);

    await deleteAccount(id);

    expect((await readUser(backend, id)).deletionRequestedAt).toBe(backend.clock.now());
  });

  it('removes the ads from browse', async () => {
    const [owner, visitor] = [await createUser(backend), await createUser(backend)];
    await createAd(backend, owner.id);

    await deleteAccount(owner.id);

    expect((await backend.call(visitor.id, 'browseAds', NO_AD_FILTERS)).items).toEqual([]);
  });

  it('hides the store', async () => {
    const [store, visitor] = [await createStore(backend), await createUser(backend)];

    await deleteAccount(store.id);

    const input = { near: TEST_POSITION, category: null, filter: 'all' } as const;
    expect((await backend.call(visitor.id, 'listStores', input)).items).toEqual([]);
  });

  it('takes the driver offline', async () => {
    const driverId = await fixtures.createDriver();

    await deleteAccount(driverId);

    expect((await fixtures.readDriver(driverId)).online).toBe(false);
  });

  it('starts a new account for the same phone number', async () => {
    const user = await createUser(backend, { role: 'driver', isAdmin: true });
    await deleteAccount(user.id);

    const newUser = await signUp(user.phone);

    expect(newUser.id).not.toBe(user.id);
    expect(newUser).toMatchObject({ role: 'customer', isAdmin: false, isSuspended: false });
  });
});

describe('a suspended account', () => {
  it('passes its suspension to a new account with the same number', async () => {
    const { id, phone } = await createUser(backend, { isSuspended: true });
    await deleteAccount(id);
    await backend.advanceTime(0);

    expect((await signUp(phone)).isSuspended).toBe(true);
  });

  it('leaves no phone hash after the new account is reinstated', async () => {
    await createAdmin(backend);
    const { id, phone } = await createUser(backend, { isSuspended: true });
    await deleteAccount(id);

    await backend.call(ADMIN_ID, 'reinstateUser', { userId: (await signUp(phone)).id });

    expect(await fixtures.countDocuments('suspendedPhones')).toBe(0);
  });
});

describe('eraseAccount', () => {
  it('leaves a tombstone that an old ID token cannot replace with a profile', async () => {
    const { id } = await createUser(backend);
    await deleteAccount(id);
    await backend.advanceTime(0);

    await expect(
      backend.call(id, 'createProfile', { name: 'Maly', role: 'customer', language: 'en' }),
    ).rejects.toMatchObject({ errorReason: 'unauthenticated' });
  });

  it('changes nothing when the task is repeated', async () => {
    await deleteAccount((await createStore(backend)).id);
    const tasks = [...backend.scheduledTasks];
    await backend.advanceTime(0);
    const expectedDump = await dumpDatabase(backend);

    backend.scheduledTasks.push(...tasks);
    await backend.advanceTime(0);

    expect(await dumpDatabase(backend)).toEqual(expectedDump);
  });

  it('leaves a new account with the same number intact', async () => {
    const { id, phone } = await createUser(backend);
    await deleteAccount(id);
    const newUser = await signUp(phone);

    await backend.advanceTime(0);

    expect((await backend.context.auth.getUserByPhoneNumber(phone)).uid).toBe(newUser.id);
  });

  it('runs in the daily job when the task is lost', async () => {
    const { id } = await createUser(backend);
    await deleteAccount(id);
    backend.scheduledTasks.length = 0;

    await backend.runDailyJobs();

    expect(await readUser(backend, id)).toMatchObject({ name: '', phone: '' });
  });

  it('deletes the Auth user when the operation failed to', async () => {
    const { id } = await createUser(backend);
    jest.spyOn(backend.context.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
    await deleteAccount(id);

    await backend.advanceTime(0);

    expect((await backend.context.auth.listUsers()).users).toEqual([]);
  });

  it('is deferred while an order that raced the deletion is active', async () => {
    const user = await createUser(backend);
    const { orderId } = await fixtures.requestRide();
    await deleteAccount(user.id);
    await backend.context.firestore.doc(`orders/${orderId}`).update({ customerId: user.id });

    await backend.advanceTime(0);

    expect((await readUser(backend, user.id)).name).toBe(user.name);
  });
});
