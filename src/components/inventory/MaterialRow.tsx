import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { MaterialLine } from '@/domain/forms';
import { formatItemName } from '@/domain/materials';
import { formatNumber } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';

export function MaterialRow({ line, note }: { line: MaterialLine; note?: string }): ReactElement {
  return (
    <ListRow
      title={formatItemName(useRecord('inventory-items', line.itemId))}
      subtitle={note}
      trailing={<AppText variant="header">{formatNumber(line.qty)}</AppText>}
    />
  );
}
