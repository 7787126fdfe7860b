import { useEffect, useState } from 'react';

let offsetMs = 0;

/** Calibrates against a response. `serverTime` is taken just before the response is sent. */
export function recordServerTime(serverTime: number): void {
  offsetMs = serverTime - Date.now();
}

/** Converts a time on the phone's clock, which can be wrong, to the server's clock. */
export function toServerTime(deviceTime: number): number {
  return deviceTime + offsetMs;
}

export function getServerTime(): number {
  return toServerTime(Date.now());
}

/** Returns the server's time and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
