export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Phnom_Penh is UTC+7 all year. */
export const CAMBODIA_UTC_OFFSET_MS = 7 * HOUR_MS;

/** Returns the epoch milliseconds of the Phnom Penh midnight at or before `time`. */
export function getStartOfDay(time: number): number {
  return time - ((time + CAMBODIA_UTC_OFFSET_MS) % DAY_MS);
}
