import type { NotificationPayload, Role } from '@super-delivery/domain';

import { i18n } from '../../i18n';
import type { IllustrationName, TintName } from '../../theme';

export interface NotificationContent {
  title: string;
  body: string;
  illustration: IllustrationName;
  tint: TintName;
  /** The screen that a tap opens. */
  href: string;
}

type OrderPayload = Extract<NotificationPayload, { orderId: string }>;

const ORDER_ART = {
  delivery: { illustration: 'shop', tint: 'food' },
  ride: { illustration: 'tuk_tuk', tint: 'ride' },
  express: { illustration: 'parcel', tint: 'express' },
} as const;
const ROLE_HOMES = { customer: '/home', driver: '/driver/home', merchant: '/merchant/orders' };

function describeOrderChange(payload: OrderPayload, role: Role): string {
  if (payload.kind === 'order_event') return i18n.t(`notifications.events.${payload.event}`);
  if (payload.status === 'placed' && role === 'merchant') return i18n.t('notifications.newOrder');
  return i18n.t(`notifications.statuses.${payload.status}`);
}

export function describeNotification(
  payload: NotificationPayload,
  role: Role,
): NotificationContent {
  switch (payload.kind) {
    case 'order_status':
    case 'order_event':
      return {
        ...ORDER_ART[payload.orderType],
        title: describeOrderChange(payload, role),
        body: `${i18n.t(`common.orderTypes.${payload.orderType}`)} · ${payload.displayNumber}`,
        href: role === 'customer' ? `/track/${payload.orderId}` : ROLE_HOMES[role],
      };
    case 'message':
      return {
        illustration: 'chat',
        tint: 'shop',
        title: payload.senderName,
        body: payload.preview,
        href: `/chat/${payload.adId}/${payload.buyerId}`,
      };
    case 'approval':
      return {
        illustration: payload.status === 'approved' ? 'party' : 'clipboard',
        tint: 'groceries',
        title: i18n.t(`notifications.approvals.${payload.status}`),
        body: i18n.t('notifications.openForDetails'),
        href: ROLE_HOMES[role],
      };
    case 'ad_removed':
      return {
        illustration: 'priceTag',
        tint: 'ads',
        title: i18n.t('notifications.adRemoved'),
        body: i18n.t('notifications.adRemovedBody'),
        href: '/my-ads',
      };
  }
}
