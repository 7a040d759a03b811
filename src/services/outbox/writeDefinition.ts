/** What the outbox needs to know about each writable entity. */
import type { Area } from '@/constants/areas';
import type { ApiRequest } from '@/services/api/apiClient';
import type {
  EntityName,
  PayloadOf,
  Project,
  RecordEnvelope,
  RecordMap,
  RecordOf,
  RecordReader,
  WritableEntityName,
} from '@/types/api';

import type { OutboxItem } from './outboxItem';

/** Higher values are sent first. Any value above `normal` uses the high-priority queue. */
export const PRIORITY = { normal: 0, attendance: 1, redEvent: 2, muster: 3, checkIn: 4 } as const;

/** One record to save. `base` is the record as the form opened it; omit it to create. */
export type Write = {
  [Name in WritableEntityName]: {
    entity: Name;
    id: string;
    payload: PayloadOf<Name>;
    base?: RecordOf<Name> | null;
  };
}[WritableEntityName];

export type WriteOrigin = Pick<OutboxItem, 'recordId' | 'userId' | 'createdAt'>;

export interface PredictionContext<Name extends EntityName> {
  origin: WriteOrigin;
  project: Project;
  /** The entity's records, with all earlier unsent items applied. */
  records: RecordMap<Name>;
}

export interface EffectContext<Target extends EntityName> extends PredictionContext<Target> {
  /**
   * True when the item is rejected, held behind a rejected item, or another user's.
   * The effect may then make a record stricter, and must change nothing else.
   */
  isRestrictOnly: boolean;
}

export interface FieldDescription {
  label: string;
  value: string;
}

export interface WriteDefinition<Name extends WritableEntityName> {
  area: Area;
  /** The Outbox row, in the user's words. */
  describeWrite(
    payload: PayloadOf<Name>,
    getRecords: RecordReader,
  ): { title: string; subtitle?: string };
  /** The fields that the server derives, as it is expected to derive them. */
  predictFields(
    payload: PayloadOf<Name>,
    context: PredictionContext<Name>,
  ): Omit<RecordOf<Name>, keyof PayloadOf<Name> | keyof RecordEnvelope>;
  /** The user's wording for the error codes that only this entity returns. */
  errorMessages?: Record<string, string>;
  /** Records that the server must hold first. A null id is ignored. */
  getReferences?(payload: PayloadOf<Name>): { entity: EntityName; id: string | null | undefined }[];
  /** Keys of this record's own files. Never name the file of another record. */
  getMediaKeys?(payload: PayloadOf<Name>): string[];
  getPriority?(payload: PayloadOf<Name>, getRecords: RecordReader): number;
  /** Replaces `PUT /<entity>/{id}`. */
  getEndpoint?(payload: PayloadOf<Name>, projectId: string): Pick<ApiRequest, 'method' | 'path'>;
  /** After this age the item is not sent until its author confirms it again. */
  getMaxUnsentMs?(payload: PayloadOf<Name>): number | undefined;
  /**
   * The server's derived changes, by target entity. Each function returns the changed records.
   * An effect applies until a pull brings the target's own copy of the change.
   */
  effects?: {
    [Target in EntityName]?: (
      payload: PayloadOf<Name>,
      context: EffectContext<Target>,
    ) => RecordOf<Target>[];
  };
  /** The rows of the Conflict comparison. Required for any entity that can return 409. */
  describeFields?(payload: PayloadOf<Name>, getRecords: RecordReader): FieldDescription[];
  /**
   * The write that resolves a `duplicate_key` Conflict, with the label of its button. If its id
   * differs, queued items and drafts that refer to the old id follow it.
   */
  resolveDuplicate?(
    payload: PayloadOf<Name>,
    serverRecord: RecordOf<Name>,
    getRecords: RecordReader,
  ): { label: string; write: Write };
  /**
   * The write that reapplies an edit in Conflict, for an entity that merges inside a field. By
   * default each changed field replaces the server's. `base` is the record as the form opened it.
   */
  rebaseEdit?(
    payload: PayloadOf<Name>,
    serverRecord: RecordOf<Name>,
    base: RecordOf<Name> | null,
  ): Write;
}

export type WriteDefinitions = { [Name in WritableEntityName]?: WriteDefinition<Name> };

/** Returns the write that applies `changes` to `base`. The server ignores derived fields. */
export function createUpdate<Name extends WritableEntityName>(
  entity: Name,
  base: RecordOf<Name>,
  changes: Partial<PayloadOf<Name>>,
): Write {
  return { entity, id: base.id, base, payload: { ...base, ...changes } } as unknown as Write;
}
