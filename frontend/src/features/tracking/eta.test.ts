import { MAX_POSITION_AGE_MS, MINUTE_MS } from '@super-delivery/domain';

import { estimateEta } from './eta';

const NOW = 1_800_000_000_000;
const createLocation = (lat: number) => ({
  lat,
  lng: 104.92,
  text: 'Street 302',
  note: '',
  isApproximate: false,
});
const route = {
  pickup: createLocation(11.55),
  dropoff: createLocation(11.58),
  etaAt: NOW + 25 * MINUTE_MS,
};
/** 1,112 m from the pickup and 2,224 m from the drop-off. */
const driver = { lat: 11.56, lng: 104.92, updatedAt: NOW };

it('estimates the time to the pickup while the driver approaches', () => {
  expect(estimateEta({ ...route, type: 'ride', status: 'driver_assigned' }, driver, NOW)).toBe(5);
});

it('estimates the time to the drop-off after the pickup', () => {
  expect(estimateEta({ ...route, type: 'ride', status: 'in_progress' }, driver, NOW)).toBe(9);
});

it('uses etaAt when the position is older than MAX_POSITION_AGE_MS', () => {
  const staleDriver = { ...driver, updatedAt: NOW - MAX_POSITION_AGE_MS - 1 };
  const order = { ...route, type: 'delivery', status: 'picked_up' } as const;

  expect(estimateEta(order, staleDriver, NOW)).toBe(25);
});

it('returns late once etaAt has passed', () => {
  const order = { ...route, type: 'delivery', status: 'accepted' } as const;

  expect(estimateEta(order, null, route.etaAt)).toBe('late');
});

it('returns unknown for a pickup without a driver position', () => {
  const order = { ...route, type: 'express', status: 'driver_assigned' } as const;

  expect(estimateEta(order, null, NOW)).toBe('unknown');
});
