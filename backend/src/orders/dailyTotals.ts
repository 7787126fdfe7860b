import {
  calculateDriverCash,
  getStartOfDay,
  toCents,
  type DailyTotal,
} from '@super-delivery/domain';
import { mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import type { OrderChange } from './orderChange';

type Scope = Pick<OrderChange, 'context' | 'transaction' | 'order' | 'now'>;
type Amounts = Pick<DailyTotal, 'earnedCents' | 'cashPaidCents' | 'cashCollectedCents'>;

function incrementTotal(
  { context, transaction, now }: Scope,
  userId: string,
  amounts: Amounts,
): void {
  const dayStart = getStartOfDay(now);
  const increments = mapValues({ orderCount: 1, ...amounts }, (amount) =>
    FieldValue.increment(amount),
  );
  const reference = context.firestore.collection('dailyTotals').doc(`${userId}_${dayStart}`);
  transaction.set(reference, { userId, dayStart, ...increments }, { merge: true });
}

/** Adds a completed order to today's totals of its driver and its store. */
export function addToDailyTotals(scope: Scope): void {
  const { order } = scope;
  const { payCents, collectCents } = calculateDriverCash(order);
  if (order.driverId) {
    incrementTotal(scope, order.driverId, {
      earnedCents: toCents(order.fee),
      cashPaidCents: payCents,
      cashCollectedCents: collectCents,
    });
  }
  if (order.storeId) {
    incrementTotal(scope, order.storeId, {
      earnedCents: payCents,
      cashPaidCents: 0,
      cashCollectedCents: payCents,
    });
  }
}
