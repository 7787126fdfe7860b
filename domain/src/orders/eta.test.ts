import { estimateArrivalTime } from './eta';
import { MINUTE_MS } from '../common';

// 4 km straight-line is a 16-minute trip. The order was accepted at minute 0, and now is minute 2.
it.each([
  { status: 'placed', prepMinutes: null, pickupMinute: null, expectedMinute: 33 },
  { status: 'accepted', prepMinutes: 30, pickupMinute: null, expectedMinute: 46 },
  { status: 'accepted', prepMinutes: 10, pickupMinute: 14, expectedMinute: 30 },
  { status: 'ready', prepMinutes: 30, pickupMinute: 1, expectedMinute: 18 },
  { status: 'requested', prepMinutes: null, pickupMinute: null, expectedMinute: 23 },
  { status: 'picked_up', prepMinutes: 30, pickupMinute: 14, expectedMinute: 18 },
] as const)(
  'estimates minute $expectedMinute for status $status, prepMinutes $prepMinutes and pickup at $pickupMinute',
  ({ status, prepMinutes, pickupMinute, expectedMinute }) => {
    const order = {
      status,
      prepMinutes,
      statusHistory: [{ status: 'accepted' as const, at: 0 }],
      straightLineMeters: 4000,
    };
    const pickupEtaAt = pickupMinute === null ? null : pickupMinute * MINUTE_MS;
    expect(estimateArrivalTime(order, pickupEtaAt, 2 * MINUTE_MS)).toBe(expectedMinute * MINUTE_MS);
  },
);
