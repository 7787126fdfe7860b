import { getCollection } from '@super-delivery/backend/src/core/collections';
import { ROLES } from '@super-delivery/domain';
import { pick, uniq } from 'es-toolkit';

import { createErasureScenario } from './erasureScenario';
import { createLocalBackend } from '../../../dev/localBackend';
import { dumpDatabase, restoreDatabase, type DatabaseDump } from '../../support/databaseDump';
import { getWorkerProjectId } from '../../support/testBackend';

const SCENARIO_TIMEOUT_MS = 180_000;
/** Collections that may still hold the user's ID, which identifies nobody after the erasure. */
const RETAINED_COLLECTIONS = ['users', 'orders', 'dailyTotals', 'reports', 'auditEntries'];

const backend = createLocalBackend(getWorkerProjectId());
let scenario: Awaited<ReturnType<typeof createErasureScenario>>;
let dumpBefore: DatabaseDump;

beforeAll(async () => {
  await backend.reset();
  scenario = await createErasureScenario(backend);
  dumpBefore = await dumpDatabase(backend);
}, SCENARIO_TIMEOUT_MS);
afterAll(() => backend.context.firestore.terminate());

/** Returns the path of each document and Auth user whose ID or content contains `value`. */
function findPaths({ documents, authUsers }: DatabaseDump, value: string): string[] {
  return [...documents, ...authUsers.map((user) => ({ path: `auth/${user.uid}`, fields: user }))]
    .filter((entry) => JSON.stringify(entry).toLowerCase().includes(value.toLowerCase()))
    .map(({ path }) => path);
}

async function readOrderTotals() {
  const { docs } = await getCollection(backend.context, 'orders').get();
  return docs.map((order) => pick(order.data(), ['id', 'status', 'subtotal', 'fee', 'total']));
}

describe.each(ROLES)('erasing a %s who used every feature', (role) => {
  let totalsBefore: Awaited<ReturnType<typeof readOrderTotals>>;
  let dumpAfter: DatabaseDump;

  beforeAll(async () => {
    await restoreDatabase(backend, dumpBefore);
    totalsBefore = await readOrderTotals();
    await backend.call(scenario[role].userId, 'deleteAccount', {});
    await backend.advanceTime(0);
    dumpAfter = await dumpDatabase(backend);
  }, SCENARIO_TIMEOUT_MS);

  it('leaves no name, phone, plate, address, position, text or photo', () => {
    const { personalValues } = scenario[role];

    expect(personalValues.flatMap((value) => findPaths(dumpAfter, value))).toEqual([]);
  });

  it('leaves the user ID only in the retained collections', () => {
    const paths = findPaths(dumpAfter, scenario[role].userId);
    const collectionNames = uniq(paths.map((path) => path.split('/')[0]));

    expect(RETAINED_COLLECTIONS).toEqual(expect.arrayContaining(collectionNames));
  });

  it('keeps every order total', async () => {
    expect(await readOrderTotals()).toEqual(totalsBefore);
  });

  it("keeps the other roles' profiles", () => {
    const otherPaths = ROLES.filter((other) => other !== role).map(
      (other) => `users/${scenario[other].userId}`,
    );
    const selectProfiles = ({ documents }: DatabaseDump) =>
      documents.filter(({ path }) => otherPaths.includes(path));

    expect(selectProfiles(dumpAfter)).toEqual(selectProfiles(dumpBefore));
  });
});

it.each(ROLES)('detects each personal value of the %s before the erasure', (role) => {
  const { personalValues } = scenario[role];

  expect(personalValues.filter((value) => findPaths(dumpBefore, value).length === 0)).toEqual([]);
});
