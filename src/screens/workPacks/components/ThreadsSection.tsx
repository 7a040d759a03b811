import type { ReactElement } from 'react';

import { PagedSection } from '@/components/common/PagedSection';
import { ThreadLink } from '@/components/messages/ThreadLink';
import { sortBy } from '@/domain/collections';
import type { Requisition } from '@/domain/requisitions';
import { getThreadId, type ThreadParent } from '@/domain/threads';
import { useThreads } from '@/hooks/useThreads';
import type { RecordOf } from '@/types/api';

interface Props {
  requisitions: Requisition[];
  scaffolds: RecordOf<'scaffolds'>[];
}

/** The threads of a work pack's requisitions and scaffolds, with the latest message first. */
export function ThreadsSection({ requisitions, scaffolds }: Props): ReactElement {
  const threads = useThreads();
  const parents: (ThreadParent & { title: string })[] = [
    ...requisitions.map(({ id, purpose }) => ({
      parentType: 'requisition' as const,
      parentId: id,
      title: purpose,
    })),
    ...scaffolds.map(({ id, name }) => ({
      parentType: 'scaffold' as const,
      parentId: id,
      title: name,
    })),
  ];
  const items = sortBy(
    parents.map((parent) => ({ id: getThreadId(parent), parent })),
    ({ id }) => threads.get(id)?.messages.at(-1)?.createdAt ?? '',
    'descending',
  );
  return (
    <PagedSection
      title="Threads"
      items={items}
      renderItem={({ parent }) => <ThreadLink {...parent} />}
    />
  );
}
