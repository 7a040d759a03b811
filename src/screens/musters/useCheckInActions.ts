import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';

import { useModals } from '@/components/overlay/ModalHost';
import { sortBy } from '@/domain/collections';
import { sortByDistance, type LatLng } from '@/domain/geo';
import type { HeadcountPerson } from '@/domain/headcount';
import type { CheckIn, Muster } from '@/domain/musters';
import { useEnqueue } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';
import { useDevice, useRuntime } from '@/hooks/useRuntime';
import { useUser } from '@/hooks/useSession';
import type { Write } from '@/services/outbox/writeDefinition';
import type { PayloadOf, RecordOf } from '@/types/api';

type CheckInFields = Omit<PayloadOf<'muster-check-ins'>, 'musterId' | 'at' | 'queuedOffline'>;

/** The points at which people muster: nearest first, or in name order with no position. */
export function useMusterPoints(position: LatLng | null): RecordOf<'muster-points'>[] {
  const allPoints = useRecords('muster-points');
  return useMemo(() => {
    const points = allPoints.filter(({ kind, isActive }) => kind === 'muster' && isActive);
    return position ? sortByDistance(points, position) : sortBy(points, ({ name }) => name);
  }, [allPoints, position]);
}

export interface CheckInActions {
  /** Resolves to whether the check-in is stored on the phone. */
  checkIn(fields: CheckInFields): Promise<boolean>;
  /** The user's own marks for `person`. Nobody can withdraw another author's. */
  listOwnMarks(person: HeadcountPerson): CheckIn[];
  /** Asks first. */
  withdrawMarks(person: HeadcountPerson): Promise<void>;
}

/** With no muster, the server matches each check-in to one by its time. */
export function useCheckInActions(muster: Muster | undefined): CheckInActions {
  const { clock, status } = useRuntime();
  const { haptics } = useDevice();
  const { confirm } = useModals();
  const enqueue = useEnqueue();
  const userId = useUser().id;

  function createWrite(fields: CheckInFields): Write {
    const payload = {
      ...fields,
      musterId: muster?.id ?? null,
      at: new Date(clock.now()).toISOString(),
      queuedOffline: !status.getState().isConnected,
    };
    return { entity: 'muster-check-ins', id: createUuid(), payload };
  }

  const listOwnMarks = (person: HeadcountPerson): CheckIn[] =>
    person.checkIns.filter(({ createdBy }) => createdBy === userId);

  return {
    listOwnMarks,
    async checkIn(fields) {
      // The screen itself shows the result, and a toast would cover the banner.
      const isSaved = await enqueue([createWrite(fields)], { isSilent: true });
      if (isSaved) haptics.vibrate('confirm');
      return isSaved;
    },
    async withdrawMarks(person) {
      const isConfirmed = await confirm({
        title: `Remove your mark for ${person.name}?`,
        message: 'They no longer count as accounted for, unless someone else has seen them.',
        confirmLabel: 'Remove mark',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await enqueue(
        listOwnMarks(person).map(({ id }) =>
          createWrite({ userId: person.id, withdrawnCheckInId: id }),
        ),
      );
    },
  };
}
