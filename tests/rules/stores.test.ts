import {
  ACCOUNT_HOLDERS,
  deleteDocument,
  readDocument,
  setDocument,
  setUpRules,
  updateDocument,
} from './rulesFixture';

const listAllowedCallers = setUpRules({
  'stores/merchant': {
    ownerId: 'merchant',
    approvalStatus: 'approved',
    isOpen: false,
    ratingAvg: 3,
  },
  'stores/otherMerchant': { ownerId: 'otherMerchant', approvalStatus: 'pending', isOpen: false },
  'storeContacts/merchant': { phone: '+85523123456' },
  'sections/approved': { storeId: 'merchant', name: 'Noodles' },
  'sections/pending': { storeId: 'otherMerchant', name: 'Roses' },
  'products/approved': { storeId: 'merchant', available: true, priceUsd: 3 },
  'products/pending': { storeId: 'otherMerchant', available: true, priceUsd: 3 },
});

it.each(['stores/merchant', 'sections/approved', 'products/approved'])(
  'lets every account read %s of an approved store',
  async (path) => {
    expect(await listAllowedCallers(readDocument(path))).toEqual(ACCOUNT_HOLDERS);
  },
);

it.each(['stores/otherMerchant', 'sections/pending', 'products/pending'])(
  'lets only the owner read %s of a pending store',
  async (path) => {
    expect(await listAllowedCallers(readDocument(path))).toEqual(['otherMerchant']);
  },
);

it("lets only the owner read a store's phone number", async () => {
  expect(await listAllowedCallers(readDocument('storeContacts/merchant'))).toEqual(['merchant']);
});

it.each([
  ['stores/merchant', { isOpen: true }],
  ['products/approved', { available: false }],
])('lets only the owner update %s with %j', async (path, fields) => {
  expect(await listAllowedCallers(updateDocument(path, fields))).toEqual(['merchant']);
});

it.each([
  ['stores/otherMerchant', { approvalStatus: 'approved' }],
  ['stores/merchant', { ratingAvg: 5 }],
  ['stores/merchant', { ownerId: 'otherMerchant' }],
  ['stores/merchant', { isOpen: 'yes' }],
  ['products/approved', { priceUsd: 0 }],
  ['products/approved', { storeId: 'otherMerchant' }],
  ['sections/approved', { storeId: 'otherMerchant' }],
  ['storeContacts/merchant', { phone: '1' }],
])('denies updating %s with %j', async (path, fields) => {
  expect(await listAllowedCallers(updateDocument(path, fields))).toEqual([]);
});

it('denies creating a store', async () => {
  expect(
    await listAllowedCallers(setDocument('stores/customer', { ownerId: 'customer', isOpen: true })),
  ).toEqual([]);
});

it.each(['stores/merchant', 'sections/approved', 'products/approved'])(
  'denies deleting %s',
  async (path) => {
    expect(await listAllowedCallers(deleteDocument(path))).toEqual([]);
  },
);
