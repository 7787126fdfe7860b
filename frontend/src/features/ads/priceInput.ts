import { addReasonIssue, parseAmount, type Currency } from '@super-delivery/domain';
import type { z } from 'zod';

/** Returns null for blank `text`. Invalid `text` adds an issue at `field` and returns undefined. */
export function parsePriceInput(
  text: string,
  currency: Currency,
  field: string,
  context: z.core.$RefinementCtx,
): number | null | undefined {
  if (text.trim() === '') return null;
  const result = parseAmount(text, currency);
  if (result.ok) return result.value;
  addReasonIssue(context, result.errorReason, {}, [field]);
  return undefined;
}
