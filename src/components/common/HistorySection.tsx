import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { joinParts } from '@/domain/text';
import { usePersonNames } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected, useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { EntityName, RecordOf, Schemas } from '@/types/api';

import { ListCard, Section } from './Card';
import { ListRow } from './ListRow';
import { Skeleton } from './LoadStateView';

interface Props<Name extends EntityName> {
  entity: Name;
  record: RecordOf<Name>;
  /** Words one change for the user. `changes` holds only the fields that it set. */
  describeChange(changes: Partial<RecordOf<Name>>, isFirst: boolean): string;
}

/** Who changed the record and when. It comes from the server, so it needs signal. */
export function HistorySection<Name extends EntityName>(props: Props<Name>): ReactElement {
  const { entity, record, describeChange } = props;
  const { api } = useRuntime();
  const userId = useUser().id;
  const isConnected = useIsConnected();
  const getName = usePersonNames();
  const { formatDateTime } = useDateFormats();
  const isStored = record.revision > 0;
  const query = { projectId: record.projectId, entity, recordId: record.id };
  const { data, isError, refetch } = useQuery({
    queryKey: ['history', query, record.revision],
    enabled: isConnected && isStored,
    placeholderData: (previous) => previous,
    queryFn: () =>
      api.fetchJson<Schemas['AuditEntryRead'][]>(userId, {
        method: 'GET',
        path: '/audit-entries',
        query,
      }),
  });

  function renderPlaceholder(): ReactElement {
    if (!isStored)
      return <ListRow title="No history yet" subtitle="It starts once this is sent." />;
    if (!isConnected) return <ListRow title="History needs signal" />;
    if (!isError) return <Skeleton rowCount={2} />;
    return (
      <ListRow title="Could not load history" subtitle="Tap to try again." onPress={refetch} />
    );
  }

  return (
    <Section title="History">
      <ListCard>
        {data?.map((entry, index) => (
          <ListRow
            key={entry.revision}
            title={describeChange(entry.changes as RecordOf<Name>, index === data.length - 1)}
            subtitle={joinParts(
              formatDateTime(entry.deviceTime ?? entry.serverTime),
              getName(entry.userId),
            )}
          />
        )) ?? renderPlaceholder()}
      </ListCard>
    </Section>
  );
}
