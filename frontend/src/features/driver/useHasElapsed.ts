import { SECOND_MS } from '@super-delivery/domain';
import { useSyncExternalStore } from 'react';

import { getServerTime } from '../../services/serverClock';

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns whether the server's clock has reached `time`, and renders again only when it does. */
export function useHasElapsed(time: number | null): boolean {
  return useSyncExternalStore(subscribeToClock, () => time !== null && getServerTime() >= time);
}
