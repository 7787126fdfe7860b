import { DAY_MS, HOUR_MS, MINUTE_MS, OperationError } from '@super-delivery/domain';

import { i18n } from '.';
import {
  formatDate,
  formatDay,
  formatDistance,
  formatError,
  formatTime,
  formatTimeAgo,
} from './format';

// 00:30 on 11 January in Phnom Penh.
const NOW = Date.parse('2027-01-10T17:30:00Z');

beforeEach(() => i18n.changeLanguage('en'));

it('shows a time in Phnom Penh whatever the time zone of the phone', () => {
  expect(formatTime(NOW)).toBe('00:30');
});

it('changes the day at Phnom Penh midnight', () => {
  expect(formatDay(NOW - HOUR_MS, NOW)).toBe('Yesterday');
});

it('names the month in Khmer', async () => {
  await i18n.changeLanguage('km');

  expect(formatDate(NOW)).toBe('11 មករា 2027');
});

it.each([
  [0, 'just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [DAY_MS, 'yesterday'],
  [3 * DAY_MS, '3 days ago'],
  [10 * DAY_MS, '1 Jan 2027'],
])('shows an age of %i ms as %j', (ageMs, expectedText) => {
  expect(formatTimeAgo(NOW - ageMs, NOW)).toBe(expectedText);
});

it.each([
  [500, '650 m'],
  [4000, '5.2 km'],
])('shows %i straight-line metres as %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

it('names the limit in an error message', () => {
  expect(formatError(new OperationError('text_too_long', 'name', { limit: 80 }))).toBe(
    'Use at most 80 characters.',
  );
});

it('hides the technical message of an unexpected error', () => {
  expect(formatError(new TypeError('x is undefined'))).toBe(i18n.t('errors.internal'));
});
