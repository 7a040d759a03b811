import moment from 'moment-timezone';

import type { RecordOf } from '@/types/api';

import { groupBy } from './collections';
import { countDaysBetween, formatDate } from './time';

export type CompetencyEvaluation = RecordOf<'competency-evaluations'>;
export type CompetencyStatus = 'current' | 'expiring' | 'expired' | 'failed';

const EXPIRY_WARNING_DAYS = 30;
const CHART_MONTH_COUNT = 6;

/** Each person's latest evaluation of each template, by person id. A later fail ends a pass. */
export function groupLatestEvaluations(
  evaluations: Iterable<CompetencyEvaluation>,
): Map<string, CompetencyEvaluation[]> {
  const latestEvaluations = new Map<string, CompetencyEvaluation>();
  for (const evaluation of evaluations) {
    const key = `${evaluation.userId}/${evaluation.templateId}`;
    const latest = latestEvaluations.get(key);
    if (!latest || evaluation.at >= latest.at) latestEvaluations.set(key, evaluation);
  }
  return groupBy(latestEvaluations.values(), (evaluation) => evaluation.userId);
}

/** A pass is valid to the end of its expiry date. */
export function getCompetencyStatus(
  { result, expiresAt }: CompetencyEvaluation,
  today: string,
): CompetencyStatus {
  if (result === 'fail' || expiresAt === null) return 'failed';
  const remainingDays = countDaysBetween(today, expiresAt);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'current';
}

export function isCompetencyValid(evaluation: CompetencyEvaluation, today: string): boolean {
  return ['current', 'expiring'].includes(getCompetencyStatus(evaluation, today));
}

/** A pass needs every criterion to pass. */
export function getOverallResult(
  answers: { result: CompetencyEvaluation['result'] | null }[],
): CompetencyEvaluation['result'] | null {
  if (answers.some(({ result }) => result === 'fail')) return 'fail';
  return answers.length > 0 && answers.every(({ result }) => result === 'pass') ? 'pass' : null;
}

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');
}

/** How many valid competencies run out in this month and in each of the next five. */
export function countExpiriesByMonth(
  evaluations: CompetencyEvaluation[],
  today: string,
): { label: string; value: number; isHighlighted: boolean }[] {
  const validEvaluations = evaluations.filter((evaluation) => isCompetencyValid(evaluation, today));
  const groups = groupBy(validEvaluations, ({ expiresAt }) => expiresAt?.slice(0, 7));
  return Array.from({ length: CHART_MONTH_COUNT }, (_, offset) => {
    const date = addMonths(today, offset);
    const value = groups.get(date.slice(0, 7))?.length ?? 0;
    return { label: formatDate(date, 'MMM'), value, isHighlighted: offset === 0 };
  });
}

/** "Valid to 7 Nov 2027", or "Ran out 30 Dec 2026". */
export function describeExpiry(expiresAt: string, today: string): string {
  return `${expiresAt < today ? 'Ran out' : 'Valid to'} ${formatDate(expiresAt, 'D MMM YYYY')}`;
}
