import { MINUTE_MS, type CancelReason, type OrderStatus } from '@super-delivery/domain';

import { formatCountdown, groupOrdersByStage, needsCancellationNotice } from './queueRules';

function createAcceptedOrder(acceptedAt: number, prepMinutes: number) {
  const status: OrderStatus = 'accepted';
  return { status, statusHistory: [{ status, at: acceptedAt }], prepMinutes };
}

function createCancelledOrder(cancelReason: CancelReason, previousStatus: OrderStatus = 'placed') {
  const status: OrderStatus = 'cancelled';
  const statusHistory = [previousStatus, status].map((entry) => ({ status: entry, at: 0 }));
  return { status, statusHistory, cancelReason };
}

describe('groupOrdersByStage', () => {
  it('sorts preparing orders by prep end time', () => {
    const dueLast = createAcceptedOrder(0, 30);
    const dueFirst = createAcceptedOrder(5 * MINUTE_MS, 10);

    expect(groupOrdersByStage([dueLast, dueFirst]).preparing).toEqual([dueFirst, dueLast]);
  });

  it('puts an order with a queued acceptance last', () => {
    const confirmed = createAcceptedOrder(0, 45);
    const queued = { ...createAcceptedOrder(0, 10), statusHistory: [] };

    expect(groupOrdersByStage([queued, confirmed]).preparing).toEqual([confirmed, queued]);
  });
});

describe('needsCancellationNotice', () => {
  it.each<[CancelReason, boolean]>([
    ['customer_cancelled', true],
    ['merchant_timeout', true],
    ['no_driver', true],
    ['sold_out', false],
  ])('for reason %s returns %s', (reason, expected) => {
    expect(needsCancellationNotice(createCancelledOrder(reason), MINUTE_MS)).toBe(expected);
  });

  it('returns false after pickup', () => {
    const order = createCancelledOrder('admin_cancelled', 'picked_up');

    expect(needsCancellationNotice(order, MINUTE_MS)).toBe(false);
  });

  it('returns false 30 minutes after the cancellation', () => {
    const order = createCancelledOrder('customer_cancelled');

    expect(needsCancellationNotice(order, 30 * MINUTE_MS)).toBe(false);
  });
});

it.each([
  [10 * MINUTE_MS, '10:00'],
  [64_100, '1:05'],
  [-5000, '0:00'],
])('formatCountdown formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
