import { useCallback, useMemo, useState } from 'react';

import { sortBy } from '@/domain/collections';
import { normalizeForSearch } from '@/domain/text';
import type { CheckedEntry } from '@/domain/timesheetAttendance';
import { usePersonNames } from '@/hooks/useRecords';
import { useSearch, type Search } from '@/hooks/useSearch';

export interface EntryFilter extends Search<CheckedEntry> {
  flaggedCount: number;
  isFlaggedOnly: boolean;
  setIsFlaggedOnly(isFlaggedOnly: boolean): void;
}

/** Sorts by name. The search also matches the supervisor's name, to find a whole crew. */
export function useEntryFilter(entries: CheckedEntry[]): EntryFilter {
  const getName = usePersonNames();
  const [isFlagFilterOn, setIsFlaggedOnly] = useState(false);
  const flaggedCount = entries.filter(({ flag }) => flag).length;
  const isFlaggedOnly = isFlagFilterOn && flaggedCount > 0;
  const sortedEntries = useMemo(
    () =>
      sortBy(
        entries.filter(({ flag }) => flag || !isFlaggedOnly),
        ({ userId, start }) => `${normalizeForSearch(getName(userId))} ${start}`,
      ),
    [entries, isFlaggedOnly, getName],
  );
  const getSearchText = useCallback(
    ({ userId, supervisorId }: CheckedEntry) =>
      `${getName(userId)} ${supervisorId ? getName(supervisorId) : ''}`,
    [getName],
  );
  const search = useSearch(sortedEntries, getSearchText);
  return { ...search, flaggedCount, isFlaggedOnly, setIsFlaggedOnly };
}
