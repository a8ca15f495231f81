/** The operator's hold on an account's sign-in. Each runs in its caller's transaction. */
import type { Context } from '../../../context';
import { lockAccount } from '../../../policies/accounts';
import { signOutEverywhere } from './sessions';

export async function suspendSignIn(context: Context, userId: string): Promise<void> {
  const user = await lockAccount(userId);
  await user.update({ suspendedAt: context.clock.now() });
  await signOutEverywhere(context, userId);
}

export async function liftSuspension(userId: string): Promise<void> {
  const user = await lockAccount(userId);
  await user.update({ suspendedAt: null });
}
