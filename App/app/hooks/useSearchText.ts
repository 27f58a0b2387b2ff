import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { MAX_NAME_LENGTH } from '@tapsake/data/limits';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns the debounced search, undefined while empty, and the field's `onChangeText`. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [search] = useDebounce(text.trim().slice(0, MAX_NAME_LENGTH), SEARCH_DEBOUNCE_MS);
  return [search || undefined, setText] as const;
}
