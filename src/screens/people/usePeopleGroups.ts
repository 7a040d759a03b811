import { useMemo } from 'react';

import { getCompetencyStatus } from '@/domain/competencies';
import { useLatestEvaluations } from '@/hooks/useCompetencies';
import { useActivePeople } from '@/hooks/useRoster';
import { useToday } from '@/hooks/useTime';
import type { RecordOf } from '@/types/api';

export type PeopleFilter = 'all' | 'expiring' | 'expired';

/** The people behind each figure. The tile, the figures and the list all read these. */
export function usePeopleGroups(): Record<PeopleFilter, RecordOf<'people'>[]> {
  const people = useActivePeople();
  const evaluations = useLatestEvaluations();
  const today = useToday();
  return useMemo(() => {
    const listPeopleWith = (status: PeopleFilter): RecordOf<'people'>[] =>
      people.filter(({ id }) =>
        evaluations.get(id)?.some((latest) => getCompetencyStatus(latest, today) === status),
      );
    return {
      all: people,
      expiring: listPeopleWith('expiring'),
      expired: listPeopleWith('expired'),
    };
  }, [people, evaluations, today]);
}
