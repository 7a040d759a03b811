import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sortBy } from '@/domain/collections';
import {
  buildHeadcount,
  createHeadcountPerson,
  extendRoster,
  mergeRosters,
  type Directory,
  type Headcount,
  type RosterEntry,
} from '@/domain/headcount';
import {
  getActiveMuster,
  isStored,
  listCheckIns,
  type CheckIn,
  type Muster,
} from '@/domain/musters';
import { useLatestAttendance } from '@/hooks/useAttendance';
import { useLoadState, useRecordMap, useRecords, type LoadState } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject, useUser } from '@/hooks/useSession';
import { useNow } from '@/hooks/useTime';
import { isRejected, type OutboxItem } from '@/services/outbox/outboxItem';

export function useActiveMuster(): Muster | undefined {
  const musters = useRecordMap('musters');
  return useMemo(() => getActiveMuster(musters.values()), [musters]);
}

/** The user's start that the server does not have, and that is no longer being sent. */
export function useRejectedStart(): OutboxItem | undefined {
  const musters = useRecordMap('musters');
  const userId = useUser().id;
  const projectId = useProject().id;
  return useStore(useRuntime().outbox, ({ items }) =>
    items.find(
      (item) =>
        item.entity === 'musters' &&
        item.userId === userId &&
        item.projectId === projectId &&
        isRejected(item) &&
        !musters.has(item.recordId),
    ),
  );
}

export function useDirectory(): Directory {
  const people = useRecordMap('people');
  const crews = useRecordMap('crews');
  return useMemo(() => ({ people, crews }), [people, crews]);
}

export function useOwnCrewName(): string {
  return createHeadcountPerson(useUser().id, useDirectory()).crewName;
}

function useCheckIns(muster: Muster | undefined): CheckIn[] {
  const checkIns = useRecords('muster-check-ins');
  const musters = useRecordMap('musters');
  const now = useNow();
  return useMemo(
    () => listCheckIns(checkIns, musters, muster, now),
    [checkIns, musters, muster, now],
  );
}

/** The user's latest check-in, which a marshal may have made for them. */
export function useOwnCheckIn(muster: Muster | undefined): CheckIn | undefined {
  const userId = useUser().id;
  const ownCheckIns = useCheckIns(muster).filter((checkIn) => checkIn.userId === userId);
  return sortBy(ownCheckIns, ({ at }) => at).at(-1);
}

/** The server's expected list, extended from the phone's attendance until the muster has ended. */
function useExpectedPeople(muster: Muster | undefined): {
  roster: Map<string, RosterEntry>;
  hasServerRoster: boolean;
} {
  const allRosters = useRecords('muster-rosters');
  const latestRecords = useLatestAttendance();
  const now = useNow();
  const calledAtMs = muster ? Date.parse(muster.calledAt) : now;
  return useMemo(() => {
    const rosters = allRosters.filter(({ musterId }) => musterId === muster?.id);
    const serverRoster = mergeRosters(rosters);
    const isFinal = muster?.status === 'ended' && isStored(muster);
    return {
      roster: isFinal
        ? serverRoster
        : extendRoster(serverRoster, latestRecords.values(), calledAtMs),
      hasServerRoster: rosters.length > 0,
    };
  }, [allRosters, latestRecords, muster, calledAtMs]);
}

export interface LoadedHeadcount extends Headcount {
  /** Not `ready` while the phone lacks part of the expected list, which would hide missing people. */
  loadState: LoadState;
  hasServerRoster: boolean;
}

/** With no muster: everyone on site, and the check-ins that no muster counts yet. */
export function useHeadcount(muster: Muster | undefined): LoadedHeadcount {
  const { roster, hasServerRoster } = useExpectedPeople(muster);
  const checkIns = useCheckIns(muster);
  const directory = useDirectory();
  const loadState = useLoadState(
    'people',
    hasServerRoster ? 'muster-rosters' : 'attendance-records',
  );
  return useMemo(
    () => ({ ...buildHeadcount(roster, checkIns, directory), loadState, hasServerRoster }),
    [roster, checkIns, directory, loadState, hasServerRoster],
  );
}
