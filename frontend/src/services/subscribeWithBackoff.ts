import type { Observer, Unsubscribe } from './backendClient';
import { calculateBackoffMs } from './backoff';
import { checkConnectivity } from './connectivity';

/** Subscribes again after each error except `permission_denied`, which is final. */
export function subscribeWithBackoff<T>(
  subscribe: (observer: Observer<T>) => Unsubscribe,
  observer: Observer<T>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function openSubscription() {
    unsubscribe?.();
    unsubscribe = subscribe({
      onData(data) {
        failureCount = 0;
        observer.onData(data);
      },
      onError(error) {
        observer.onError(error);
        if (error.errorReason === 'permission_denied') return;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(openSubscription, calculateBackoffMs(failureCount++));
      },
      onDisconnect: checkConnectivity,
    });
  }

  openSubscription();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe?.();
  };
}
