import fc from 'fast-check';

import { createIndexTokens, listQueryTokens } from './ngrams';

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
  ['pho', ['pho']],
  ['curry', ['curr', 'urry']],
  ['noodles', ['noodle', 'oodles']],
  ['', []],
])('lists for the query %j the tokens %j', (query, expectedTokens) => {
  expect(listQueryTokens(query)).toEqual(expectedTokens);
});
