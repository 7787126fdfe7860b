import { type driverOperations, type orderOperations } from '@super-delivery/domain';

import { REQUEST_ID as requestId, type SampleTable } from './sample';
import { buildDeliveryInput, buildParcelInput, buildRideInput } from '../../../dev/seed/orders';
import { TEST_POSITION } from '../../../dev/testLogins';

export const orderSamples: SampleTable<typeof orderOperations & typeof driverOperations> = {
  createDeliveryOrder: {
    access: 'customer',
    buildInput: ({ shop }) =>
      buildDeliveryInput(shop.store, [shop.noodles], {
        receiver: { name: 'Chenda Ouk', phone: '012 345 678' },
      }),
  },
  createRideOrder: { access: 'customer', buildInput: () => buildRideInput() },
  createExpressOrder: {
    access: 'customer',
    getOwnerId: ({ shop }) => shop.customerId,
    buildInput: ({ shop }) => buildParcelInput({ parcelPhotoUrl: shop.customerPhotoUrl }),
  },
  retryOrder: {
    access: 'customer',
    getOwnerId: ({ expiredRide }) => expiredRide.customerId,
    buildInput: ({ expiredRide: { orderId } }) => ({
      requestId,
      orderId,
      vehicle: 'moto',
      expectedTotalCents: buildRideInput().expectedTotalCents,
    }),
  },
  transitionOrder: {
    access: 'user',
    getOwnerId: ({ shop }) => shop.store.id,
    buildInput: ({ shop }) => ({
      requestId,
      orderId: shop.order.id,
      action: 'accept',
      prepMinutes: 15,
      note: '',
    }),
  },
  deliverParcel: {
    access: 'driver',
    getOwnerId: ({ parcel }) => parcel.driverId,
    buildInput: ({ parcel: { orderId, code } }) => ({ requestId, orderId, code }),
  },
  regenerateDeliveryCode: {
    access: 'customer',
    getOwnerId: ({ parcel }) => parcel.customerId,
    buildInput: ({ parcel: { orderId } }) => ({ requestId, orderId }),
  },
  removeOrderItem: {
    access: 'merchant',
    getOwnerId: ({ shop }) => shop.store.id,
    buildInput: ({ shop: { order } }) => ({
      orderId: order.id,
      lineId: order.items[0]?.lineId ?? '',
    }),
  },
  getOrderPhone: {
    access: 'user',
    getOwnerId: ({ parcel }) => parcel.driverId,
    buildInput: ({ parcel: { orderId } }) => ({ orderId, party: 'receiver' }),
  },
  rateOrder: {
    access: 'customer',
    getOwnerId: ({ completedRide }) => completedRide.customerId,
    buildInput: ({ completedRide: { orderId } }) => ({
      orderId,
      storeStars: null,
      driverStars: 5,
      comment: 'Careful driver',
    }),
  },
  saveDriverProfile: {
    access: 'driver',
    buildInput: () => ({ vehicle: 'car', plate: '2AB-1234' }),
  },
  goOnline: { access: 'driver', buildInput: () => ({ position: TEST_POSITION }) },
  goOffline: { access: 'driver', buildInput: () => ({}) },
  acceptOffer: {
    access: 'driver',
    getOwnerId: ({ offeredRide }) => offeredRide.driverId,
    buildInput: ({ offeredRide: { orderId } }) => ({ orderId }),
  },
  declineOffer: {
    access: 'driver',
    getOwnerId: ({ offeredRide }) => offeredRide.driverId,
    buildInput: ({ offeredRide: { orderId } }) => ({ orderId }),
  },
  getPickupEtas: { access: 'customer', buildInput: () => ({ pickup: TEST_POSITION }) },
};
