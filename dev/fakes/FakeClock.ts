import type { Clock, Unsubscribe } from '@/device/types';

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only when told to. `setTime` changes the date but fires no timer. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private startMs: number) {}

  now = (): number => this.startMs + this.elapsedMs;

  setTimeout = (callback: () => void, delayMs: number): Unsubscribe => {
    const timer = { dueAtMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  setTime(nowMs: number): void {
    this.startMs = nowMs - this.elapsedMs;
  }

  /** Fires the due timers in order, and awaits `settle` after each. */
  async advance(durationMs: number, settle: () => Promise<void>): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    for (;;) {
      await settle();
      const [timer] = [...this.timers].sort((a, b) => a.dueAtMs - b.dueAtMs);
      if (!timer || timer.dueAtMs > endMs) break;
      this.timers.delete(timer);
      this.elapsedMs = timer.dueAtMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }
}
