import {
  adAreaSchema,
  adCategorySchema,
  adContentSchema,
  addReasonIssue,
  currencySchema,
  validateAdPrice,
  type Ad,
  type AdContent,
} from '@super-delivery/domain';
import { z } from 'zod';

import { parsePriceInput } from './priceInput';

/** The form's fields as typed, valid or not. */
export const adFormValuesSchema = z.object({
  category: adCategorySchema.nullable(),
  title: z.string(),
  description: z.string(),
  price: z.string(),
  currency: currencySchema,
  photos: z.array(z.string()),
  area: adAreaSchema.nullable(),
});
export type AdFormValues = z.infer<typeof adFormValuesSchema>;

export const EMPTY_AD_FORM: AdFormValues = {
  category: null,
  title: '',
  description: '',
  price: '',
  currency: 'USD',
  photos: [],
  area: null,
};

export function toAdFormValues(ad: Ad): AdFormValues {
  const { price, lat, lng, areaText } = ad;
  return adFormValuesSchema.parse({
    ...ad,
    price: price === null ? '' : price.toFixed(Number.isInteger(price) ? 0 : 2),
    area: { lat, lng, areaText },
  });
}

const { title, description, photos } = adContentSchema.shape;

// A transform runs only on valid input, so the refinement reports every field's error together.
export const adFormSchema = adFormValuesSchema
  .extend({ title, description, photos })
  .superRefine((values, context) => {
    for (const field of ['category', 'area'] as const) {
      if (values[field] === null) addReasonIssue(context, 'required', {}, [field]);
    }
    const price = parsePriceInput(values.price, values.currency, 'price', context);
    if (price !== undefined) validateAdPrice({ ...values, price }, context);
  })
  .transform((values, context): AdContent =>
    adContentSchema.parse({
      ...values,
      price: parsePriceInput(values.price, values.currency, 'price', context),
    }),
  );
