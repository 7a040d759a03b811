/** Which muster is running, and which check-ins count for it. */
import type { RecordMap, RecordOf } from '@/types/api';

import { sortBy } from './collections';
import { HOUR_MS, MINUTE_MS } from './time';

export type Muster = RecordOf<'musters'>;
export type MusterType = Muster['musterType'];
export type CheckIn = RecordOf<'muster-check-ins'>;

export const MUSTER_TYPE_LABELS: Record<MusterType, string> = {
  fire: 'Fire',
  gas: 'Gas release',
  weather: 'Severe weather',
  drill: 'Drill',
  other: 'Other emergency',
};

const MERGE_WINDOW_MS = 10 * MINUTE_MS;
/** A start that is still unsent after this long must be confirmed again. */
export const MAX_UNSENT_START_MS = 10 * MINUTE_MS;
/** A check-in counts for a muster that starts up to this long after it. */
const EARLY_CHECK_IN_WINDOW_MS = 15 * MINUTE_MS;
/** How long a check-in stays on screen while the phone knows of no muster. */
const UNMATCHED_DISPLAY_MS = 2 * HOUR_MS;
const RECENT_END_WINDOW_MS = 30 * MINUTE_MS;

/** Whether the server has stored the record. */
export function isStored({ revision }: { revision: number }): boolean {
  return revision > 0;
}

/**
 * The phone can hold two active musters, while a start is unsent or before it has pulled the end of
 * a replaced one. The unsent one wins, then the one that the server stored last.
 */
export function getActiveMuster(musters: Iterable<Muster>): Muster | undefined {
  const activeMusters = [...musters].filter(({ status }) => status === 'active');
  return sortBy(activeMusters, ({ revision }) => revision || Infinity).at(-1);
}

export function findRecentlyEndedMuster(musters: Muster[], nowMs: number): Muster | undefined {
  const latest = sortBy(musters, ({ endedAt }) => endedAt ?? '').at(-1);
  const isRecent = latest?.endedAt && nowMs - Date.parse(latest.endedAt) <= RECENT_END_WINDOW_MS;
  return isRecent ? latest : undefined;
}

/** Whether a start at `nowMs` joins `activeMuster`. Otherwise it replaces it. */
export function willMergeInto(activeMuster: Muster, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(activeMuster.calledAt);
  return activeMuster.musterType !== 'drill' && ageMs < MERGE_WINDOW_MS;
}

/** Returns the id of the muster that a start merged into, or else `musterId` itself. */
export function resolveMusterId(musters: RecordMap<'musters'>, musterId: string): string {
  return musters.get(musterId)?.mergedIntoId ?? musterId;
}

/** Removes withdrawals, and the check-ins that their own authors withdrew. */
function omitWithdrawn(checkIns: CheckIn[]): CheckIn[] {
  const withdrawnKeys = new Set(
    checkIns.flatMap(({ withdrawnCheckInId: id, createdBy }) => (id ? `${id}/${createdBy}` : [])),
  );
  return checkIns.filter(
    ({ id, createdBy, withdrawnCheckInId }) =>
      !withdrawnCheckInId && !withdrawnKeys.has(`${id}/${createdBy}`),
  );
}

/**
 * Returns the check-ins for `muster`, with those that the server has yet to match to it by time.
 * With no muster, returns the recent check-ins that belong to no muster on the phone.
 */
export function listCheckIns(
  checkIns: CheckIn[],
  musters: RecordMap<'musters'>,
  muster: Muster | undefined,
  nowMs: number,
): CheckIn[] {
  const fromMs = muster
    ? Date.parse(muster.calledAt) - EARLY_CHECK_IN_WINDOW_MS
    : nowMs - UNMATCHED_DISPLAY_MS;
  const from = new Date(fromMs).toISOString();
  return omitWithdrawn(checkIns).filter(({ musterId, requestedMusterId, at }) => {
    if (muster && !isStored(muster) && requestedMusterId === muster.id) return true;
    if (musterId && muster) return resolveMusterId(musters, musterId) === muster.id;
    if (musterId && musters.has(musterId)) return false;
    return at >= from && (!muster?.endedAt || at <= muster.endedAt);
  });
}

export type CheckInStatus = 'unsent' | 'received' | 'counted';

export function getCheckInStatus(checkIn: CheckIn): CheckInStatus {
  if (!isStored(checkIn)) return 'unsent';
  return checkIn.musterId ? 'counted' : 'received';
}

/** "Muster: gas release" */
export function formatMusterTitle({ musterType }: Pick<Muster, 'musterType'>): string {
  return `Muster: ${MUSTER_TYPE_LABELS[musterType].toLowerCase()}`;
}

/** Null while the muster is active. */
export function getDurationMs({ calledAt, endedAt }: Muster): number | null {
  return endedAt ? Date.parse(endedAt) - Date.parse(calledAt) : null;
}
