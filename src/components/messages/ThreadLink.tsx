import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { AREAS } from '@/constants/areas';
import { formatCount, joinParts } from '@/domain/text';
import type { ThreadParent } from '@/domain/threads';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';
import { useThread } from '@/hooks/useThreads';

/** A row for a `ListCard`. Renders nothing without the `messages:read` permission. */
export function ThreadLink(props: ThreadParent & { title?: string }): ReactElement | null {
  const { parentType, parentId, title = 'Thread' } = props;
  const { openRoute } = useRouter();
  const { messages, unreadCount } = useThread(props);
  if (!usePermission('messages:read')) return null;
  const lastMessage = messages.at(-1);
  return (
    <ListRow
      title={title}
      subtitle={
        lastMessage
          ? joinParts(formatCount(messages.length, 'message'), lastMessage.text)
          : 'No recent messages'
      }
      leading={<IconTile icon={AREAS.messages.icon} tone={unreadCount ? 'brand' : 'neutral'} />}
      trailing={unreadCount > 0 ? <Badge label={`${unreadCount} new`} tone="brand" /> : undefined}
      onPress={() => openRoute('thread', { parentType, parentId })}
    />
  );
}
