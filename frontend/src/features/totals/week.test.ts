import { DAY_MS } from '@super-delivery/domain';

import { buildWeek, formatBarAmount, type DayTotal } from './week';

const TODAY_START = Date.parse('2026-03-10T00:00:00+07:00');

function createTotal(dayOffset: number, earnedCents: number): DayTotal {
  const dayStart = TODAY_START + dayOffset * DAY_MS;
  return { dayStart, earnedCents, orderCount: 1, cashPaidCents: 0, cashCollectedCents: 0 };
}

describe('buildWeek', () => {
  it('fills days without a total with zero', () => {
    const week = buildWeek([createTotal(0, 500), createTotal(-6, 300)], TODAY_START);

    expect(week.map((day) => day.earnedCents)).toEqual([300, 0, 0, 0, 0, 0, 500]);
  });

  it('excludes a total that is 7 days old', () => {
    const week = buildWeek([createTotal(-7, 300)], TODAY_START);

    expect(week.map((day) => day.earnedCents)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('ends on the previous day until midnight in Phnom Penh', () => {
    expect(buildWeek([], TODAY_START - 1).pop()?.dayStart).toBe(TODAY_START - DAY_MS);
  });
});

it.each([
  [850, '$8.50'],
  [12_640, '$126'],
  [99_960, '$1k'],
  [123_400, '$1.2k'],
  [4_560_000, '$46k'],
])('formatBarAmount formats %d cents as %s', (cents, expectedText) => {
  expect(formatBarAmount(cents)).toBe(expectedText);
});
