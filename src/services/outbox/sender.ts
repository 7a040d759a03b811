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
import { buildQueue, selectNormalItem, selectPriorityItem, selectUploadItem } from './queue';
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
  const itemIdsInFlight = new Map<QueueName, string>();
  let isRunning = false;

  async function recordError(name: QueueName, item: OutboxItem, error: SendError): Promise<void> {
    if (error.code === SESSION_EXPIRED) {
      await outbox.updateProgress(item.id, { state: 'pending' });
      return;
    }
    if (error.isTransient && isRunning) {
      if (name === 'priority') priorityBackoff.delayItem(item.id, PRIORITY_RETRY_DELAY_MS);
      else normalBackoff.delayItem(item.id, getRetryDelayMs(item.attempts));
    }
    const isExhausted = name !== 'upload' && item.attempts >= FAILED_ATTEMPT_COUNT;
    const state = !error.isTransient || isExhausted ? 'failed' : 'pending';
    await outbox.updateProgress(item.id, { state, attempts: item.attempts, lastError: error });
  }

  async function attemptItem(name: QueueName, { id, attempts }: OutboxItem): Promise<void> {
    const isUpload = name === 'upload';
    // An upload's first attempt is counted with its record, so only failures add to the count.
    const item = await outbox.updateProgress(
      id,
      isUpload ? {} : { state: 'sending', attempts: attempts + 1 },
    );
    if (!item) return;
    const error = await (isUpload ? transmitter.sendNextFile(item) : transmitter.sendRecord(item));
    if (!error) return;
    await recordError(name, item, error);
    if (isUpload) await outbox.updateProgress(id, { attempts: attempts + 1 });
  }

  function startAttempt(name: QueueName, item: OutboxItem | undefined): void {
    if (!item) return;
    itemIdsInFlight.set(name, item.id);
    void attemptItem(name, item).finally(() => {
      itemIdsInFlight.delete(name);
      dispatchItems();
    });
  }

  function dispatchItems(): void {
    if (!isRunning || !status.getState().isConnected) return;
    const { expiredUserIds } = session.getState();
    const items = outbox
      .getState()
      .items.filter((item) => item.state !== 'sent' && !expiredUserIds.includes(item.userId));
    const isInFlight = (id: string): boolean => [...itemIdsInFlight.values()].includes(id);
    const isPriorityWaiting = (id: string): boolean =>
      isInFlight(id) || priorityBackoff.isWaiting(id);
    const isNormalWaiting = (id: string): boolean => isInFlight(id) || normalBackoff.isWaiting(id);

    if (itemIdsInFlight.has('priority')) return;
    const queue = buildQueue(items, (item) => getItemPriority(item, getRecords));
    startAttempt('priority', selectPriorityItem(queue, isPriorityWaiting));
    // On a weak signal, a high-priority item gets the whole connection.
    if (itemIdsInFlight.has('priority')) return;
    if (!itemIdsInFlight.has('normal')) {
      startAttempt('normal', selectNormalItem(queue, isNormalWaiting));
    }
    if (!itemIdsInFlight.has('upload')) {
      startAttempt('upload', selectUploadItem(items, isNormalWaiting));
    }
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
      clearBackoffs();
      dispatchItems();
    },
  };
}
