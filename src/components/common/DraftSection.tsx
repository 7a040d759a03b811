import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';

import { useDraftActions } from '@/hooks/useDraftActions';
import { useDrafts } from '@/hooks/useOutbox';
import { useRouteTable } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteName } from '@/navigation/types';

import { Badge } from './Badge';
import { ListCard, Section } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** The user's unfinished forms. Renders nothing when there are none. */
export function DraftSection(): ReactElement | null {
  const drafts = useDrafts();
  const routes = useRouteTable();
  const { openDraft } = useDraftActions();
  const { formatDateTime } = useDateFormats();
  if (drafts.length === 0) return null;
  return (
    <Section title="Drafts">
      <ListCard>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            title={routes[draft.routeName as RouteName].title}
            subtitle={formatDateTime(draft.updatedAt)}
            leading={<IconTile icon={FilePen} tone="yellow" />}
            trailing={<Badge label="Draft, not sent" tone="yellow" />}
            onPress={() => openDraft(draft)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
