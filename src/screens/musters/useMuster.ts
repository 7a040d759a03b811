import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getOpenSignIns } from '@/domain/attendance';
import { sortBy } from '@/domain/collections';
import {
  buildHeadcount,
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

/** The server's expected list with this phone's unsent sign-ins, or else the cached attendance. */
function useRoster(muster: Muster | undefined): {
  roster: Map<string, RosterEntry>;
  hasServerRoster: boolean;
} {
  const allRosters = useRecords('muster-rosters');
  const attendanceRecords = useRecords('attendance-records');
  return useMemo(() => {
    const rosters = allRosters.filter(({ musterId }) => musterId === muster?.id);
    const roster = mergeRosters(rosters);
    const hasServerRoster = rosters.length > 0;
    if (muster?.status === 'ended' && isStored(muster)) return { roster, hasServerRoster };
    const signIns = hasServerRoster
      ? attendanceRecords.filter((record) => !isStored(record) && record.type === 'in')
      : getOpenSignIns(attendanceRecords).values();
    for (const signIn of signIns) roster.set(signIn.userId, signIn);
    return { roster, hasServerRoster };
  }, [allRosters, attendanceRecords, muster]);
}

export interface LoadedHeadcount extends Headcount {
  /** Not `ready` while the phone lacks part of the expected list, which would hide missing people. */
  loadState: LoadState;
  hasServerRoster: boolean;
}

/** With no muster: everyone on site, and the check-ins that no muster counts yet. */
export function useHeadcount(muster: Muster | undefined): LoadedHeadcount {
  const { roster, hasServerRoster } = useRoster(muster);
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
