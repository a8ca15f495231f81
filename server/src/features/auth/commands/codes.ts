import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@stoopside/contract';
import type { CodeVerifyInput, SignedIn } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { lockByName } from '../../../db/locks';
import { SignInCode } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { Refusal } from '../../../refusal';
import { shiftTime } from '../../../services/clock';
import type { Mail } from '../../../services/mailer';
import { randomCode, sha256 } from '../../../services/secrets';
import { startSession } from './sessions';
import { findOrCreateEmailOwner } from './users';

const MAX_ATTEMPTS = 5;

function hashCode(email: string, code: string): string {
  return sha256(`${email} ${code}`);
}

function writeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Stoopside code`,
    text:
      `Your Stoopside code is ${code}. It works for ${SIGN_IN_CODE_MINUTES} minutes.\n\n` +
      'If you did not ask for it, you can ignore this e-mail.',
  };
}

/** Earlier codes go on working, since their e-mail may only be late. */
export async function sendCode(context: Context, email: string, ipAddress: string): Promise<void> {
  const emailHash = sha256(email);
  const limits = [
    ['codesPerAddress', sha256(ipAddress)],
    ['codesPerEmail', emailHash],
    ['codesPerEmailDaily', emailHash],
  ] as const;
  for (const [name, key] of limits) await context.limits.spend(name, key);

  const code = randomCode('0123456789', SIGN_IN_CODE_LENGTH);
  try {
    await context.mailer.send(writeMail(email, code));
  } catch (error) {
    context.log.error({ error }, 'could not mail a sign-in code');
    for (const [name, key] of limits) await context.limits.refund(name, key);
    throw new Refusal(
      'unavailable',
      'We could not send the e-mail. Check the address and try again',
    );
  }

  // Stored only once sent: a code that no limit counts must not be open to guesses.
  await SignInCode.upsert({
    emailHash,
    codeHash: hashCode(email, code),
    attempts: 0,
    expiresAt: shiftTime(context.clock.now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  });
}

/** A right code uses up all of its address's codes. A wrong one counts against each of them. */
export async function redeemCode(
  context: Context,
  { email, code }: CodeVerifyInput,
): Promise<void> {
  const emailHash = sha256(email);

  // A wrong guess is refused after the transaction, so that its count is committed.
  const isRight = await inTransaction(context, async () => {
    await lockByName(context.db, `codes:${emailHash}`);
    const sent = await SignInCode.findOne({
      where: {
        emailHash,
        codeHash: hashCode(email, code),
        attempts: { [Op.lt]: MAX_ATTEMPTS },
        expiresAt: { [Op.gt]: context.clock.now() },
      },
    });
    if (sent) await SignInCode.destroy({ where: { emailHash } });
    else await SignInCode.increment('attempts', { where: { emailHash } });
    return sent !== null;
  });

  if (!isRight) throw new Refusal('wrong_code', 'Wrong or expired code');
}

export async function signInWithCode(context: Context, input: CodeVerifyInput): Promise<SignedIn> {
  await redeemCode(context, input);
  return inTransaction(context, async () => {
    const user = await findOrCreateEmailOwner(context, input.email);
    return startSession(context, user.id);
  });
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
