/** Reads from the phone. Each hook re-renders only when its own entity or record changes. */
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { RecordFilter } from '@/services/sync/puller';
import type { EntityName, RecordMap, RecordOf } from '@/types/api';

import { useRuntime } from './useRuntime';
import { useIsConnected, useUser } from './useSession';

export function useRecordMap<Name extends EntityName>(entity: Name): RecordMap<Name> {
  const { records } = useRuntime();
  return useSyncExternalStore(records.subscribe, () => records.getRecords(entity));
}

export function useRecords<Name extends EntityName>(entity: Name): RecordOf<Name>[] {
  const recordMap = useRecordMap(entity);
  return useMemo(() => [...recordMap.values()], [recordMap]);
}

export function useRecord<Name extends EntityName>(
  entity: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  const { records } = useRuntime();
  return useSyncExternalStore(records.subscribe, () => records.getRecords(entity).get(id ?? ''));
}

export function usePersonNames(): (userId: string | null | undefined) => string {
  const people = useRecordMap('people');
  const user = useUser();
  return useCallback(
    (userId) => {
      if (!userId) return 'Site office';
      return people.get(userId)?.name ?? (userId === user.id ? user.name : 'Unknown person');
    },
    [people, user],
  );
}

export type LoadState = 'ready' | 'loading' | 'offline' | 'error';

/** `ready` once the first pull of every entity is complete. Partial data must not give a status. */
export function useLoadState(...entities: EntityName[]): LoadState {
  const { cache, status } = useRuntime();
  const isComplete = useStore(cache, () =>
    entities.every((entity) => cache.getCursor(entity).isComplete),
  );
  return useStore(status, ({ isConnected, pullErrorCode }) => {
    if (isComplete) return 'ready';
    if (!isConnected) return 'offline';
    return pullErrorCode ? 'error' : 'loading';
  });
}

/**
 * Adds matching records from outside the recent window to the cache, when online. The screen keeps
 * reading through `useRecords`. A null filter fetches nothing.
 */
export function useOlderRecords(
  entity: EntityName,
  filter: RecordFilter | null,
): { state: LoadState; retry(): void } {
  const { puller } = useRuntime();
  const isConnected = useIsConnected();
  const { isSuccess, isError, refetch } = useQuery({
    queryKey: ['records', entity, filter],
    enabled: isConnected && filter !== null,
    queryFn: async () => {
      const { field, from, to = from } = filter ?? {};
      await puller.fetchRecords(entity, { filterField: field, filterFrom: from, filterTo: to });
      return true;
    },
  });
  const retry = (): void => void refetch();
  if (isSuccess || filter === null) return { state: 'ready', retry };
  if (!isConnected) return { state: 'offline', retry };
  return { state: isError ? 'error' : 'loading', retry };
}

/** When the cache was last brought up to date, in milliseconds since the Unix epoch. */
export function useCacheUpdatedAt(): number | null {
  return useStore(useRuntime().cache, (state) => state.updatedAt);
}
