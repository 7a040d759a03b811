/** Who is expected at a muster, and who of them is accounted for. */
import type { RecordMap, RecordOf, Schemas } from '@/types/api';

import type { AttendanceRecord } from './attendance';
import { groupBy, sortBy } from './collections';
import { isStored, type CheckIn } from './musters';
import { normalizeForSearch } from './text';
import { MINUTE_MS } from './time';

const AUTO_SIGN_OUT_WINDOW_MS = 30 * MINUTE_MS;

export type RosterEntry = Schemas['RosterEntry'];

export interface HeadcountPerson {
  id: string;
  name: string;
  employeeNumber: string;
  phone: string;
  crewName: string;
  /** Undefined for someone who is not on the expected list. */
  attendance: RosterEntry | undefined;
  /** Oldest first. Empty until the person is accounted for. */
  checkIns: CheckIn[];
}

/** Each list is in name order. */
export interface Headcount {
  expected: HeadcountPerson[];
  accounted: HeadcountPerson[];
  /** Includes the people who are signed out but unconfirmed. */
  missing: HeadcountPerson[];
}

export interface Directory {
  people: RecordMap<'people'>;
  crews: RecordMap<'crews'>;
}

/** Returns each person's latest entry, by person id. No roster row removes a person. */
export function mergeRosters(rosters: RecordOf<'muster-rosters'>[]): Map<string, RosterEntry> {
  const entries = sortBy(rosters, ({ revision }) => revision).flatMap((roster) => roster.entries);
  return new Map(entries.map((entry) => [entry.userId, entry]));
}

/**
 * Adds the people whose latest record does not show that they left before `calledAtMs`. The server's
 * `musters/expected.py` has the same rule, but its list can be absent or behind the phone's records.
 */
export function extendRoster(
  roster: ReadonlyMap<string, RosterEntry>,
  latestRecords: Iterable<AttendanceRecord>,
  calledAtMs: number,
): Map<string, RosterEntry> {
  const calledAt = new Date(calledAtMs).toISOString();
  const autoSignOutFrom = new Date(calledAtMs - AUTO_SIGN_OUT_WINDOW_MS).toISOString();
  const entries = new Map(roster);
  for (const record of latestRecords) {
    const { userId, type, at, auto } = record;
    const isExpected = type === 'in' || at >= (auto ? autoSignOutFrom : calledAt);
    if (isExpected && (!roster.has(userId) || !isStored(record))) entries.set(userId, record);
  }
  return entries;
}

export function createHeadcountPerson(
  id: string,
  { people, crews }: Directory,
  attendance?: RosterEntry,
  checkIns: CheckIn[] = [],
): HeadcountPerson {
  const { name = 'Unknown person', employeeNumber = '', phone = '', crewId } = people.get(id) ?? {};
  const crewName = crews.get(crewId ?? '')?.name ?? 'No crew';
  return { id, name, employeeNumber, phone, crewName, attendance, checkIns };
}

export function sortByName(people: HeadcountPerson[]): HeadcountPerson[] {
  return sortBy(people, ({ name }) => normalizeForSearch(name));
}

export function isAccounted({ checkIns }: HeadcountPerson): boolean {
  return checkIns.length > 0;
}

export function isUnconfirmed(person: HeadcountPerson): boolean {
  return !isAccounted(person) && person.attendance?.type === 'out';
}

/** Everyone on `roster` is expected, and so is anyone who checks in. */
export function buildHeadcount(
  roster: ReadonlyMap<string, RosterEntry>,
  checkIns: CheckIn[],
  directory: Directory,
): Headcount {
  const checkInsByUserId = groupBy(
    sortBy(checkIns, ({ at }) => at),
    ({ userId }) => userId,
  );
  const userIds = [...new Set([...roster.keys(), ...checkInsByUserId.keys()])];
  const expected = sortByName(
    userIds.map((id) =>
      createHeadcountPerson(id, directory, roster.get(id), checkInsByUserId.get(id)),
    ),
  );
  return {
    expected,
    accounted: expected.filter(isAccounted),
    missing: expected.filter((person) => !isAccounted(person)),
  };
}

/** Returns the crews in name order, except that `firstCrewName` comes first. */
export function groupByCrew(
  people: HeadcountPerson[],
  firstCrewName: string,
): [crewName: string, people: HeadcountPerson[]][] {
  const groups = groupBy(people, ({ crewName }) => crewName);
  return sortBy(groups, ([crewName]) => (crewName === firstCrewName ? '' : crewName));
}

export function getPersonSearchText({ name, employeeNumber, crewName }: HeadcountPerson): string {
  return `${name} ${employeeNumber} ${crewName}`;
}
