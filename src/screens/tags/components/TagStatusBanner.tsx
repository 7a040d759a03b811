import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { listRestrictionIds } from '@/domain/tagEvents';
import {
  describePrecautions,
  getStatusColour,
  getTagStatus,
  isActive,
  type Tag,
} from '@/domain/tagStatus';
import { formatDate } from '@/domain/time';
import { useCacheAge } from '@/hooks/useCacheAge';
import { useOlderRecords } from '@/hooks/useRecords';
import { useTagStatuses } from '@/hooks/useTagStatus';

import { useRestrictions } from '../useRestrictions';
import { StatusBanner } from './StatusBanner';

interface Props {
  scaffoldId: string;
  /** The tag that the user opened. Without it, the banner is the scaffold's. */
  tag?: Tag;
}

/** The status with its reason or precautions, and a warning if a usable status may be stale. */
export function TagStatusBanner({ scaffoldId, tag }: Props): ReactElement {
  const { today, getScaffoldTags, getScaffoldStatus, getDisplayedStatus } = useTagStatuses();
  const { ageText, isCurrent } = useCacheAge();
  const status = tag ? getDisplayedStatus(tag) : getScaffoldStatus(scaffoldId);
  const activeTags = getScaffoldTags(scaffoldId).filter(isActive);
  const decidingTags = activeTags.filter((other) => getTagStatus(other, today) === status);
  const restrictions = useRestrictions(listRestrictionIds(decidingTags));
  const olderFilter = status === 'red' ? { field: 'scaffoldId', from: scaffoldId } : null;
  useOlderRecords('tag-status-changes', olderFilter);

  function describeStatus(): string {
    if (status === 'dismantled') return 'This tag has been taken out of use.';
    if (status === 'untagged') return 'It needs an inspection and a tag before anyone uses it.';
    if (status === 'red') return [...new Set(restrictions.map(({ reason }) => reason))].join('\n');
    if (status !== 'expired') return describePrecautions(activeTags);
    const [expiry = today] = decidingTags.map(({ expiresAt }) => expiresAt).sort();
    return `It ran out on ${formatDate(expiry)} and needs an inspection.`;
  }

  const isInherited = tag !== undefined && getTagStatus(tag, today) !== status;
  const codes = decidingTags.map(({ code }) => code).join(', ');
  const origin = isInherited ? `Another tag on this scaffold is ${status}: ${codes}.` : '';
  const message = [origin, describeStatus()].filter(Boolean).join('\n');
  return (
    <>
      <StatusBanner {...STATUS_APPEARANCES[status]} message={message} />
      {!isCurrent && getStatusColour(status) !== 'red' && (
        <Notice
          icon={CloudOff}
          title={`Not live. Updated ${ageText}`}
          message="If the physical tag is stricter, follow it."
        />
      )}
    </>
  );
}
