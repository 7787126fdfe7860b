import fc from 'fast-check';

import { createIndexTokens, listQueryTokens, selectQueryToken } from './ngrams';

it('indexes a text under every token of each of its substrings', () => {
  const partArbitrary = fc.string({ unit: 'grapheme' });
  const property = fc.property(
    partArbitrary,
    partArbitrary,
    partArbitrary,
    (prefix, query, suffix) => {
      const indexTokens = createIndexTokens(prefix + query + suffix);
      expect(indexTokens).toEqual(expect.arrayContaining(listQueryTokens(query)));
    },
  );
  fc.assert(property, { seed: 1 });
});

it('does not split a surrogate pair', () => {
  expect(createIndexTokens('🍜a')).toEqual(['🍜', 'a', '🍜a']);
});

it.each([
  ['pho', 'pho'],
  ['noodle', 'noodle'],
  ['chicken pizza', 'ken pi'],
  ['', ''],
])('selects for the query %j the token %j', (query, expectedToken) => {
  expect(selectQueryToken(query)).toBe(expectedToken);
});
