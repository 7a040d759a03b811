import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard, Section } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Stack';
import { sumBy } from '@/domain/collections';
import { formatItemName, sortItems } from '@/domain/materials';
import { formatCount, formatNumber } from '@/domain/text';
import { useLoadState, useRecord, useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';

/** A section with the material on a scaffold. Renders nothing without `inventory:read`. */
export function ScaffoldMaterials({ scaffoldId }: { scaffoldId: string }): ReactElement | null {
  const { openRoute, canOpenRoute } = useRouter();
  const items = useRecordMap('inventory-items');
  const qtyByItemId = useRecord('scaffold-balances', scaffoldId)?.qtyByItemId ?? {};
  const isReady = useLoadState('inventory-items', 'scaffold-balances') === 'ready';
  if (!usePermission('inventory:read')) return null;

  const lines = sortItems(Object.keys(qtyByItemId).flatMap((id) => items.get(id) ?? [])).map(
    (item) => ({ item, qty: qtyByItemId[item.id] ?? 0 }),
  );
  const pieceCount = sumBy(lines, ({ qty }) => Math.max(0, qty));
  const openMovement = (movementType: 'issue' | 'return'): void =>
    openRoute('inventoryMovement', { initialValues: { movementType, scaffoldId } });
  return (
    <Section
      title="Material issued"
      detail={pieceCount > 0 ? formatCount(pieceCount, 'piece') : undefined}
    >
      <ListCard>
        {lines.map(({ item, qty }) => (
          <ListRow
            key={item.id}
            title={formatItemName(item)}
            subtitle={qty < 0 ? 'More came back than was issued' : undefined}
            trailing={<AppText variant="header">{formatNumber(qty)}</AppText>}
            onPress={() => openRoute('inventoryItemDetail', { id: item.id })}
          />
        ))}
        {lines.length === 0 && (
          <ListRow title={isReady ? 'Nothing issued from the yard' : 'Not on this phone yet'} />
        )}
      </ListCard>
      {canOpenRoute('inventoryMovement') && (
        <Row>
          <Button
            isFlexible
            variant="secondary"
            label="Issue material"
            onPress={() => openMovement('issue')}
          />
          {pieceCount > 0 && (
            <Button
              isFlexible
              variant="secondary"
              label="Return material"
              onPress={() => openMovement('return')}
            />
          )}
        </Row>
      )}
    </Section>
  );
}
