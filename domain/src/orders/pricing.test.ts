import { PARCEL_SIZES, VEHICLES } from './documents';
import {
  calculateDeliveryFeeCents,
  calculateExpressFeeCents,
  calculateRideFareCents,
  calculateSubtotalCents,
} from './pricing';

describe.each([
  { meters: 0, delivery: 100, express: [150, 250, 400], ride: [100, 100, 100] },
  { meters: 1500, delivery: 100, express: [150, 250, 400], ride: [100, 100, 156] },
  { meters: 2000, delivery: 150, express: [200, 300, 450], ride: [100, 130, 208] },
  { meters: 4000, delivery: 225, express: [275, 375, 525], ride: [156, 260, 416] },
])('at $meters straight-line metres', ({ meters, delivery, express, ride }) => {
  it('calculates the delivery fee', () => {
    expect(calculateDeliveryFeeCents(meters)).toBe(delivery);
  });

  it('calculates the express fee of each size', () => {
    expect(PARCEL_SIZES.map((size) => calculateExpressFeeCents(size, meters))).toEqual(express);
  });

  it('calculates the fare of each vehicle', () => {
    expect(VEHICLES.map((vehicle) => calculateRideFareCents(vehicle, meters))).toEqual(ride);
  });
});

it('charges for distance from the first metre over 2 km by road', () => {
  expect([1538, 1539].map(calculateDeliveryFeeCents)).toEqual([100, 150]);
});

it('sums a subtotal without floating-point error', () => {
  expect(
    calculateSubtotalCents([
      { qty: 3, unitPrice: 0.1 },
      { qty: 99, unitPrice: 19.99 },
    ]),
  ).toBe(197_931);
});
