import { DAY_MS } from '@stoopside/contract';
import { Op, type WhereOptions } from 'sequelize';
import type { Context } from '../context';
import { LOCKED } from '../db/locks';
import { User, type Session } from '../db/models';
import { Refusal } from '../refusal';
import { shiftTime } from '../services/clock';
import { sha256 } from '../services/secrets';

const MAX_SESSION_IDLE_MS = 90 * DAY_MS;

function idleCutoff(now: Date): Date {
  return shiftTime(now, -MAX_SESSION_IDLE_MS);
}

export function isSessionActive({ lastUsedAt }: Session, now: Date): boolean {
  return lastUsedAt > idleCutoff(now);
}

export function sessionActiveAt(now: Date): WhereOptions<Session> {
  return { lastUsedAt: { [Op.gt]: idleCutoff(now) } };
}

export function emailAuthId(email: string): string {
  return `email:${email}`;
}

function suspendedAuthId(authId: string): string {
  return `suspended:${sha256(authId)}`;
}

/** A suspended account keeps a hash, so that deleting it and signing up again lifts nothing. */
export function authIdAfterDeletion({ id, authId, suspendedAt }: User): string {
  return suspendedAt ? suspendedAuthId(authId) : `deleted:${id}`;
}

/** Also finds an account that was deleted while suspended. */
export function knownBy(authId: string): WhereOptions<User> {
  return { authId: [authId, suspendedAuthId(authId)] };
}

export function notSignedIn(): Refusal {
  return new Refusal('not_signed_in', 'Sign in to continue');
}

/** Locks the user's row, so that the account cannot be deleted while the transaction runs. */
export async function lockAccount(userId: string): Promise<User> {
  const user = await User.findByPk(userId, LOCKED);
  if (!user || user.deletedAt) throw notSignedIn();
  return user;
}

export function assertNotSuspended({ config }: Context, user: User): void {
  if (!user.suspendedAt) return;
  throw new Refusal(
    'suspended',
    `This account is suspended. If you think that is a mistake, write to ${config.supportEmail}`,
  );
}
