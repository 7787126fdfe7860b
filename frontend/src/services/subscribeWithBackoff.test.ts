import { OperationError, type ErrorReason } from '@super-delivery/domain';

import type { Observer } from './backendClient';
import { subscribeWithBackoff } from './subscribeWithBackoff';

let observers: Observer<string>[];
let unsubscribe: () => void;

function failSubscription(errorReason: ErrorReason) {
  observers.at(-1)?.onError(new OperationError(errorReason, 'listener failed'));
}

beforeEach(() => {
  jest.useFakeTimers();
  observers = [];
  unsubscribe = subscribeWithBackoff<string>(
    (observer) => {
      observers.push(observer);
      return jest.fn();
    },
    { onData: jest.fn(), onError: jest.fn() },
  );
});

it('doubles the delay after each consecutive error', () => {
  failSubscription('internal');
  jest.advanceTimersByTime(1000);
  failSubscription('internal');

  jest.advanceTimersByTime(1999);
  expect(observers).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(observers).toHaveLength(3);
});

it('does not subscribe again after permission_denied', () => {
  failSubscription('permission_denied');

  jest.runAllTimers();

  expect(observers).toHaveLength(1);
});

it('cancels a pending retry on unsubscribe', () => {
  failSubscription('internal');

  unsubscribe();
  jest.runAllTimers();

  expect(observers).toHaveLength(1);
});
