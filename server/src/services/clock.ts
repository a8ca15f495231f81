export interface Clock {
  now: () => Date;
  /** Runs the callback at each interval. Returns a function that stops it. */
  every: (intervalMs: number, callback: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  every(intervalMs, callback) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};

export function shiftTime(time: Date, byMs: number): Date {
  return new Date(time.getTime() + byMs);
}
