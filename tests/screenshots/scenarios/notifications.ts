import { addNotification } from '@super-delivery/backend/src/notifications/addNotification';
import type { NotificationPayload } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import { findByTestId, navigateTo } from '../../support/browser';
import type { ScenarioTools } from '../scenario';

const PAYLOADS: NotificationPayload[] = [
  { kind: 'ad_removed', adId: 'ad' },
  {
    kind: 'order_event',
    orderId: 'parcel',
    orderType: 'express',
    displayNumber: '9QX2',
    event: 'incoming_parcel',
  },
  {
    kind: 'message',
    adId: 'ad',
    buyerId: 'buyer',
    senderId: 'buyer',
    senderName: 'Vanna Keo',
    preview: 'Is it still available?',
  },
  {
    kind: 'order_status',
    orderId: 'order',
    orderType: 'delivery',
    displayNumber: '4K7M',
    status: 'picked_up',
  },
];

export async function captureNotifications({ backend, openApp, capture }: ScenarioTools) {
  const user = await createUser(backend);
  const page = await openApp(user.id);
  await navigateTo(page, '/notifications');
  await findByTestId(page, 'notifications-screen').getByRole('heading').nth(1).waitFor();
  await capture(page, 'notifications-empty');

  await findByTestId(page, 'back').click();
  for (const payload of PAYLOADS) {
    await backend.advanceTime(1);
    await backend.context.firestore.runTransaction((transaction) =>
      Promise.resolve(addNotification(backend.context, transaction, user.id, payload)),
    );
  }
  await findByTestId(page, 'notification-banner').waitFor();
  await capture(page, 'notifications-banner');

  await findByTestId(page, 'notification-banner').waitFor({ state: 'hidden' });
  await navigateTo(page, '/notifications');
  await findByTestId(page, 'notification').waitFor();
  await capture(page, 'notifications-list');
}
