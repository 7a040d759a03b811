import isEqual from 'fast-deep-equal';

import type { RecordOf } from '@/types/api';

import { addMaterialLines } from './materials';
import { formatCount, formatNumber } from './text';
import { addDays, getTimestamp, MINUTE_MS } from './time';
import type { WorkPack } from './workPacks';

export type ProgressReport = RecordOf<'progress-reports'>;
export type SectionKey = ProgressReport['sections'][number]['key'];

export const REPORT_SECTIONS = {
  work: { label: 'Work done', fields: ['workDone'] },
  crew: { label: 'Crew and hours', fields: ['userIds', 'startTime', 'endTime'] },
  materials: { label: 'Materials', fields: ['materials'] },
  delays: { label: 'Delays', fields: ['delays', 'delayMinutes'] },
  photos: { label: 'Photos', fields: ['photoKeys'] },
} as const satisfies Record<SectionKey, { label: string; fields: (keyof ProgressReport)[] }>;

export const SECTION_KEYS = Object.keys(REPORT_SECTIONS) as SectionKey[];

export type ReportContent = Pick<
  ProgressReport,
  (typeof REPORT_SECTIONS)[SectionKey]['fields'][number]
>;

export const EMPTY_CONTENT: ReportContent = {
  workDone: '',
  userIds: [],
  startTime: null,
  endTime: null,
  materials: [],
  delays: '',
  delayMinutes: 0,
  photoKeys: [],
};

export function isSectionEqual(key: SectionKey, a: ReportContent, b: ReportContent): boolean {
  return REPORT_SECTIONS[key].fields.every((name) => isEqual(a[name], b[name]));
}

export function listFilledSections(content: ReportContent): SectionKey[] {
  return SECTION_KEYS.filter((key) => !isSectionEqual(key, content, EMPTY_CONTENT));
}

export function getSectionSavedAt(
  report: ProgressReport | undefined,
  key: SectionKey,
): string | undefined {
  return report?.sections.find((section) => section.key === key)?.savedAt;
}

/** An entry for each section with content. An unchanged section keeps its time. */
export function buildSections(
  content: ReportContent,
  previous: ProgressReport | undefined,
  savedAt: string,
): ProgressReport['sections'] {
  return listFilledSections(content).map((key) => {
    const isUnchanged = previous && isSectionEqual(key, content, previous);
    return { key, savedAt: (isUnchanged && getSectionSavedAt(previous, key)) || savedAt };
  });
}

/** Crew size times elapsed time. An end before the start is on the next day. */
export function countLabourMinutes(
  report: Pick<ProgressReport, 'date' | 'userIds' | 'startTime' | 'endTime'>,
  timeZone: string,
): number {
  const { date, userIds, startTime, endTime } = report;
  if (!startTime || !endTime) return 0;
  const startMs = Date.parse(getTimestamp(date, startTime, timeZone));
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  const endMs = Date.parse(getTimestamp(endDate, endTime, timeZone));
  return (Math.max(endMs - startMs, 0) / MINUTE_MS) * userIds.length;
}

/** "22.5 h" */
export function formatLabourHours(minuteCount: number): string {
  return `${formatNumber(Math.round(minuteCount / 6) / 10)} h`;
}

/** "2 people, 07:00–15:00" */
export function describeCrewHours({ userIds, startTime, endTime }: ReportContent): string {
  const crew = userIds.length > 0 && formatCount(userIds.length, 'person', 'people');
  const times = [startTime && !endTime ? `from ${startTime}` : startTime, endTime].filter(Boolean);
  return [crew, times.join('–')].filter(Boolean).join(', ');
}

/** Adds `addition` to `content`. Only the start and end times are replaced. */
export function mergeContent(
  content: ReportContent,
  addition: Partial<ReportContent>,
): ReportContent {
  const added = { ...EMPTY_CONTENT, ...addition };
  return {
    workDone: [content.workDone, added.workDone].filter(Boolean).join('\n'),
    userIds: [...new Set([...content.userIds, ...added.userIds])],
    startTime: added.startTime ?? content.startTime,
    endTime: added.endTime ?? content.endTime,
    materials: addMaterialLines(content.materials, added.materials),
    delays: [content.delays, added.delays].filter(Boolean).join('\n'),
    delayMinutes: content.delayMinutes + added.delayMinutes,
    photoKeys: [...content.photoKeys, ...added.photoKeys],
  };
}

export interface ScopeDefaults {
  date: string;
  buildType: string | null;
  activity: WorkPack['activity'] | null;
}

export function getScopeDefaults(workPack: WorkPack | undefined, today: string): ScopeDefaults {
  return {
    date: workPack?.plannedDate ?? today,
    buildType: workPack?.buildType || null,
    activity: workPack?.activity ?? null,
  };
}

export function isOpenReport({ status }: Pick<ProgressReport, 'status'>): boolean {
  return status === 'open';
}

export function isOwnReport(report: ProgressReport, userId: string): boolean {
  return report.createdBy === userId || report.fieldCopyAuthorId === userId;
}

/** The user's open report for the day: on that work pack, or on any if none is chosen yet. */
export function findOpenReport(
  reports: ProgressReport[],
  userId: string,
  { workPackId, date }: { workPackId: string | null; date: string },
): ProgressReport | undefined {
  return reports.find(
    (report) =>
      isOpenReport(report) &&
      isOwnReport(report, userId) &&
      report.date === date &&
      (workPackId === null || report.workPackId === workPackId),
  );
}

/** Why the report cannot be filed yet, in the user's words. */
export function findFilingProblem(content: ReportContent): string | undefined {
  const filledSections = listFilledSections(content);
  if (filledSections.length === 0) return 'Fill in at least one section first.';
  const hasHours = content.userIds.length > 0 && content.startTime && content.endTime;
  if (filledSections.includes('crew') && !hasHours) {
    return 'Crew and hours needs the crew, a start time and a finish time.';
  }
  return undefined;
}
