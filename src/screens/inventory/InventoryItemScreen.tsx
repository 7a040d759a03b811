import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { AREAS } from '@/constants/areas';
import { sortBy } from '@/domain/collections';
import { isShort, MOVEMENT_WINDOW_DAYS, sumIssuedByItem } from '@/domain/inventory';
import { formatItemName, type InventoryItem } from '@/domain/materials';
import { formatNumber } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { MovementRow } from './components/MovementRow';

function ItemDetail({ item }: { item: InventoryItem }): ReactElement {
  const { id, qtyOnHand, countedAt } = item;
  const { openRoute, canOpenRoute } = useRouter();
  const { formatDay } = useDateFormats();
  const allMovements = useRecords('inventory-movements');
  const balances = useRecords('scaffold-balances');
  const issuedQty = useMemo(() => sumIssuedByItem(balances).get(id) ?? 0, [balances, id]);
  const sections = useMemo(() => {
    const movements = allMovements.filter(({ materials }) =>
      materials.some((line) => line.itemId === id),
    );
    return [
      { title: 'Movements', items: sortBy(movements, ({ createdAt }) => createdAt, 'descending') },
    ];
  }, [allMovements, id]);

  return (
    <Screen
      title={formatItemName(item)}
      subtitle={countedAt ? `Last count: ${formatDay(countedAt)}` : 'Never counted'}
      isScrollable={false}
      footer={
        canOpenRoute('inventoryMovement') && (
          <Button
            icon={Plus}
            label="Move or count"
            onPress={() => openRoute('inventoryMovement', { id })}
          />
        )
      }
    >
      <RecordList
        loadState={useLoadState('inventory-movements')}
        sections={sections}
        header={
          <>
            <SummaryMetrics
              metrics={[
                { label: 'In yard', value: qtyOnHand, tone: isShort(item) ? 'red' : undefined },
                { label: 'Issued', value: issuedQty },
                { label: 'Total', value: qtyOnHand + issuedQty },
              ]}
            />
            {isShort(item) && (
              <ListControls>
                <Notice
                  tone="red"
                  icon={TriangleAlert}
                  title={`${formatNumber(-qtyOnHand)} short`}
                  message="More went out than the yard held. Count it, or record the missing delivery."
                />
              </ListControls>
            )}
          </>
        }
        footer={
          <OlderRecordsLoader entity="inventory-movements" periodDays={MOVEMENT_WINDOW_DAYS} />
        }
        empty={{
          icon: AREAS.inventory.icon,
          title: 'No recent movements',
          message: 'Deliveries, issues, returns, damage and counts show here.',
        }}
        renderItem={(movement) => <MovementRow movement={movement} itemId={id} />}
      />
    </Screen>
  );
}

export function InventoryItemScreen({ params }: RouteProps<'inventoryItemDetail'>): ReactElement {
  return (
    <RecordLoader entity="inventory-items" id={params.id} title="Component">
      {(item) => <ItemDetail item={item} />}
    </RecordLoader>
  );
}
