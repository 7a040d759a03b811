import { utils, write, type CellObject, type WorkSheet } from 'xlsx';

import type { SharedFile } from '@/device/types';
import { countDaysBetween } from '@/domain/time';
import { isOvernight, MINUTES_PER_DAY, parseTimeOfDay } from '@/domain/timesheets';
import {
  listDates,
  sumMinutes,
  sumMinutesByDate,
  type SupervisorTotal,
  type WorkedShift,
} from '@/domain/timesheetSummary';

import { createFileName } from './fileNames';
import { describeExport, type TimesheetExport } from './timesheetExport';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_EPOCH = '1899-12-30';
const DATE_TIME_FORMAT = 'yyyy-mm-dd hh:mm';
/** The rest of the time is spent in xlsx's `write`, which reports no progress. */
const ROW_PROGRESS_SHARE = 0.5;
const SUPERVISORS_PER_PROGRESS_STEP = 10;
const PAYROLL_COLUMNS = [
  { title: 'Date', width: 12 },
  { title: 'Employee no.', width: 13 },
  { title: 'Name', width: 30 },
  { title: 'Company', width: 24 },
  { title: 'Supervisor', width: 24 },
  { title: 'Start', width: 17 },
  { title: 'End', width: 17 },
  { title: 'Hours', width: 8 },
];

type Row = (CellObject | undefined)[];

/** An explicit string type keeps "=SUM(A1)" and "00123" as text. */
function createTextCell(text: string): CellObject {
  return { t: 's', v: text };
}

function createNumberCell(value: number, format: string): CellObject {
  return { t: 'n', v: value, z: format };
}

/** The value is not rounded, so that a column adds up to its total. */
function createHoursCell(minutes: number): CellObject {
  return createNumberCell(minutes / 60, '0.00');
}

/** xlsx's dense form of a sheet is the array of its rows. */
function createSheet(rows: Row[], columnWidths: number[]): WorkSheet {
  const lastCell = { r: rows.length - 1, c: columnWidths.length - 1 };
  return Object.assign(rows, {
    '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
    '!cols': columnWidths.map((width) => ({ wch: width })),
  });
}

function createTotalRow(labels: string[], shifts: WorkedShift[], dates: string[]): Row {
  const dayCells = sumMinutesByDate(shifts, dates).map((minutes) =>
    minutes > 0 ? createHoursCell(minutes) : undefined,
  );
  return [...labels.map(createTextCell), ...dayCells, createHoursCell(sumMinutes(shifts))];
}

function listShifts({ people }: SupervisorTotal): WorkedShift[] {
  return people.flatMap(({ shifts }) => shifts);
}

function createSummarySheet(data: TimesheetExport): WorkSheet {
  const dates = listDates(data.range);
  const people = data.getRecords('people');
  const introduction = [`Timesheets · ${data.projectName}`, describeExport(data), ...data.warnings];
  const header = [
    ...['Supervisor', 'Name', 'Employee no.'].map(createTextCell),
    ...dates.map((date) => createNumberCell(countDaysBetween(SERIAL_EPOCH, date), 'ddd d mmm')),
    createTextCell('Total'),
  ];
  const supervisorRows = data.supervisors.flatMap((supervisor) => [
    ...supervisor.people.map(({ userId, name, shifts }) => {
      const employeeNumber = people.get(userId)?.employeeNumber ?? '';
      return createTotalRow([supervisor.name, name, employeeNumber], shifts, dates);
    }),
    createTotalRow([supervisor.name, 'Subtotal', ''], listShifts(supervisor), dates),
    [],
  ]);
  const rows = [
    ...introduction.map((line) => [createTextCell(line)]),
    [],
    header,
    ...supervisorRows,
    createTotalRow(['Total', '', ''], data.supervisors.flatMap(listShifts), dates),
  ];
  return createSheet(rows, [24, 30, 13, ...dates.map(() => 11), 10]);
}

function listPayrollRows(supervisor: SupervisorTotal, data: TimesheetExport): Row[] {
  const people = data.getRecords('people');
  const companies = data.getRecords('companies');
  return supervisor.people.flatMap(({ userId, name, shifts }) =>
    shifts.map((shift) => {
      const startDay = countDaysBetween(SERIAL_EPOCH, shift.timesheet.date);
      const endDay = isOvernight(shift) ? startDay + 1 : startDay;
      return [
        createNumberCell(startDay, 'yyyy-mm-dd'),
        createTextCell(people.get(userId)?.employeeNumber ?? ''),
        createTextCell(name),
        createTextCell(companies.get(shift.timesheet.companyId)?.name ?? ''),
        createTextCell(supervisor.name),
        createNumberCell(
          startDay + parseTimeOfDay(shift.start) / MINUTES_PER_DAY,
          DATE_TIME_FORMAT,
        ),
        createNumberCell(endDay + parseTimeOfDay(shift.end) / MINUTES_PER_DAY, DATE_TIME_FORMAT),
        createHoursCell(shift.minutes),
      ];
    }),
  );
}

/** Two sheets: totals by supervisor, and one flat row for each shift. */
export async function buildTimesheetWorkbook(
  data: TimesheetExport,
  onProgress: (fraction: number) => Promise<void>,
): Promise<SharedFile> {
  const payrollRows: Row[] = [PAYROLL_COLUMNS.map(({ title }) => createTextCell(title))];
  for (const [index, supervisor] of data.supervisors.entries()) {
    if (index % SUPERVISORS_PER_PROGRESS_STEP === 0) {
      await onProgress((ROW_PROGRESS_SHARE * index) / data.supervisors.length);
    }
    listPayrollRows(supervisor, data).forEach((row) => payrollRows.push(row));
  }
  const payrollWidths = PAYROLL_COLUMNS.map(({ width }) => width);
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, createSummarySheet(data), 'By supervisor');
  utils.book_append_sheet(workbook, createSheet(payrollRows, payrollWidths), 'Payroll');
  await onProgress(ROW_PROGRESS_SHARE);

  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  const subject = `Timesheets · ${describeExport(data)}`;
  return {
    subject,
    fileName: createFileName(subject, 'xlsx'),
    mimeType: XLSX_MIME_TYPE,
    bytes: new Uint8Array(write(workbook, options)),
  };
}
