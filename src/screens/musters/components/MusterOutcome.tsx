import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Stack';
import { getDurationMs, type Muster } from '@/domain/musters';
import { formatDuration } from '@/domain/time';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';

/** Who called and ended a past muster, and why. */
export function MusterOutcome({ muster }: { muster: Muster }): ReactElement | null {
  const getName = usePersonNames();
  const { formatTime } = useDateFormats();
  const { calledBy, endedAt, endedBy, endReason, replacedById } = muster;
  if (!endedAt) return null;
  const duration = formatDuration(getDurationMs(muster) ?? 0);
  const outcome = replacedById ? 'Replaced by a new muster' : 'Ended';
  return (
    <Column gap="xs">
      <AppText variant="strong">{`${outcome} at ${formatTime(endedAt)}, after ${duration}`}</AppText>
      <AppText variant="secondary">
        {`Called by ${getName(calledBy)} · ended by ${getName(endedBy)}`}
      </AppText>
      {endReason !== '' && <AppText>{endReason}</AppText>}
    </Column>
  );
}
