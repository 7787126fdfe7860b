import { describeIssue, operationContracts, type Currency } from '@super-delivery/domain';

import { changeAmountText, createUsdInputSchema } from './amountInput';

const KHR_RATE = 4000;
const schema = createUsdInputSchema(operationContracts.saveProduct.input.shape.priceUsd, KHR_RATE);

function describeFailure(text: string, currency: Currency) {
  return schema.safeParse({ text, currency }).error?.issues.map(describeIssue)[0];
}

it.each<[string, Currency, number]>([
  ['3.5', 'USD', 3.5],
  ['3,50', 'USD', 3.5],
  ['$3.50', 'USD', 3.5],
  ['៣.៥០', 'USD', 3.5],
  ['1,200', 'USD', 1200],
  ['1,200.50', 'USD', 1200.5],
  ['40,000', 'KHR', 10],
  ['40.000', 'KHR', 10],
  ['40 000៛', 'KHR', 10],
  ['1500', 'KHR', 0.38],
])('converts %s %s to %d dollars', (text, currency, expectedUsd) => {
  expect(schema.parse({ text, currency })).toBe(expectedUsd);
});

it.each([
  ['1.200', 'amount_ambiguous'],
  ['-5', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['abc', 'amount_invalid'],
  ['', 'required'],
  ['0', 'number_too_small'],
])('rejects "%s" with %s', (text, expectedReason) => {
  expect(describeFailure(text, 'USD')?.errorReason).toBe(expectedReason);
});

it('states the maximum in dollars when a riel amount exceeds it', () => {
  expect(describeFailure('50,000,000', 'KHR')).toEqual({
    errorReason: 'number_too_large',
    parameters: { limit: '$10,000.00' },
  });
});

it('selects the currency whose symbol is in the text', () => {
  expect(changeAmountText({ text: '', currency: 'USD' }, '40 000៛').currency).toBe('KHR');
});

it('keeps the currency when the text has no symbol', () => {
  expect(changeAmountText({ text: '', currency: 'KHR' }, '40,000').currency).toBe('KHR');
});
