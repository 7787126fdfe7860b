import { normalizeSearchText } from '@super-delivery/domain';

const ABBREVIATIONS: [RegExp, string][] = [
  [/(?:\b(?:st|str|street|phlov)|ផ្លូវ(?: ?លេខ)?)(?: no)? (?=\d)/g, 'street '],
  [/\bblvd\b/g, 'boulevard'],
  [/\brd\b/g, 'road'],
  [/\bnr (?=\d)/g, 'national road '],
];

/** Applied in sequence to text without spaces. */
const ROMANIZATION_RULES: [RegExp, string][] = [
  [/j/g, 'ch'], // Jroy, Chroy
  [/w/g, 'v'], // Wat, Vat
  [/c(?!h)|q/g, 'k'], // Bassac, Basak
  [/h/g, ''], // Phsar, Psar
  [/[aeiouy][aeiouyr]*/g, 'a'], // Toul Kork, Tuol Kouk
  [/([a-z])\1+/g, '$1'], // Russey, Rusey
];

/** Returns the form in which names and queries are compared: words separated by one space. */
export function createSearchKey(text: string): string {
  const words = normalizeSearchText(text)
    .replace(/'/g, '')
    .replace(/[^a-z0-9\u1780-\u17d3]+/g, ' ')
    .replace(/\d+/g, ' $& ')
    .replace(/ +/g, ' ')
    // Spaces between Khmer words are optional, and subscript DA and TA look the same.
    .replace(/(?<=[\u1780-\u17d3]) (?=[\u1780-\u17d3])/g, '')
    .replace(/\u17d2\u178a/g, '\u17d2\u178f');
  return ABBREVIATIONS.reduce((key, [pattern, word]) => key.replace(pattern, word), words).trim();
}

/** Maps the romanizations of one Khmer name to the same key. Khmer text has an empty key. */
export function createPhoneticKey(searchKey: string): string {
  if (/[^a-z0-9 ]/.test(searchKey)) return '';
  return ROMANIZATION_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    searchKey.replace(/ /g, ''),
  );
}

/** Returns the phonetic key from each word to the end, so that a query can start at any word. */
export function createPhoneticSuffixKeys(searchKey: string): string[] {
  const words = searchKey.split(' ');
  return words
    .map((_word, index) => createPhoneticKey(words.slice(index).join(' ')))
    .filter(Boolean);
}

/** Puts `|` around every key, so that one substring test finds a whole key or the start of one. */
export function joinKeys(keys: string[]): string {
  return `|${[...new Set(keys)].join('|')}|`;
}
