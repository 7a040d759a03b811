import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '@/components/common/Card';
import { DraftSection } from '@/components/common/DraftSection';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { SPACING } from '@/constants/spacing';
import { sortBy } from '@/domain/collections';
import { useRuntime } from '@/hooks/useRuntime';
import { useUser } from '@/hooks/useSession';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { buildQueue } from '@/services/outbox/queue';
import { getItemPriority } from '@/services/outbox/sender';

import { FailedItemCard } from './components/FailedItemCard';
import { OutboxNotices } from './components/OutboxNotices';
import { OutboxRow } from './components/OutboxRow';

export function OutboxScreen(): ReactElement {
  const { outbox, records } = useRuntime();
  const userId = useUser().id;
  const items = useStore(outbox, (state) => state.items);
  const entriesById = useMemo(() => {
    const queue = buildQueue(items, (item) => getItemPriority(item, records.getRecords));
    return new Map(queue.map((entry) => [entry.item.id, entry]));
  }, [items, records]);

  const listOwnItems = (...states: OutboxItem['state'][]): OutboxItem[] =>
    items.filter((item) => item.userId === userId && states.includes(item.state));
  const failedItems = listOwnItems('failed', 'conflict');
  const waitingItems = sortBy(
    listOwnItems('pending', 'sending'),
    (item) => entriesById.get(item.id)?.priority ?? 0,
    'descending',
  );
  const otherUsersItems = items.filter((item) => item.userId !== userId && item.state !== 'sent');

  return (
    <Screen title="Outbox" isScrollable={false}>
      <RecordList
        loadState="ready"
        sections={[
          { title: 'Waiting to send', items: waitingItems },
          { title: 'Sent in the last 7 days', items: listOwnItems('sent').reverse() },
        ]}
        header={
          <Column gap="lg" style={styles.header}>
            <OutboxNotices
              hasUnsentItems={waitingItems.length + failedItems.length > 0}
              otherUsersCount={otherUsersItems.length}
            />
            {failedItems.length > 0 && (
              <Section title="Needs you">
                {failedItems.map((item) => (
                  <FailedItemCard key={item.id} item={item} />
                ))}
              </Section>
            )}
            <DraftSection />
          </Column>
        }
        empty={{
          icon: CloudCheck,
          tone: 'green',
          title: failedItems.length > 0 ? 'Nothing else is waiting' : 'Nothing is waiting',
          message: 'Forms that you finish show here until the server has them.',
        }}
        renderItem={(item) => <OutboxRow item={item} entry={entriesById.get(item.id)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.xs },
});
