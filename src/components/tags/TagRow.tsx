import type { ReactElement } from 'react';

import { AREAS } from '@/constants/areas';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import {
  COLOUR_LABELS,
  getStatusColour,
  getTagStatus,
  type Tag,
  type TagStatus,
} from '@/domain/tagStatus';
import { formatCount, joinParts } from '@/domain/text';
import { countDaysBetween } from '@/domain/time';
import { useLoadState, useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useTagStatuses } from '@/hooks/useTagStatus';

import { StatusTile } from './StatusTile';

function describeTag(tag: Tag, status: TagStatus, today: string): string {
  const colour = COLOUR_LABELS[tag.colour];
  if (status === 'dismantled') return joinParts('Dismantled', tag.entryPoint);
  if (status !== getTagStatus(tag, today)) return `Another tag on this scaffold is ${status}`;
  if (status !== 'expired') {
    // On a red tag, a precaution would suggest that the scaffold can be used.
    const showsHarness = tag.isHarnessRequired && status !== 'red';
    return joinParts(colour, showsHarness ? 'harness required' : tag.entryPoint);
  }
  const dayCount = countDaysBetween(tag.expiresAt, today);
  return `Was ${tag.colour} · expired ${dayCount === 1 ? 'yesterday' : `${dayCount} days ago`}`;
}

function ExpiryBadge({ dayCount }: { dayCount: number }): ReactElement {
  if (dayCount === 0) return <Badge label="Today" tone="yellow" />;
  return <Badge label={formatCount(dayCount, 'day')} />;
}

interface Props {
  tag: Tag;
  /** Replaces the scaffold's name in the title. */
  detail?: string;
  /** Starts the subtitle. */
  note?: string;
  /** By default, opens the tag. */
  onPress?(): void;
}

export function TagRow({ tag, detail, note, onPress }: Props): ReactElement {
  const { openRoute } = useRouter();
  const { today, getDisplayedStatus } = useTagStatuses();
  const scaffold = useRecord('scaffolds', tag.scaffoldId);
  const isReady = useLoadState('tags', 'scaffolds') === 'ready';
  const row = {
    title: joinParts(tag.code, detail ?? scaffold?.name),
    onPress: onPress ?? (() => openRoute('tagDetail', { id: tag.id })),
  };
  if (!isReady) {
    const leading = <IconTile icon={AREAS.tags.icon} />;
    return <ListRow {...row} subtitle="Status not downloaded yet" leading={leading} />;
  }

  const status = getDisplayedStatus(tag);
  return (
    <ListRow
      {...row}
      subtitle={joinParts(note, describeTag(tag, status, today))}
      leading={<StatusTile status={status} />}
      trailing={
        getStatusColour(status) === 'red' ? (
          <Badge label="Do not use" tone="red" />
        ) : (
          <SendStateBadge entity="tags" id={tag.id}>
            <ExpiryBadge dayCount={countDaysBetween(today, tag.expiresAt)} />
          </SendStateBadge>
        )
      }
    />
  );
}
