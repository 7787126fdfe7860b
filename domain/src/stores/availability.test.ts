import { getStartOfDay, HOUR_MS } from '../common';
import { isStoreOpen } from './availability';

const MIDNIGHT = getStartOfDay(Date.UTC(2027, 0, 10));

it.each([
  [8, 17, 7.99, false],
  [8, 17, 8, true],
  [8, 17, 17, false],
  [18, 2, 23, true],
  [18, 2, 1, true],
  [18, 2, 2, false],
  [9, 9, 3, true],
])('with hours %d to %d, at hour %d returns %s', (opensHour, closesHour, hour, expected) => {
  const openingHours = { opensAt: opensHour * 60, closesAt: closesHour * 60 };
  expect(isStoreOpen({ isOpen: true, openingHours }, MIDNIGHT + hour * HOUR_MS)).toBe(expected);
});

it.each([true, false])('without opening hours returns isOpen %s', (isOpen) => {
  expect(isStoreOpen({ isOpen, openingHours: null }, MIDNIGHT)).toBe(isOpen);
});
