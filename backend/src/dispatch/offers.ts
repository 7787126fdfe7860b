import {
  calculateDriverCash,
  OFFER_TIMEOUT_MS,
  toUsd,
  type Offer,
  type Order,
} from '@super-delivery/domain';
import { union, without } from 'es-toolkit';

import { getTimeoutTime, type OrderState } from './dispatchState';
import type { NearbyDriver } from './driverSearch';
import { getCollection } from '../core/collections';
import type { OrderChange } from '../orders/orderChange';

function getOfferCash(order: Order): Pick<Offer, 'cashToPay' | 'cashToCollect'> {
  const { payCents, collectCents } = calculateDriverCash(order);
  return { cashToPay: toUsd(payCents), cashToCollect: toUsd(collectCents) };
}

function getOfferReference({ context }: OrderChange, driverId: string) {
  return getCollection(context, 'offers').doc(driverId);
}

export function buildOffer(state: OrderState, driver: NearbyDriver, now: number): Offer {
  const { order } = state;
  return {
    id: driver.driverId,
    orderId: order.id,
    orderType: order.type,
    storeName: order.storeName,
    parcelSize: order.parcelSize,
    pickup: order.pickup,
    dropoff: order.dropoff,
    pickupStraightLineMeters: driver.straightLineMeters,
    tripStraightLineMeters: order.straightLineMeters,
    fee: order.fee,
    ...getOfferCash(order),
    khrRate: order.khrRate,
    expiresAt: Math.min(now + OFFER_TIMEOUT_MS, getTimeoutTime(state) ?? Infinity),
  };
}

export function updateOfferCash(change: OrderChange): void {
  const { offer } = change.dispatch;
  if (!offer) return;
  change.transaction.update(getOfferReference(change, offer.driverId), getOfferCash(change.order));
}

/** Deletes the order's offer, if it has one. */
export function closeOffer(
  change: OrderChange,
  outcome: 'accepted' | 'declined' | 'expired' | 'withdrawn',
): void {
  const { dispatch } = change;
  if (!dispatch.offer) return;
  const { driverId } = dispatch.offer;
  dispatch.offer = null;
  change.transaction.delete(getOfferReference(change, driverId));
  if (outcome !== 'accepted') change.freedDriverId = driverId;
  if (outcome === 'declined') excludeDriver(change, driverId);
  if (outcome === 'expired') {
    dispatch.expiredDriverIds = [...without(dispatch.expiredDriverIds, driverId), driverId];
  }
}

export function excludeDriver({ dispatch }: OrderChange, driverId: string): void {
  dispatch.excludedDriverIds = union(dispatch.excludedDriverIds, [driverId]);
}
