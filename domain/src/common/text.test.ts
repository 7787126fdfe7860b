import { normalizeSearchText } from './text';

function isMatch(query: string, text: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

it.each([
  ['noodle', 'Riverside Noodle'],
  ['OODL', 'Riverside Noodle'],
  [' noodle ', 'Riverside Noodle'],
  ['cafe', 'Café Phở'],
  ['pho', 'Café Phở'],
  ['បាយឆា', 'បាយ\u200bឆា'],
  ['ស\u17d2ត\u17d2រី', 'ស\u17d2រ\u17d2តី'],
  ['noodle', '🍜 Noodle'],
  ['106', 'ផ្លូវ ១០៦'],
  ["mom's", 'Mom’s Kitchen'],
])('finds %j in %j', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

it('keeps Khmer vowels and subscripts distinct', () => {
  expect(isMatch('ត្រី', 'តារា')).toBe(false);
});
