import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { formatByteCount, type SiteDocument } from '@/domain/documents';
import { useRouter } from '@/hooks/useRoutes';

import { KIND_APPEARANCES } from './DocumentRow';

export function DocumentFileLink({ document }: { document: SiteDocument }): ReactElement {
  const { openRoute } = useRouter();
  return (
    <ListRow
      title={`Read ${document.title}`}
      subtitle={`PDF · ${formatByteCount(document.fileByteCount ?? 0)}`}
      leading={<IconTile {...KIND_APPEARANCES.hse} />}
      onPress={() => openRoute('documentReader', { id: document.id })}
    />
  );
}
