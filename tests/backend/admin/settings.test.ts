import { grantAdmin } from '@super-delivery/backend/src/admin/grantAdmin';
import { readSettings } from '@super-delivery/backend/src/core/collections';

import { createUser } from '../../../dev/seed/accounts';
import { readOrder } from '../../../dev/seed/orders';
import { ADMIN_ID, createAdmin, readAuditEntries, readUser } from '../../support/adminFixtures';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const fixtures = createOrderFixtures(backend);

beforeEach(() => createAdmin(backend));

function saveSettings(khrRate: number, supportPhone: string | null = null) {
  return backend.call(ADMIN_ID, 'saveSettings', { khrRate, supportPhone });
}

describe('saveSettings', () => {
  it('applies khrRate to the next order', async () => {
    await saveSettings(4100);

    const { orderId } = await fixtures.requestRide();

    expect((await readOrder(backend, orderId)).khrRate).toBe(4100);
  });

  it('stores a landline supportPhone as E.164', async () => {
    await saveSettings(4000, '023 222 333');

    expect((await readSettings(backend.context)).supportPhone).toBe('+85523222333');
  });

  it.each([
    [410, 'number_too_small'],
    [41_000, 'number_too_large'],
  ])('refuses khrRate %d as %s', async (khrRate, errorReason) => {
    await expect(saveSettings(khrRate)).rejects.toMatchObject({ errorReason });
  });

  it('records the new values', async () => {
    await saveSettings(4100, '012345678');

    expect(await readAuditEntries(backend)).toMatchObject([
      { action: 'settings_changed', note: '$1 = 4,100៛ · 012 345 678' },
    ]);
  });
});

describe('grantAdmin', () => {
  it('sets isAdmin on the account of a nationally formatted number', async () => {
    const { id } = await createUser(backend, { phone: '+85512345678' });

    await grantAdmin(backend.context, '012 345 678');

    expect((await readUser(backend, id)).isAdmin).toBe(true);
  });

  it('records the grant without an administrator', async () => {
    await grantAdmin(backend.context, (await createUser(backend)).phone);

    expect(await readAuditEntries(backend)).toMatchObject([
      { action: 'admin_granted', adminName: null },
    ]);
  });

  it('fails for a number without an account', async () => {
    await expect(grantAdmin(backend.context, '012345678')).rejects.toThrow('no user has phone');
  });
});
