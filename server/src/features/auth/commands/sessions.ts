import { randomBytes } from 'node:crypto';
import type { SignedIn } from '@stoopside/contract';
import type { Context } from '../../../context';
import { lockByName, LOCKED } from '../../../db/locks';
import { DeviceToken, Session, User } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { presentAccount } from '../../../presenters/people';
import type { Caller } from '../../../services/live';
import { sha256 } from '../../../services/secrets';
import { endPresence } from '../../presence/commands';

export async function findOrCreateUser(
  context: Context,
  authId: string,
  email: string | null,
): Promise<User> {
  await lockByName(context.db, authId);
  const known = await User.findOne({ where: { authId }, ...LOCKED });
  return known ?? User.create({ authId, email, createdAt: context.clock.now() });
}

export function findOrCreateEmailOwner(context: Context, email: string): Promise<User> {
  return findOrCreateUser(context, `email:${email}`, email);
}

export async function startSession(context: Context, userId: string): Promise<SignedIn> {
  const user = await lockAccount(userId);
  const token = randomBytes(32).toString('base64url');
  await Session.create({ tokenHash: sha256(token), userId, createdAt: context.clock.now() });
  return { token, user: presentAccount(context, user) };
}

export async function forgetDevice({ userId, deviceToken }: Session): Promise<void> {
  if (deviceToken) await DeviceToken.destroy({ where: { token: deviceToken, userId } });
}

export async function signOut(context: Context, { userId, sessionId }: Caller): Promise<void> {
  await inTransaction(context, async () => {
    await lockAccount(userId);
    const session = await Session.findByPk(sessionId);
    if (!session) return;
    await forgetDevice(session);
    await session.destroy();
  });
  context.live.disconnect(sessionId);
  await endPresence(context, userId);
}

export async function closeSignedOutSockets(context: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;

  const sessions = await Session.findAll({ attributes: ['id'], where: { id: sessionIds } });
  const signedIn = new Set(sessions.map((session) => session.id));
  for (const sessionId of sessionIds) {
    if (!signedIn.has(sessionId)) context.live.disconnect(sessionId);
  }
}
