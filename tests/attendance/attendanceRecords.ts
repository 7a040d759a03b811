import type { AttendanceRecord, AttendanceType } from '@/domain/attendance';

import { createEnvelope } from '../support/records';

export const ON_SITE = { lat: -27.4, lng: 153.15 };
/** 200 m east of the fake project's boundary. */
export const OUTSIDE = { lat: -27.4, lng: 153.157026 };

export function createAttendance(
  type: AttendanceType,
  time: string,
  fields: Partial<AttendanceRecord> = {},
): AttendanceRecord {
  const userId = fields.userId ?? 'user-1';
  const at = new Date(time).toISOString();
  return {
    ...createEnvelope(`${userId}-${type}-${Date.parse(at)}`),
    ...ON_SITE,
    userId,
    type,
    at,
    insideBoundary: true,
    fitForWork: true,
    signatureUri: null,
    recordedBy: userId,
    auto: false,
    ...fields,
  };
}
