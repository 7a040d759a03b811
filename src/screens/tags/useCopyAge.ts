import { DAY_MS, formatDuration, MINUTE_MS } from '@/domain/time';
import { formatCount } from '@/domain/text';
import { useCacheUpdatedAt } from '@/hooks/useRecords';
import { useNow } from '@/hooks/useTime';

/** When the phone's copy was last updated, worded to follow "Updated": "25 min ago". */
export function useCopyAge(): string {
  const updatedAt = useCacheUpdatedAt();
  const now = useNow();
  if (updatedAt === null) return 'at an unknown time';
  const ageMs = now - updatedAt;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < DAY_MS) return `${formatDuration(ageMs)} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
