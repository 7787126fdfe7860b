import type { Coordinates, OperationInput } from '@super-delivery/domain';
import type { Page } from 'playwright-core';

import type { ScenarioTools } from './scenario';
import type { LocalBackend } from '../../dev/localBackend';
import {
  buildDeliveryInput,
  buildLocation,
  buildParcelInput,
  buildRideInput,
  offsetPosition,
} from '../../dev/seed/orders';
import { createSeedPhoto } from '../../dev/seed/photos';
import { createProduct, createStore } from '../../dev/seed/stores';
import { TEST_POSITION } from '../../dev/testLogins';
import { findByTestId } from '../support/browser';

const PICKUP_POSITION = offsetPosition(TEST_POSITION, 1800, 600);
export const DRIVER_POSITION: Coordinates = offsetPosition(TEST_POSITION, 900, -100);

const route = {
  pickup: { ...buildLocation(PICKUP_POSITION, 'National Museum, Street 13'), note: 'East gate' },
  dropoff: { ...buildLocation(TEST_POSITION), note: 'Blue gate beside the pharmacy' },
};

/** Realistic orders of one customer. Each function returns the order's ID. */
export function createOrderScenes(backend: LocalBackend, customerId: string) {
  async function placeDelivery() {
    const store = await createStore(backend, {
      name: 'Malis Noodle House',
      addressText: 'Street 178, Daun Penh',
      ...PICKUP_POSITION,
    });
    const products = [
      await createProduct(backend, store.id),
      await createProduct(backend, store.id, { name: 'កាហ្វេទឹកដោះគោទឹកកក', priceUsd: 1.25 }),
      await createProduct(backend, store.id, { name: 'Fried bread sticks', priceUsd: 0.5 }),
    ];
    const input = buildDeliveryInput(store, products, {
      qty: 2,
      dropoff: route.dropoff,
      note: 'No chilli, please',
    });
    return (await backend.call(customerId, 'createDeliveryOrder', input)).orderId;
  }

  async function requestRide() {
    return (await backend.call(customerId, 'createRideOrder', buildRideInput(route))).orderId;
  }

  async function sendParcel(overrides: Partial<OperationInput<'createExpressOrder'>> = {}) {
    const input = buildParcelInput({
      pickup: route.pickup,
      dropoff: { ...route.dropoff, isApproximate: true },
      payer: 'receiver',
      note: 'Fragile: glass jars',
      parcelPhotoUrl: await createSeedPhoto(backend, customerId, { emoji: '🎁', tint: '#FCF1DD' }),
      ...overrides,
    });
    return (await backend.call(customerId, 'createExpressOrder', input)).orderId;
  }

  return { placeDelivery, requestRide, sendParcel };
}

/** Returns a function that scrolls to `testId` and captures the screen as `name`. */
export function createCapturer(page: Page, capture: ScenarioTools['capture']) {
  return async (testId: string, name: string) => {
    await findByTestId(page, testId).scrollIntoViewIfNeeded();
    await capture(page, name);
  };
}
