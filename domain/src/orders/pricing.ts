import { estimateRoadMeters, toCents } from '../common';
import type { Order, ParcelSize, Vehicle } from './documents';

const DELIVERY_BASE_CENTS = 100;
const EXPRESS_BASE_CENTS: Record<ParcelSize, number> = { S: 150, M: 250, L: 400 };
const INCLUDED_METERS = 2000;
const CENTS_PER_STARTED_KM = 30;
const FEE_ROUNDING_CENTS = 25;
const RIDE_CENTS_PER_KM: Record<Vehicle, number> = { moto: 30, tuk_tuk: 50, car: 80 };
export const MINIMUM_FARE_CENTS = 100;

function addDistanceCharge(baseCents: number, straightLineMeters: number): number {
  const chargedMeters = Math.max(0, estimateRoadMeters(straightLineMeters) - INCLUDED_METERS);
  const feeCents = baseCents + Math.ceil(chargedMeters / 1000) * CENTS_PER_STARTED_KM;
  return Math.ceil(feeCents / FEE_ROUNDING_CENTS) * FEE_ROUNDING_CENTS;
}

export function calculateDeliveryFeeCents(straightLineMeters: number): number {
  return addDistanceCharge(DELIVERY_BASE_CENTS, straightLineMeters);
}

export function calculateExpressFeeCents(
  parcelSize: ParcelSize,
  straightLineMeters: number,
): number {
  return addDistanceCharge(EXPRESS_BASE_CENTS[parcelSize], straightLineMeters);
}

export function calculateRideFareCents(vehicle: Vehicle, straightLineMeters: number): number {
  const fareCents = (estimateRoadMeters(straightLineMeters) * RIDE_CENTS_PER_KM[vehicle]) / 1000;
  return Math.max(MINIMUM_FARE_CENTS, Math.round(fareCents));
}

export function calculateSubtotalCents(
  lines: readonly { qty: number; unitPrice: number }[],
): number {
  return lines.reduce((sum, line) => sum + line.qty * toCents(line.unitPrice), 0);
}

/** The driver pays the store the subtotal, which is 0 without a store, and collects the total. */
export function calculateDriverCash(order: Pick<Order, 'subtotal' | 'total'>) {
  return { payCents: toCents(order.subtotal), collectCents: toCents(order.total) };
}
