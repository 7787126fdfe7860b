import { formatKhr, formatPhoneNumber, SETTINGS_ID } from '@super-delivery/domain';
import { compact } from 'es-toolkit';

import { addAuditEntry } from './audit';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const saveSettings = defineOperation(
  'saveSettings',
  'admin',
  async (context, { khrRate, supportPhone }, admin) => {
    const reference = getCollection(context, 'settings').doc(SETTINGS_ID);
    await context.firestore.runTransaction(async (transaction) => {
      const previous = (await transaction.get(reference)).data();
      if (previous?.khrRate === khrRate && previous.supportPhone === supportPhone) return;
      transaction.set(reference, { id: SETTINGS_ID, khrRate, supportPhone });
      const values = [
        `$1 = ${formatKhr(khrRate)}`,
        supportPhone && formatPhoneNumber(supportPhone),
      ];
      addAuditEntry(context, transaction, {
        action: 'settings_changed',
        adminId: admin.id,
        targetId: SETTINGS_ID,
        note: compact(values).join(' · '),
      });
    });
    return {};
  },
);
