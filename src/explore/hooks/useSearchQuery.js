import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@embellie/domain/search/limits';

import { useDebouncedValue } from '../../ui/useDebouncedValue.js';

const DEBOUNCE_MS = 250;

/** Returns the query to send for typed `text` once typing pauses, or '' while it is too short. */
export function useSearchQuery(text) {
  const trimmedText = text.trim().slice(0, MAX_QUERY_LENGTH);
  const isSearchable = trimmedText.length >= MIN_QUERY_LENGTH;
  const query = useDebouncedValue(isSearchable ? trimmedText : '', DEBOUNCE_MS);

  return isSearchable ? query : '';
}
