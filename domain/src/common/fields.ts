import { z } from 'zod';

import { addReasonIssue, type ParseResult } from '../errors';
import { isInCambodia, type Coordinates } from './geo';
import { parseAmount, type Currency } from './money';
import { parseMobileNumber, parsePhoneNumber } from './phone';
import { countCodePoints, normalizeNumericInput, removeZeroWidthCharacters } from './text';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 300;
const MAX_NUMERIC_INPUT_LENGTH = 40;
/** Half of an emoji, which a cut paste leaves and Firestore refuses as invalid UTF-8. */
const UNPAIRED_SURROGATES = /[\ud800-\udfff]/gu;

/** Trimmed text whose length, in code points, is from `minLength` to `maxLength`. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(UNPAIRED_SURROGATES, ''))
    .trim()
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (minLength > 0 && removeZeroWidthCharacters(text).trim() === '') {
        addReasonIssue(context, 'required');
      } else if (length < minLength) {
        addReasonIssue(context, 'text_too_short', { limit: minLength });
      } else if (length > maxLength) {
        addReasonIssue(context, 'text_too_long', { limit: maxLength });
      }
    });
}

/** Typed numeric input that `parse` converts to its canonical value. */
function createParsedSchema<T>(parse: (input: string) => ParseResult<T>) {
  return z
    .string()
    .max(MAX_NUMERIC_INPUT_LENGTH)
    .transform((input, context) => {
      const result = parse(input);
      if (result.ok) return result.value;
      addReasonIssue(context, result.errorReason);
      return z.NEVER;
    });
}

/** A typed amount, converted to dollars or riel. */
export function createAmountInputSchema(currency: Currency) {
  return createParsedSchema((input) => parseAmount(input, currency));
}

/** A typed or pasted code, converted to `digitCount` ASCII digits. */
export function createCodeSchema(digitCount: number) {
  return z
    .string()
    .transform((input) => normalizeNumericInput(input).replace(/-/g, ''))
    .superRefine((code, context) => {
      if (code.length !== digitCount || /\D/.test(code)) {
        addReasonIssue(context, 'code_format', { limit: digitCount });
      }
    });
}

function requireCambodia(coordinates: Coordinates, context: z.core.$RefinementCtx): void {
  if (!isInCambodia(coordinates)) addReasonIssue(context, 'outside_cambodia');
}

/** A document ID. The character set excludes path separators and Firestore's reserved `__…__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const requestIdSchema = z.uuid();
/** Epoch milliseconds. */
export const timeSchema = z.number();
export const centsSchema = z.number().int().min(0);
export const emptySchema = z.object({});
export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);
export const reasonSchema = createTextSchema(1, MAX_NOTE_LENGTH);
export const mobileNumberSchema = createParsedSchema(parseMobileNumber);
export const phoneNumberSchema = createParsedSchema(parsePhoneNumber);

/** The path of a photo, relative to the functions URL. */
export const photoUrlSchema = z.string().regex(/^\/photos\/[0-9a-f]{32}$/);

export const coordinatesSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .superRefine(requireCambodia);

/** A pin with its description. `isApproximate` marks a fallback pin. */
export const locationSchema = coordinatesSchema.safeExtend({
  text: createTextSchema(1, MAX_NOTE_LENGTH),
  note: noteSchema,
  isApproximate: z.boolean(),
});
export type Location = z.infer<typeof locationSchema>;

export const APPROVAL_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export const approvalStatusSchema = z.enum(APPROVAL_STATUSES);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;
