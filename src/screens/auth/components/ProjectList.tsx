import Factory from 'lucide-react-native/icons/factory';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Badge } from '@/components/common/Badge';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { formatCount } from '@/domain/text';
import { useRuntime } from '@/hooks/useRuntime';

export function ProjectList({ onKeepProject }: { onKeepProject?(): void }): ReactElement {
  const { session } = useRuntime();
  const { projects, activeProjectId } = useStore(session);

  function selectProject(projectId: string): void {
    if (projectId === activeProjectId) onKeepProject?.();
    else session.selectProject(projectId).catch(showStorageErrorToast);
  }

  return (
    <ListCard>
      {projects.map(({ id, name, inspectionIntervalDays }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`Tags last ${formatCount(inspectionIntervalDays, 'day')}`}
          leading={<IconTile icon={Factory} tone="brand" />}
          trailing={id === activeProjectId ? <Badge label="Current" tone="green" /> : undefined}
          onPress={() => selectProject(id)}
        />
      ))}
    </ListCard>
  );
}
