import {
  getNextStatus,
  isTerminalStatus,
  operationContracts,
  OperationError,
  type Order,
  type OrderActor,
  type ParsedInput,
} from '@super-delivery/domain';
import { onlineManager } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';

import type { BackendClient, Unsubscribe } from './backendClient';
import { calculateBackoffMs } from './backoff';
import { checkConnectivity, isNetworkError } from './connectivity';
import { playTapHaptic, playWarningHaptic } from './haptics';
import { createRequestId } from './operations';
import { showToast } from './toast';
import { createUserStore } from './userStorage';
import { formatError } from '../i18n/format';

/** After this many server faults an action is dropped, so that it cannot block the queue. */
const MAX_SERVER_FAULT_COUNT = 5;
const MAX_APPLIED_ACTION_COUNT = 50;

type QueuedAction = ParsedInput<'transitionOrder'>;

export const useActionQueue = createUserStore(
  'actionQueue',
  z.object({ actions: z.array(operationContracts.transitionOrder.input) }),
  { actions: [] },
);

/** A response can precede the order's snapshot, so applied actions stay in the projection. */
let appliedActions: QueuedAction[] = [];

/** Persists a status action and sends it when online. A repeat of a queued action is ignored. */
export function enqueueOrderAction(action: Omit<QueuedAction, 'requestId'>): void {
  const { actions } = useActionQueue.getState();
  if (
    actions.some((queued) => queued.orderId === action.orderId && queued.action === action.action)
  ) {
    return;
  }
  playTapHaptic();
  useActionQueue.setState({ actions: [...actions, { ...action, requestId: createRequestId() }] });
}

/** Sends the queued actions of `uid` in order, one at a time, until the returned function runs. */
export function processActionQueue(backend: BackendClient, uid: string): Unsubscribe {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let serverFaultCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function shouldRetry(error: unknown): boolean {
    if (isNetworkError(error)) return true;
    const isServerFault = error instanceof OperationError && error.errorReason === 'internal';
    return isServerFault && ++serverFaultCount < MAX_SERVER_FAULT_COUNT;
  }

  async function sendNextAction() {
    const [action] = useActionQueue.getState().actions;
    if (!action || isSending || !onlineManager.isOnline() || backend.getUid() !== uid) return;
    clearTimeout(retryTimer);
    isSending = true;
    const error = await backend.callOperation('transitionOrder', action).then(
      () => null,
      (reason: unknown) => reason,
    );
    isSending = false;
    if (isStopped) return;
    if (shouldRetry(error)) {
      checkConnectivity();
      retryTimer = setTimeout(sendNextAction, calculateBackoffMs(failureCount++));
      return;
    }
    if (error) {
      playWarningHaptic();
      showToast(formatError(error));
    } else {
      appliedActions = [...appliedActions, action].slice(-MAX_APPLIED_ACTION_COUNT);
    }
    failureCount = 0;
    serverFaultCount = 0;
    useActionQueue.setState(({ actions }) => ({
      actions: actions.filter(({ requestId }) => requestId !== action.requestId),
    }));
  }

  const resume = () => void sendNextAction();
  const subscriptions = [
    useActionQueue.subscribe(resume),
    onlineManager.subscribe(resume),
    backend.subscribeToUid(resume),
  ];
  return () => {
    isStopped = true;
    appliedActions = [];
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

export interface ProjectedOrder extends Order {
  /** True while an action on this order is queued. */
  isPending: boolean;
}

/** Returns the order as it will be once the queued actions of `actor` apply. */
export function projectOrder(
  order: Order,
  actor: OrderActor,
  actions: QueuedAction[],
): ProjectedOrder {
  const isOwnAction = ({ orderId }: QueuedAction) => orderId === order.id;
  let { status, prepMinutes } = order;
  for (const action of [...appliedActions, ...actions].filter(isOwnAction)) {
    status = getNextStatus({ type: order.type, status }, actor, action.action) ?? status;
    prepMinutes = action.prepMinutes ?? prepMinutes;
  }
  const isActive = !isTerminalStatus(status);
  return { ...order, status, prepMinutes, isActive, isPending: actions.some(isOwnAction) };
}

export function useProjectedOrder(order: Order, actor: OrderActor): ProjectedOrder {
  const actions = useActionQueue((state) => state.actions);
  return useMemo(() => projectOrder(order, actor, actions), [order, actor, actions]);
}
