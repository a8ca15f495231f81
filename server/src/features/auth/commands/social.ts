import type { SignedIn, SocialProvider, SocialSignInInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { AppleToken, SocialLogin } from '../../../db/models';
import { afterCommit, inTransaction } from '../../../db/transaction';
import type { SocialIdentity } from '../../../services/identity';
import { startSession } from './sessions';
import { findOrCreateEmailOwner, findOrCreateUser } from './users';

/** The ID token has already proved who this is, so a failure here does not stop the sign-in. */
async function fetchAppleToken(
  { identity, log }: Context,
  { provider, authorizationCode }: SocialSignInInput,
  clientId: string,
): Promise<string | null> {
  if (provider !== 'apple' || !authorizationCode || !identity.apple) return null;
  try {
    return await identity.apple.fetchRefreshToken(clientId, authorizationCode);
  } catch (error) {
    log.error({ error }, 'could not get a refresh token from Apple');
    return null;
  }
}

async function findOrCreateLogin(
  context: Context,
  provider: SocialProvider,
  { subject, email }: SocialIdentity,
): Promise<SocialLogin> {
  const known = await SocialLogin.findOne({ where: { provider, subject } });
  if (known) return known;

  const user = email
    ? await findOrCreateEmailOwner(context, email)
    : await findOrCreateUser(context, `${provider}:${subject}`, null);
  const [login] = await SocialLogin.upsert({ provider, subject, userId: user.id });
  return login;
}

export async function signInWithProvider(
  context: Context,
  input: SocialSignInInput,
): Promise<SignedIn> {
  const identity = await context.identity.verify(input, context.clock.now());
  const { clientId } = identity;
  const refreshToken = await fetchAppleToken(context, input, clientId);

  return inTransaction(context, async () => {
    const { userId } = await findOrCreateLogin(context, input.provider, identity);
    const signedIn = await startSession(context, userId);
    if (refreshToken) await AppleToken.upsert({ refreshToken, clientId, userId });
    return signedIn;
  });
}

/** Revokes the tokens of deleted accounts. One that fails is kept, and tried at the next run. */
export async function revokeAppleTokens({ identity, log }: Context): Promise<void> {
  for (const token of await AppleToken.findAll({ where: { userId: null } })) {
    try {
      await identity.apple?.revoke(token.clientId, token.refreshToken);
      await token.destroy();
    } catch (error) {
      log.error({ error }, 'could not revoke a sign-in at Apple');
    }
  }
}

/** Runs in its caller's transaction. */
export async function eraseSocialLogins(context: Context, userId: string): Promise<void> {
  await SocialLogin.destroy({ where: { userId } });
  const [tokenCount] = await AppleToken.update({ userId: null }, { where: { userId } });
  if (tokenCount > 0) afterCommit('revoke Apple tokens', () => revokeAppleTokens(context));
}
