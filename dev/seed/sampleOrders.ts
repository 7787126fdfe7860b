import type { CancelReason, Location, Order, OrderStatus, Vehicle } from '@super-delivery/domain';

import { TEST_LOGINS, TEST_POSITION } from '../testLogins';
import { buildLocation } from './orders';

export const SAMPLE_PLACES = {
  home: buildLocation(TEST_POSITION),
  work: buildLocation({ lat: 11.5731, lng: 104.9188 }, 'Vattanac Capital, Monivong Boulevard'),
  market: buildLocation({ lat: 11.5405, lng: 104.9147 }, 'Russian Market, Toul Tom Poung'),
  mall: buildLocation({ lat: 11.5479, lng: 104.9329 }, 'AEON Mall, Tonle Bassac'),
  university: buildLocation({ lat: 11.5686, lng: 104.8907 }, 'Royal University of Phnom Penh'),
  toulKork: buildLocation({ lat: 11.5834, lng: 104.8998 }, 'Street 315, Toul Kork'),
};
const { home, work, market, mall, university, toulKork } = SAMPLE_PLACES;

export type SampleOrder = {
  dropoff: Location;
  /** Replaces the success path after the first status. */
  failure?: { status: OrderStatus; cancelReason: CancelReason };
  rating?: Order['rating'];
} & (
  | { type: 'delivery'; storeId: string }
  | { type: 'ride'; pickup: Location; vehicle: Vehicle }
  | { type: 'express'; pickup: Location }
);

const TEST_STORE_ID = TEST_LOGINS.merchant.id;

/** The test customer's orders, one a day, starting today. */
// prettier-ignore
export const CUSTOMER_ORDERS: SampleOrder[] = [
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: home },
  { type: 'ride', vehicle: 'tuk_tuk', pickup: work, dropoff: home, rating: { storeStars: null, driverStars: 5, comment: '' } },
  { type: 'delivery', storeId: 'store-mondulkiri-coffee', dropoff: work, rating: { storeStars: 5, driverStars: 5, comment: 'Still cold when it arrived.' } },
  { type: 'express', pickup: home, dropoff: toulKork },
  { type: 'delivery', storeId: 'store-bassac-burger', dropoff: home, failure: { status: 'rejected', cancelReason: 'too_busy' } },
  { type: 'delivery', storeId: 'store-chaktomuk-market', dropoff: home, rating: { storeStars: 4, driverStars: 5, comment: '' } },
  { type: 'ride', vehicle: 'moto', pickup: home, dropoff: mall },
];

/** Other customers' orders, repeated to fill the test merchant's and the test driver's week. */
// prettier-ignore
export const OTHER_ORDERS: SampleOrder[] = [
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: work },
  { type: 'ride', vehicle: 'moto', pickup: market, dropoff: university },
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: market },
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: toulKork },
  { type: 'express', pickup: mall, dropoff: university },
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: mall },
  { type: 'delivery', storeId: 'store-cafe-pho', dropoff: toulKork },
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: university },
  { type: 'ride', vehicle: 'moto', pickup: toulKork, dropoff: mall },
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: work },
  { type: 'delivery', storeId: TEST_STORE_ID, dropoff: market, failure: { status: 'cancelled', cancelReason: 'customer_cancelled' } },
];

/** How many of OTHER_ORDERS each day has, starting today. */
export const OTHER_ORDER_COUNTS = [4, 8, 5, 9, 6, 10, 7];
export const OTHER_CUSTOMER_NAMES = ['Maly Heng', 'ចាន់ សុភា', 'Piseth Noun', 'Leakhena Sim'];
