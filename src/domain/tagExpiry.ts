/** Which tags are expiring or due. Lists, figures and Home tiles all count with these. */
import type { Project } from '@/types/api';

import type { DailyCount } from './charts';
import { isActive, type Tag } from './tagStatus';
import { addDays, formatDate, getTimestamp } from './time';

export const EXPIRING_DAY_COUNT = 7;

/** Active tags that have expired, or will within `dayCount` days. */
export function listExpiringTags(tags: Tag[], today: string, dayCount: number): Tag[] {
  const lastDate = addDays(today, dayCount);
  return tags.filter((tag) => isActive(tag) && tag.expiresAt <= lastDate);
}

/** A tag is due in the second half of its interval, and at most a week before it expires. */
export function getDueDayCount(project: Project): number {
  return Math.min(EXPIRING_DAY_COUNT, Math.floor(project.inspectionIntervalDays / 2));
}

/** Leaves out a red tag that was inspected today, because a fail does not renew it. */
export function listDueTags(tags: Tag[], today: string, project: Project): Tag[] {
  const dayStart = getTimestamp(today, '00:00', project.timeZone);
  return listExpiringTags(tags, today, getDueDayCount(project)).filter(
    ({ colour, lastInspectedAt }) => colour !== 'red' || (lastInspectedAt ?? '') < dayStart,
  );
}

export function countExpiringByDay(tags: Tag[], today: string): DailyCount[] {
  const expiring = listExpiringTags(tags, today, EXPIRING_DAY_COUNT);
  return Array.from({ length: EXPIRING_DAY_COUNT + 1 }, (_, offset) => {
    const date = addDays(today, offset);
    const value = expiring.filter((tag) => tag.expiresAt === date).length;
    return { label: formatDate(date, 'ddd'), value, isHighlighted: offset === 0 };
  });
}
