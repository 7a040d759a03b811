import { v4 as createUuid } from 'uuid';

import type { LocationFix } from '@/device/types';
import type { AttendanceType } from '@/domain/attendance';
import type { Write } from '@/services/outbox/writeDefinition';

export interface AttendanceInput {
  userId: string;
  type: AttendanceType;
  atMs: number;
  fix: LocationFix | null;
  fitForWork: boolean | null;
  signatureUri?: string | null;
  auto?: boolean;
}

export function createAttendanceWrite(input: AttendanceInput): Write {
  const { atMs, fix, signatureUri = null, auto = false, ...fields } = input;
  const position = { lat: fix?.lat ?? null, lng: fix?.lng ?? null };
  return {
    entity: 'attendance-records',
    id: createUuid(),
    payload: { ...fields, ...position, signatureUri, auto, at: new Date(atMs).toISOString() },
  };
}
