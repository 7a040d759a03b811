import type { ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { formatNumber } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

import { useScaffoldsByColour } from '../useScaffoldsByColour';

export function ScaffoldsTile(): ReactElement {
  const { openRoute } = useRouter();
  const scaffolds = useRecords('scaffolds');
  const groups = useScaffoldsByColour(scaffolds);
  const standingCount = scaffolds.length - (groups.get('dismantled')?.length ?? 0);
  return (
    <DashboardTile
      area="scaffolds"
      title="Scaffolds"
      count={groups.get('red')?.length ?? 0}
      countLabel="do not use"
      caption={`of ${formatNumber(standingCount)} standing`}
      loadState={useLoadState('tags', 'scaffolds')}
      onPress={() => openRoute('scaffolds', { filter: 'red' })}
    />
  );
}
