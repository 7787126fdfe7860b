import { MINUTE_MS, SECOND_MS, type Coordinates } from '../common';

export const JOB_POSITION_INTERVAL_MS = 3 * SECOND_MS;
export const IDLE_POSITION_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_POSITION_AGE_MS = 90 * SECOND_MS;
/** An idle driver whose position is this old is taken offline. */
export const OFFLINE_POSITION_AGE_MS = 30 * MINUTE_MS;

/** The fields of `driverStates` that the rules let a driver write. */
export interface DriverPosition extends Coordinates {
  heading: number;
  updatedAt: number;
}

export function createDriverPosition(
  { lat, lng }: Coordinates,
  heading: number,
  fixTime: number,
): DriverPosition {
  return { lat, lng, heading, updatedAt: fixTime };
}
