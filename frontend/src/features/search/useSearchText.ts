import {
  countCodePoints,
  MAX_NAME_LENGTH,
  MIN_SEARCH_LENGTH,
  normalizeSearchText,
} from '@super-delivery/domain';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 250;

function toSearchQuery(text: string): string | null {
  return countCodePoints(normalizeSearchText(text)) >= MIN_SEARCH_LENGTH ? text.trim() : null;
}

/** `query` follows the typed text after a delay, and is null while that is too short to search. */
export function useSearchText() {
  const [text, setText] = useState('');
  const currentQuery = toSearchQuery(text);
  const [debouncedQuery] = useDebounce(currentQuery, DEBOUNCE_DELAY_MS);
  return {
    query: currentQuery === null ? null : debouncedQuery,
    isSearching: currentQuery !== null,
    setText,
    fieldProps: { value: text, onChangeText: setText, maxLength: MAX_NAME_LENGTH },
  };
}
