import { useMemo, useState } from 'react';

import { createMatcher, normalizeForSearch } from '@/domain/text';

export interface Search<Item> {
  query: string;
  setQuery(query: string): void;
  results: Item[];
}

/** Keep `items` and `getSearchText` stable: the search index is rebuilt when either changes. */
export function useSearch<Item>(
  items: Item[],
  getSearchText: (item: Item) => string,
): Search<Item> {
  const [query, setQuery] = useState('');
  // Built with the list, so that the first keystroke costs no more than the others.
  const searchTexts = useMemo(
    () => items.map((item) => normalizeForSearch(getSearchText(item))),
    [items, getSearchText],
  );
  const results = useMemo(() => {
    if (query.trim() === '') return items;
    const isMatch = createMatcher(query);
    return items.filter((_, index) => isMatch(searchTexts[index] ?? ''));
  }, [items, searchTexts, query]);
  return { query, setQuery, results };
}
