import { readDocument, setDocument, setUpRules } from './rulesFixture';

const COLLECTION_NAMES = [
  'adListings',
  'auditEntries',
  'dispatchStates',
  'orderContacts',
  'pendingErasures',
  'photos',
  'photoVariants',
  'productNameDigests',
  'productNameShards',
  'quotas',
  'reports',
  'signInCodes',
  'storeDirectories',
  'suspendedPhones',
];
const ownedFields = { userId: 'customer', ownerId: 'customer' };

const listAllowedCallers = setUpRules(
  Object.fromEntries(COLLECTION_NAMES.map((name) => [`${name}/customer`, ownedFields])),
);

it.each(COLLECTION_NAMES)('lets no client read %s', async (name) => {
  expect(await listAllowedCallers(readDocument(`${name}/customer`))).toEqual([]);
});

it.each(COLLECTION_NAMES)('lets no client write %s', async (name) => {
  expect(await listAllowedCallers(setDocument(`${name}/customer`, ownedFields))).toEqual([]);
});
