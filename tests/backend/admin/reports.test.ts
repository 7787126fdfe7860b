import { randomUUID } from 'node:crypto';

import { MAX_REPORTS_PER_DAY } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import { sendMessageAs } from '../../../dev/seed/ads';
import {
  ADMIN_ID,
  createAdmin,
  createReportedAd,
  fileReport,
  readAuditEntries,
  readUser,
} from '../../support/adminFixtures';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const fixtures = createOrderFixtures(backend);

beforeEach(() => createAdmin(backend));

const getReport = (reportId: string) => backend.call(ADMIN_ID, 'getReport', { reportId });
const suspendUser = (userId: string) =>
  backend.call(ADMIN_ID, 'suspendUser', { userId, reason: 'Scam' });
const reportAd = (userId: string, targetId: string, requestId = randomUUID()) =>
  fileReport(backend, userId, { targetType: 'ad', targetId, requestId });

async function listReportIds(isResolved: boolean) {
  return (await backend.call(ADMIN_ID, 'listReports', { isResolved })).items.map(({ id }) => id);
}

describe('createReport', () => {
  it.each(['customerId', 'storeId'] as const)('accepts the %s of an order', async (party) => {
    const delivery = await fixtures.placeDelivery();

    const reportId = await fileReport(backend, delivery[party], {
      targetType: 'order',
      targetId: delivery.orderId,
    });

    expect((await getReport(reportId)).order?.id).toBe(delivery.orderId);
  });

  it('refuses a user who is not a party of the order', async () => {
    const { orderId } = await fixtures.requestRide();
    const { id } = await createUser(backend);

    await expect(
      fileReport(backend, id, { targetType: 'order', targetId: orderId }),
    ).rejects.toMatchObject({ errorReason: 'permission_denied' });
  });

  it("refuses the caller's own ad", async () => {
    const { owner, ad } = await createReportedAd(backend);

    await expect(reportAd(owner.id, ad.id)).rejects.toMatchObject({
      errorReason: 'own_ad_not_reportable',
    });
  });

  it('refuses a removed ad', async () => {
    const { owner, reporter, ad } = await createReportedAd(backend);
    await backend.call(owner.id, 'setAdState', { adId: ad.id, state: 'removed' });

    await expect(reportAd(reporter.id, ad.id)).rejects.toMatchObject({ errorReason: 'not_found' });
  });

  it('accepts a removed ad from a buyer who has its thread', async () => {
    const { owner, reporter, ad } = await createReportedAd(backend);
    await sendMessageAs(backend, reporter.id, { adId: ad.id, buyerId: reporter.id, text: 'Hi' });
    await backend.call(owner.id, 'setAdState', { adId: ad.id, state: 'removed' });

    const reportId = await reportAd(reporter.id, ad.id);

    expect(await listReportIds(false)).toContain(reportId);
  });

  it('creates one report for a repeated requestId', async () => {
    const { reporter, ad } = await createReportedAd(backend);
    const requestId = randomUUID();

    await reportAd(reporter.id, ad.id, requestId);
    await reportAd(reporter.id, ad.id, requestId);

    expect(await listReportIds(false)).toHaveLength(2);
  });

  it('refuses a report past MAX_REPORTS_PER_DAY', async () => {
    const { reporter, ad } = await createReportedAd(backend);
    for (let count = 1; count < MAX_REPORTS_PER_DAY; count++) await reportAd(reporter.id, ad.id);

    await expect(reportAd(reporter.id, ad.id)).rejects.toMatchObject({
      errorReason: 'rate_limited',
      parameters: { limit: MAX_REPORTS_PER_DAY },
    });
  });
});

describe('the report queue', () => {
  it('returns the reporter, the ad and its owner', async () => {
    const { owner, reporter, ad, reportId } = await createReportedAd(backend);

    expect(await getReport(reportId)).toMatchObject({
      report: { targetName: ad.title, reporter: { phone: reporter.phone } },
      ad,
      adOwner: { name: owner.name },
    });
  });

  it('moves a resolved report to the resolved list', async () => {
    const { reportId } = await createReportedAd(backend);

    await backend.call(ADMIN_ID, 'resolveReport', { reportId });

    expect([await listReportIds(false), await listReportIds(true)]).toEqual([[], [reportId]]);
  });

  it("returns a report whose ad was erased with its owner's account", async () => {
    const { owner, reportId } = await createReportedAd(backend);
    await backend.call(owner.id, 'deleteAccount', {});
    await backend.advanceTime(0);

    expect(await getReport(reportId)).toMatchObject({ ad: null, adOwner: null });
  });
});

describe('moderation', () => {
  it('removes an ad', async () => {
    const { ad, reportId } = await createReportedAd(backend);

    await backend.call(ADMIN_ID, 'removeAdAsAdmin', { adId: ad.id });

    expect((await getReport(reportId)).ad).toMatchObject({ state: 'removed', removedBy: 'admin' });
  });

  it('removes the ads of a suspended user', async () => {
    const { owner, reportId } = await createReportedAd(backend);

    await suspendUser(owner.id);

    expect((await getReport(reportId)).ad?.state).toBe('removed');
  });

  it('lists a suspended user', async () => {
    const { id } = await createUser(backend);

    await suspendUser(id);

    expect((await backend.call(ADMIN_ID, 'listSuspendedUsers', {})).items).toMatchObject([{ id }]);
  });

  it.each([{ isAdmin: true }, { role: 'driver' }, { role: 'merchant' }] as const)(
    'refuses to suspend a user with %j',
    async (overrides) => {
      const { id } = await createUser(backend, overrides);

      await expect(suspendUser(id)).rejects.toMatchObject({ errorReason: 'user_not_suspendable' });
    },
  );

  it('reinstates a suspended user', async () => {
    const { id } = await createUser(backend, { isSuspended: true });

    await backend.call(ADMIN_ID, 'reinstateUser', { userId: id });

    expect((await readUser(backend, id)).isSuspended).toBe(false);
  });

  it('records each action once, newest first, when every request is repeated', async () => {
    const { owner, ad, reportId } = await createReportedAd(backend);
    const actions = [
      () => backend.call(ADMIN_ID, 'removeAdAsAdmin', { adId: ad.id }),
      () => suspendUser(owner.id),
      () => backend.call(ADMIN_ID, 'reinstateUser', { userId: owner.id }),
      () => backend.call(ADMIN_ID, 'resolveReport', { reportId }),
    ];

    for (const performAction of actions) {
      await backend.advanceTime(1);
      await performAction();
      await performAction();
    }

    expect((await readAuditEntries(backend)).map(({ action }) => action)).toEqual([
      'report_resolved',
      'user_reinstated',
      'user_suspended',
      'ad_removed',
    ]);
  });
});
