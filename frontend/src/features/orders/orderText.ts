import { MINUTE_MS, type Location, type Order, type OrderItem } from '@super-delivery/domain';

import { i18n } from '../../i18n';

type ActivityKey = keyof typeof ACTIVITY_KEYS;

const ACTIVITY_KEYS = {
  'delivery.placed': 'tracking.activity.waitingForStore',
  'delivery.accepted': 'tracking.activity.preparing',
  'delivery.ready': 'tracking.activity.ready',
  'delivery.picked_up': 'tracking.activity.onTheWay',
  'ride.requested': 'tracking.activity.findingDriver',
  'ride.driver_assigned': 'tracking.activity.comingForPassenger',
  'ride.arrived': 'tracking.activity.arrived',
  'ride.completed': 'tracking.activity.rideCompleted',
  'express.requested': 'tracking.activity.findingDriver',
  'express.driver_assigned': 'tracking.activity.comingForParcel',
  'express.picked_up': 'tracking.activity.onTheWay',
} as const;

function isActivityKey(key: string): key is ActivityKey {
  return key in ACTIVITY_KEYS;
}

/** Describes the order's current status in a sentence, for the customer. */
export function formatActivity({ type, status, driver }: Order): string {
  const key = `${type}.${status}`;
  return isActivityKey(key)
    ? i18n.t(ACTIVITY_KEYS[key], { driver: driver?.name ?? i18n.t('common.roles.driver') })
    : i18n.t(`common.orderStatuses.${status}`);
}

/** Names the order as the party `userId` knows it. */
export function formatOrderTitle(order: Order, userId: string): string {
  if (order.type === 'ride') return i18n.t('tracking.titles.ride', { place: order.dropoff.text });
  if (order.storeName !== null) {
    return order.storeId === userId ? order.customerName : order.storeName;
  }
  return order.receiverId === userId && order.customerId !== userId
    ? i18n.t('tracking.titles.parcelFrom', { name: order.customerName })
    : i18n.t('tracking.titles.parcelTo', { name: order.receiverName });
}

/** Formats `Order 4K7M`, `Ride 4K7M` or `Parcel 4K7M`. */
export function formatOrderNumber({ type, displayNumber }: Order): string {
  return i18n.t(`tracking.numbers.${type}`, { number: displayNumber });
}

export function formatItem({ qty, name }: OrderItem): string {
  return `${qty} × ${name}`;
}

/** Returns the location's note, followed by a label when its pin is a fallback. */
export function formatLocationNote({ note, isApproximate }: Location): string {
  return joinTextParts([note, isApproximate && i18n.t('common.route.approximate')]);
}

export function formatEndReason({ cancelReason, cancelNote }: Order): string {
  return joinTextParts([
    cancelReason && i18n.t(`common.cancelReasons.${cancelReason}`),
    cancelNote,
  ]);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinTextParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the started minutes until `etaAt`, or null once it has passed. */
export function calculateRemainingMinutes(etaAt: number, now: number): number | null {
  return etaAt > now ? Math.ceil((etaAt - now) / MINUTE_MS) : null;
}
