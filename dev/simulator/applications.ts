import { getCollection } from '@super-delivery/backend/src/core/collections';
import { SECOND_MS } from '@super-delivery/domain';

import { TEST_LOGINS } from '../testLogins';
import { runActors, type Simulation } from './simulation';

const REVIEW_DELAY_MS = 8 * SECOND_MS;
/** Seeded applications with this prefix stay pending, for the administrator's screens. */
const SEEDED_APPLICANT_PREFIX = 'applicant-';
const SUBJECT_COLLECTIONS = [
  ['driver', 'driverStates'],
  ['store', 'stores'],
] as const;

export async function approveApplications({ backend, getClient, now }: Simulation): Promise<void> {
  for (const [subject, collectionName] of SUBJECT_COLLECTIONS) {
    const { docs } = await getCollection(backend.context, collectionName)
      .where('approvalStatus', '==', 'pending')
      .get();
    const dueApplications = docs.filter(
      ({ id, updateTime }) =>
        !id.startsWith(SEEDED_APPLICANT_PREFIX) && now - updateTime.toMillis() >= REVIEW_DELAY_MS,
    );
    await runActors(
      dueApplications.map(async ({ id }) => {
        const client = await getClient(TEST_LOGINS.admin.id);
        await client.callOperation('reviewApplication', {
          subject,
          id,
          status: 'approved',
          reason: null,
        });
      }),
    );
  }
}
