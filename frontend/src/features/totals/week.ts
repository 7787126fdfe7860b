import { DAY_MS, formatUsd, getStartOfDay, toUsd, type DailyTotal } from '@super-delivery/domain';
import { range } from 'es-toolkit';

export const WEEK_DAY_COUNT = 7;

export type TotalsRole = 'merchant' | 'driver';
export type DayTotal = Omit<DailyTotal, 'id' | 'userId'>;

/** Returns the last 7 days, ending today. A day without a stored total is all zeros. */
export function buildWeek(totals: DayTotal[], now: number): DayTotal[] {
  return range(1 - WEEK_DAY_COUNT, 1).map((dayOffset) => {
    const dayStart = getStartOfDay(now) + dayOffset * DAY_MS;
    return (
      totals.find((total) => total.dayStart === dayStart) ?? {
        dayStart,
        orderCount: 0,
        earnedCents: 0,
        cashPaidCents: 0,
        cashCollectedCents: 0,
      }
    );
  });
}

/** Formats an amount briefly enough to fit above a bar: `$8.50`, `$126`, `$1.2k`. */
export function formatBarAmount(cents: number): string {
  const usd = toUsd(cents);
  if (usd < 10) return formatUsd(cents);
  if (Math.round(usd) < 1000) return `$${Math.round(usd)}`;
  return `$${Number((usd / 1000).toFixed(usd < 10_000 ? 1 : 0))}k`;
}
