/** A Crew is private and silent: nothing here tells the other person anything. */
import { MINUTE_MS } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { CrewDismissal, CrewLink } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { notConnected, requireRelation } from '../../policies/people';
import { Refusal } from '../../refusal';
import { shiftTime } from '../../services/clock';

const UNDO_REMOVAL_WITHIN_MS = 10 * MINUTE_MS;

async function createLink(context: Context, ownerId: string, memberId: string): Promise<void> {
  const link = { ownerId, memberId, addedAt: context.clock.now() };
  await CrewLink.bulkCreate([link], { ignoreDuplicates: true });
}

export async function addToCrew(
  context: Context,
  ownerId: string,
  memberId: string,
): Promise<void> {
  if (ownerId === memberId) {
    throw new Refusal('not_allowed', 'You cannot add yourself to your Crew');
  }

  await inTransaction(context, async () => {
    // A block takes this lock too, so it either refuses the link or deletes it.
    await lockAccount(ownerId);
    const relation = await requireRelation(context, ownerId, memberId);
    if (!relation.isConnected) throw notConnected('add someone to your Crew');
    await createLink(context, ownerId, memberId);
  });
}

export function removeFromCrew(context: Context, ownerId: string, memberId: string): Promise<void> {
  return inTransaction(context, async () => {
    const removed = await CrewLink.destroy({ where: { ownerId, memberId } });
    if (removed === 0) return;
    // Otherwise they would come straight back under "People you met".
    await CrewDismissal.upsert({ ownerId, memberId, removedFromCrewAt: context.clock.now() });
  });
}

/** Asks for no connection, since the Crew link may have been all that connected the two. */
export function undoRemoval(context: Context, ownerId: string, memberId: string): Promise<void> {
  return inTransaction(context, async () => {
    await lockAccount(ownerId);
    await requireRelation(context, ownerId, memberId);

    const since = shiftTime(context.clock.now(), -UNDO_REMOVAL_WITHIN_MS);
    const removal = await CrewDismissal.findOne({
      where: { ownerId, memberId, removedFromCrewAt: { [Op.gt]: since } },
    });
    if (!removal) throw new Refusal('wrong_state', 'That can no longer be undone');
    await createLink(context, ownerId, memberId);
  });
}

export async function dismissSuggestion(
  context: Context,
  ownerId: string,
  memberId: string,
): Promise<void> {
  await requireRelation(context, ownerId, memberId);
  await CrewDismissal.bulkCreate([{ ownerId, memberId }], { ignoreDuplicates: true });
}

export async function undoDismissal(ownerId: string, memberId: string): Promise<void> {
  await CrewDismissal.destroy({ where: { ownerId, memberId } });
}

/** Erases a user's Crew, and takes them out of everyone else's. Runs in its caller's transaction. */
export async function eraseCrewLinks(userId: string): Promise<void> {
  const where = { [Op.or]: { ownerId: userId, memberId: userId } };
  await CrewLink.destroy({ where });
  await CrewDismissal.destroy({ where });
}
