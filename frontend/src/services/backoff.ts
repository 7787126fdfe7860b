import { SECOND_MS } from '@super-delivery/domain';

const MAX_BACKOFF_MS = 15 * SECOND_MS;

export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_BACKOFF_MS, SECOND_MS * 2 ** failureCount);
}
