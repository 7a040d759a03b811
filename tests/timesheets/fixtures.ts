import type { AttendanceRecord } from '@/domain/attendance';
import type { Timesheet, TimesheetEntry } from '@/domain/timesheets';

import { createEnvelope, createPerson } from '../support/records';

/** The fake clock's date, in Brisbane. */
export const TODAY = '2027-01-13';
export const TIME_ZONE = 'Australia/Brisbane';

export function createEntry(userId: string, start = '07:00', end = '17:00'): TimesheetEntry {
  return { userId, start, end, supervisorId: 'user-1' };
}

export function createTimesheet(fields: Partial<Timesheet> = {}): Timesheet {
  return {
    ...createEnvelope('timesheet-1'),
    date: TODAY,
    companyId: 'northline',
    shiftId: 'days',
    entries: [createEntry('dale')],
    ...fields,
  };
}

/** `localTime` is `YYYY-MM-DDTHH:mm` in Brisbane. */
export function createAttendance(
  userId: string,
  type: AttendanceRecord['type'],
  localTime: string,
): AttendanceRecord {
  const at = new Date(`${localTime}:00+10:00`).toISOString();
  return {
    ...createEnvelope(`${userId}-${type}-${Date.parse(at)}`),
    userId,
    type,
    at,
  } as AttendanceRecord;
}

export const SITE_RECORDS = {
  companies: [{ ...createEnvelope('northline'), name: 'Northline Access' }],
  shifts: [{ ...createEnvelope('days'), name: 'Days', startTime: '07:00', endTime: '17:00' }],
  crews: [{ ...createEnvelope('crew-1'), name: 'Priya’s crew', supervisorId: 'user-1' }],
  people: [
    createPerson({ id: 'dale', name: 'Dale McKinnon', companyId: 'northline', crewId: 'crew-1' }),
    createPerson({ id: 'amar', name: 'Amar Singh', companyId: 'northline', crewId: 'crew-1' }),
  ],
};
