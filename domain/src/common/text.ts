import { khnormal } from 'khmer-normalizer';

const KHMER_DIGIT_ZERO = 0x17e0;
const KHMER_RUN = /[\u1780-\u17d3\u17dd]+/g;
const ZERO_WIDTH_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// A wider range such as \p{M} would remove Khmer vowels and subscripts.
const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;

export function convertKhmerDigits(text: string): string {
  return text.replace(/[០-៩]/g, (digit) => String(digit.charCodeAt(0) - KHMER_DIGIT_ZERO));
}

export function removeZeroWidthCharacters(text: string): string {
  return text.replace(ZERO_WIDTH_CHARACTERS, '');
}

/** Converts typed or pasted numeric input to ASCII digits without whitespace. */
export function normalizeNumericInput(input: string): string {
  return convertKhmerDigits(removeZeroWidthCharacters(input.normalize('NFKC'))).replace(/\s/g, '');
}

export function containsKhmer(text: string): boolean {
  return /[\u1780-\u17da]/.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the form in which queries and indexed text are compared by substring. */
export function normalizeSearchText(text: string): string {
  return (
    convertKhmerDigits(removeZeroWidthCharacters(text))
      // khnormal truncates text that contains emoji, so it receives Khmer runs only.
      .replace(KHMER_RUN, (run) => khnormal(run))
      .normalize('NFKD')
      .replace(LATIN_COMBINING_MARKS, '')
      .toLowerCase()
      .replace(/đ/g, 'd')
      .replace(/[‘’]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
  );
}
