import HardHat from 'lucide-react-native/icons/hard-hat';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { AREAS } from '@/constants/areas';
import type { Asset } from '@/domain/inspections';
import { useDateFormats } from '@/hooks/useTime';

export const TARGET_ICONS = {
  tag: AREAS.tags.icon,
  ppe: HardHat,
  vehicle: Truck,
  equipment: Wrench,
};
export const ASSET_SEARCH_PLACEHOLDER = 'Name or serial number';

export function getAssetSearchText({ name, serialNumber }: Asset): string {
  return `${name} ${serialNumber}`;
}

export function AssetRow({ asset, onPress }: { asset: Asset; onPress(): void }): ReactElement {
  const { formatDay } = useDateFormats();
  const { name, targetType, status, lastInspectedAt } = asset;
  const isOut = status === 'out_of_service';
  return (
    <ListRow
      title={name}
      subtitle={
        lastInspectedAt ? `Last inspected: ${formatDay(lastInspectedAt)}` : 'Never inspected'
      }
      leading={
        <IconTile
          icon={TARGET_ICONS[targetType]}
          tone={isOut ? 'red' : 'neutral'}
          isSolid={isOut}
        />
      }
      trailing={isOut ? <Badge label="Out of service" tone="red" /> : undefined}
      onPress={onPress}
    />
  );
}
