import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';

import type { ParseResult } from '../errors';
import { normalizeNumericInput } from './text';

function parseCambodianNumber(input: string): ParseResult<PhoneNumber> {
  // Cambodia's own international prefixes are 001 and 007, so libphonenumber does not read 00 as +.
  const text = normalizeNumericInput(input).replace(/^00/, '+');
  if (text === '') return { ok: false, errorReason: 'required' };
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^\((\+\d+)\)/, '$1'), {
    defaultCountry: 'KH',
    extract: false,
  });
  if (phoneNumber && phoneNumber.countryCallingCode !== '855') {
    return { ok: false, errorReason: 'phone_not_cambodian' };
  }
  if (!phoneNumber?.isValid()) return { ok: false, errorReason: 'phone_invalid' };
  return { ok: true, value: phoneNumber };
}

/** Parses a Cambodian mobile or landline number to E.164. */
export function parsePhoneNumber(input: string): ParseResult<string> {
  const result = parseCambodianNumber(input);
  return result.ok ? { ok: true, value: result.value.number } : result;
}

/** Parses a Cambodian mobile number to E.164. */
export function parseMobileNumber(input: string): ParseResult<string> {
  const result = parseCambodianNumber(input);
  if (!result.ok) return result;
  if (result.value.getType() !== 'MOBILE') return { ok: false, errorReason: 'phone_not_mobile' };
  return { ok: true, value: result.value.number };
}

/** Formats an E.164 number in the national style, for example `012 345 678`. */
export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatNational() ?? e164;
}
