import type { ParseResult } from '../errors';
import { normalizeNumericInput } from './text';

export const CURRENCIES = ['USD', 'KHR'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const DEFAULT_KHR_RATE = 4000;
const KHR_ROUNDING_STEP = 100;

const CURRENCY_MARKS: Record<Currency, RegExp> = {
  USD: /^(us\$|\$|usd)|(\$|usd|ដុល្លារ?)$/gi,
  KHR: /^(៛|khr)|(៛|khr|riels?|r|រៀល)$/gi,
};
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}(\.\d{3})+)$/;

export function toCents(usd: number): number {
  return Math.round(usd * 100);
}

export function toUsd(cents: number): number {
  return cents / 100;
}

export function convertCentsToKhr(cents: number, khrRate: number): number {
  return Math.round((cents * khrRate) / 100 / KHR_ROUNDING_STEP) * KHR_ROUNDING_STEP;
}

export function convertKhrToCents(riel: number, khrRate: number): number {
  return Math.round((riel * 100) / khrRate);
}

function groupThousands(wholeNumber: number): string {
  return String(wholeNumber).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats non-negative cents as `$1,200.50`. */
export function formatUsd(cents: number): string {
  return `$${groupThousands(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`;
}

/** Formats riel as `9,000៛`. */
export function formatKhr(riel: number): string {
  return `${groupThousands(riel)}៛`;
}

/** Parses a typed amount to dollars or riel. Either `.` or `,` can mark decimals or thousands. */
export function parseAmount(input: string, currency: Currency): ParseResult<number> {
  const text = normalizeNumericInput(input).replace(CURRENCY_MARKS[currency], '');
  if (text === '') return { ok: false, errorReason: 'required' };
  if (currency === 'USD' && /^\d+\.\d{3}$/.test(text)) {
    return { ok: false, errorReason: 'amount_ambiguous' };
  }
  const [, wholePart = text, decimalMark, fraction = ''] = /^(.*)([.,])(\d{0,2})$/.exec(text) ?? [];
  const hasValidWholePart = WHOLE_NUMBER.test(wholePart) || (wholePart === '' && fraction !== '');
  const repeatsDecimalMark = decimalMark !== undefined && wholePart.includes(decimalMark);
  const hasFractionalRiel = currency === 'KHR' && decimalMark !== undefined;
  if (!hasValidWholePart || repeatsDecimalMark || hasFractionalRiel) {
    return { ok: false, errorReason: 'amount_invalid' };
  }
  return { ok: true, value: Number(`0${wholePart.replace(/[.,]/g, '')}.${fraction}0`) };
}
