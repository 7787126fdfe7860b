import {
  addReasonIssue,
  formatPhoneNumber,
  locationSchema,
  operationContracts,
  type Store,
} from '@super-delivery/domain';
import { z } from 'zod';

import { createAmountInput, createUsdInputSchema } from '../amountInput';

const DEFAULT_DELIVERY_RADIUS_KM = 5;

const fields = operationContracts.saveStore.input.shape;

/** Converts the form's values to the input of `saveStore`. */
export function createStoreFormSchema(khrRate: number) {
  return z
    .object({
      name: fields.name,
      category: fields.category,
      photoUrl: fields.photoUrl,
      phone: fields.phone,
      deliveryRadiusKm: fields.deliveryRadiusKm,
      openingHours: fields.openingHours,
      minOrder: createUsdInputSchema(fields.minOrder, khrRate),
      location: locationSchema.nullable().transform((location, context) => {
        if (!location) addReasonIssue(context, 'required');
        return location ?? z.NEVER;
      }),
    })
    .transform(({ location: { lat, lng, text }, ...values }) => ({
      ...values,
      lat,
      lng,
      addressText: text,
    }));
}

export type StoreFormValues = z.input<ReturnType<typeof createStoreFormSchema>>;

export function createStoreFormValues(store: Store | null, phone: string): StoreFormValues {
  return {
    name: store?.name ?? '',
    category: store?.category ?? 'food',
    photoUrl: store?.photoUrl ?? null,
    phone: formatPhoneNumber(phone),
    deliveryRadiusKm: store?.deliveryRadiusKm ?? DEFAULT_DELIVERY_RADIUS_KM,
    openingHours: store?.openingHours ?? null,
    minOrder: createAmountInput(store?.minOrder ?? 0),
    location: store && {
      lat: store.lat,
      lng: store.lng,
      text: store.addressText,
      note: '',
      isApproximate: false,
    },
  };
}
