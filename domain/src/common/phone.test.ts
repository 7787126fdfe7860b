import libraryMetadata from 'libphonenumber-js/metadata.max.json';

import { formatPhoneNumber, parseMobileNumber, parsePhoneNumber } from './phone';
import cambodianMetadata from './phoneMetadata.json';

it.each([
  '012 345 678',
  '12345678',
  '85512345678',
  '+855 012-345-678',
  '00855 12 345 678',
  '០១២៣៤៥៦៧៨',
  '(+855) 12.345.678',
  '\u202a+855 12\u00a0345\u00a0678\u202c',
])('parses %j as +85512345678', (input) => {
  expect(parseMobileNumber(input)).toEqual({ ok: true, value: '+85512345678' });
});

it('parses a nine-digit mobile number', () => {
  expect(parseMobileNumber('096 123 4567')).toEqual({ ok: true, value: '+855961234567' });
});

it.each([
  ['096 123 456', 'phone_invalid'],
  ['call me', 'phone_invalid'],
  ['+66812345678', 'phone_not_cambodian'],
  ['023 216 666', 'phone_not_mobile'],
  [' ', 'required'],
])('refuses %j as %s', (input, errorReason) => {
  expect(parseMobileNumber(input)).toEqual({ ok: false, errorReason });
});

it('accepts a landline as a phone number', () => {
  expect(parsePhoneNumber('023 216 666')).toEqual({ ok: true, value: '+85523216666' });
});

it('formats a number in the national style', () => {
  expect(formatPhoneNumber('+85512345678')).toBe('012 345 678');
});

// After an upgrade of libphonenumber-js, copy its new entry into phoneMetadata.json.
it("has the installed library's metadata for Cambodia", () => {
  expect(cambodianMetadata.countries.KH).toEqual(libraryMetadata.countries.KH);
});
