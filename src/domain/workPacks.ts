import type { RecordOf } from '@/types/api';

import { addDays } from './time';

export type WorkPack = RecordOf<'work-packs'>;
export type Activity = WorkPack['activity'];

const MAX_WORK_PACK_NUMBER = 99_999;

export const BUILD_TYPES = [
  'Tower',
  'Birdcage',
  'Cantilever',
  'Hanging',
  'Independent',
  'Stair tower',
];

export const ACTIVITY_LABELS: Record<Activity, string> = {
  build: 'Build',
  modify: 'Modify',
  dismantle: 'Dismantle',
};

export const WORK_PACK_STATUS_LABELS: Record<WorkPack['status'], string> = {
  active: 'Active',
  on_hold: 'On hold',
  complete: 'Complete',
};

export function formatWorkPackId(number: number): string {
  return `WP-${String(number).padStart(5, '0')}`;
}

/** The number after the highest in use, or the lowest free one if the highest is the maximum. */
export function getNextWorkPackNumber(workPacks: Iterable<Pick<WorkPack, 'number'>>): number {
  const usedNumbers = Array.from(workPacks, ({ number }) => number);
  const highestNumber = usedNumbers.reduce((a, b) => Math.max(a, b), 0);
  if (highestNumber < MAX_WORK_PACK_NUMBER) return highestNumber + 1;
  const usedSet = new Set(usedNumbers);
  let number = 1;
  while (usedSet.has(number)) number += 1;
  return number;
}

/** The active work packs that are planned for today or the next six days. */
export function listDueWorkPacks(workPacks: WorkPack[], today: string): WorkPack[] {
  const lastDate = addDays(today, 6);
  return workPacks.filter(
    ({ status, plannedDate }) =>
      status === 'active' && plannedDate && plannedDate >= today && plannedDate <= lastDate,
  );
}

/** Includes the unpadded id, so that "wp62" finds WP-00062. */
export function getWorkPackSearchText({ id, number, scope, buildType }: WorkPack): string {
  return `${id} wp${number} wp-${number} ${scope} ${buildType}`;
}

/** The standard build types, and `storedType` if the office has set another one. */
export function listBuildTypeOptions(
  storedType?: string | null,
): { value: string; label: string }[] {
  const buildTypes = new Set(storedType ? [...BUILD_TYPES, storedType] : BUILD_TYPES);
  return Array.from(buildTypes, (buildType) => ({ value: buildType, label: buildType }));
}
