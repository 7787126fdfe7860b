import {
  addReasonIssue,
  convertKhrToCents,
  CURRENCIES,
  describeIssue,
  formatUsd,
  parseAmount,
  toCents,
  toUsd,
  type Currency,
  type ParseResult,
} from '@super-delivery/domain';
import { z } from 'zod';

/** An amount as the merchant typed it. */
export interface AmountInput {
  text: string;
  currency: Currency;
}

const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: '$', KHR: '៛' };

export function createAmountInput(usd: number | undefined): AmountInput {
  return { text: usd?.toFixed(2) ?? '', currency: 'USD' };
}

/** Replaces the text. A currency symbol in `text` selects that currency. */
export function changeAmountText(input: AmountInput, text: string): AmountInput {
  const markedCurrency = CURRENCIES.find((currency) => text.includes(CURRENCY_SYMBOLS[currency]));
  return { text, currency: markedCurrency ?? input.currency };
}

export function parseAmountCents(
  { text, currency }: AmountInput,
  khrRate: number,
): ParseResult<number> {
  const result = parseAmount(text, currency);
  if (!result.ok) return result;
  const cents =
    currency === 'USD' ? toCents(result.value) : convertKhrToCents(result.value, khrRate);
  return { ok: true, value: cents };
}

/** Converts an `AmountInput` to dollars within the range of `usdSchema`. */
export function createUsdInputSchema(usdSchema: z.ZodType<number>, khrRate: number) {
  return z.custom<AmountInput>().transform((input, context) => {
    const cents = parseAmountCents(input, khrRate);
    if (!cents.ok) {
      addReasonIssue(context, cents.errorReason);
      return z.NEVER;
    }
    const usd = toUsd(cents.value);
    const issue = usdSchema.safeParse(usd).error?.issues[0];
    if (!issue) return usd;
    // The limit carries its currency symbol, because the input can be in riel.
    const { errorReason, parameters } = describeIssue(issue);
    addReasonIssue(context, errorReason, { limit: formatUsd(toCents(Number(parameters.limit))) });
    return z.NEVER;
  });
}
