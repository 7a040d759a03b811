import { useMemo, type ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { EXPIRING_DAY_COUNT, listExpiringTags } from '@/domain/tagExpiry';
import { formatCount } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';

import { useUnappliedChanges } from '../useUnappliedChanges';

export function TagsTile(): ReactElement {
  const { openRoute } = useRouter();
  const tags = useRecords('tags');
  const today = useToday();
  const unappliedCount = useUnappliedChanges().length;
  const expiring = useMemo(() => listExpiringTags(tags, today, EXPIRING_DAY_COUNT), [tags, today]);
  return (
    <DashboardTile
      area="tags"
      title="Tags"
      count={expiring.length}
      countLabel="expiring"
      caption={
        unappliedCount > 0
          ? `${formatCount(unappliedCount, 'change')} not applied`
          : `within ${EXPIRING_DAY_COUNT} days`
      }
      loadState={useLoadState('tags', 'scaffolds')}
      onPress={() => openRoute('tags', { expiresWithinDays: EXPIRING_DAY_COUNT })}
    />
  );
}
