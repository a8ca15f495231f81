import type { Clock } from '../../server/src/services/clock';

/** Runs at real speed from wherever a test puts it. Jobs run only when a test asks. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private frozenAt: Date | null = null;
  private readonly jobs = new Set<() => void>();

  now(): Date {
    return this.frozenAt ?? new Date(Date.now() + this.offsetMs);
  }

  every(_intervalMs: number, callback: () => void): () => void {
    this.jobs.add(callback);
    return () => this.jobs.delete(callback);
  }

  advance(ms: number): void {
    this.offsetMs += ms;
    if (this.frozenAt) this.frozenAt = new Date(this.frozenAt.getTime() + ms);
  }

  /** Stops the clock, for tests of an exact edge. */
  freeze(at: Date | string = this.now()): void {
    this.frozenAt = new Date(at);
  }

  reset(): void {
    this.offsetMs = 0;
    this.frozenAt = null;
  }

  /** A time this far from now, as the API takes it. */
  fromNow(ms: number): string {
    return new Date(this.now().getTime() + ms).toISOString();
  }

  startJobs(): void {
    for (const job of this.jobs) job();
  }
}
