import { orderTypeSchema } from './documents';
import {
  canPerformAction,
  getNextStatus,
  isTerminalStatus,
  ORDER_TRANSITIONS,
  SUCCESS_PATHS,
} from './transitions';

describe.each(orderTypeSchema.options)('%s transitions', (type) => {
  const transitions = ORDER_TRANSITIONS[type];
  const activeStatuses = SUCCESS_PATHS[type].slice(0, -1);

  it('connects each status of the success path to the next', () => {
    const disconnectedStatuses = activeStatuses.filter(
      (status, index) =>
        !transitions.some(
          ({ from, to }) => from.includes(status) && to === SUCCESS_PATHS[type][index + 1],
        ),
    );
    expect(disconnectedStatuses).toEqual([]);
  });

  it('has no transition from a terminal status', () => {
    expect(transitions.flatMap(({ from }) => from).filter(isTerminalStatus)).toEqual([]);
  });

  it.each(activeStatuses)('lets an administrator cancel when status is %s', (status) => {
    expect(getNextStatus({ type, status }, 'admin', 'cancel')).toBe('cancelled');
  });
});

it.each([
  ['delivery', 'customer', 'cancel', ['placed']],
  ['ride', 'customer', 'cancel', ['requested', 'driver_assigned', 'arrived']],
  ['express', 'customer', 'cancel', ['requested', 'driver_assigned']],
  ['delivery', 'merchant', 'cancel', ['accepted', 'ready']],
  ['delivery', 'driver', 'release', ['accepted', 'ready']],
  ['ride', 'driver', 'release', ['driver_assigned', 'arrived']],
  ['express', 'driver', 'release', ['driver_assigned']],
  ['express', 'driver', 'deliver', []],
] as const)('for a %s, the %s can %s only in %j', (type, actor, action, expectedStatuses) => {
  const statuses = SUCCESS_PATHS[type].filter((status) =>
    canPerformAction({ type, status }, actor, action),
  );
  expect(statuses).toEqual(expectedStatuses);
});
