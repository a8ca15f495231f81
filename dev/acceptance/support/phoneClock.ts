import type { Clock } from '../../../mobile/src/services/device/types';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Tells the real time plus whatever a test has added. Timers fire only when a test adds some. */
export class PhoneClock implements Clock {
  private offsetMs = 0;
  private readonly timers = new Set<Timer>();

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  after(delayMs: number, callback: () => void): () => void {
    const timer = { dueMs: this.offsetMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advance(ms: number): void {
    this.offsetMs += ms;
    const due = [...this.timers].filter((timer) => timer.dueMs <= this.offsetMs);
    for (const timer of due) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
