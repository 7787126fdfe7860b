import { OperationError, SECOND_MS } from '@super-delivery/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from './backendClient';
import { calculateBackoffMs } from './backoff';
import type { Services } from './ServicesContext';

const PING_TIMEOUT_MS = 8 * SECOND_MS;

let requestCheck: (() => void) | undefined;

export function isNetworkError(error: unknown): boolean {
  return error instanceof OperationError && error.errorReason === 'network_unavailable';
}

/** Makes the monitor test reachability now. Call it when a request or a listener fails. */
export function checkConnectivity(): void {
  requestCheck?.();
}

/** Keeps `onlineManager` false while the phone has no network or the backend does not answer. */
export function monitorConnectivity({ backend, networkService }: Services): Unsubscribe {
  let hasNetwork = true;
  let isChecking = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function checkReachability() {
    if (!hasNetwork || isChecking) return;
    clearTimeout(retryTimer);
    isChecking = true;
    const isReachable = await backend
      .callOperation('ping', {}, { timeoutMs: PING_TIMEOUT_MS })
      .then(
        () => true,
        (error: unknown) => !isNetworkError(error),
      );
    isChecking = false;
    if (isStopped || !hasNetwork) return;
    if (isReachable && !onlineManager.isOnline()) void backend.reconnect();
    onlineManager.setOnline(isReachable);
    if (isReachable) failureCount = 0;
    else retryTimer = setTimeout(checkReachability, calculateBackoffMs(failureCount++));
  }

  requestCheck = () => {
    if (onlineManager.isOnline()) void checkReachability();
  };
  // Replaces react-query's own listener for browser online events.
  onlineManager.setEventListener(() => undefined);
  const unsubscribeFromNetwork = networkService.subscribe((isConnected) => {
    hasNetwork = isConnected;
    if (hasNetwork) void checkReachability();
    else onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') focusManager.setFocused(false);
    if (state !== 'active' || focusManager.isFocused()) return;
    focusManager.setFocused(true);
    void backend.reconnect();
    void checkReachability();
  });

  return () => {
    isStopped = true;
    requestCheck = undefined;
    clearTimeout(retryTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

const subscribeToOnlineState = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new OperationError('network_unavailable', 'app is offline');
}
