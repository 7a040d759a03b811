/** The PDF report of a past muster. */
import { sortBy } from '@/domain/collections';
import { isUnconfirmed, type Headcount } from '@/domain/headcount';
import { MUSTER_TYPE_LABELS, type CheckIn, type Muster } from '@/domain/musters';
import { formatNumber, joinParts } from '@/domain/text';
import { formatDate, formatTime, getLocalDate } from '@/domain/time';
import type { RecordReader } from '@/types/api';

import type { Report, ReportBlock, TableBlock } from './pdf/report';

export interface MusterReportInput {
  muster: Muster;
  headcount: Headcount;
  /** False when the phone could not check its copy against the server. */
  isUpToDate: boolean;
  timeZone: string;
  getRecords: RecordReader;
}

/** "4 min 05 s" after the call. */
function formatElapsed({ calledAt }: Muster, at: string): string {
  const secondCount = Math.round((Date.parse(at) - Date.parse(calledAt)) / 1000);
  if (secondCount < 0) return 'Before the call';
  return `${Math.floor(secondCount / 60)} min ${String(secondCount % 60).padStart(2, '0')} s`;
}

function formatDateTime(at: string, timeZone: string): string {
  return `${formatDate(getLocalDate(at, timeZone), 'D MMM YYYY')}, ${formatTime(at, timeZone)}`;
}

function getName({ getRecords }: MusterReportInput, userId: string | null): string {
  return getRecords('people').get(userId ?? '')?.name ?? 'Unknown person';
}

function buildFields(input: MusterReportInput, arrivals: CheckIn[]): ReportBlock {
  const { muster, headcount, timeZone } = input;
  const describeEvent = (at: string | null, userId: string | null): string =>
    at ? `${formatDateTime(at, timeZone)} by ${getName(input, userId)}` : '';
  const describeArrival = (fraction: number): string => {
    const arrival = arrivals[Math.max(0, Math.ceil(headcount.expected.length * fraction) - 1)];
    return arrival ? formatElapsed(muster, arrival.at) : 'Not reached';
  };
  return {
    type: 'fields',
    fields: [
      { label: 'Called', value: describeEvent(muster.calledAt, muster.calledBy) },
      {
        label: muster.replacedById ? 'Replaced' : 'Ended',
        value: describeEvent(muster.endedAt, muster.endedBy),
      },
      { label: 'Duration', value: muster.endedAt ? formatElapsed(muster, muster.endedAt) : '' },
      { label: 'Expected', value: formatNumber(headcount.expected.length) },
      { label: 'Accounted for', value: formatNumber(headcount.accounted.length) },
      { label: 'Not accounted for', value: formatNumber(headcount.missing.length) },
      { label: 'First check-in', value: describeArrival(0) },
      { label: 'Half accounted for', value: describeArrival(0.5) },
      { label: 'All accounted for', value: describeArrival(1) },
      { label: 'Reason or note', value: muster.endReason },
    ],
  };
}

function buildMissingTable({ headcount, timeZone }: MusterReportInput): TableBlock {
  return {
    type: 'table',
    title: 'Not accounted for',
    columns: [
      { title: 'Name', weight: 3 },
      { title: 'Crew', weight: 3 },
      { title: 'Status', weight: 3 },
      { title: 'Since', weight: 3 },
    ],
    rows: headcount.missing.map((person) => [
      person.name,
      person.crewName,
      isUnconfirmed(person) ? 'Signed out, unconfirmed' : 'Signed in',
      person.attendance ? formatDateTime(person.attendance.at, timeZone) : '',
    ]),
  };
}

function buildAccountedTable(input: MusterReportInput, arrivals: CheckIn[]): TableBlock {
  const { muster, headcount, timeZone, getRecords } = input;
  const peopleById = new Map(headcount.accounted.map((person) => [person.id, person]));
  return {
    type: 'table',
    title: 'Accounted for',
    columns: [
      { title: 'Name', weight: 4.6 },
      { title: 'Crew', weight: 3.8 },
      { title: 'Time', weight: 1.5 },
      { title: 'After the call', weight: 2.5 },
      { title: 'Point', weight: 2 },
      { title: 'How', weight: 4 },
    ],
    rows: arrivals.map(({ userId, createdBy, at, queuedOffline }) => {
      const person = peopleById.get(userId);
      const pointId = person?.checkIns.at(-1)?.musterPointId;
      return [
        getName(input, userId),
        person?.crewName ?? '',
        formatTime(at, timeZone),
        formatElapsed(muster, at),
        getRecords('muster-points').get(pointId ?? '')?.name ?? '',
        joinParts(
          createdBy === userId ? 'Own phone' : `Seen by ${getName(input, createdBy)}`,
          queuedOffline && 'offline',
          muster.endedAt && at > muster.endedAt && 'after the end',
        ),
      ];
    }),
  };
}

export function buildMusterReport(input: MusterReportInput): Report {
  const { muster, headcount, isUpToDate, timeZone } = input;
  const firstCheckIns = headcount.accounted.flatMap(({ checkIns }) => checkIns.slice(0, 1));
  const arrivals = sortBy(firstCheckIns, ({ at }) => at);
  const notices: ReportBlock[] = isUpToDate
    ? []
    : [{ type: 'notice', text: 'Made without a connection. Late check-ins may be absent.' }];
  const tables = [buildMissingTable(input), buildAccountedTable(input, arrivals)];
  return {
    title: 'Muster report',
    subtitle: joinParts(
      MUSTER_TYPE_LABELS[muster.musterType],
      formatDateTime(muster.calledAt, timeZone),
    ),
    blocks: [
      ...notices,
      buildFields(input, arrivals),
      ...tables.filter(({ rows }) => rows.length > 0),
    ],
  };
}
