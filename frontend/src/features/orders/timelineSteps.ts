import {
  getStatusTime,
  isSuccessStatus,
  isTerminalStatus,
  SUCCESS_PATHS,
  type Order,
  type OrderStatus,
} from '@super-delivery/domain';

export interface TimelineStep {
  status: OrderStatus;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  time: number | null;
}

type OrderProgress = Pick<Order, 'type' | 'status' | 'statusHistory'>;

/** Lists the order's statuses in sequence. A failed order lists no status that it did not reach. */
export function getTimelineSteps(order: OrderProgress): TimelineStep[] {
  const path = SUCCESS_PATHS[order.type];
  const createStep = (status: OrderStatus, state: TimelineStep['state']): TimelineStep => ({
    status,
    state,
    // After a release, `statusHistory` has times for statuses that are upcoming again.
    time: state === 'upcoming' ? null : getStatusTime(order, status),
  });

  if (isSuccessStatus(order.status)) return path.map((status) => createStep(status, 'done'));
  if (isTerminalStatus(order.status)) {
    const lastActiveStatus = order.statusHistory[order.statusHistory.length - 2]?.status;
    const reachedCount = path.findIndex((status) => status === lastActiveStatus) + 1;
    const reachedSteps = path.slice(0, reachedCount).map((status) => createStep(status, 'done'));
    return [...reachedSteps, createStep(order.status, 'failed')];
  }
  const currentIndex = path.indexOf(order.status);
  return path.map((status, index) => {
    if (index === currentIndex) return createStep(status, 'current');
    return createStep(status, index < currentIndex ? 'done' : 'upcoming');
  });
}
