import { MINUTE_MS, OperationError, type ErrorReason } from '@super-delivery/domain';
import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from './context';
import { hashWithSecret } from './hashing';

export interface Quota {
  name: string;
  limit: number;
  windowMs: number;
  errorReason?: ErrorReason;
}

export function getQuotaReference(context: BackendContext, quota: Quota, subject: string) {
  return context.firestore
    .collection('quotas')
    .doc(hashWithSecret(context, `${quota.name}:${subject}`));
}

/**
 * Refuses the operation when `subject` has used up `quota` in the window that its first use opened.
 * Otherwise returns a function that records the use: call it after the transaction's last read.
 */
export async function checkQuota(
  context: BackendContext,
  transaction: Transaction,
  quota: Quota,
  subject: string,
): Promise<() => void> {
  const snapshot = await transaction.get(getQuotaReference(context, quota, subject));
  return checkQuotaSnapshot(context, transaction, quota, snapshot);
}

/** `checkQuota` for a caller that read the quota's document together with others. */
export function checkQuotaSnapshot(
  context: BackendContext,
  transaction: Transaction,
  quota: Quota,
  snapshot: DocumentSnapshot,
): () => void {
  const now = context.clock.now();
  const stored = snapshot.data() as { useCount: number; deleteAt: Timestamp } | undefined;
  const { useCount, deleteAt } =
    stored && stored.deleteAt.toMillis() > now
      ? stored
      : { useCount: 0, deleteAt: Timestamp.fromMillis(now + quota.windowMs) };

  if (useCount >= quota.limit) {
    throw new OperationError(
      quota.errorReason ?? 'rate_limited',
      `quota ${quota.name} allows ${quota.limit} uses per ${quota.windowMs} ms`,
      { limit: quota.limit, minutes: Math.ceil((deleteAt.toMillis() - now) / MINUTE_MS) },
    );
  }
  return () => void transaction.set(snapshot.ref, { useCount: useCount + 1, deleteAt });
}
