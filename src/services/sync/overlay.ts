/** Lays outbox items over the cached server copy, so that a pull cannot hide local work. */
import { getWriteDefinition } from '@/services/outbox/definitions';
import { getItemRecordKey, isRejected, type OutboxItem } from '@/services/outbox/outboxItem';
import { buildQueue } from '@/services/outbox/queue';
import type { EntityName, Project, RecordEnvelope } from '@/types/api';

type Records = ReadonlyMap<string, RecordEnvelope>;

export interface OverlayStep {
  item: OutboxItem;
  /** Whether the item's own record is shown. */
  isShown: boolean;
  isRestrictOnly: boolean;
}

/** Groups the project's items by each entity whose records they change. */
export function planOverlay(
  items: OutboxItem[],
  userId: string,
  projectId: string,
): Map<EntityName, OverlayStep[]> {
  const projectItems = items.filter((item) => item.projectId === projectId);
  const heldEntries = buildQueue(projectItems).filter((entry) => entry.isHeld);
  const heldIds = new Set(heldEntries.map(({ item }) => item.id));
  const rejectedRecordKeys = new Set<string>();
  const stepsByEntity = new Map<EntityName, OverlayStep[]>();

  for (const item of projectItems) {
    const isOwn = item.userId === userId;
    if (isOwn && isRejected(item)) rejectedRecordKeys.add(getItemRecordKey(item));
    const isShown = isOwn && !rejectedRecordKeys.has(getItemRecordKey(item));
    const step = { item, isShown, isRestrictOnly: !isOwn || heldIds.has(item.id) };
    const targets = Object.keys(getWriteDefinition(item.entity).effects ?? {}) as EntityName[];
    for (const entity of new Set(isShown ? [item.entity, ...targets] : targets)) {
      const steps = stepsByEntity.get(entity) ?? [];
      steps.push(step);
      stepsByEntity.set(entity, steps);
    }
  }
  return stepsByEntity;
}

function predictRecord(item: OutboxItem, project: Project, records: Records): RecordEnvelope {
  const previous = records.get(item.recordId);
  const context = { origin: item, project, records };
  return {
    ...item.payload,
    ...getWriteDefinition(item.entity).predictFields(item.payload, context),
    id: item.recordId,
    projectId: item.projectId,
    revision: item.baseRevision ?? 0,
    createdBy: previous ? previous.createdBy : item.userId,
    createdAt: previous?.createdAt ?? item.createdAt,
  };
}

/** Returns the revision at which the server stored the item, if the phone knows it. */
export function getStoredRevision(
  item: OutboxItem,
  getCachedRecords: (entity: EntityName) => Records,
): number | undefined {
  if (item.receipt) return item.receipt.revision;
  // The response to a create was lost, but a pull has brought the record.
  const cachedRecord = getCachedRecords(item.entity).get(item.recordId);
  const isOwnCreate = item.isCreate && !isRejected(item) && cachedRecord?.createdBy === item.userId;
  return isOwnCreate ? cachedRecord.revision : undefined;
}

export function applyOverlay(
  entity: EntityName,
  steps: OverlayStep[],
  project: Project,
  getCachedRecords: (entity: EntityName) => Records,
): Records {
  const cachedRecords = getCachedRecords(entity);
  // A sent record is missing from the cache if storage failed, or another user was signed in.
  const isPredicted = ({ item, isShown }: OverlayStep): boolean =>
    isShown &&
    item.entity === entity &&
    (cachedRecords.get(item.recordId)?.revision ?? 0) <
      (getStoredRevision(item, getCachedRecords) ?? Infinity);
  const activeSteps = steps.filter(
    (step) => isPredicted(step) || getWriteDefinition(step.item.entity).effects?.[entity],
  );
  if (activeSteps.length === 0) return cachedRecords;

  const records = new Map(cachedRecords);
  for (const step of activeSteps) {
    const { item, isRestrictOnly } = step;
    const storedRevision = getStoredRevision(item, getCachedRecords);
    if (isPredicted(step)) records.set(item.recordId, predictRecord(item, project, records));
    const effect = getWriteDefinition(item.entity).effects?.[entity];
    const context = { origin: item, project, records, isRestrictOnly };
    for (const changed of effect?.(item.payload, context) ?? []) {
      // The server saves effects after their record, so a later revision already includes this one.
      const cachedRevision = cachedRecords.get(changed.id)?.revision ?? 0;
      if (cachedRevision < (storedRevision ?? Infinity)) records.set(changed.id, changed);
    }
  }
  return records;
}
