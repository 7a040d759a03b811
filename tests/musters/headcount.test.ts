import { buildHeadcount, extendRoster, isUnconfirmed, mergeRosters } from '@/domain/headcount';
import { getActiveMuster, listCheckIns, type CheckIn } from '@/domain/musters';
import { buildMusterReport } from '@/services/export/musterReport';
import type { RecordReader } from '@/types/api';

import { START_TIME_MS } from '../support/TestPhone';
import {
  AMAR,
  createCheckIn,
  createMuster,
  createRoster,
  createSignIn,
  DALE,
  getTime,
} from './musterRecords';

const DIRECTORY = { people: new Map([DALE, AMAR].map((p) => [p.id, p])), crews: new Map() };
const ROSTER = mergeRosters([createRoster({ [DALE.id]: 'in' })]);
const MUSTER = createMuster();
const MERGED_START = createMuster({ id: 'start-2', status: 'merged', mergedIntoId: MUSTER.id });
const MUSTERS = new Map([MUSTER, MERGED_START].map((muster) => [muster.id, muster]));

function listCountedIds(...checkIns: CheckIn[]): string[] {
  return listCheckIns(checkIns, MUSTERS, MUSTER, START_TIME_MS).map(({ id }) => id);
}

test('of two active musters, the one stored last is current', () => {
  const replacement = createMuster({ id: 'muster-2', revision: 5 });

  expect(getActiveMuster([replacement, MUSTER])).toBe(replacement);
});

test('a check-in for a merged start counts for the muster that it joined', () => {
  expect(listCountedIds(createCheckIn({ musterId: MERGED_START.id }))).toEqual(['check-in-1']);
});

test('a check-in for another muster is not counted', () => {
  expect(listCountedIds(createCheckIn({ musterId: 'drill' }))).toEqual([]);
});

test('an unmatched check-in counts only from 15 minutes before the call', () => {
  const checkIns = [19, 21].map((minutesAgo) =>
    createCheckIn({ id: `${minutesAgo} min ago`, musterId: null, at: getTime(minutesAgo) }),
  );

  expect(listCountedIds(...checkIns)).toEqual(['19 min ago']);
});

test('only its author can withdraw a check-in', () => {
  const withdrawal = createCheckIn({ id: 'undo', withdrawnCheckInId: 'check-in-1' });

  expect(listCountedIds(withdrawal, createCheckIn())).toEqual([]);
  expect(listCountedIds({ ...withdrawal, createdBy: 'other' }, createCheckIn())).toHaveLength(1);
});

test('several marshals’ marks count a person once', () => {
  const marks = ['a', 'b'].map((id) => createCheckIn({ id, createdBy: id }));

  expect(buildHeadcount(ROSTER, marks, DIRECTORY).accounted).toHaveLength(1);
});

test('someone who checks in without a sign-in joins the expected list', () => {
  const { expected } = buildHeadcount(ROSTER, [createCheckIn({ userId: AMAR.id })], DIRECTORY);

  expect(expected.map(({ name }) => name)).toEqual(['Amar Singh', 'Dale McKinnon']);
});

test('a later sign-out leaves the person missing and unconfirmed', () => {
  const rosters = [createRoster({ [DALE.id]: 'out' }, 2), createRoster({ [DALE.id]: 'in' }, 1)];

  const { missing } = buildHeadcount(mergeRosters(rosters), [], DIRECTORY);

  expect(missing.map(isUnconfirmed)).toEqual([true]);
});

test('the report times each check-in from the call, and marks one made after the end', () => {
  const { blocks } = buildMusterReport({
    muster: createMuster({ status: 'ended', endedAt: getTime(3) }),
    headcount: buildHeadcount(ROSTER, [createCheckIn({ at: getTime(1.5) })], DIRECTORY),
    isUpToDate: true,
    timeZone: 'Australia/Brisbane',
    getRecords: ((entity) => (entity === 'people' ? DIRECTORY.people : new Map())) as RecordReader,
  });

  expect(blocks.at(-1)).toMatchObject({
    rows: [['Dale McKinnon', 'No crew', '09:58', '3 min 30 s', '', 'Own phone · after the end']],
  });
});

test.each([
  ['a sign-in', { type: 'in', at: getTime(180) }, true],
  ['a sign-out before the call', { type: 'out', at: getTime(1) }, false],
  ['a sign-out after the call', { type: 'out', at: getTime(-1) }, true],
  ['an automatic sign-out 30 minutes before', { type: 'out', auto: true, at: getTime(30) }, true],
  ['an automatic sign-out 31 minutes before', { type: 'out', auto: true, at: getTime(31) }, false],
] as const)('a person whose latest record is %s: %j is expected: %s', (_, fields, isExpected) => {
  const record = { ...createSignIn(AMAR.id), ...fields };

  expect(extendRoster(ROSTER, [record], START_TIME_MS).has(AMAR.id)).toBe(isExpected);
});

test('an earlier sign-out on the phone does not remove a person from the server list', () => {
  const signOut = { ...createSignIn(DALE.id), type: 'out' as const };

  expect(extendRoster(ROSTER, [signOut], START_TIME_MS).has(DALE.id)).toBe(true);
});
