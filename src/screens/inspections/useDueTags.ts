import { useMemo } from 'react';

import { sortBy } from '@/domain/collections';
import { getDistanceM, type LatLng } from '@/domain/geo';
import { listDueTags } from '@/domain/tagExpiry';
import type { Tag } from '@/domain/tagStatus';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';

export interface DueTag {
  id: string;
  tag: Tag;
  /** Null without an origin, or while the phone lacks the scaffold. */
  distanceM: number | null;
}

/** The due tags, nearest to `origin` first. With no origin, the earliest expiry is first. */
export function useDueTags(origin: LatLng | null): DueTag[] {
  const tags = useRecords('tags');
  const scaffolds = useRecordMap('scaffolds');
  const project = useProject();
  const today = useToday();
  const dueTags = useMemo(
    () => sortBy(listDueTags(tags, today, project), (tag) => tag.expiresAt + tag.code),
    [tags, today, project],
  );
  return useMemo(() => {
    const entries = dueTags.map((tag) => {
      const scaffold = scaffolds.get(tag.scaffoldId);
      const distanceM = origin && scaffold ? getDistanceM(origin, scaffold) : null;
      return { id: tag.id, tag, distanceM };
    });
    return origin ? sortBy(entries, ({ distanceM }) => distanceM ?? Infinity) : entries;
  }, [dueTags, scaffolds, origin]);
}
