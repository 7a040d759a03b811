import { useQuery } from '@tanstack/react-query';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';

import { useRecord } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';
import { getErrorCode } from '@/services/api/errors';
import type { EntityName, RecordOf } from '@/types/api';

import { EmptyState } from './EmptyState';
import { LoadStateView } from './LoadStateView';
import { Screen } from './Screen';

const MISSING_RECORD_CODES = ['not_found', 'forbidden', 'validation_failed'];

interface Props<Name extends EntityName> {
  entity: Name;
  id: string | undefined;
  /** The header while the record is absent. */
  title: string;
  children(record: RecordOf<Name>): ReactElement;
}

/** Renders a record's screen from the phone, and downloads the record if the phone lacks it. */
export function RecordLoader<Name extends EntityName>(props: Props<Name>): ReactElement {
  const { entity, id, title, children } = props;
  const { puller } = useRuntime();
  const record = useRecord(entity, id);
  const isConnected = useIsConnected();
  const { error, refetch } = useQuery({
    queryKey: ['record', entity, id],
    enabled: isConnected && !record && id !== undefined,
    queryFn: () => puller.fetchRecord(entity, id ?? '').then(() => true),
  });
  if (record) return children(record);

  const isMissing = !id || (error && MISSING_RECORD_CODES.includes(getErrorCode(error)));
  const onlineState = error ? 'error' : 'loading';
  return (
    <Screen title={title} isScrollable={false}>
      {isMissing ? (
        <EmptyState
          icon={FileQuestion}
          title="Not on this project"
          message="Check that you are in the right project, or go back and pick another."
        />
      ) : (
        <LoadStateView state={isConnected ? onlineState : 'offline'} onRetry={refetch} />
      )}
    </Screen>
  );
}
