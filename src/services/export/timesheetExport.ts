import { joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { formatDateRange, type DateRange, type SupervisorTotal } from '@/domain/timesheetSummary';
import type { RecordReader } from '@/types/api';

/** What the week view shows, as both export formats receive it. */
export interface TimesheetExport {
  projectName: string;
  range: DateRange;
  /** The active filters in the user's words, or an empty string. */
  filterText: string;
  /** Reasons why the file may differ from the server's records. */
  warnings: string[];
  supervisors: SupervisorTotal[];
  getRecords: RecordReader;
}

/** "4 – 10 January 2027 · Northline Access". */
export function describeExport({ range, filterText }: TimesheetExport): string {
  return joinParts(`${formatDateRange(range)} ${formatDate(range.to, 'YYYY')}`, filterText);
}
