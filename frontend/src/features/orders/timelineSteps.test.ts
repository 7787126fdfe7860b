import type { OrderStatus } from '@super-delivery/domain';

import { getTimelineSteps } from './timelineSteps';

/** Returns the steps of a ride whose status at index N of `statuses` has time N. */
function getRideSteps(...statuses: OrderStatus[]) {
  return getTimelineSteps({
    type: 'ride',
    status: statuses.at(-1) ?? 'requested',
    statusHistory: statuses.map((status, at) => ({ status, at })),
  });
}

it('marks the steps before the current status done and those after it upcoming', () => {
  const states = getRideSteps('requested', 'driver_assigned').map(({ state }) => state);

  expect(states).toEqual(['done', 'current', 'upcoming', 'upcoming', 'upcoming']);
});

it('ends a cancelled order at the cancellation', () => {
  expect(getRideSteps('requested', 'driver_assigned', 'cancelled')).toEqual([
    { status: 'requested', state: 'done', time: 0 },
    { status: 'driver_assigned', state: 'done', time: 1 },
    { status: 'cancelled', state: 'failed', time: 2 },
  ]);
});

it('omits the time of a status that a release reverted', () => {
  const steps = getRideSteps('requested', 'driver_assigned', 'requested');

  expect(steps[1]).toEqual({ status: 'driver_assigned', state: 'upcoming', time: null });
});
