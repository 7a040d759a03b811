/** Sent items stay for a week, so that they can be sent again if the server restores a backup. */
import type { FileStore } from '@/device/types';
import type { OutboxStore } from '@/stores/outboxStore';

import { UNATTEMPTED_STATE } from './outboxItem';

export const SENT_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the items that were acknowledged under another sync epoch to pending. */
export async function requeueForEpoch(outbox: OutboxStore, syncEpoch: string): Promise<void> {
  const staleItems = outbox
    .getState()
    .items.filter(({ receipt }) => receipt && receipt.syncEpoch !== syncEpoch);
  if (staleItems.length === 0) return;
  await outbox.updateProgress(staleItems, ({ attempts, uploads }) => ({
    ...UNATTEMPTED_STATE,
    attempts,
    uploads: uploads.map(({ key }) => ({ key, isSent: false })),
  }));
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
