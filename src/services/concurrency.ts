import type { Clock, Unsubscribe } from '@/device/types';

/** Returns a function that runs tasks one at a time, in call order. */
export function createMutex(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task);
    previous = result.catch(() => undefined);
    return result;
  };
}

/** Wraps `task` so that all calls made during one run share a single following run. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const runExclusive = createMutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

export function setRepeatingTimer(
  clock: Clock,
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  let cancelTimer = clock.setTimeout(handleTimeout, intervalMs);
  function handleTimeout(): void {
    cancelTimer = clock.setTimeout(handleTimeout, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
