import {
  CAMBODIA_UTC_OFFSET_MS,
  DAY_MS,
  estimateRoadMeters,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  OperationError,
  type ErrorDetails,
} from '@super-delivery/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/km';
import utc from 'dayjs/plugin/utc';

import { i18n } from '.';

// These functions read the current language. Call them from a component that calls
// `useTranslation`, so that it renders again when the language changes.

dayjs.extend(utc);

const MAX_RELATIVE_DAY_COUNT = 7;

function formatInCambodia(time: number, template: string): string {
  return dayjs
    .utc(time + CAMBODIA_UTC_OFFSET_MS)
    .locale(i18n.language)
    .format(template);
}

export function formatTime(time: number): string {
  return formatInCambodia(time, 'HH:mm');
}

export function formatDate(time: number): string {
  return formatInCambodia(time, 'D MMM YYYY');
}

export function formatWeekday(time: number): string {
  return formatInCambodia(time, 'ddd');
}

function countDaysBetween(time: number, now: number): number {
  return (getStartOfDay(now) - getStartOfDay(time)) / DAY_MS;
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(time: number, now: number): string {
  const dayCount = countDaysBetween(time, now);
  if (dayCount === 0) return i18n.t('common.time.today');
  return dayCount === 1 ? i18n.t('common.time.yesterday') : formatDate(time);
}

export function formatTimeAgo(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return i18n.t('common.time.justNow');
  if (ageMs < HOUR_MS) {
    return i18n.t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) return i18n.t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  const count = countDaysBetween(time, now);
  return count < MAX_RELATIVE_DAY_COUNT
    ? i18n.t('common.time.daysAgo', { count })
    : formatDate(time);
}

export function formatMinutes(value: number): string {
  return i18n.t('common.units.minutes', { value });
}

/** Formats the estimated road distance, which is the distance that users see everywhere. */
export function formatDistance(straightLineMeters: number): string {
  const meters = Math.round(estimateRoadMeters(straightLineMeters) / 10) * 10;
  return meters < 1000
    ? i18n.t('common.units.meters', { value: meters })
    : i18n.t('common.units.kilometers', { value: (meters / 1000).toFixed(1) });
}

export function formatErrorDetails({ errorReason, parameters }: ErrorDetails): string {
  return i18n.t(`errors.${errorReason}`, {
    ...parameters,
    defaultValue: i18n.t('errors.internal'),
  });
}

/** Returns the user-facing message for anything that a query or mutation throws. */
export function formatError(error: unknown): string {
  return error instanceof OperationError ? formatErrorDetails(error) : i18n.t('errors.internal');
}
