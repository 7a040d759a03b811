import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

import { useUnappliedChanges } from '../useUnappliedChanges';

/** Tells the user which of their changes were not applied, for one tag or for all. */
export function UnappliedChangeNotices({ tagId }: { tagId?: string }): ReactNode {
  const { openRoute } = useRouter();
  const tags = useRecordMap('tags');
  return useUnappliedChanges().map((change) => {
    const tag = tags.get(change.tagId);
    if (!tag || (tagId && tag.id !== tagId)) return null;
    const action = { label: 'Open tag', onPress: () => openRoute('tagDetail', { id: tag.id }) };
    return (
      <Notice
        key={change.id}
        tone="red"
        icon={CircleAlert}
        title={`${tag.code} did not change to ${change.colour}`}
        message={`Someone reported a problem that you had not seen, so it stays ${tag.colour}. Check the physical tag.`}
        action={tagId ? undefined : action}
      />
    );
  });
}
