import type { Context } from '../../context';
import { LOCKED } from '../../db/locks';
import { Block, CrewLink, User } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { findRelations, personNotFound } from '../../policies/people';
import { Refusal } from '../../refusal';
import { reviseSharedChats } from '../chats/commands/revise';
import { separateInHangs } from '../hangs/commands/withdrawal';
import { removeLostPinsAfterCommit } from '../presence/commands';

type Pair = [blockerId: string, blockedId: string];

async function lockBothAccounts(pair: Pair): Promise<void> {
  const users = await User.findAll({ where: { id: pair }, ...LOCKED });
  if (users.length < pair.length) throw personNotFound();
}

async function storeBlock(context: Context, [blockerId, blockedId]: Pair): Promise<void> {
  // Someone who blocked first is hidden already, so their name is not stored.
  const [visiblePerson] = await findRelations(context, blockerId, [blockedId]);
  const blockedName = visiblePerson?.displayName ?? null;
  await Block.create({ blockerId, blockedId, blockedName, createdAt: context.clock.now() });
}

async function deleteCrewLinks(pair: Pair): Promise<void> {
  await CrewLink.destroy({ where: { ownerId: pair, memberId: pair } });
}

async function refreshBothPhones(context: Context, pair: Pair): Promise<void> {
  await reviseSharedChats(context, pair);
  afterCommit('refresh both sides of a block', () => context.live.emit(pair, 'access:changed'));
}

export async function blockUser(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('not_allowed', 'You cannot block yourself');

  const pair: Pair = [blockerId, blockedId];
  await inTransaction(context, async () => {
    await lockBothAccounts(pair);
    if (await Block.findOne({ where: { blockerId, blockedId } })) return;

    await removeLostPinsAfterCommit(context, blockerId);
    await storeBlock(context, pair);
    await separateInHangs(context, pair);
    await deleteCrewLinks(pair);
    await refreshBothPhones(context, pair);
  });
}

export function unblockUser(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return inTransaction(context, async () => {
    const removed = await Block.destroy({ where: { blockerId, blockedId } });
    if (removed > 0) await refreshBothPhones(context, [blockerId, blockedId]);
  });
}
