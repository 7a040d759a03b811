import { useMemo, type ReactElement } from 'react';

import { SendStateNotice } from '@/components/common/SendState';
import { useRecords } from '@/hooks/useRecords';

/** Says that the tag's latest status change, or else the tag itself, is not on the server yet. */
export function TagSendStateNotice({ tagId }: { tagId: string }): ReactElement {
  const changes = useRecords('tag-status-changes');
  const unsentChange = useMemo(
    () => changes.filter((change) => change.tagId === tagId && change.revision === 0).at(-1),
    [changes, tagId],
  );
  if (unsentChange) return <SendStateNotice entity="tag-status-changes" id={unsentChange.id} />;
  return <SendStateNotice entity="tags" id={tagId} />;
}
