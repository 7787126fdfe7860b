import {
  parsePhoneNumberFromString,
  type MetadataJson,
  type PhoneNumber,
} from 'libphonenumber-js/core';

import type { ParseResult } from '../errors';
import cambodianMetadata from './phoneMetadata.json';
import { normalizeNumericInput } from './text';

/** Cambodia's entry of the library's `max` metadata. The other countries would add 170 KB to the app. */
const metadata = cambodianMetadata as MetadataJson;

function parseCambodianNumber(input: string): ParseResult<PhoneNumber> {
  // Cambodia's own international prefixes are 001 and 007, so libphonenumber does not read 00 as +.
  const text = normalizeNumericInput(input).replace(/[()]/g, '').replace(/^00/, '+');
  if (text === '') return { ok: false, errorReason: 'required' };
  if (/^\+(?!855)\d{3}/.test(text.replace(/[.-]/g, '')))
    return { ok: false, errorReason: 'phone_not_cambodian' };
  const phoneNumber = parsePhoneNumberFromString(
    text,
    { defaultCountry: 'KH', extract: false },
    metadata,
  );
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
  return parsePhoneNumberFromString(e164, metadata)?.formatNational() ?? e164;
}
