import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { getScaffoldStatus, getStatusColour, isActive, type Tag } from '@/domain/tagStatus';
import { useTagStatuses } from '@/hooks/useTagStatus';

/** Warns when the scaffold will read as usable after `tag` alone is dismantled. */
export function RemainingTagsNotice({ tag }: { tag: Tag }): ReactElement | null {
  const { today, getScaffoldTags } = useTagStatuses();
  const otherTags = getScaffoldTags(tag.scaffoldId).filter(
    (other) => other.id !== tag.id && isActive(other),
  );
  const status = getScaffoldStatus(otherTags, today);
  if (getStatusColour(status) === 'red') return null;
  const codes = otherTags.map(({ code }) => code).join(', ');
  return (
    <Notice
      icon={TriangleAlert}
      title={`The scaffold will read “${STATUS_APPEARANCES[status].instruction}”`}
      message={`It keeps ${codes}. If it is coming down, apply this to all its tags.`}
    />
  );
}
