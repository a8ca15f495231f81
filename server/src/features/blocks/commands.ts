import type { Context } from '../../context';
import { LOCKED } from '../../db/locks';
import { Block, CrewLink, User } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { findRelations, personNotFound } from '../../policies/people';
import { Refusal } from '../../refusal';
import { reviseChats } from '../chats/commands/revise';
import { listChatsTouchedByBoth } from '../chats/queries/chats';
import { separateInHangs } from '../hangs/commands/withdrawal';
import { announceLostCompanions } from '../presence/commands';

async function refreshBoth(context: Context, pair: [string, string]): Promise<void> {
  await reviseChats(context, await listChatsTouchedByBoth(context, pair), pair);
  afterCommit('refresh both sides of a block', () => context.live.emit(pair, 'access:changed'));
}

export async function blockUser(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('not_allowed', 'You cannot block yourself');

  const pair: [string, string] = [blockerId, blockedId];
  await inTransaction(context, async () => {
    const people = await User.findAll({ where: { id: pair }, ...LOCKED });
    if (people.length < pair.length) throw personNotFound();
    if (await Block.findOne({ where: { blockerId, blockedId } })) return;

    // Both of these must look while the two can still see each other.
    const [seen] = await findRelations(context, blockerId, [blockedId]);
    await announceLostCompanions(context, blockerId);

    await Block.create({
      blockerId,
      blockedId,
      blockedName: seen?.displayName ?? null,
      createdAt: context.clock.now(),
    });
    await separateInHangs(context, pair);
    await CrewLink.destroy({ where: { ownerId: pair, memberId: pair } });
    await refreshBoth(context, pair);
  });
}

export function unblockUser(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return inTransaction(context, async () => {
    const removed = await Block.destroy({ where: { blockerId, blockedId } });
    if (removed > 0) await refreshBoth(context, [blockerId, blockedId]);
  });
}
