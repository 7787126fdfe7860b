import {
  DELIVERY_SEARCH_TIMEOUT_MS,
  DISPATCH_LEAD_TIME_MS,
  DRIVER_SEARCH_TIMEOUT_MS,
  getPrepEndTime,
  getStatusTime,
  MERCHANT_TIMEOUT_MS,
  type Order,
} from '@super-delivery/domain';
import { uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { runAfterCommit } from '../core/afterCommit';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';

/**
 * `dispatchStates/{orderId}`: what the server alone knows about an active order. It names drivers
 * who are not parties to the order, so clients cannot read it.
 */
const dispatchStateSchema = z.object({
  /** Mirrors `offers/{driverId}`; both change in the same transaction. */
  offer: z.object({ driverId: z.string(), expiresAt: z.number() }).nullable().default(null),
  /** Drivers who declined or released the job. */
  excludedDriverIds: z.array(z.string()).default([]),
  /** Drivers who let an offer expire, least recent first. */
  expiredDriverIds: z.array(z.string()).default([]),
  releasedAt: z.number().nullable().default(null),
  /** When the assigned driver is expected at the pickup. */
  pickupEtaAt: z.number().nullable().default(null),
});
export type DispatchState = z.infer<typeof dispatchStateSchema>;

export interface OrderState {
  order: Order;
  dispatch: DispatchState;
}

/** Stored as `vehicle` when any vehicle can do the job. */
export const ANY_VEHICLE = 'any';

export function getDispatchStates({ firestore }: BackendContext) {
  return firestore.collection('dispatchStates');
}

/** Returns the initial state for undefined `fields`. */
export function parseDispatchState(fields?: unknown): DispatchState {
  return dispatchStateSchema.parse(fields ?? {});
}

/** Reads an order and its dispatch state at one instant, with locks if `reader` is a transaction. */
export async function readOrderState(
  context: BackendContext,
  orderId: string,
  reader: Firestore | Transaction = context.firestore,
) {
  const [orderSnapshot, dispatchSnapshot] = (await reader.getAll(
    getCollection(context, 'orders').doc(orderId),
    getDispatchStates(context).doc(orderId),
  )) as [DocumentSnapshot<Order>, DocumentSnapshot];
  return {
    order: requireData(orderSnapshot),
    dispatch: parseDispatchState(dispatchSnapshot.data()),
    requestKeys: (orderSnapshot.get('requestKeys') as string[] | undefined) ?? [],
    dispatchUpdateTime: dispatchSnapshot.updateTime,
  };
}

function getCurrentStatusTime(order: Order): number {
  return getStatusTime(order, order.status) ?? order.createdAt;
}

/** Returns when the system ends the order unless someone acts, or null if it never does. */
export function getTimeoutTime({ order, dispatch }: OrderState): number | null {
  const statusTime = getCurrentStatusTime(order);
  if (order.status === 'placed') return statusTime + MERCHANT_TIMEOUT_MS;
  if (order.status === 'requested') return statusTime + DRIVER_SEARCH_TIMEOUT_MS;
  if (order.status === 'ready' && order.driverId === null) {
    return Math.max(statusTime, dispatch.releasedAt ?? 0) + DELIVERY_SEARCH_TIMEOUT_MS;
  }
  return null;
}

/** Returns the time from which the order needs an offer, or null while it needs none. */
function getSearchStartTime({ order, dispatch }: OrderState): number | null {
  if (order.driverId !== null || dispatch.offer !== null) return null;
  if (order.status === 'requested' || order.status === 'ready') return getCurrentStatusTime(order);
  const prepEndTime = order.status === 'accepted' ? getPrepEndTime(order) : null;
  return prepEndTime === null ? null : prepEndTime - DISPATCH_LEAD_TIME_MS;
}

export function isTimedOut(state: OrderState, now: number): boolean {
  return now >= (getTimeoutTime(state) ?? Infinity);
}

export function hasExpiredOffer({ dispatch }: OrderState, now: number): boolean {
  return dispatch.offer !== null && now >= dispatch.offer.expiresAt;
}

export function needsOffer(state: OrderState, now: number): boolean {
  const searchStartTime = getSearchStartTime(state);
  return searchStartTime !== null && searchStartTime <= now && !isTimedOut(state, now);
}

/** Returns every time at which `processOrderDeadline` has work to do. */
export function listDeadlines(state: OrderState): number[] {
  const times = [getTimeoutTime(state), getSearchStartTime(state), state.dispatch.offer?.expiresAt];
  return times.filter((time) => typeof time === 'number');
}

/** Schedules a task for each deadline in the future. A past one is the caller's to handle. */
export function scheduleDeadlines(
  context: BackendContext,
  orderId: string,
  deadlines: number[],
): Promise<void> {
  const task = { name: 'processOrderDeadline', documentId: orderId } as const;
  const futureDeadlines = uniq(deadlines).filter((time) => time > context.clock.now());
  return runAfterCommit('schedule', orderId, () =>
    Promise.all(futureDeadlines.map((time) => context.taskScheduler.schedule(task, time))),
  );
}

/**
 * Adds the derived fields that queries filter on. `deadlineAt` stays in the past while a job waits
 * for a driver, so the sweep repeats its search every minute.
 */
export function serializeDispatchState(state: OrderState) {
  const deadlines = listDeadlines(state);
  return {
    ...state.dispatch,
    deadlineAt: deadlines.length > 0 ? Math.min(...deadlines) : null,
    searchStartsAt: getSearchStartTime(state),
    vehicle: state.order.vehicle ?? ANY_VEHICLE,
    lat: state.order.pickup.lat,
    lng: state.order.pickup.lng,
    // A new total then changes this document, which invalidates an offer that is being made.
    total: state.order.total,
  };
}
