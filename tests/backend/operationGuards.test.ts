import { executeOperation, operationsByName } from '@super-delivery/backend/src/router';
import {
  MAX_PHOTO_MEGABYTES,
  operationContracts,
  OperationError,
  ROLES,
  type ErrorReason,
  type OperationName,
} from '@super-delivery/domain';
import { mapValues } from 'es-toolkit';

import { createGuardData, createJpeg, type CallerName, type GuardData } from './guards/guardData';
import {
  createEdgeCaseInputs,
  createMalformedInputs,
  createOversizedInputs,
} from './guards/inputVariants';
import { operationSamples } from './guards/operationSamples';
import { DEFAULT_CALLERS, REQUEST_ID, type SampleAccess } from './guards/sample';
import { LOOPBACK_HOST } from '../../dev/emulatorAddresses';
import { createLocalBackend } from '../../dev/localBackend';
import { countUsage } from '../support/countUsage';
import { dumpDatabase, restoreDatabase, type DatabaseDump } from '../support/databaseDump';
import { getWorkerProjectId } from '../support/testBackend';

const SETUP_TIMEOUT_MS = 180_000;

type Refusals = Partial<Record<CallerName, ErrorReason>>;

const WITHOUT_TOKEN: Refusals = { signedOut: 'unauthenticated', deleted: 'unauthenticated' };
const WITHOUT_ACCOUNT: Refusals = { ...WITHOUT_TOKEN, noProfile: 'profile_required' };
const WITHOUT_ACCESS: Refusals = { ...WITHOUT_ACCOUNT, suspended: 'account_suspended' };
const DENIED = 'permission_denied';

/** The `admin` caller's role is customer. */
const EXPECTED_REFUSALS: Record<SampleAccess, Refusals> = {
  public: {},
  token: WITHOUT_TOKEN,
  any_account: WITHOUT_ACCOUNT,
  user: WITHOUT_ACCESS,
  customer: { ...WITHOUT_ACCESS, driver: DENIED, merchant: DENIED },
  driver: { ...WITHOUT_ACCESS, customer: DENIED, merchant: DENIED, admin: DENIED },
  merchant: { ...WITHOUT_ACCESS, customer: DENIED, driver: DENIED, admin: DENIED },
  admin: { ...WITHOUT_ACCESS, customer: DENIED, driver: DENIED, merchant: DENIED },
};

const OWNERSHIP_REASONS = [DENIED, 'not_found', 'photo_missing', 'offer_unavailable'];

const backend = createLocalBackend(getWorkerProjectId());
const operationNames = Object.keys(operationContracts) as OperationName[];
let data: GuardData;
let initialDump: DatabaseDump;

beforeAll(async () => {
  await backend.reset();
  data = await createGuardData(backend);
  initialDump = await dumpDatabase(backend);
}, SETUP_TIMEOUT_MS);
afterAll(() => backend.context.firestore.terminate());

/**
 * Returns `ok` or the `errorReason`, and the number of writes, SMS messages and tasks. It restores
 * the initial data after any of them, and rethrows an error that would reach a client as `internal`.
 */
async function tryOperation(uid: string | null, name: OperationName, input: unknown) {
  const countEffects = () => backend.smsSender.messages.length + backend.scheduledTasks.length;
  const initialEffectCount = countEffects();
  const { result: outcome, writeCount } = await countUsage(() =>
    executeOperation(backend.context, { name, input }, { uid, ipAddress: LOOPBACK_HOST }).then(
      () => 'ok',
      (error: unknown) => {
        if (error instanceof OperationError) return error.errorReason;
        throw new Error(`${name} failed on ${JSON.stringify(input)?.slice(0, 500)}`, {
          cause: error,
        });
      },
    ),
  );
  const effectCount = writeCount + countEffects() - initialEffectCount;
  if (effectCount > 0) await restoreDatabase(backend, initialDump);
  return { outcome, effectCount };
}

it('has a handler for every contract', () => {
  expect([...operationsByName.keys()].sort()).toEqual([...operationNames].sort());
});

describe.each(operationNames)('%s', (name) => {
  const { access, getOwnerId, buildInput } = operationSamples[name];
  const getAllowedUid = () => getOwnerId?.(data) ?? data.callers[DEFAULT_CALLERS[access]];

  it('accepts its sample input', async () => {
    expect((await tryOperation(getAllowedUid(), name, buildInput(data))).outcome).toBe('ok');
  });

  if (access !== 'public') {
    it('refuses each caller without access, with no write', async () => {
      const results: Record<string, unknown> = {};
      for (const caller of Object.keys(EXPECTED_REFUSALS[access]) as CallerName[]) {
        results[caller] = await tryOperation(data.callers[caller], name, buildInput(data));
      }

      expect(results).toEqual(
        mapValues(EXPECTED_REFUSALS[access], (outcome) => ({ outcome, effectCount: 0 })),
      );
    });
  }

  if (getOwnerId) {
    const callers = [...ROLES, 'admin' as const].filter(
      (caller) => !(caller in EXPECTED_REFUSALS[access]),
    );
    it.each(callers)("refuses another user's input from the %s, with no write", async (caller) => {
      const result = await tryOperation(data.callers[caller], name, buildInput(data));

      expect(OWNERSHIP_REASONS).toContain(result.outcome);
      expect(result.effectCount).toBe(0);
    });
  }

  it.each([
    ['malformed', createMalformedInputs],
    ['oversized', createOversizedInputs],
  ])('refuses %s input, with no write', async (_kind, createVariants) => {
    const unguardedVariants: string[] = [];
    for (const { description, input } of createVariants(buildInput(data))) {
      const { outcome, effectCount } = await tryOperation(getAllowedUid(), name, input);
      if (outcome === 'ok' || effectCount > 0) unguardedVariants.push(description);
    }

    expect(unguardedVariants).toEqual([]);
  });

  it('accepts edge-case input or refuses it with no write', async () => {
    const writingRefusals: string[] = [];
    for (const { description, input } of createEdgeCaseInputs(buildInput(data))) {
      const { outcome, effectCount } = await tryOperation(getAllowedUid(), name, input);
      if (outcome !== 'ok' && effectCount > 0) writingRefusals.push(description);
    }

    expect(writingRefusals).toEqual([]);
  });
});

it.each<[string, ErrorReason, () => Promise<Buffer> | Buffer]>([
  ['a truncated JPEG', 'photo_invalid', async () => (await createJpeg(900, 600)).subarray(0, 1500)],
  ['a non-image', 'photo_invalid', () => Buffer.from('%PDF-1.7')],
  ['an image past the pixel limit', 'photo_too_many_pixels', () => createJpeg(6000, 4200)],
  [
    'a file past the size limit',
    'photo_too_large',
    () => Buffer.alloc((MAX_PHOTO_MEGABYTES + 1) * 1024 * 1024),
  ],
])('refuses the upload of %s as %s, with no write', async (_file, outcome, createFile) => {
  const input = { requestId: REQUEST_ID, base64: (await createFile()).toString('base64') };

  expect(await tryOperation(data.callers.customer, 'uploadPhoto', input)).toEqual({
    outcome,
    effectCount: 0,
  });
});
