import type { AuditEntry } from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';

type AuditContext = Pick<BackendContext, 'firestore' | 'clock'>;
type AuditFields = Pick<AuditEntry, 'action' | 'adminId' | 'targetId'> &
  Partial<Pick<AuditEntry, 'subjectUserId' | 'note'>>;

/** Adds an audit entry to `transaction`, so that it exists only if the action is committed. */
export function addAuditEntry(
  context: AuditContext,
  transaction: Transaction,
  fields: AuditFields,
): void {
  const reference = getCollection(context, 'auditEntries').doc();
  transaction.create(reference, {
    id: reference.id,
    subjectUserId: null,
    note: '',
    createdAt: context.clock.now(),
    ...fields,
  });
}

/** Records an action that another feature committed in its own transaction. */
export function writeAuditEntry(context: AuditContext, fields: AuditFields): Promise<void> {
  return context.firestore.runTransaction((transaction) =>
    Promise.resolve(addAuditEntry(context, transaction, fields)),
  );
}
