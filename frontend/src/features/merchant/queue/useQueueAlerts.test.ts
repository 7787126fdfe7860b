import type { Order } from '@super-delivery/domain';
import { renderHook } from '@testing-library/react-native';

import { REMINDER_INTERVAL_MS, useQueueAlerts } from './useQueueAlerts';

const mockPlayAlertSound = jest.fn();
jest.mock('../../orders/useAlertSound', () => ({ useAlertSound: () => mockPlayAlertSound }));

type Queue = Record<'newOrders' | 'cancellations', Pick<Order, 'id' | 'status'>[]>;

const EMPTY_QUEUE: Queue = { newOrders: [], cancellations: [] };
const QUEUE_WITH_NEW_ORDER: Queue = { ...EMPTY_QUEUE, newOrders: [{ id: 'a', status: 'placed' }] };

/** Renders the hook and forgets the alerts of its first render. */
function renderAlerts(initialProps: Queue) {
  const view = renderHook((queue: Queue) => useQueueAlerts(queue.newOrders, queue.cancellations), {
    initialProps,
  });
  mockPlayAlertSound.mockClear();
  return view;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('alerts when a new order arrives', () => {
  renderAlerts(EMPTY_QUEUE).rerender(QUEUE_WITH_NEW_ORDER);

  expect(mockPlayAlertSound).toHaveBeenCalledTimes(1);
});

it('does not alert for another snapshot of the same order', () => {
  renderAlerts(QUEUE_WITH_NEW_ORDER).rerender({
    ...EMPTY_QUEUE,
    newOrders: [{ id: 'a', status: 'placed' }],
  });

  expect(mockPlayAlertSound).not.toHaveBeenCalled();
});

it('alerts when an order is cancelled', () => {
  renderAlerts(QUEUE_WITH_NEW_ORDER).rerender({
    ...EMPTY_QUEUE,
    cancellations: [{ id: 'a', status: 'cancelled' }],
  });

  expect(mockPlayAlertSound).toHaveBeenCalledTimes(1);
});

it('repeats the alert while an order is unanswered', () => {
  renderAlerts(QUEUE_WITH_NEW_ORDER);

  jest.advanceTimersByTime(2 * REMINDER_INTERVAL_MS);

  expect(mockPlayAlertSound).toHaveBeenCalledTimes(2);
});

it('stops repeating once every order is answered', () => {
  renderAlerts(QUEUE_WITH_NEW_ORDER).rerender(EMPTY_QUEUE);

  jest.advanceTimersByTime(REMINDER_INTERVAL_MS);

  expect(mockPlayAlertSound).not.toHaveBeenCalled();
});
