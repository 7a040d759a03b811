import { useMemo } from 'react';

import { listUnappliedChanges } from '@/domain/tagEvents';
import { useRecordMap } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';
import type { RecordOf } from '@/types/api';

export function useUnappliedChanges(): RecordOf<'tag-status-changes'>[] {
  const changes = useRecordMap('tag-status-changes');
  const tags = useRecordMap('tags');
  const userId = useUser().id;
  return useMemo(
    () => listUnappliedChanges(changes.values(), tags, userId),
    [changes, tags, userId],
  );
}
