import type { EntityName, RecordEnvelope, WritableEntityName } from '@/types/api';

import type { WriteDefinition, WriteDefinitions } from '../writeDefinition';
import { attendanceWrites } from './attendanceWrites';
import { competencyWrites } from './competencyWrites';
import { documentWrites } from './documentWrites';
import { hazardWrites } from './hazardWrites';
import { inspectionWrites } from './inspectionWrites';
import { inventoryWrites } from './inventoryWrites';
import { leaseWrites } from './leaseWrites';
import { messageWrites } from './messageWrites';
import { musterWrites } from './musterWrites';
import { progressReportWrites } from './progressReportWrites';
import { requisitionWrites } from './requisitionWrites';
import { tagWrites } from './tagWrites';
import { timesheetWrites } from './timesheetWrites';
import { workPackWrites } from './workPackWrites';

const WRITE_DEFINITIONS: WriteDefinitions = {
  ...attendanceWrites,
  ...competencyWrites,
  ...documentWrites,
  ...hazardWrites,
  ...inspectionWrites,
  ...inventoryWrites,
  ...leaseWrites,
  ...messageWrites,
  ...musterWrites,
  ...progressReportWrites,
  ...requisitionWrites,
  ...tagWrites,
  ...timesheetWrites,
  ...workPackWrites,
};

/** A definition as the outbox uses it, on stored payloads whose entity is known only at run time. */
export type AnyWriteDefinition = EraseRecordTypes<
  Omit<WriteDefinition<WritableEntityName>, 'effects' | 'predictFields'>
> & {
  predictFields(payload: object, context: object): object;
  effects?: Partial<Record<EntityName, (payload: object, context: object) => RecordEnvelope[]>>;
};

type EraseRecordTypes<Definition> = {
  [Key in keyof Definition]: NonNullable<Definition[Key]> extends (...args: never[]) => infer Result
    ? (payload: object, ...context: unknown[]) => Result
    : Definition[Key];
};

export function getWriteDefinition(entity: WritableEntityName): AnyWriteDefinition {
  const definition = WRITE_DEFINITIONS[entity];
  if (!definition) throw new Error(`entity ${entity} has no entry in WRITE_DEFINITIONS`);
  return definition as AnyWriteDefinition;
}
