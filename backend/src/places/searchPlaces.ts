import {
  containsKhmer,
  MAX_PLACE_RESULT_COUNT,
  type ParsedInput,
  type PlaceResult,
} from '@super-delivery/domain';
import { union, uniqBy } from 'es-toolkit';

import {
  formatNames,
  getEnclosingPlaces,
  getPlaces,
  loadPlaceIndex,
  type Place,
  type PlaceIndex,
} from './placeIndex';
import { estimateMeters } from './proximity';
import { createPhoneticKey, createSearchKey } from './searchKeys';
import { findMatchingRows } from './textColumn';
import { defineOperation } from '../core/operation';

const MATCH_SCORES = {
  wholeName: 100,
  nameStart: 76,
  wordStart: 70,
  phoneticWords: 60,
  allWords: 55,
  phoneticStart: 40,
  substring: 35,
};
/** Subtracted for each tenfold distance: 12 at 9 km and 24 at 99 km. */
const DISTANCE_PENALTY = 12;
/** Shorter phonetic keys match too many unrelated names. */
const MIN_PHONETIC_WORDS_LENGTH = 3;
const MIN_PHONETIC_START_LENGTH = 4;
/** Leaves enough results after equal ones are removed. */
const MAX_CANDIDATE_COUNT = 2 * MAX_PLACE_RESULT_COUNT;

type SearchInput = ParsedInput<'searchPlaces'>;

function createWordTest(word: string): (place: Place) => boolean {
  // A search key has only letters and digits, so `word` needs no escaping.
  const pattern = new RegExp(`[| ]${word}`);
  return ({ searchKeys }) => pattern.test(searchKeys);
}

/** Returns a function that scores how well a place matches `key`; 0 is no match. */
function createMatcher(placeIndex: PlaceIndex, key: string): (place: Place) => number {
  const [wholeName, nameStart, wordStart] = [`|${key}|`, `|${key}`, ` ${key}`];
  // Khmer has no spaces between words, so any substring may start one.
  const substringScore = containsKhmer(key) ? MATCH_SCORES.wordStart : MATCH_SCORES.substring;
  const phoneticKey = createPhoneticKey(key);
  const isPhonetic = phoneticKey.length >= MIN_PHONETIC_WORDS_LENGTH;
  const matchesPhoneticStart = phoneticKey.length >= MIN_PHONETIC_START_LENGTH;
  const [phoneticWords, phoneticStart] = [`|${phoneticKey}|`, `|${phoneticKey}`];
  const [firstWord = '', ...otherWords] = key.split(' ');

  const hasLeadingWord = createWordTest(firstWord);
  const otherWordTests = otherWords.map(createWordTest);
  /** Matches words in any sequence. Those after the first can name the area or the city. */
  const hasAllWords = (place: Place) =>
    otherWords.length > 0 &&
    hasLeadingWord(place) &&
    otherWordTests.every(
      (hasWord) => hasWord(place) || getEnclosingPlaces(placeIndex, place).some(hasWord),
    );

  return (place) => {
    const { searchKeys, phoneticKeys } = place;
    const hasFirstWord = searchKeys.includes(firstWord);
    const hasSubstring = hasFirstWord && searchKeys.includes(key);
    if (hasSubstring && searchKeys.includes(wholeName)) return MATCH_SCORES.wholeName;
    if (hasSubstring && searchKeys.includes(nameStart)) return MATCH_SCORES.nameStart;
    if (hasSubstring && searchKeys.includes(wordStart)) return MATCH_SCORES.wordStart;
    const hasPhoneticStart =
      isPhonetic && phoneticKeys.includes(phoneticKey) && phoneticKeys.includes(phoneticStart);
    if (hasPhoneticStart && phoneticKeys.includes(phoneticWords)) return MATCH_SCORES.phoneticWords;
    if (hasFirstWord && hasAllWords(place)) return MATCH_SCORES.allWords;
    if (hasPhoneticStart && matchesPhoneticStart) return MATCH_SCORES.phoneticStart;
    return hasSubstring ? substringScore : 0;
  };
}

/** Every match contains the first word of `key`, or has a word that starts with its sound. */
function listCandidates(placeIndex: PlaceIndex, key: string): Place[] {
  const [firstWord = key] = key.split(' ');
  const phoneticKey = createPhoneticKey(key);
  const phoneticRows =
    phoneticKey.length >= MIN_PHONETIC_WORDS_LENGTH
      ? findMatchingRows(placeIndex.phoneticKeys, `|${phoneticKey}`)
      : [];
  return getPlaces(
    placeIndex,
    union(findMatchingRows(placeIndex.searchKeys, firstWord), phoneticRows),
  );
}

function rankPlaces(placeIndex: PlaceIndex, key: string, near: SearchInput['near']): Place[] {
  const scoreMatch = createMatcher(placeIndex, key);
  const best: { place: Place; score: number }[] = [];
  for (const place of listCandidates(placeIndex, key)) {
    // The centre of a province is not a destination. Its capital has its name as an alias.
    const matchScore = place.kind === 'province' ? 0 : scoreMatch(place);
    if (matchScore === 0) continue;
    const penalty = DISTANCE_PENALTY * Math.log10(1 + estimateMeters(near, place) / 1000);
    const score = matchScore + place.importance - penalty;
    if (score <= (best[MAX_CANDIDATE_COUNT - 1]?.score ?? -Infinity)) continue;
    best.push({ place, score });
    best.sort((first, second) => second.score - first.score).splice(MAX_CANDIDATE_COUNT);
  }
  return best.map(({ place }) => place);
}

export function findPlaces(
  placeIndex: PlaceIndex,
  { query, near, language }: SearchInput,
): PlaceResult[] {
  const key = createSearchKey(query);
  if (key === '') return [];
  let matches = rankPlaces(placeIndex, key, near);
  // The list has no house numbers, so "House 12, St 302" falls back to its street.
  const streetKey = /street \d+/.exec(key)?.[0];
  if (matches.length === 0 && streetKey) matches = rankPlaces(placeIndex, streetKey, near);

  const results = matches.map((place) => {
    const enclosingPlaces = getEnclosingPlaces(placeIndex, place);
    return {
      kind: place.kind,
      name: place.names[language],
      lat: place.lat,
      lng: place.lng,
      areaText: formatNames(enclosingPlaces, language),
      text: formatNames([place, ...enclosingPlaces], language),
    };
  });
  return uniqBy(results, ({ text }) => text).slice(0, MAX_PLACE_RESULT_COUNT);
}

export const searchPlaces = defineOperation('searchPlaces', 'user', async (context, input) => ({
  places: findPlaces(await loadPlaceIndex(context.placeFilePath), input),
}));
