import { uniq, windowed } from 'es-toolkit';

/** In code points, ascending. Changing these lengths invalidates every stored token. */
const TOKEN_LENGTHS = [1, 2, 3, 4, 6];

function listNgrams(codePoints: string[], length: number): string[] {
  return windowed(codePoints, length).map((ngram) => ngram.join(''));
}

/** Returns the distinct n-grams of `normalizedText`: at most five per code point. */
export function createIndexTokens(normalizedText: string): string[] {
  const codePoints = Array.from(normalizedText);
  return uniq(TOKEN_LENGTHS.flatMap((length) => listNgrams(codePoints, length)));
}

/**
 * Returns the longest tokens that every text containing `normalizedQuery` is indexed under. A
 * filter on one of them admits false positives, so the caller verifies the substring.
 */
export function listQueryTokens(normalizedQuery: string): string[] {
  const codePoints = Array.from(normalizedQuery);
  const tokenLength = TOKEN_LENGTHS.filter((length) => length <= codePoints.length).at(-1);
  return tokenLength ? uniq(listNgrams(codePoints, tokenLength)) : [];
}
