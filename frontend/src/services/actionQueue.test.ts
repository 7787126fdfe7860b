import {
  OperationError,
  type ErrorReason,
  type Order,
  type PartyAction,
} from '@super-delivery/domain';
import { onlineManager } from '@tanstack/react-query';

import { i18n } from '../i18n';
import {
  enqueueOrderAction,
  processActionQueue,
  projectOrder,
  useActionQueue,
} from './actionQueue';
import type { BackendClient } from './backendClient';
import { useToastStore } from './toast';

const callOperation = jest.fn<Promise<object>, [string, { action: string; requestId: string }]>();
let signedInUid: string;
let stopProcessing: () => void;

function enqueueActions(...actions: PartyAction[]) {
  for (const action of actions) enqueueOrderAction({ orderId: 'order', action });
  return jest.runAllTimersAsync();
}

function failNextCall(errorReason: ErrorReason) {
  callOperation.mockRejectedValueOnce(new OperationError(errorReason, 'refused'));
}

function listSentActions() {
  return callOperation.mock.calls.map(([, input]) => input.action);
}

beforeEach(() => {
  jest.useFakeTimers();
  callOperation.mockReset().mockResolvedValue({});
  signedInUid = 'driver';
  onlineManager.setOnline(true);
  useActionQueue.setState({ actions: [] });
  const backend = { callOperation, getUid: () => signedInUid, subscribeToUid: () => jest.fn() };
  stopProcessing = processActionQueue(backend as unknown as BackendClient, 'driver');
});
afterEach(() => stopProcessing());

it('sends actions queued offline in order after a reconnect', async () => {
  onlineManager.setOnline(false);
  await enqueueActions('pick_up', 'deliver');
  expect(listSentActions()).toEqual([]);

  onlineManager.setOnline(true);
  await jest.runAllTimersAsync();

  expect(listSentActions()).toEqual(['pick_up', 'deliver']);
});

it('sends a repeated tap once', async () => {
  await enqueueActions('pick_up', 'pick_up');

  expect(listSentActions()).toEqual(['pick_up']);
});

it('retries a lost response with the same requestId', async () => {
  failNextCall('network_unavailable');

  await enqueueActions('pick_up');

  const [firstCall, secondCall] = callOperation.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

it('shows the reason for a refused action', async () => {
  failNextCall('order_status_changed');

  await enqueueActions('pick_up');

  expect(useToastStore.getState().toast?.message).toBe(i18n.t('errors.order_status_changed'));
});

it('sends the next action after a refused one', async () => {
  failNextCall('order_status_changed');

  await enqueueActions('pick_up', 'deliver');

  expect(listSentActions()).toEqual(['pick_up', 'deliver']);
});

it('projects an applied action until its snapshot arrives', async () => {
  const staleOrder = { id: 'order', type: 'delivery', status: 'ready' } as Order;

  await enqueueActions('pick_up');

  expect(projectOrder(staleOrder, 'driver', [])).toMatchObject({
    status: 'picked_up',
    isPending: false,
  });
});

it('sends nothing under another user', async () => {
  signedInUid = 'other-user';

  await enqueueActions('pick_up');

  expect(listSentActions()).toEqual([]);
});
