/** Runs the three queues (high-priority, normal and uploads) and schedules their retries. */
import type { Clock, Unsubscribe } from '@/device/types';
import { SESSION_EXPIRED } from '@/services/api/authorizedApi';
import type { OutboxStore } from '@/stores/outboxStore';
import type { SessionStore } from '@/stores/sessionStore';
import type { StatusStore } from '@/stores/statusStore';
import type { RecordReader } from '@/types/api';

import { createBackoff, getRetryDelayMs, PRIORITY_RETRY_DELAY_MS } from './backoff';
import { getWriteDefinition } from './definitions';
import { FAILED_ATTEMPT_COUNT, type OutboxItem, type SendError } from './outboxItem';
import {
  buildQueue,
  selectNormalItem,
  selectPriorityItem,
  selectUploadItem,
  type QueueEntry,
} from './queue';
import { MAX_BATCH_SIZE, MIN_BATCH_SIZE, planBatch } from './requests';
import type { Transmitter } from './transmitter';
import { PRIORITY } from './writeDefinition';

type QueueName = 'priority' | 'normal' | 'upload';

export interface Sender {
  start(): Unsubscribe;
  /** Ends every backoff, as on reconnect and on returning to the foreground. */
  retryNow(): void;
}

interface Dependencies {
  clock: Clock;
  session: SessionStore;
  status: StatusStore;
  outbox: OutboxStore;
  transmitter: Transmitter;
  getRecords: RecordReader;
}

export function getItemPriority(item: OutboxItem, getRecords: RecordReader): number {
  return getWriteDefinition(item.entity).getPriority?.(item.payload, getRecords) ?? PRIORITY.normal;
}

