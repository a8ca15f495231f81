import type { Context } from '../../context';
import { selectRow } from '../../db/sql';
import { notSignedIn } from '../../policies/accounts';
import type { Caller } from '../../services/live';
import { sha256 } from '../../services/secrets';

const SESSION_BY_TOKEN = `
  SELECT id AS "sessionId", user_id AS "userId" FROM sessions WHERE token_hash = $tokenHash`;

export async function requireSession(
  context: Context,
  authorization: string | undefined,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw notSignedIn();

  const session = await selectRow<Caller>(context.db, SESSION_BY_TOKEN, {
    tokenHash: sha256(token),
  });
  if (!session) throw notSignedIn();
  return session;
}
