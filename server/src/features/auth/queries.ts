import { HOUR_MS } from '@stoopside/contract';
import type { Context } from '../../context';
import { Session } from '../../db/models';
import { isSessionActive, notSignedIn } from '../../policies/accounts';
import type { Caller } from '../../services/live';
import { sha256 } from '../../services/secrets';

/** Noting every use would add a write to every request. */
const NOTE_USE_EVERY_MS = HOUR_MS;

/** Finds who holds this token, and notes that their session is still in use. */
export async function requireSession(
  context: Context,
  authorization: string | undefined,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw notSignedIn();

  const now = context.clock.now();
  const session = await Session.findOne({
    attributes: ['id', 'userId', 'lastUsedAt'],
    where: { tokenHash: sha256(token) },
    raw: true,
  });
  if (!session || !isSessionActive(session, now)) throw notSignedIn();

  if (now.getTime() - session.lastUsedAt.getTime() >= NOTE_USE_EVERY_MS) {
    await Session.update({ lastUsedAt: now }, { where: { id: session.id } });
  }
  return { sessionId: session.id, userId: session.userId };
}
