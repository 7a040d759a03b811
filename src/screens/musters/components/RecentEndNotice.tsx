import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { findRecentlyEndedMuster } from '@/domain/musters';
import { useRecords } from '@/hooks/useRecords';
import { useDateFormats, useNow } from '@/hooks/useTime';

/** Explains why the banner has gone. Render it only while no muster is active. */
export function RecentEndNotice(): ReactElement | null {
  const { formatTime } = useDateFormats();
  const endedAt = findRecentlyEndedMuster(useRecords('musters'), useNow())?.endedAt;
  if (!endedAt) return null;
  return (
    <Notice
      tone="blue"
      title={`The last muster ended at ${formatTime(endedAt)}`}
      message="Go back to work only when your marshal says so."
    />
  );
}
