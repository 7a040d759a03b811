import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListCard, Section } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ScaffoldLink } from '@/components/common/ScaffoldLink';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { sumBy } from '@/domain/collections';
import { MOVEMENT_LABELS, type Movement } from '@/domain/inventory';
import { formatItemName } from '@/domain/materials';
import { formatCount, formatNumber, joinParts } from '@/domain/text';
import { usePersonNames, useRecordMap } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

function MovementDetail({ movement }: { movement: Movement }): ReactElement {
  const { id, movementType, scaffoldId, materials, note, shortfallItemIds } = movement;
  const items = useRecordMap('inventory-items');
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
          {materials.map(({ itemId, qty }) => (
            <ListRow
              key={itemId}
              title={formatItemName(items.get(itemId))}
              subtitle={shortfallItemIds.includes(itemId) ? 'More than the yard held' : undefined}
              trailing={<AppText variant="header">{formatNumber(qty)}</AppText>}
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
