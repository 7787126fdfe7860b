export const MINUTES_PER_HOUR = 60;

export function splitMinuteOfDay(minuteOfDay: number): { hour: number; minute: number } {
  return {
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}

export function padTimePart(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats minutes after midnight as `07:30`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const { hour, minute } = splitMinuteOfDay(minuteOfDay);
  return `${padTimePart(hour)}:${padTimePart(minute)}`;
}