export function createSender(dependencies: Dependencies): Sender {
  const { clock, session, status, outbox, transmitter, getRecords } = dependencies;
  const normalBackoff = createBackoff(clock, dispatchItems);
  const priorityBackoff = createBackoff(clock, dispatchItems);
  const itemIdsInFlight = new Map<QueueName, Set<string>>();
  let batchSizeLimit = MAX_BATCH_SIZE;
  let isRunning = false;

  async function recordError(name: QueueName, item: OutboxItem, error: SendError): Promise<void> {
    if (error.code === SESSION_EXPIRED) {
      await outbox.updateProgress([item], () => ({ state: 'pending' }));
      return;
    }
    if (error.isTransient && isRunning) {
      if (name === 'priority') priorityBackoff.delayItem(item.id, PRIORITY_RETRY_DELAY_MS);
      else normalBackoff.delayItem(item.id, getRetryDelayMs(item.attempts));
    }
    const isUpload = name === 'upload';
    const isExhausted = !isUpload && item.attempts >= FAILED_ATTEMPT_COUNT;
    await outbox.updateProgress([item], ({ attempts }) => ({
      state: !error.isTransient || isExhausted ? 'failed' : 'pending',
      // An upload's first attempt is counted with its record, so only failures add to the count.
      attempts: isUpload ? attempts + 1 : attempts,
      lastError: error,
    }));
  }

  const markSending = (items: OutboxItem[]): Promise<OutboxItem[]> =>
    outbox.updateProgress(items, ({ attempts }) => ({ state: 'sending', attempts: attempts + 1 }));

  async function attemptRecord(name: QueueName, selectedItem: OutboxItem): Promise<void> {
    const [item] = await markSending([selectedItem]);
    const error = item && (await transmitter.sendRecord(item));
    if (error) await recordError(name, item, error);
  }

  async function attemptUpload(item: OutboxItem): Promise<void> {
    const error = await transmitter.sendNextFile(item);
    if (error) await recordError('upload', item, error);
  }

  /** Returns `items` to pending. The server did not attempt them, so the attempt is not counted. */
  async function undoAttempt(items: OutboxItem[]): Promise<void> {
    await outbox.updateProgress(items, ({ attempts }) => ({
      state: 'pending',
      attempts: attempts - 1,
    }));
  }

  async function attemptBatch(selectedBatch: QueueEntry[]): Promise<void> {
    const items = await markSending(selectedBatch.map(({ item }) => item));
    const [firstItem] = items;
    // The user discarded or replaced an item after the batch was selected.
    if (!firstItem || items.length < selectedBatch.length) return undoAttempt(items);

    const outcome = await transmitter.sendBatch(
      selectedBatch.map((entry, index) => ({ ...entry, item: items[index] ?? entry.item })),
    );
    if (outcome.type === 'answered') {
      batchSizeLimit = Math.min(2 * batchSizeLimit, MAX_BATCH_SIZE);
      for (const { item, error } of outcome.errors) await recordError('normal', item, error);
      return undoAttempt(outcome.unattemptedItems);
    }
    // A smaller request may fit a weak signal, or a proxy's limit. Only a refusal ends batching.
    const minSizeLimit = outcome.error.isTransient ? MIN_BATCH_SIZE : 0;
    batchSizeLimit = Math.max(Math.floor(items.length / 2), minSizeLimit);
    // Any of the items may be stored, so each keeps one attempt. The first carries the backoff.
    await outbox.updateProgress(items, () => ({ state: 'pending', attempts: 1 }));
    if (outcome.error.isTransient) {
      await recordError('normal', { ...firstItem, attempts: 1 }, outcome.error);
    }
  }

  function startAttempt(name: QueueName, items: OutboxItem[], attempt: () => Promise<void>): void {
    itemIdsInFlight.set(name, new Set(items.map(({ id }) => id)));
    void attempt().finally(() => {
      itemIdsInFlight.delete(name);
      dispatchItems();
    });
  }

  function startNormalAttempt(queue: QueueEntry[], item: OutboxItem): void {
    const batch = planBatch(queue, item, batchSizeLimit);
    if (batch.length >= MIN_BATCH_SIZE) {
      const items = batch.map((entry) => entry.item);
      startAttempt('normal', items, () => attemptBatch(batch));
    } else {
      startAttempt('normal', [item], () => attemptRecord('normal', item));
    }
  }

  function dispatchItems(): void {
    if (!isRunning || !status.getState().isConnected) return;
    const { expiredUserIds } = session.getState();
    const items = outbox
      .getState()
      .items.filter((item) => item.state !== 'sent' && !expiredUserIds.includes(item.userId));
    const isInFlight = (id: string): boolean =>
      [...itemIdsInFlight.values()].some((itemIds) => itemIds.has(id));
    const isPriorityWaiting = (id: string): boolean =>
      isInFlight(id) || priorityBackoff.isWaiting(id);
    const isNormalWaiting = (id: string): boolean => isInFlight(id) || normalBackoff.isWaiting(id);

    if (itemIdsInFlight.has('priority')) return;
    const queue = buildQueue(items, (item) => getItemPriority(item, getRecords));
    const priorityItem = selectPriorityItem(queue, isPriorityWaiting);
    if (priorityItem) {
      // On a weak signal, a high-priority item gets the whole connection.
      startAttempt('priority', [priorityItem], () => attemptRecord('priority', priorityItem));
      return;
    }
    const normalItem = !itemIdsInFlight.has('normal') && selectNormalItem(queue, isNormalWaiting);
    if (normalItem) startNormalAttempt(queue, normalItem);
    const uploadItem = !itemIdsInFlight.has('upload') && selectUploadItem(items, isNormalWaiting);
    if (uploadItem) startAttempt('upload', [uploadItem], () => attemptUpload(uploadItem));
  }

  function clearBackoffs(): void {
    normalBackoff.clear();
    priorityBackoff.clear();
  }

  return {
    start() {
      isRunning = true;
      const subscriptions = [outbox.subscribe(dispatchItems), session.subscribe(dispatchItems)];
      dispatchItems();
      return () => {
        isRunning = false;
        clearBackoffs();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    retryNow() {
      batchSizeLimit = MAX_BATCH_SIZE;
      clearBackoffs();
      dispatchItems();
    },
  };
}
