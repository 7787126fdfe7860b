import { DAY_MS } from '@super-delivery/domain';

import {
  ACCOUNT_HOLDERS,
  deleteDocument,
  readDocument,
  setDocument,
  setUpRules,
  updateDocument,
} from './rulesFixture';

// `receiver` is the seller and `customer` is the buyer.
const ad = { ownerId: 'receiver', state: 'active', soldAt: null, createdAt: 1 };
const parties = { adId: 'active', buyerId: 'customer', sellerId: 'receiver' };
const message = { ...parties, senderId: 'customer', text: 'Hello' };
const THREAD_PATH = 'threads/active_customer';

const listAllowedCallers = setUpRules({
  'ads/active': ad,
  'ads/soldSixDaysAgo': { ...ad, state: 'sold', soldAt: Date.now() - 6 * DAY_MS },
  'ads/soldSevenDaysAgo': { ...ad, state: 'sold', soldAt: Date.now() - 7 * DAY_MS },
  'ads/removed': { ...ad, state: 'removed' },
  [THREAD_PATH]: {
    ...parties,
    participantIds: ['customer', 'receiver'],
    buyerReadAt: 0,
    sellerReadAt: 0,
    buyerUnreadCount: 1,
    sellerUnreadCount: 1,
  },
  'messages/m': message,
  'blocks/receiver_customer': { userId: 'receiver', blockedId: 'customer' },
});

it.each([
  ['ads/active', ACCOUNT_HOLDERS],
  ['ads/soldSixDaysAgo', ACCOUNT_HOLDERS],
  ['ads/soldSevenDaysAgo', ['receiver']],
  ['ads/removed', ['receiver']],
  [THREAD_PATH, ['customer', 'receiver']],
  ['threads/unstarted_customer', ['customer']],
  ['messages/m', ['customer', 'receiver']],
  ['blocks/receiver_customer', ['receiver']],
])('limits the readers of %s', async (path, expectedCallers) => {
  expect(await listAllowedCallers(readDocument(path))).toEqual(expectedCallers);
});

it.each([
  ['customer', { buyerReadAt: 5, buyerUnreadCount: 0 }],
  ['receiver', { sellerReadAt: 5, sellerUnreadCount: 0 }],
])('lets only %s write the read marker %j', async (expectedCaller, fields) => {
  expect(await listAllowedCallers(updateDocument(THREAD_PATH, fields))).toEqual([expectedCaller]);
});

it.each([
  ['ads/soldSevenDaysAgo', { soldAt: 9e12 }],
  ['ads/removed', { state: 'active' }],
  ['ads/active', { createdAt: 9e12 }],
  [THREAD_PATH, { participantIds: ['stranger'] }],
  [THREAD_PATH, { sellerUnreadCount: 50 }],
  ['messages/m', { senderId: 'receiver' }],
])('denies updating %s with %j', async (path, fields) => {
  expect(await listAllowedCallers(updateDocument(path, fields))).toEqual([]);
});

it.each([
  ['ads/forged', ad],
  ['messages/forged', message],
])('denies creating %s', async (path, fields) => {
  expect(await listAllowedCallers(setDocument(path, fields))).toEqual([]);
});

it("denies deleting another user's block", async () => {
  expect(await listAllowedCallers(deleteDocument('blocks/receiver_customer'))).toEqual([]);
});
