import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { HOUR_MS } from '@/domain/time';
import { useDateFormats, useNow } from '@/hooks/useTime';

const MAX_ANSWER_AGE_MS = 4 * HOUR_MS;

/** An inspection is dated at submission, so old answers would renew a tag from today. */
export function OldDraftNotice({ startedAtMs }: { startedAtMs: number }): ReactElement | null {
  const { formatDateTime } = useDateFormats();
  if (useNow() - startedAtMs <= MAX_ANSWER_AGE_MS) return null;
  return (
    <Notice
      icon={History}
      title="These answers are old. Check each one again"
      message={`Started ${formatDateTime(startedAtMs)}. The inspection is dated when you submit it.`}
    />
  );
}
