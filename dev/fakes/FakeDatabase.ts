import type { Clock } from '@/device/types';
import type { ApiResponse } from '@/services/api/apiClient';
import { getWriteDefinition } from '@/services/outbox/definitions';
import type {
  EntityName,
  Project,
  RecordEnvelope,
  RecordOf,
  WritableEntityName,
} from '@/types/api';

import { Emitter } from './Emitter';

type StoredRecord = RecordEnvelope & Record<string, unknown>;

export interface FakeWrite {
  entity: WritableEntityName;
  userId: string;
  idempotencyKey: string;
  body: Record<string, unknown>;
}

/**
 * One project's records in memory, with revisions, replay detection and the conflict check.
 * It applies no entity's state rules or effects; the server's own tests cover those.
 */
export class FakeDatabase {
  readonly changes = new Emitter<EntityName>();
  private revision = 1;
  private readonly tables = new Map<string, Map<string, StoredRecord>>();
  private auditLog: { recordKey: string; revision: number; userId: string; key?: string }[] = [];

  constructor(
    public project: Project,
    private readonly clock: Clock,
  ) {}

  /** Returns the entity's records in revision order. */
  listRecords<Name extends EntityName>(entity: Name): RecordOf<Name>[] {
    const records = [...this.getTable(entity).values()].sort((a, b) => a.revision - b.revision);
    return records as RecordOf<Name>[];
  }

  /** Stores a record as another user would. */
  saveRecord<Name extends EntityName>(entity: Name, record: RecordOf<Name>): RecordOf<Name> {
    return this.storeRecord(entity, record, 'another-user') as RecordOf<Name>;
  }

  /** Returns to an empty database, as after restoring an early backup. */
  clear(): void {
    this.tables.clear();
    this.auditLog = [];
  }

  applyWrite({ entity, userId, idempotencyKey, body }: FakeWrite): ApiResponse {
    const { baseRevision, deviceTime, sentAt: _sentAt, ...payload } = body;
    const recordId = String(body.id);
    const records = this.getTable(entity);
    const existing = records.get(recordId);
    const entries = this.auditLog.filter(({ recordKey }) => recordKey === `${entity}/${recordId}`);
    if (entries.some(({ key }) => key === idempotencyKey)) return { status: 200, body: existing };

    const foreignEntries = entries.filter((entry) => entry.userId !== userId);
    if (foreignEntries.some(({ revision }) => revision > Number(baseRevision))) {
      const isDuplicate = baseRevision === null && foreignEntries.length === entries.length;
      const code = isDuplicate ? 'duplicate_key' : 'conflict';
      return { status: 409, body: { code, detail: code, serverRecord: existing } };
    }

    const origin = { recordId, userId, createdAt: String(deviceTime ?? this.clock.now()) };
    const context = { origin, project: this.project, records };
    const record = {
      ...payload,
      ...getWriteDefinition(entity).predictFields(payload, context),
      id: recordId,
      projectId: this.project.id,
      revision: 0,
      createdBy: existing ? existing.createdBy : userId,
      createdAt: existing?.createdAt ?? origin.createdAt,
    };
    return { status: 200, body: this.storeRecord(entity, record, userId, idempotencyKey) };
  }

  private getTable(entity: string): Map<string, StoredRecord> {
    const table = this.tables.get(entity) ?? new Map();
    this.tables.set(entity, table);
    return table;
  }

  private storeRecord(
    entity: EntityName,
    record: RecordEnvelope,
    userId: string,
    key?: string,
  ): RecordEnvelope {
    const revision = ++this.revision;
    const storedRecord = { ...record, projectId: this.project.id, revision };
    this.getTable(entity).set(record.id, storedRecord);
    this.auditLog.push({ recordKey: `${entity}/${record.id}`, revision, userId, key });
    this.changes.emit(entity);
    return storedRecord;
  }
}
