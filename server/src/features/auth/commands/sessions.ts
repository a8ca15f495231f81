import { randomBytes } from 'node:crypto';
import type { SignedIn } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { DeviceToken, Session } from '../../../db/models';
import { afterCommit, inTransaction } from '../../../db/transaction';
import { assertNotSuspended, lockAccount, sessionActiveAt } from '../../../policies/accounts';
import { presentAccount } from '../../../presenters/people';
import type { Caller } from '../../../services/live';
import { sha256 } from '../../../services/secrets';
import { endPresence } from '../../presence/commands';

export async function startSession(context: Context, userId: string): Promise<SignedIn> {
  const user = await lockAccount(userId);
  assertNotSuspended(context, user);

  const token = randomBytes(32).toString('base64url');
  const now = context.clock.now();
  await Session.create({ tokenHash: sha256(token), userId, createdAt: now, lastUsedAt: now });
  return { token, user: presentAccount(context, user) };
}

export async function forgetDevice({ id, userId, deviceToken }: Session): Promise<void> {
  if (!deviceToken) return;

  // After a reinstall, the same phone has a second session with the same device token.
  const otherUses = await Session.count({ where: { userId, deviceToken, id: { [Op.ne]: id } } });
  if (otherUses === 0) await DeviceToken.destroy({ where: { token: deviceToken, userId } });
}

async function removeSession(session: Session): Promise<void> {
  await forgetDevice(session);
  await session.destroy();
}

export async function signOut(context: Context, { userId, sessionId }: Caller): Promise<void> {
  await inTransaction(context, async () => {
    await lockAccount(userId);
    const session = await Session.findByPk(sessionId);
    if (session) await removeSession(session);
  });
  context.live.disconnect(sessionId);
  await endPresence(context, userId);
}

/** Runs in its caller's transaction. */
export async function signOutEverywhere(context: Context, userId: string): Promise<void> {
  await Session.destroy({ where: { userId } });
  await DeviceToken.destroy({ where: { userId } });
  afterCommit("close a user's sockets", () => context.live.disconnect(userId));
}

export async function removeEndedSessions(context: Context): Promise<void> {
  const ended = await Session.findAll({
    where: { [Op.not]: sessionActiveAt(context.clock.now()) },
  });
  for (const session of ended) await removeSession(session);
}

export async function closeSignedOutSockets(context: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;

  const sessions = await Session.findAll({ attributes: ['id'], where: { id: sessionIds } });
  const signedIn = new Set(sessions.map((session) => session.id));
  for (const sessionId of sessionIds) {
    if (!signedIn.has(sessionId)) context.live.disconnect(sessionId);
  }
}
