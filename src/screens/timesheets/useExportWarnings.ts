import { useStore } from 'zustand';

import { formatDate, formatTime, getLocalDate } from '@/domain/time';
import type { DateRange } from '@/domain/timesheetSummary';
import { useCacheUpdatedAt, type LoadState } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject, useUser } from '@/hooks/useSession';
import { isRejected } from '@/services/outbox/outboxItem';

/** Why an export of `range` may differ from the server's records, in the user's words. */
export function useExportWarnings(range: DateRange, loadState: LoadState): string[] {
  const { outbox, status } = useRuntime();
  const { id: projectId, timeZone } = useProject();
  const userId = useUser().id;
  const updatedAt = useCacheUpdatedAt();
  const isStale = useStore(status, (state) => !state.isConnected || state.pullErrorCode !== null);
  const unsentItems = useStore(outbox, ({ items }) => items)
    .filter((item) => item.entity === 'timesheets' && item.state !== 'sent')
    .filter((item) => item.projectId === projectId && item.userId === userId)
    .filter(
      ({ payload }) => String(payload.date) >= range.from && String(payload.date) <= range.to,
    );

  const warnings: string[] = [];
  if (loadState !== 'ready') {
    warnings.push('This phone does not have all of this week, so hours may be missing.');
  } else if (isStale && updatedAt !== null) {
    const moment = `${formatDate(getLocalDate(updatedAt, timeZone))} at ${formatTime(updatedAt, timeZone)}`;
    warnings.push(`This phone last updated on ${moment}. Later changes by others are missing.`);
  }
  if (unsentItems.some((item) => !isRejected(item))) {
    warnings.push('Includes changes that this phone has not sent yet.');
  }
  if (unsentItems.some(isRejected)) {
    warnings.push('Leaves out changes that need attention in the Outbox.');
  }
  return warnings;
}
