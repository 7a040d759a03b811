import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { LoadStateView } from '@/components/common/LoadStateView';
import { Screen } from '@/components/common/Screen';
import { AREAS } from '@/constants/areas';
import { SPACING } from '@/constants/spacing';
import type { Thread } from '@/domain/threads';
import { useLoadState, useOlderRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { usePermission } from '@/hooks/useSession';
import { useMarkThreadsRead, useThread } from '@/hooks/useThreads';
import type { RouteProps } from '@/navigation/types';

import { MessageBubble, type BubbleMessage } from './components/MessageBubble';
import { MessageComposer } from './components/MessageComposer';
import { InboxScreen } from './InboxScreen';
import { useRejectedMessages } from './useRejectedMessages';
import { useThreadTitles } from './useThreadTitles';

const PARENT_LINKS = {
  scaffold: { route: 'scaffoldDetail', label: 'Open the scaffold', area: 'scaffolds' },
  requisition: { route: 'requisitionDetail', label: 'Open the requisition', area: 'requisitions' },
} as const;

function useMarkReadWhileVisible(thread: Thread): void {
  const { lifecycle } = useRuntime();
  const markThreadsRead = useMarkThreadsRead();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);
  useEffect(() => {
    if (isFocused && isForeground) markThreadsRead([thread]);
  }, [isFocused, isForeground, thread, markThreadsRead]);
}

function OlderMessagesStatus(props: ReturnType<typeof useOlderRecords>): ReactElement | null {
  if (props.state === 'ready') return null;
  if (props.state === 'error') {
    return <Button variant="secondary" label="Load older messages" onPress={props.retry} />;
  }
  return (
    <AppText variant="secondary" style={styles.centered}>
      {props.state === 'offline' ? 'Older messages need signal' : 'Loading older messages'}
    </AppText>
  );
}

function ThreadView({ params }: RouteProps<'thread'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const thread = useThread(params);
  const rejectedMessages = useRejectedMessages(params);
  const olderMessages = useOlderRecords('messages', { field: 'parentId', from: params.parentId });
  const loadState = useLoadState('messages');
  const canWrite = usePermission('messages:write');
  const getTitle = useThreadTitles();
  const isFocused = useIsFocused();
  const list = useRef<FlatList<BubbleMessage>>(null);
  const newestFirst = useMemo(
    () => [...thread.messages, ...rejectedMessages].reverse(),
    [thread.messages, rejectedMessages],
  );
  useMarkReadWhileVisible(thread);
  const { route, label, area } = PARENT_LINKS[params.parentType];

  const placeholder =
    loadState === 'ready' ? (
      <EmptyState
        icon={AREAS.messages.icon}
        title={olderMessages.state === 'ready' ? 'No messages yet' : 'No recent messages'}
        message={`Everyone who can see this ${params.parentType} can read its thread.`}
      />
    ) : (
      <LoadStateView state={loadState} />
    );
  return (
    <Screen
      {...getTitle(params)}
      isScrollable={false}
      actions={
        canOpenRoute(route) && (
          <IconButton
            icon={AREAS[area].icon}
            label={label}
            onPress={() => openRoute(route, { id: params.parentId })}
          />
        )
      }
      footer={
        canWrite ? (
          <MessageComposer
            // Reads the draft again on return, because another screen may have sent or changed it.
            key={String(isFocused)}
            parent={params}
            draftId={params.draftId}
            onSent={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        ) : (
          <AppText variant="secondary" style={styles.centered}>
            Your account can read this thread, but not post.
          </AppText>
        )
      }
    >
      {newestFirst.length === 0 ? (
        placeholder
      ) : (
        <FlatList
          ref={list}
          inverted
          data={newestFirst}
          renderItem={({ item }) => <MessageBubble message={item} />}
          ListFooterComponent={<OlderMessagesStatus {...olderMessages} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
    </Screen>
  );
}

/** A `putlog://thread` link cannot name a parent, so it shows the inbox. */
export function ThreadScreen({ params }: RouteProps<'thread'>): ReactElement {
  return params.parentId ? <ThreadView key={params.parentId} params={params} /> : <InboxScreen />;
}

const styles = StyleSheet.create({
  messages: { gap: SPACING.md, padding: SPACING.lg },
  centered: { textAlign: 'center' },
});
