/** A Crew is private and silent: nothing here tells the other person anything. */
import type { Context } from '../../context';
import { CrewDismissal, CrewLink } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { notConnected, requireRelation } from '../../policies/people';
import { Refusal } from '../../refusal';

async function stopSuggesting(ownerId: string, memberId: string): Promise<void> {
  await CrewDismissal.bulkCreate([{ ownerId, memberId }], { ignoreDuplicates: true });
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

    const link = { ownerId, memberId, addedAt: context.clock.now() };
    await CrewLink.bulkCreate([link], { ignoreDuplicates: true });
  });
}

export function removeFromCrew(context: Context, ownerId: string, memberId: string): Promise<void> {
  return inTransaction(context, async () => {
    const removed = await CrewLink.destroy({ where: { ownerId, memberId } });
    // Otherwise they would come straight back under "People you met".
    if (removed > 0) await stopSuggesting(ownerId, memberId);
  });
}

export async function dismissSuggestion(
  context: Context,
  ownerId: string,
  memberId: string,
): Promise<void> {
  await requireRelation(context, ownerId, memberId);
  await stopSuggesting(ownerId, memberId);
}
