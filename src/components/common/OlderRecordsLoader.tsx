import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { DAY_MS } from '@/domain/time';
import { useOlderRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { EntityName } from '@/types/api';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Stack';

interface Props {
  entity: EntityName;
  /** The length of the entity's recent window. Each press loads one more such period. */
  periodDays: number;
}

/** The footer of a history list. The entity must allow filtering by `created_at`. */
export function OlderRecordsLoader({ entity, periodDays }: Props): ReactElement {
  const { status } = useRuntime();
  const isConnected = useIsConnected();
  const { formatDay } = useDateFormats();
  const [openedAt] = useState(status.getTrustedNow);
  const [periodIndex, setPeriodIndex] = useState(0);
  const getPeriodEnd = (index: number): string =>
    new Date(openedAt - index * periodDays * DAY_MS).toISOString();
  const from = getPeriodEnd(periodIndex + 1);
  const { state, retry } = useOlderRecords(
    entity,
    periodIndex > 0 ? { field: 'createdAt', from, to: getPeriodEnd(periodIndex) } : null,
  );
  const messages = {
    ready: isConnected ? `Showing back to ${formatDay(from)}` : 'Older records need signal',
    loading: 'Loading older records',
    offline: 'Older records need signal',
    error: 'Could not load older records',
  };
  return (
    <Column gap="sm" style={styles.footer}>
      <AppText variant="secondary">{messages[state]}</AppText>
      {isConnected && (
        <Button
          variant="secondary"
          label={state === 'error' ? 'Try again' : 'Load older'}
          isLoading={state === 'loading'}
          onPress={state === 'error' ? retry : () => setPeriodIndex(periodIndex + 1)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: SPACING.lg } });
