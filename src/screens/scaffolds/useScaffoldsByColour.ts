import { useMemo } from 'react';

import { groupBy } from '@/domain/collections';
import { getStatusColour, type TagColour } from '@/domain/tagStatus';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RecordOf } from '@/types/api';

export type Scaffold = RecordOf<'scaffolds'>;
/** A scaffold whose tags are all dismantled is gone, so it is not counted as red. */
export type ScaffoldGroup = TagColour | 'dismantled';

export function useScaffoldsByColour(scaffolds: Scaffold[]): Map<ScaffoldGroup, Scaffold[]> {
  const { getScaffoldStatus, getScaffoldTags } = useTagStatuses();
  return useMemo(
    () =>
      groupBy(scaffolds, ({ id }) => {
        const status = getScaffoldStatus(id);
        const isDismantled = status === 'untagged' && getScaffoldTags(id).length > 0;
        return isDismantled ? 'dismantled' : getStatusColour(status);
      }),
    [scaffolds, getScaffoldStatus, getScaffoldTags],
  );
}
