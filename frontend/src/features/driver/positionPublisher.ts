import {
  createDriverPosition,
  IDLE_POSITION_INTERVAL_MS,
  type DriverPosition,
} from '@super-delivery/domain';

import type { LocationFix } from '../../services/location';
import { toServerTime } from '../../services/serverClock';

interface PositionPublisherOptions {
  getCurrentFix: () => Promise<LocationFix>;
  writePosition: (position: DriverPosition) => Promise<void>;
  /** Receives a failed fix or write. The next interval tries again. */
  onError: (error: unknown) => void;
}

/**
 * Writes the latest fix once per interval, with one write in flight. Fixes trigger writes as well
 * as the timer does, because Android suspends timers while the app is in the background.
 */
export function createPositionPublisher(options: PositionPublisherOptions) {
  const { getCurrentFix, writePosition, onError } = options;
  let intervalMs = IDLE_POSITION_INTERVAL_MS;
  let unpublishedFix: LocationFix | null = null;
  let lastWriteTime = -Infinity;
  let isWriting = false;
  let isRequestingFix = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(publishNow, intervalMs);
  }

  async function writeFix(fix: LocationFix) {
    unpublishedFix = null;
    lastWriteTime = Date.now();
    isWriting = true;
    restartTimer();
    const position = createDriverPosition(fix, fix.heading, toServerTime(fix.time));
    await writePosition(position).catch(onError);
    isWriting = false;
  }

  function reportFix(fix: LocationFix) {
    if (isStopped) return;
    unpublishedFix = fix;
    if (!isWriting && Date.now() - lastWriteTime >= intervalMs) void writeFix(fix);
  }

  // A stationary phone reports no fixes. The heartbeat requests one instead of republishing the
  // last, so that the position of a phone without GPS expires.
  async function requestHeartbeatFix() {
    if (isRequestingFix) return;
    isRequestingFix = true;
    await getCurrentFix().then(reportFix, onError);
    isRequestingFix = false;
  }

  function publishNow() {
    restartTimer();
    lastWriteTime = -Infinity;
    if (unpublishedFix) reportFix(unpublishedFix);
    else void requestHeartbeatFix();
  }

  return {
    reportFix,
    /** Publishes at once, and then every `nextIntervalMs`. */
    publishEvery(nextIntervalMs: number) {
      intervalMs = nextIntervalMs;
      publishNow();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

export type PositionPublisher = ReturnType<typeof createPositionPublisher>;
