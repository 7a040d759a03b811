/** Sent items stay for a week, so that they can be sent again if the server restores a backup. */
import type { FileStore } from '@/device/types';
import type { OutboxStore } from '@/stores/outboxStore';

import { UNATTEMPTED_STATE } from './outboxItem';

export const SENT_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns items acknowledged under another sync epoch to pending, and whether there were any. */
export async function requeueForEpoch(outbox: OutboxStore, syncEpoch: string): Promise<boolean> {
  const { saved = [] } = await outbox.commit((items) => ({
    saved: items
      .filter(({ receipt }) => receipt && receipt.syncEpoch !== syncEpoch)
      .map((item) => ({
        ...item,
        ...UNATTEMPTED_STATE,
        attempts: item.attempts,
        uploads: item.uploads.map(({ key }) => ({ key, isSent: false })),
      })),
  }));
  return saved.length > 0;
}

/** `serverTimeMs` is used because a device clock set forward would remove items early. */
export async function removeExpiredItems(
  outbox: OutboxStore,
  files: FileStore,
  serverTimeMs: number,
): Promise<void> {
  const { removed = [] } = await outbox.commit((items) => ({
    removed: items.filter(
      ({ state, receipt }) =>
        state === 'sent' && receipt && serverTimeMs - Date.parse(receipt.at) > SENT_RETENTION_MS,
    ),
  }));
  if (removed.length === 0) return;
  const { items } = outbox.getState();
  const retainedKeys = new Set(items.flatMap(({ uploads }) => uploads.map(({ key }) => key)));
  for (const { key } of removed.flatMap(({ uploads }) => uploads)) {
    if (!retainedKeys.has(key)) await files.removeFile(key);
  }
}
