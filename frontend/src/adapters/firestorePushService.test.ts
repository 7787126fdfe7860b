import type { Notification } from '@super-delivery/domain';

import { createFirestorePushService } from './firestorePushService';
import type { BackendClient, Observer } from '../services/backendClient';

function createNotification(id: string): Notification {
  return {
    id,
    userId: 'user',
    payload: { kind: 'ad_removed', adId: 'ad' },
    isRead: false,
    createdAt: 1,
  };
}

async function registerPushService() {
  const stopListening = jest.fn();
  const subscribeToQuery = jest.fn(
    (_name: string, _query: unknown, _observer: Observer<Notification[]>) => stopListening,
  );
  const subscribeToUid = (onChange: (uid: string) => void) => {
    onChange('user');
    return jest.fn();
  };
  const pushService = createFirestorePushService({
    subscribeToQuery,
    subscribeToUid,
  } as unknown as BackendClient);
  const deliveredIds: string[] = [];
  pushService.onMessage(({ id }) => deliveredIds.push(id));
  await pushService.register();
  const emitSnapshot = (...ids: string[]) =>
    subscribeToQuery.mock.calls[0]?.[2].onData(ids.map(createNotification));
  return { pushService, deliveredIds, emitSnapshot, stopListening };
}

it('does not deliver notifications that predate the registration', async () => {
  const { deliveredIds, emitSnapshot } = await registerPushService();

  emitSnapshot('old');

  expect(deliveredIds).toEqual([]);
});

it('delivers each new notification once, oldest first', async () => {
  const { deliveredIds, emitSnapshot } = await registerPushService();
  emitSnapshot();

  emitSnapshot('second', 'first');
  emitSnapshot('second', 'first');

  expect(deliveredIds).toEqual(['first', 'second']);
});

it('closes the listener on unregister', async () => {
  const { pushService, stopListening } = await registerPushService();

  await pushService.unregister();

  expect(stopListening).toHaveBeenCalled();
});
