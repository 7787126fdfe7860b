import type { z } from 'zod';

import { describeIssue } from '../errors';
import { coordinatesSchema, createCodeSchema, idSchema, nameSchema } from './fields';

function findError(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues.map(describeIssue)[0];
}

it('counts a name in code points after trimming', () => {
  expect(nameSchema.parse(` ${'🍜'.repeat(80)} `)).toBe('🍜'.repeat(80));
});

it('names the limit of a name that is too long', () => {
  expect(findError(nameSchema, 'x'.repeat(81))).toEqual({
    errorReason: 'text_too_long',
    parameters: { limit: 80 },
  });
});

it('removes half of an emoji', () => {
  expect(nameSchema.parse('Dara 🍜\ud83d')).toBe('Dara 🍜');
});

it('treats a name of zero-width spaces as missing', () => {
  expect(findError(nameSchema, '\u200b \u200b')?.errorReason).toBe('required');
});

it.each(['១២៣៤', '12 34', ' 1234\n', '12-34'])('reads the code %j as 1234', (input) => {
  expect(createCodeSchema(4).parse(input)).toBe('1234');
});

it.each(['123', '12345', '12a4'])('refuses the code %j', (input) => {
  expect(findError(createCodeSchema(4), input)?.errorReason).toBe('code_format');
});

it('refuses coordinates outside Cambodia', () => {
  expect(findError(coordinatesSchema, { lat: 13.75, lng: 100.5 })?.errorReason).toBe(
    'outside_cambodia',
  );
});

it.each(['', 'a/b', '..', '__name__'])('refuses the document ID %j', (input) => {
  expect(findError(idSchema, input)?.errorReason).toBe('invalid_input');
});
