import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { showSavedToast, showStorageErrorToast } from '@/components/overlay/toasts';
import { COLORS } from '@/constants/colors';
import { getErrorMessage } from '@/constants/errorMessages';
import { SPACING } from '@/constants/spacing';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject, useUser } from '@/hooks/useSession';
import type { RouteProps } from '@/navigation/types';
import { rebaseOnServerRecord } from '@/services/outbox/conflicts';
import { getWriteDefinition } from '@/services/outbox/definitions';
import type { OutboxItem } from '@/services/outbox/outboxItem';

import { useOutboxActions } from './useOutboxActions';

function ComparisonRow(props: { label: string; local: string; server: string }): ReactElement {
  const isDifferent = props.local !== props.server;
  return (
    <Column gap="xs" style={[styles.row, isDifferent && styles.different]}>
      <AppText variant="secondary">
        {isDifferent ? `${props.label} · differs` : props.label}
      </AppText>
      <Row gap="lg" style={styles.values}>
        <AppText style={styles.value}>{props.local || '–'}</AppText>
        <AppText style={styles.value}>{props.server || '–'}</AppText>
      </Row>
    </Column>
  );
}

function ConflictComparison({ item }: { item: OutboxItem }): ReactElement {
  const { outboxService, records } = useRuntime();
  const { goBack } = useRouter();
  const { discardItem, editItem } = useOutboxActions(item);
  const { describeWrite, describeFields, resolveDuplicate, errorMessages } = getWriteDefinition(
    item.entity,
  );
  const localFields = describeFields?.(item.payload, records.getRecords) ?? [];
  const serverFields = describeFields?.(item.serverRecord ?? {}, records.getRecords) ?? [];
  const resolution =
    item.lastError?.code === 'duplicate_key'
      ? resolveDuplicate?.(item.payload, item.serverRecord, records.getRecords)
      : { label: 'Reapply my change', write: rebaseOnServerRecord(item) };

  function reapplyChange(): void {
    if (!resolution) return;
    outboxService.replaceConflict(item, resolution.write).then(() => {
      showSavedToast();
      goBack();
    }, showStorageErrorToast);
  }

  return (
    <Screen
      title="Conflict"
      subtitle={describeWrite(item.payload, records.getRecords).title}
      footer={
        <>
          {resolution && <Button label={resolution.label} onPress={reapplyChange} />}
          {!resolution && item.form && <Button label="Edit mine" onPress={editItem} />}
          <Button
            variant="secondary"
            label="Discard mine"
            onPress={async () => (await discardItem()) && goBack()}
          />
        </>
      }
    >
      <Notice
        icon={GitCompare}
        title={getErrorMessage(item.lastError?.code ?? 'conflict', errorMessages)}
        message="The server kept their version. Yours is a draft on this phone until you choose."
      />
      <ListCard>
        <Row gap="lg" style={styles.row}>
          <AppText variant="strong" style={styles.value}>
            Yours
          </AppText>
          <AppText variant="strong" style={styles.value}>
            On the server
          </AppText>
        </Row>
        {localFields.map(({ label, value }) => {
          const server = serverFields.find((field) => field.label === label)?.value ?? '';
          if (!value && !server) return null;
          return <ComparisonRow key={label} label={label} local={value} server={server} />;
        })}
      </ListCard>
    </Screen>
  );
}

export function ConflictScreen({ params }: RouteProps<'conflict'>): ReactElement {
  const userId = useUser().id;
  const projectId = useProject().id;
  const item = useStore(useRuntime().outbox, ({ items }) =>
    items.find(({ id, state }) => id === params.id && state === 'conflict'),
  );
  if (item?.userId === userId && item.projectId === projectId) {
    return <ConflictComparison item={item} />;
  }
  return (
    <Screen title="Conflict">
      <EmptyState
        icon={CircleCheck}
        tone="green"
        title="This conflict is settled"
        message="Go back to the Outbox to see what is still waiting."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  different: { backgroundColor: COLORS.waitingTint },
  values: { alignItems: 'flex-start' },
  value: { flex: 1 },
});
