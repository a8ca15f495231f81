import { randomUUID } from 'node:crypto';
import type { Account } from '@stoopside/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { presentAccount } from '../../../presenters/people';
import type { Upload } from '../../../services/fileStore';
import { reviseChatsShowing } from '../../chats/commands/revise';
import { reencodePhoto } from '../reencodePhoto';

async function swapPhoto(
  context: Context,
  userId: string,
  photoKey: string | null,
): Promise<Account> {
  const { user, oldKey } = await inTransaction(context, async () => {
    const user = await lockAccount(userId);
    const oldKey = user.photoKey;
    await user.update({ photoKey });
    if (photoKey !== oldKey) await reviseChatsShowing(context, userId);
    return { user, oldKey };
  });
  if (oldKey) await context.files.remove('photos', oldKey);
  return presentAccount(context, user);
}

export async function setPhoto(context: Context, userId: string, upload: Upload): Promise<Account> {
  const photo = await reencodePhoto(upload.path);
  const key = randomUUID();
  await context.files.save('photos', key, photo);
  try {
    return await swapPhoto(context, userId, key);
  } catch (error) {
    await context.files.remove('photos', key);
    throw error;
  }
}

export function removePhoto(context: Context, userId: string): Promise<Account> {
  return swapPhoto(context, userId, null);
}
