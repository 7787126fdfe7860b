import fc from 'fast-check';

import { convertCentsToKhr, formatKhr, formatUsd, parseAmount, toUsd } from './money';

it.each([
  ['USD', '3.5', 3.5],
  ['USD', '3,50', 3.5],
  ['USD', '$3.50', 3.5],
  ['USD', '3.50$', 3.5],
  ['USD', '៣.៥០', 3.5],
  ['USD', '.5', 0.5],
  ['USD', '1,200', 1200],
  ['USD', '1,200.50', 1200.5],
  ['USD', '1.200,50', 1200.5],
  ['KHR', '40,000', 40000],
  ['KHR', '40.000', 40000],
  ['KHR', '40 000៛', 40000],
  ['KHR', '៤០០០០ រៀល', 40000],
] as const)('parses %s %j as %d', (currency, input, value) => {
  expect(parseAmount(input, currency)).toEqual({ ok: true, value });
});

it.each([
  ['USD', '1.200', 'amount_ambiguous'],
  ['USD', '-5', 'amount_invalid'],
  ['USD', '1e3', 'amount_invalid'],
  ['USD', 'abc', 'amount_invalid'],
  ['USD', '1,2,3', 'amount_invalid'],
  ['USD', '4000៛', 'amount_invalid'],
  ['KHR', '$5', 'amount_invalid'],
  ['KHR', '4.5', 'amount_invalid'],
  ['USD', '', 'required'],
] as const)('refuses %s %j as %s', (currency, input, errorReason) => {
  expect(parseAmount(input, currency)).toEqual({ ok: false, errorReason });
});

it('parses every formatted USD amount back to its value', () => {
  const property = fc.property(fc.nat(1e10), (cents) => {
    expect(parseAmount(formatUsd(cents), 'USD')).toEqual({ ok: true, value: toUsd(cents) });
  });

  fc.assert(property, { seed: 1 });
});

it.each([
  [225, 4000, '9,000៛'],
  [126, 4000, '5,000៛'],
  [350, 4100, '14,400៛'],
])('shows %i cents at rate %i as %s', (cents, khrRate, expectedText) => {
  expect(formatKhr(convertCentsToKhr(cents, khrRate))).toBe(expectedText);
});
