import type { Account } from '@stoopside/contract';
import type { Context } from '../../context';
import { User } from '../../db/models';
import { presentAccount } from '../../presenters/people';

export async function getAccount(context: Context, userId: string): Promise<Account> {
  return presentAccount(context, await User.findByPk(userId, { rejectOnEmpty: true }));
}
