import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Sequelize } from 'sequelize';
import { Refusal } from '../refusal';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

const LIMITS = {
  codesPerEmail: { points: 5, duration: 15 * MINUTE, what: 'sign-in codes' },
  codesPerEmailDaily: { points: 20, duration: 24 * HOUR, what: 'sign-in codes' },
  codesPerAddress: { points: 300, duration: HOUR, what: 'sign-in codes from this network' },
  messages: { points: 300, duration: MINUTE, what: 'messages' },
  uploads: { points: 200, duration: HOUR, what: 'uploads' },
  uploadedKilobytes: {
    points: 500 * 1024,
    duration: 24 * HOUR,
    what: 'uploads: you can upload 500 MB a day',
  },
  hangs: { points: 60, duration: HOUR, what: 'new hangs' },
  hangEdits: { points: 20, duration: HOUR, what: 'edits and announcements for this hang' },
  asks: { points: 120, duration: HOUR, what: 'requests to join' },
  communities: { points: 20, duration: HOUR, what: 'new communities' },
  reports: { points: 30, duration: HOUR, what: 'reports' },
  writes: { points: 120, duration: MINUTE, what: 'changes' },
};

type LimitName = keyof typeof LIMITS;

/**
 * Counts live in PostgreSQL, so every process shares them. Each call takes a connection of its
 * own: make it before a transaction, never inside one.
 */
export interface RateLimits {
  /** Counts a use, and refuses it if it is past the limit. */
  spend: (name: LimitName, key: string, points?: number) => Promise<void>;
  /** Refuses a use that would be past the limit, without counting it. */
  assertRoom: (name: LimitName, key: string, points: number) => Promise<void>;
  /** Takes back a use that came to nothing. */
  refund: (name: LimitName, key: string, points?: number) => Promise<void>;
  forget: (name: LimitName, key: string) => Promise<void>;
  removeLapsed: () => Promise<void>;
}

function describeWait(ms: number): string {
  const minutes = Math.ceil(ms / 60_000);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

function rateLimited(name: LimitName, waitMs: number): Refusal {
  const message = `Too many ${LIMITS[name].what}. Try again in ${describeWait(waitMs)}`;
  return new Refusal('rate_limited', message);
}

export function createRateLimits(db: Sequelize): RateLimits {
  function limiter(name: LimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: db,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: LIMITS[name].points,
      duration: LIMITS[name].duration,
    });
  }

  return {
    async spend(name, key, points = 1) {
      try {
        await limiter(name).consume(key, points);
      } catch (error) {
        throw error instanceof RateLimiterRes ? rateLimited(name, error.msBeforeNext) : error;
      }
    },
    async assertRoom(name, key, points) {
      const used = await limiter(name).get(key);
      if (used && used.consumedPoints + points > LIMITS[name].points) {
        throw rateLimited(name, used.msBeforeNext);
      }
    },
    async refund(name, key, points) {
      await limiter(name).reward(key, points);
    },
    async forget(name, key) {
      await limiter(name).delete(key);
    },
    async removeLapsed() {
      // The library keeps its own time, which is always the system's.
      await db.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
    },
  };
}
