import { adFormSchema, EMPTY_AD_FORM, type AdFormValues } from './adFormSchema';

const values: AdFormValues = {
  ...EMPTY_AD_FORM,
  category: 'items',
  title: 'Road bicycle',
  area: { lat: 11.55, lng: 104.92, areaText: 'BKK 1' },
};

it('reports every missing field at once', () => {
  const fields = adFormSchema.safeParse(EMPTY_AD_FORM).error?.issues.map(({ path }) => path[0]);
  expect(fields?.sort()).toEqual(['area', 'category', 'price', 'title']);
});

it.each([
  ['1,200', 'USD', 1200],
  ['៣.៥០', 'USD', 3.5],
  ['40.000', 'KHR', 40_000],
] as const)('parses the price %s %s as %d', (price, currency, expectedPrice) => {
  expect(adFormSchema.parse({ ...values, price, currency }).price).toBe(expectedPrice);
});

it('converts the blank price of a job to null', () => {
  expect(adFormSchema.parse({ ...values, category: 'jobs', price: ' ' }).price).toBeNull();
});

it.each(['abc', '1.200', '9'.repeat(400)])('refuses invalid price %#', (price) => {
  expect(adFormSchema.safeParse({ ...values, price }).error?.issues).toMatchObject([
    { path: ['price'] },
  ]);
});
