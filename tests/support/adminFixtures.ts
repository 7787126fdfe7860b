import { randomUUID } from 'node:crypto';

import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import { deriveDocumentId } from '@super-delivery/backend/src/core/hashing';
import type { OperationInput, Report } from '@super-delivery/domain';

import type { LocalBackend } from '../../dev/localBackend';
import { createUser } from '../../dev/seed/accounts';
import { createAd } from '../../dev/seed/ads';

export const ADMIN_ID = 'admin';

export function createAdmin(backend: LocalBackend) {
  return createUser(backend, { id: ADMIN_ID, name: 'Rithy Meas', isAdmin: true });
}

export async function readUser({ context }: LocalBackend, userId: string) {
  return requireData(await getCollection(context, 'users').doc(userId).get());
}

export async function readAuditEntries(backend: LocalBackend) {
  return (await backend.call(ADMIN_ID, 'listAuditEntries', {})).items;
}

/** Files a report as `userId` and returns its ID. */
export async function fileReport(
  backend: LocalBackend,
  userId: string,
  report: Pick<Report, 'targetType' | 'targetId'> & Partial<OperationInput<'createReport'>>,
): Promise<string> {
  const input = { requestId: randomUUID(), reason: 'Asks for a deposit first', ...report };
  await backend.call(userId, 'createReport', input);
  return deriveDocumentId(userId, input.requestId);
}

/** Creates an ad, its owner and another customer's report of it. */
export async function createReportedAd(backend: LocalBackend) {
  const [owner, reporter] = await Promise.all([
    createUser(backend, { name: 'Visal Nhem' }),
    createUser(backend, { name: 'Maly Heng' }),
  ]);
  const ad = await createAd(backend, owner.id);
  const reportId = await fileReport(backend, reporter.id, { targetType: 'ad', targetId: ad.id });
  return { owner, reporter, ad, reportId };
}
