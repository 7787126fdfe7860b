import { estimateRoadMeters } from '../common';

/** 20 km/h, an average for city traffic. */
const METERS_PER_MINUTE = 20_000 / 60;
export const DEFAULT_PREP_MINUTES = 15;
const ETA_ROUNDING_MINUTES = 5;
const ETA_RANGE_MINUTES = 10;

export function estimateTravelMinutes(straightLineMeters: number): number {
  return Math.max(1, Math.ceil(estimateRoadMeters(straightLineMeters) / METERS_PER_MINUTE));
}

/** Returns the range that a store card shows before an order exists. */
export function estimateDeliveryMinutes(straightLineMeters: number): { min: number; max: number } {
  const minutes = DEFAULT_PREP_MINUTES + estimateTravelMinutes(straightLineMeters);
  const min = Math.round(minutes / ETA_ROUNDING_MINUTES) * ETA_ROUNDING_MINUTES;
  return { min, max: min + ETA_RANGE_MINUTES };
}
