/** An index that is built once per record set, so that a keystroke costs one pass over strings. */
import { normalizeForSearch } from './text';

export interface SearchEntry {
  id: string;
  /** Such as `WP-00062`. A query for the whole code or its number ranks the entry first. */
  code?: string;
  text: string;
}

export interface SearchIndex {
  ids: string[];
  texts: string[];
  idsByCodeKey: Map<string, string[]>;
}

export interface SearchMatches {
  ids: string[];
  hasExactMatch: boolean;
  hasMore: boolean;
}

/** "WP-00062", "wp 62" and "wp62" all give "wp62". */
function getCodeKey(code: string): string {
  return code
    .toLowerCase()
    .replace(/[\s-]/g, '')
    .replace(/^(\D*)0+(?=\d)/, '$1');
}

export function createSearchIndex(entries: SearchEntry[]): SearchIndex {
  const idsByCodeKey = new Map<string, string[]>();
  for (const { id, code } of entries) {
    if (!code) continue;
    const codeKey = getCodeKey(code);
    for (const key of [codeKey, codeKey.replace(/^\D+(?=\d)/, '')]) {
      const ids = idsByCodeKey.get(key);
      if (ids) ids.push(id);
      else idsByCodeKey.set(key, [id]);
    }
  }
  return {
    idsByCodeKey,
    ids: entries.map(({ id }) => id),
    texts: entries.map(({ code = '', text }) => normalizeForSearch(`${code} ${text}`)),
  };
}

/** Returns up to `limit` entries that hold every word of `query`, exact codes first. */
export function searchIndex(index: SearchIndex, query: string, limit: number): SearchMatches {
  const { ids, texts, idsByCodeKey } = index;
  // The longest term rejects the most entries, so it is tested first.
  const terms = normalizeForSearch(query).split(' ').filter(Boolean);
  const [longestTerm, ...otherTerms] = terms.sort((a, b) => b.length - a.length);
  if (!longestTerm) return { ids: [], hasExactMatch: false, hasMore: false };

  const matchedIds = new Set(idsByCodeKey.get(getCodeKey(query)));
  const hasExactMatch = matchedIds.size > 0;
  for (let position = 0; position < texts.length && matchedIds.size <= limit; position += 1) {
    const text = texts[position] as string;
    if (text.includes(longestTerm) && otherTerms.every((term) => text.includes(term))) {
      matchedIds.add(ids[position] as string);
    }
  }
  return { ids: [...matchedIds].slice(0, limit), hasExactMatch, hasMore: matchedIds.size > limit };
}
