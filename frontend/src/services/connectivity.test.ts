import { OperationError } from '@super-delivery/domain';
import { onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { checkConnectivity, monitorConnectivity } from './connectivity';
import type { Services } from './ServicesContext';

const backend = { callOperation: jest.fn(), reconnect: jest.fn() };
let setHasNetwork: (hasNetwork: boolean) => void;
let setAppState: (state: AppStateStatus) => void;
let stopMonitoring: () => void;

async function failOnePing() {
  backend.callOperation.mockRejectedValueOnce(new OperationError('network_unavailable', 'timeout'));
  checkConnectivity();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  backend.callOperation.mockReset().mockResolvedValue({});
  backend.reconnect.mockReset();
  onlineManager.setOnline(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    setAppState = listener;
    return { remove: jest.fn() };
  });
  const networkService: Services['networkService'] = {
    subscribe(onChange) {
      setHasNetwork = onChange;
      return jest.fn();
    },
  };
  stopMonitoring = monitorConnectivity({ backend, networkService } as unknown as Services);
});
afterEach(() => stopMonitoring());

it('is offline without a network', () => {
  setHasNetwork(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is offline when the backend does not answer', async () => {
  await failOnePing();

  expect(onlineManager.isOnline()).toBe(false);
});

it('is online again when a later ping succeeds', async () => {
  await failOnePing();

  await jest.advanceTimersByTimeAsync(1000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('reconnects the listeners on returning from the background', () => {
  setAppState('background');
  setAppState('active');

  expect(backend.reconnect).toHaveBeenCalledTimes(1);
});
