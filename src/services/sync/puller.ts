/** Brings the cache up to date: one request for the revisions, then the entities that changed. */
import type { Clock } from '@/device/types';
import type { AccountService } from '@/services/api/accountService';
import type { ApiRequest } from '@/services/api/apiClient';
import type { AuthorizedApi } from '@/services/api/authorizedApi';
import { ApiError, getErrorCode, readSuccessBody } from '@/services/api/errors';
import { coalesceCalls } from '@/services/concurrency';
import { requeueForEpoch } from '@/services/outbox/retention';
import type { CacheStore } from '@/stores/cacheStore';
import type { OutboxStore } from '@/stores/outboxStore';
import type { SessionStore } from '@/stores/sessionStore';
import type { StatusStore } from '@/stores/statusStore';
import type { EntityName, RecordEnvelope, Schemas } from '@/types/api';

import type { CacheScope } from './cacheSegments';

export const PAGE_SIZE = 2000;

interface Page {
  items: RecordEnvelope[];
  cursor: number;
  hasMore: boolean;
}

/** Records whose `field` is from `from` to `to`, both included. `to` defaults to `from`. */
export interface RecordFilter {
  field: string;
  from: string;
  to?: string;
}

export interface Puller {
  /** Never rejects: the outcome is `pullErrorCode` in the status store. */
  pull(): Promise<void>;
  /** Adds every matching record to the cache, including those outside the recent window. */
  fetchRecords(entity: EntityName, query: ApiRequest['query']): Promise<void>;
  fetchRecord(entity: EntityName, id: string): Promise<void>;
}

interface Dependencies {
  clock: Clock;
  api: AuthorizedApi;
  account: AccountService;
  session: SessionStore;
  status: StatusStore;
  cache: CacheStore;
  outbox: OutboxStore;
}

export function createPuller(dependencies: Dependencies): Puller {
  const { clock, api, account, session, status, cache, outbox } = dependencies;
  // Each entity is pulled separately, so that a long pull of one never delays a muster.
  const pullsByEntity = new Map<string, () => Promise<void>>();
  let accountVersion = '';

  function requireScope(): CacheScope {
    const { scope } = cache.getState();
    if (!scope) throw new ApiError('no_project', 'the cache has no open project');
    return scope;
  }

  function getValidityKey({ projectId }: CacheScope, syncEpoch = ''): string {
    const { user } = session.getState();
    const membership = user?.memberships.find((item) => item.projectId === projectId);
    return [syncEpoch, ...(membership?.permissions ?? [])].join();
  }

  async function fetchPage(
    scope: CacheScope,
    entity: string,
    filters: ApiRequest['query'],
  ): Promise<Page & { validityKey: string }> {
    const query = { projectId: scope.projectId, limit: PAGE_SIZE, ...filters };
    const response = await api.send(scope.userId, { method: 'GET', path: `/${entity}`, query });
    const validityKey = getValidityKey(scope, response.syncEpoch);
    return { ...readSuccessBody<Page>(response), validityKey };
  }

  async function pullEntity(entity: string): Promise<void> {
    const scope = requireScope();
    const { validityKey } = cache.getState();
    let cursor = cache.getCursor(entity);
    for (let hasMore = true; hasMore;) {
      const query = { since: cursor.revision, recent: !cursor.isComplete };
      const page = await fetchPage(scope, entity, query);
      if (page.validityKey !== validityKey || cache.getState().scope !== scope) {
        throw new ApiError('cache_reset', `the cache was reset during the pull of ${entity}`);
      }
      hasMore = page.hasMore;
      cursor = { revision: page.cursor, isComplete: cursor.isComplete || !hasMore };
      await cache.addPage(scope, entity, { records: page.items, cursor, validityKey });
    }
  }

  async function pullEntityUpTo(
    scope: CacheScope,
    entity: string,
    revision: number,
  ): Promise<void> {
    const cursor = cache.getCursor(entity);
    if (cursor.isComplete && cursor.revision >= revision) return;
    if (revision === 0) {
      const { validityKey } = cache.getState();
      const emptyPage = { records: [], cursor: { revision, isComplete: true }, validityKey };
      return cache.addPage(scope, entity, emptyPage);
    }
    const pull = pullsByEntity.get(entity) ?? coalesceCalls(() => pullEntity(entity));
    pullsByEntity.set(entity, pull);
    return pull();
  }

  const fetchRevisions = coalesceCalls(async () => {
    const scope = requireScope();
    const startedAt = clock.now();
    const path = `/projects/${scope.projectId}/revisions`;
    const response = await api.send(scope.userId, { method: 'GET', path });
    // The user may have been removed from the project.
    if (response.status === 404) await account.refreshAccount(scope.userId);
    const { revisions, accessHash } = readSuccessBody<Schemas['ProjectRevisions']>(response);
    const { projects: projectRevision, ...entityRevisions } = revisions;

    const version = [scope.projectId, accessHash, projectRevision, response.syncEpoch].join();
    if (version !== accountVersion) await account.refreshAccount(scope.userId);
    accountVersion = version;
    if (response.syncEpoch) await requeueForEpoch(outbox, response.syncEpoch);
    await cache.ensureValid(scope, getValidityKey(scope, response.syncEpoch));
    return { scope, startedAt, entityRevisions };
  });

  return {
    async pull() {
      if (!status.getState().isConnected || !cache.getState().scope) return;
      try {
        const { scope, startedAt, entityRevisions } = await fetchRevisions();
        if (cache.getState().scope !== scope) return;
        await Promise.all(
          Object.entries(entityRevisions).map(([entity, revision]) =>
            pullEntityUpTo(scope, entity, revision),
          ),
        );
        await cache.markUpdated(scope, startedAt);
        status.setState({ pullErrorCode: null });
      } catch (error) {
        status.setState({ pullErrorCode: getErrorCode(error) });
      }
    },

    async fetchRecords(entity, query) {
      const scope = requireScope();
      for (let since = 0, hasMore = true; hasMore;) {
        const page = await fetchPage(scope, entity, { ...query, since });
        await cache.addRecords(scope, entity, page.items);
        ({ cursor: since, hasMore } = page);
      }
    },

    async fetchRecord(entity, id) {
      const scope = requireScope();
      const record = await api.fetchJson<RecordEnvelope>(scope.userId, {
        method: 'GET',
        path: `/${entity}/${encodeURIComponent(id)}`,
        query: { projectId: scope.projectId },
      });
      await cache.addRecords(scope, entity, [record]);
    },
  };
}
