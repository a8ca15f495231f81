import type { SignedIn, SocialSignInInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { SocialLogin } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { findOrCreateEmailOwner, findOrCreateUser, startSession } from './sessions';

export async function signInWithProvider(
  context: Context,
  input: SocialSignInInput,
): Promise<SignedIn> {
  const { provider } = input;
  const { subject, email } = await context.identity.verify(input, context.clock.now());

  return inTransaction(context, async () => {
    const known = await SocialLogin.findOne({ where: { provider, subject } });
    if (known) return startSession(context, known.userId);

    const user = email
      ? await findOrCreateEmailOwner(context, email)
      : await findOrCreateUser(context, `${provider}:${subject}`, null);
    await SocialLogin.upsert({ provider, subject, userId: user.id });
    return startSession(context, user.id);
  });
}
