import type { ReactElement } from 'react';

import { ListCard, Section } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ScaffoldLink } from '@/components/common/ScaffoldLink';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { MaterialRow } from '@/components/inventory/MaterialRow';
import { sumBy } from '@/domain/collections';
import { MOVEMENT_LABELS, type Movement } from '@/domain/inventory';
import { formatCount, joinParts } from '@/domain/text';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

function MovementDetail({ movement }: { movement: Movement }): ReactElement {
  const { id, movementType, scaffoldId, materials, note, shortfallItemIds } = movement;
  const getName = usePersonNames();
  const { formatDateTime } = useDateFormats();
  const pieceCount = sumBy(materials, ({ qty }) => qty);
  return (
    <Screen title={`Stock ${MOVEMENT_LABELS[movementType].toLowerCase()}`}>
      <SendStateNotice entity="inventory-movements" id={id} />
      <ListCard>
        <DetailRow
          label="Recorded by"
          value={joinParts(getName(movement.createdBy), formatDateTime(movement.createdAt))}
        />
        {note !== '' && <DetailRow label="Note" value={note} />}
        {scaffoldId && <ScaffoldLink scaffoldId={scaffoldId} />}
      </ListCard>
      <Section title="Materials" detail={formatCount(pieceCount, 'piece')}>
        <ListCard>
          {materials.map((line) => (
            <MaterialRow
              key={line.itemId}
              line={line}
              note={shortfallItemIds.includes(line.itemId) ? 'More than the yard held' : undefined}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

export function MovementDetailScreen(props: RouteProps<'inventoryMovementDetail'>): ReactElement {
  return (
    <RecordLoader entity="inventory-movements" id={props.params.id} title="Stock movement">
      {(movement) => <MovementDetail movement={movement} />}
    </RecordLoader>
  );
}
