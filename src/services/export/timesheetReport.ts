import { formatNumber } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { countPeople, formatHours } from '@/domain/timesheets';
import {
  listDates,
  sumMinutes,
  sumMinutesByDate,
  type WorkedShift,
} from '@/domain/timesheetSummary';

import type { Report, ReportBlock } from './pdf/report';
import { describeExport, type TimesheetExport } from './timesheetExport';

function formatHoursCell(minutes: number): string {
  return minutes > 0 ? (minutes / 60).toFixed(2) : '–';
}

/** One table for each supervisor, with a column for each day. */
export function createTimesheetReport(data: TimesheetExport): Report {
  const dates = listDates(data.range);
  const people = data.getRecords('people');
  const hourColumnTitles = [...dates.map((date) => formatDate(date, 'ddd D')), 'Total'];
  const columns = [
    { title: 'Name', weight: 3.2 },
    { title: 'No.', weight: 1.1 },
    ...hourColumnTitles.map((title) => ({ title, weight: 1.1, isRightAligned: true })),
  ];
  const listHourCells = (shifts: WorkedShift[]): string[] =>
    [...sumMinutesByDate(shifts, dates), sumMinutes(shifts)].map(formatHoursCell);
  const tables = data.supervisors.map((supervisor): ReportBlock => ({
    type: 'table',
    title: supervisor.name,
    columns,
    rows: supervisor.people.map(({ userId, name, shifts }) => [
      name,
      people.get(userId)?.employeeNumber ?? '',
      ...listHourCells(shifts),
    ]),
    totalRow: ['Subtotal', '', ...listHourCells(supervisor.people.flatMap((p) => p.shifts))],
  }));
  const personCount = countPeople(data.supervisors.flatMap((supervisor) => supervisor.people));
  return {
    title: 'Timesheets',
    subtitle: describeExport(data),
    blocks: [
      ...data.warnings.map((text): ReportBlock => ({ type: 'notice', text })),
      {
        type: 'fields',
        fields: [
          { label: 'Project', value: data.projectName },
          { label: 'People', value: formatNumber(personCount) },
          { label: 'Total hours', value: formatHours(sumMinutes(data.supervisors)) },
        ],
      },
      ...tables,
    ],
  };
}
