import { SECOND_MS } from '@stoopside/contract';
import { create } from 'zustand';
import type { Clock } from './device/types';

/** How many milliseconds the server's clock is ahead of the phone's. */
export const useClockOffset = create<number>(() => 0);

/** The server's time, which decides when a hang starts and expires, however the phone is set. */
export class ServerClock implements Clock {
  constructor(private readonly phoneClock: Clock) {}

  now(): Date {
    return new Date(this.phoneClock.now().getTime() + useClockOffset.getState());
  }

  after(delayMs: number, callback: () => void): () => void {
    return this.phoneClock.after(delayMs, callback);
  }

  /** What the phone's own clock will read at this time. */
  toPhoneTime(time: Date): Date {
    return new Date(time.getTime() - useClockOffset.getState());
  }

  /**
   * Call it as a request leaves, and give the reply's Date header to the function returned. The
   * offset moves only as far as the reply proves it wrong, so a slow reply cannot mislead it.
   */
  startSync(): (dateHeader: string) => void {
    const sentAt = this.phoneClock.now().getTime();
    return (dateHeader) => {
      const serverTime = Date.parse(dateHeader);
      const smallest = serverTime - this.phoneClock.now().getTime();
      // The header is rounded down to a second.
      const largest = serverTime + SECOND_MS - sentAt;
      if (useClockOffset.getState() < smallest) useClockOffset.setState(smallest);
      if (useClockOffset.getState() > largest) useClockOffset.setState(largest);
    };
  }
}
