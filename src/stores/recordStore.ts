/** What screens read: the cache with the outbox laid over it, recomputed one entity at a time. */
import type { Unsubscribe } from '@/device/types';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import {
  applyOverlay,
  getStoredRevision,
  planOverlay,
  type OverlayStep,
} from '@/services/sync/overlay';
import type { EntityName, Project, RecordEnvelope, RecordMap, RecordReader } from '@/types/api';

import type { CacheState, CacheStore } from './cacheStore';
import type { OutboxStore } from './outboxStore';
import type { SessionStore } from './sessionStore';

export interface RecordStore {
  /** Returns the same map until a change affects that entity. */
  getRecords: RecordReader;
  subscribe(listener: () => void): Unsubscribe;
}

interface EntityView {
  /** Identifies the steps that were applied; send progress does not change it. */
  signature: string;
  cachedRecords: unknown;
  records: ReadonlyMap<string, RecordEnvelope>;
}

interface Snapshot {
  items: OutboxItem[];
  cacheState: CacheState;
  project: Project | undefined;
  stepsByEntity: Map<EntityName, OverlayStep[]>;
  /** The entities whose views have been checked against this snapshot. */
  checkedEntities: Set<EntityName>;
}

interface Dependencies {
  session: SessionStore;
  cache: CacheStore;
  outbox: OutboxStore;
}

export function createRecordStore({ session, cache, outbox }: Dependencies): RecordStore {
  const views = new Map<EntityName, EntityView>();
  let snapshot: Snapshot | undefined;

  function getSnapshot(): Snapshot {
    const { items } = outbox.getState();
    const cacheState = cache.getState();
    const { scope } = cacheState;
    const project = session.getState().projects.find(({ id }) => id === scope?.projectId);
    const isSamePlan = snapshot?.items === items && snapshot.cacheState.scope === scope;
    if (snapshot && isSamePlan && snapshot.cacheState === cacheState) {
      if (snapshot.project === project) return snapshot;
    }
    if (snapshot?.project !== project) views.clear();
    let stepsByEntity = isSamePlan ? snapshot?.stepsByEntity : undefined;
    stepsByEntity ??= scope ? planOverlay(items, scope.userId, scope.projectId) : new Map();
    snapshot = { items, cacheState, project, stepsByEntity, checkedEntities: new Set() };
    return snapshot;
  }

  function getSignature(steps: OverlayStep[]): string {
    return steps
      .map(({ item, isShown, isRestrictOnly }) => {
        const storedRevision = getStoredRevision(item, cache.getRecords);
        return `${item.id}:${item.references}:${isShown}:${isRestrictOnly}:${storedRevision}`;
      })
      .join();
  }

  function getView(entity: EntityName): EntityView {
    const { project, stepsByEntity, checkedEntities } = getSnapshot();
    const previous = views.get(entity);
    if (previous && checkedEntities.has(entity)) return previous;
    checkedEntities.add(entity);

    const steps = stepsByEntity.get(entity) ?? [];
    const signature = getSignature(steps);
    const cachedRecords = cache.getRecords(entity);
    if (previous?.signature === signature && previous.cachedRecords === cachedRecords) {
      return previous;
    }
    const records = project
      ? applyOverlay(entity, steps, project, cache.getRecords)
      : cachedRecords;
    const view = { signature, cachedRecords, records };
    views.set(entity, view);
    return view;
  }

  return {
    getRecords: (entity) => getView(entity).records as RecordMap<typeof entity>,
    subscribe(listener) {
      const subscriptions = [session, cache, outbox].map((store) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
