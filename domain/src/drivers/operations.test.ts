import { plateSchema } from './operations';

it.each([
  ['1AB-2345', '1AB-2345'],
  ['1ab 2345', '1AB-2345'],
  ['2a2345', '2A-2345'],
  ['1 AB.២៣៤៥', '1AB-2345'],
  ['  sok  168 ', 'SOK 168'],
])('normalizes the plate %j to %j', (input, expected) => {
  expect(plateSchema.parse(input)).toBe(expected);
});

it.each(['', ' ', 'A', 'A'.repeat(21)])('refuses the plate %j', (input) => {
  expect(plateSchema.safeParse(input).success).toBe(false);
});
