import { collection, getDocs, query, where } from 'firebase/firestore';

import {
  ALL_CALLERS,
  deleteDocument,
  readDocument,
  setDocument,
  setUpRules,
  updateDocument,
} from './rulesFixture';

const address = {
  userId: 'customer',
  label: 'Home',
  lat: 11.55,
  lng: 104.92,
  text: 'Street 302',
  note: '',
  isApproximate: false,
};
const favourite = { userId: 'customer', storeId: 'merchant', createdAt: 1 };

const listAllowedCallers = setUpRules({
  'addresses/customer_0': address,
  'addresses/deleted_0': { ...address, userId: 'deleted' },
  'stores/merchant': { ownerId: 'merchant' },
  'stores/otherMerchant': { ownerId: 'otherMerchant' },
  'favourites/customer_merchant': favourite,
  'notifications/n': { userId: 'customer', isRead: false },
  'settings/app': { khrRate: 4000 },
});

describe('users', () => {
  it('lets only the owner read a profile', async () => {
    expect(await listAllowedCallers(readDocument('users/customer'))).toEqual(['customer']);
  });

  it('lets nobody list profiles', async () => {
    expect(
      await listAllowedCallers((firestore) => getDocs(collection(firestore, 'users'))),
    ).toEqual([]);
  });

  it('lets only the owner write name and language', async () => {
    expect(
      await listAllowedCallers(updateDocument('users/customer', { name: 'សុភា', language: 'km' })),
    ).toEqual(['customer']);
  });

  it('counts the name limit in code points', async () => {
    expect(
      await listAllowedCallers(updateDocument('users/customer', { name: '🍜'.repeat(80) })),
    ).toEqual(['customer']);
  });

  it.each([
    { role: 'driver' },
    { isAdmin: true },
    { phone: '+85512345678' },
    { authId: 'stranger' },
    { deletionRequestedAt: 5 },
    { hasPremium: true },
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { language: 'fr' },
  ])('denies the update %j', async (fields) => {
    expect(await listAllowedCallers(updateDocument('users/customer', fields))).toEqual([]);
  });

  it('denies lifting a suspension', async () => {
    expect(
      await listAllowedCallers(updateDocument('users/suspended', { isSuspended: false })),
    ).toEqual([]);
  });

  it('denies deleting a profile', async () => {
    expect(await listAllowedCallers(deleteDocument('users/customer'))).toEqual([]);
  });

  it.each(['users/deleted', 'addresses/deleted_0'])(
    'denies a deleted account its own %s',
    async (path) => {
      expect(await listAllowedCallers(readDocument(path))).toEqual([]);
    },
  );
});

describe('addresses', () => {
  it("lets only the owner list a user's addresses", async () => {
    expect(
      await listAllowedCallers((firestore) =>
        getDocs(query(collection(firestore, 'addresses'), where('userId', '==', 'customer'))),
      ),
    ).toEqual(['customer']);
  });

  it('lets only the owner write the tenth address', async () => {
    expect(await listAllowedCallers(setDocument('addresses/customer_9', address))).toEqual([
      'customer',
    ]);
  });

  it('lets only the owner delete an address', async () => {
    expect(await listAllowedCallers(deleteDocument('addresses/customer_0'))).toEqual(['customer']);
  });

  it('denies an eleventh address', async () => {
    expect(await listAllowedCallers(setDocument('addresses/customer_10', address))).toEqual([]);
  });

  it.each(['suspended', 'deleted'])('denies an address of a %s account', async (userId) => {
    expect(
      await listAllowedCallers(setDocument(`addresses/${userId}_1`, { ...address, userId })),
    ).toEqual([]);
  });

  it.each([
    { userId: 'stranger' },
    { lat: 48.85 },
    { note: 'x'.repeat(301) },
    { label: '' },
    { extra: 1 },
  ])('denies invalid address fields, case %#', async (fields) => {
    expect(
      await listAllowedCallers(setDocument('addresses/customer_1', { ...address, ...fields })),
    ).toEqual([]);
  });
});

describe('favourites', () => {
  it.each([
    ['read', readDocument('favourites/customer_merchant')],
    [
      'create',
      setDocument('favourites/customer_otherMerchant', { ...favourite, storeId: 'otherMerchant' }),
    ],
    ['delete', deleteDocument('favourites/customer_merchant')],
  ])('lets only the owner %s a favourite', async (_verb, request) => {
    expect(await listAllowedCallers(request)).toEqual(['customer']);
  });

  it('denies a duplicate under another ID', async () => {
    expect(await listAllowedCallers(setDocument('favourites/customer_copy', favourite))).toEqual(
      [],
    );
  });

  it('denies a store that does not exist', async () => {
    expect(
      await listAllowedCallers(
        setDocument('favourites/customer_none', { ...favourite, storeId: 'none' }),
      ),
    ).toEqual([]);
  });
});

describe('notifications', () => {
  it.each([
    ['read', readDocument('notifications/n')],
    ['mark read', updateDocument('notifications/n', { isRead: true })],
  ])('lets only the owner %s', async (_verb, request) => {
    expect(await listAllowedCallers(request)).toEqual(['customer']);
  });

  it('denies creating a notification', async () => {
    expect(
      await listAllowedCallers(
        setDocument('notifications/forged', { userId: 'customer', isRead: true }),
      ),
    ).toEqual([]);
  });
});

describe('settings', () => {
  it('lets everyone read the settings', async () => {
    expect(await listAllowedCallers(readDocument('settings/app'))).toEqual(ALL_CALLERS);
  });

  it('lets nobody write the settings', async () => {
    expect(await listAllowedCallers(updateDocument('settings/app', { khrRate: 1 }))).toEqual([]);
  });
});
