import { DAY_MS } from '../common';
import type { Ad } from './documents';

export const SOLD_AD_VISIBLE_DAY_COUNT = 7;
/** firestore.rules enforces the same window on direct reads. */
export const SOLD_AD_WINDOW_MS = SOLD_AD_VISIBLE_DAY_COUNT * DAY_MS;

/** Whether users other than the owner can see `ad` at the time `now`. */
export function isAdVisible({ state, soldAt }: Pick<Ad, 'state' | 'soldAt'>, now: number): boolean {
  if (state === 'sold') return soldAt !== null && now < soldAt + SOLD_AD_WINDOW_MS;
  return state === 'active';
}
