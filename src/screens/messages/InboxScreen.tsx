import CheckCheck from 'lucide-react-native/icons/check-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SendStateBadge } from '@/components/common/SendState';
import { Column } from '@/components/common/Stack';
import { AREAS } from '@/constants/areas';
import { sortBy } from '@/domain/collections';
import { getArrivalOrder, MESSAGE_WINDOW_DAYS, type Message, type Thread } from '@/domain/threads';
import { useLoadState, usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useUser } from '@/hooks/useSession';
import { useMarkThreadsRead, useThreads } from '@/hooks/useThreads';
import { useDateFormats } from '@/hooks/useTime';

import { useThreadTitles } from './useThreadTitles';

/** Every thread of `useThreads` has at least one message. */
function getLastMessage(thread: Thread): Message {
  return thread.messages.at(-1) as Message;
}

function ThreadRow({ thread, title }: { thread: Thread; title: string }): ReactElement {
  const { parentType, parentId, unreadCount } = thread;
  const { id, authorId, text, at } = getLastMessage(thread);
  const { openRoute } = useRouter();
  const { formatDay, formatTime } = useDateFormats();
  const getName = usePersonNames();
  const authorName = authorId === useUser().id ? 'You' : getName(authorId);
  const { icon, tone } = AREAS[parentType === 'scaffold' ? 'scaffolds' : 'requisitions'];
  const day = formatDay(at);
  return (
    <ListRow
      title={title}
      subtitle={`${authorName}: ${text}`}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Column gap="xs" style={styles.trailing}>
          <AppText variant="caption">{day === 'Today' ? formatTime(at) : day}</AppText>
          <SendStateBadge entity="messages" id={id} />
          {unreadCount > 0 && <Badge label={`${unreadCount} new`} tone="brand" />}
        </Column>
      }
      onPress={() => openRoute('thread', { parentType, parentId })}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const threadsById = useThreads();
  const markThreadsRead = useMarkThreadsRead();
  const getTitle = useThreadTitles();
  const threads = useMemo(
    () =>
      sortBy(
        threadsById.values(),
        (thread) => getArrivalOrder(getLastMessage(thread)),
        'descending',
      ),
    [threadsById],
  );
  const getSearchText = useCallback(
    (thread: Thread) =>
      [getTitle(thread).title, ...thread.messages.map(({ text }) => text)].join(' '),
    [getTitle],
  );
  const { query, setQuery, results } = useSearch(threads, getSearchText);
  const unreadThreads = results.filter((thread) => thread.unreadCount > 0);
  const createAction = canOpenRoute('threadMessage') && {
    label: 'New message',
    onPress: () => openRoute('threadMessage'),
  };

  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      actions={
        <>
          {unreadThreads.length > 0 && (
            <IconButton
              icon={CheckCheck}
              label="Mark all as read"
              onPress={() => markThreadsRead(unreadThreads)}
            />
          )}
          {createAction && <IconButton icon={SquarePen} {...createAction} />}
        </>
      }
    >
      <RecordList
        loadState={useLoadState('messages')}
        sections={[
          { title: 'Unread', detail: String(unreadThreads.length), items: unreadThreads },
          { title: 'Read', items: results.filter((thread) => thread.unreadCount === 0) },
        ]}
        header={
          <ListControls>
            <SearchInput placeholder="Thread or message" value={query} onChange={setQuery} />
          </ListControls>
        }
        footer={<OlderRecordsLoader entity="messages" periodDays={MESSAGE_WINDOW_DAYS} />}
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: AREAS.messages.icon,
          title: 'No recent messages',
          message: 'Every scaffold and requisition has a thread. New messages show here.',
          action: createAction && { ...createAction, label: 'Write one' },
        }}
        renderItem={(thread) => <ThreadRow thread={thread} title={getTitle(thread).title} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end' } });
