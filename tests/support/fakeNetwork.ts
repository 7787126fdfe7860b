import { OperationError } from '@super-delivery/domain';
import type {
  BackendClient,
  Unsubscribe,
} from '@super-delivery/frontend/src/services/backendClient';

/** Airplane mode for `client`: without a network, its requests fail and its listeners are closed. */
export function createFakeNetwork(client: BackendClient, initialHasNetwork: boolean) {
  let hasNetwork = initialHasNetwork;
  const listeners = new Set<(hasNetwork: boolean) => void>();

  function subscribe(onChange: (hasNetwork: boolean) => void): Unsubscribe {
    listeners.add(onChange);
    onChange(hasNetwork);
    return () => void listeners.delete(onChange);
  }

  function sendRequest<T>(send: () => Promise<T>): Promise<T> {
    return hasNetwork
      ? send()
      : Promise.reject(new OperationError('network_unavailable', 'no network'));
  }

  function listenWhileConnected(listen: () => Unsubscribe): Unsubscribe {
    let stopListening: Unsubscribe | undefined;
    const unsubscribe = subscribe((isConnected) => {
      stopListening?.();
      stopListening = isConnected ? listen() : undefined;
    });
    return () => {
      unsubscribe();
      stopListening?.();
    };
  }

  const backend: BackendClient = {
    ...client,
    callOperation: (...args) => sendRequest(() => client.callOperation(...args)),
    readPage: (...args) => sendRequest(() => client.readPage(...args)),
    setDocument: (...args) => sendRequest(() => client.setDocument(...args)),
    updateDocument: (...args) => sendRequest(() => client.updateDocument(...args)),
    deleteDocument: (...args) => sendRequest(() => client.deleteDocument(...args)),
    subscribeToDocument: (...args) =>
      listenWhileConnected(() => client.subscribeToDocument(...args)),
    subscribeToQuery: (...args) => listenWhileConnected(() => client.subscribeToQuery(...args)),
  };

  return {
    backend,
    subscribe,
    setHasNetwork(value: boolean) {
      hasNetwork = value;
      for (const listener of listeners) listener(value);
    },
  };
}
