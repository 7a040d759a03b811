import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { Column } from '@/components/common/Stack';
import { getYardSign, MOVEMENT_LABELS, type Movement } from '@/domain/inventory';
import { formatNumber, joinParts } from '@/domain/text';
import { usePersonNames, useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';

import { MOVEMENT_APPEARANCES } from '../movementAppearance';

/** One movement, with the quantity of one of its items. */
export function MovementRow(props: { movement: Movement; itemId: string }): ReactElement {
  const { movement, itemId } = props;
  const { id, movementType, scaffoldId, materials, createdAt, createdBy } = movement;
  const { openRoute } = useRouter();
  const { formatDay } = useDateFormats();
  const getName = usePersonNames();
  const scaffold = useRecord('scaffolds', scaffoldId);
  const { icon, tone } = MOVEMENT_APPEARANCES[movementType];
  const qty = materials.find((line) => line.itemId === itemId)?.qty ?? 0;
  const sign = getYardSign(movement);
  return (
    <ListRow
      title={joinParts(MOVEMENT_LABELS[movementType], scaffold?.name)}
      subtitle={joinParts(formatDay(createdAt), getName(createdBy))}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Column gap="xs" style={styles.trailing}>
          <AppText variant="header">
            {`${sign > 0 ? '+' : ''}${sign < 0 ? '−' : ''}${formatNumber(qty)}`}
          </AppText>
          <SendStateBadge entity="inventory-movements" id={id}>
            {movement.shortfallItemIds.includes(itemId) && (
              <Badge label="Short" tone="red" icon={TriangleAlert} />
            )}
          </SendStateBadge>
        </Column>
      }
      onPress={() => openRoute('inventoryMovementDetail', { id })}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end' } });
