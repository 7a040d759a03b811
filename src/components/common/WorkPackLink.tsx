import type { ReactElement } from 'react';

import { AREAS } from '@/constants/areas';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** A row that names a work pack, and opens it if the account may. */
export function WorkPackLink({ workPackId }: { workPackId: string }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const openWorkPack = (): void => openRoute('workPackDetail', { id: workPackId });
  return (
    <ListRow
      title={workPackId}
      subtitle={useRecord('work-packs', workPackId)?.scope}
      leading={<IconTile icon={AREAS.workPacks.icon} tone={AREAS.workPacks.tone} />}
      onPress={canOpenRoute('workPackDetail') ? openWorkPack : undefined}
    />
  );
}
