import { describeIssue } from '../errors';
import { adContentSchema, formatAdAmount, snapAdPosition } from './content';

const validContent = {
  category: 'items',
  title: 'Road bicycle',
  description: '',
  price: 120,
  currency: 'USD',
  photos: [],
  area: { lat: 11.55, lng: 104.92, areaText: 'BKK 1' },
};

function listErrors(overrides: object) {
  const issues = adContentSchema.safeParse({ ...validContent, ...overrides }).error?.issues ?? [];
  return issues.map((issue) => [issue.path[0], describeIssue(issue).errorReason]);
}

it.each([
  ['a title of 80 emoji', { title: '🚲'.repeat(80) }],
  ['a description of 2,000 characters', { description: 'ក'.repeat(2000) }],
  ['a job without a price', { category: 'jobs', price: null }],
  ['a price of 0', { price: 0 }],
  ['a price with cents', { price: 19.99 }],
])('accepts %s', (_name, overrides) => {
  expect(listErrors(overrides)).toEqual([]);
});

it.each([
  [{ title: ' Sofa ' }, 'title', 'text_too_short'],
  [{ title: 'a'.repeat(81) }, 'title', 'text_too_long'],
  [{ description: 'a'.repeat(2001) }, 'description', 'text_too_long'],
  [{ price: null }, 'price', 'required'],
  [{ price: -1 }, 'price', 'number_too_small'],
  [{ price: 100_000_001 }, 'price', 'number_too_large'],
  [{ price: 1.005 }, 'price', 'amount_invalid'],
  [{ price: 100.5, currency: 'KHR' }, 'price', 'amount_invalid'],
  [{ photos: Array(9).fill(`/photos/${'a'.repeat(32)}`) }, 'photos', 'too_many_items'],
  [{ area: { lat: 13.75, lng: 100.5, areaText: 'Bangkok' } }, 'area', 'outside_cambodia'],
])('refuses invalid content %# with the field and the reason', (overrides, field, errorReason) => {
  expect(listErrors(overrides)).toEqual([[field, errorReason]]);
});

it('snaps a position to the nearest multiple of 0.005°', () => {
  expect(snapAdPosition({ lat: 11.5519, lng: 104.9235 })).toEqual({ lat: 11.55, lng: 104.925 });
});

it.each([
  [1150, 'USD', '$1,150'],
  [3.5, 'USD', '$3.50'],
  [40_000, 'KHR', '40,000៛'],
] as const)('formats %d %s as %s', (amount, currency, expectedText) => {
  expect(formatAdAmount(amount, currency)).toBe(expectedText);
});
