import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { AREAS } from '@/constants/areas';
import { useRouter } from '@/hooks/useRoutes';
import { useThread } from '@/hooks/useThreads';

/** Opens a requisition for the scaffold, or its thread. */
export function ScaffoldActions(props: { scaffoldId: string; tagCode?: string }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const threadParent = { parentType: 'scaffold', parentId: props.scaffoldId } as const;
  const messageCount = useThread(threadParent).messages.length;
  return (
    <Row>
      {canOpenRoute('requisition') && (
        <Button
          isFlexible
          variant="secondary"
          icon={AREAS.requisitions.icon}
          label="Requisition"
          onPress={() => openRoute('requisition', { initialValues: { ...props } })}
        />
      )}
      {canOpenRoute('thread') && (
        <Button
          isFlexible
          variant="secondary"
          icon={AREAS.messages.icon}
          label={messageCount > 0 ? `Thread (${messageCount})` : 'Thread'}
          onPress={() => openRoute('thread', threadParent)}
        />
      )}
    </Row>
  );
}
