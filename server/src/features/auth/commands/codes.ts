import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@stoopside/contract';
import type { CodeVerifyInput, SignedIn } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { SignInCode } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { Refusal } from '../../../refusal';
import { shiftTime } from '../../../services/clock';
import { randomCode, sha256 } from '../../../services/secrets';
import { findOrCreateEmailOwner, startSession } from './sessions';

const MAX_ATTEMPTS = 5;

function hashCode(email: string, code: string): string {
  return sha256(`${email} ${code}`);
}

export async function sendCode(context: Context, email: string, address: string): Promise<void> {
  const emailHash = sha256(email);
  await context.limits.spend('codesPerAddress', sha256(address));
  await context.limits.spend('codesPerEmail', emailHash);
  await context.limits.spend('codesPerEmailDaily', emailHash);

  const code = randomCode('0123456789', SIGN_IN_CODE_LENGTH);
  await SignInCode.upsert({
    emailHash,
    codeHash: hashCode(email, code),
    attempts: 0,
    expiresAt: shiftTime(context.clock.now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  });

  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Stoopside code`,
      text:
        `Your Stoopside code is ${code}. It works for ${SIGN_IN_CODE_MINUTES} minutes.\n\n` +
        'If you did not ask for it, you can ignore this e-mail.',
    });
  } catch (error) {
    context.log.error({ error }, 'could not mail a sign-in code');
    throw new Refusal(
      'unavailable',
      'We could not send the e-mail. Check the address and try again',
    );
  }
}

export async function signInWithCode(context: Context, input: CodeVerifyInput): Promise<SignedIn> {
  // A wrong guess returns instead of throwing, so that its count is committed.
  const signedIn = await inTransaction(context, async () => {
    const sent = await SignInCode.findByPk(sha256(input.email), { lock: true });
    if (!sent || sent.attempts >= MAX_ATTEMPTS || sent.expiresAt <= context.clock.now()) {
      return null;
    }
    if (sent.codeHash !== hashCode(input.email, input.code)) {
      await sent.increment('attempts');
      return null;
    }
    await sent.destroy();
    const user = await findOrCreateEmailOwner(context, input.email);
    return startSession(context, user.id);
  });

  if (!signedIn) throw new Refusal('wrong_code', 'Wrong or expired code');
  return signedIn;
}

/** Erases what signing in keeps about an address. */
export async function forgetEmail(context: Context, email: string): Promise<void> {
  const emailHash = sha256(email);
  await SignInCode.destroy({ where: { emailHash } });
  await context.limits.forget('codesPerEmail', emailHash);
  await context.limits.forget('codesPerEmailDaily', emailHash);
}

export async function removeLapsedCodes(context: Context): Promise<void> {
  await SignInCode.destroy({ where: { expiresAt: { [Op.lte]: context.clock.now() } } });
}
