/** Inviting a weekly hang's regulars, with no host at hand to read a refusal. */
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Hang, HangParticipant, User } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { listInvitable } from '../../../policies/hangInvitations';
import { takesGuestsAt } from '../../../policies/hangStates';
import { listAdmissible } from '../../../policies/hangVisibility';
import { sendInvitations } from './invitations';
import { emitHangChanged } from './liveEvents';

/** Returns those who were invited. Anyone at the host's daily limit is left for later. */
export async function inviteRegulars(
  context: Context,
  hang: Hang,
  userIds: string[],
): Promise<string[]> {
  const admissibleIds = await listAdmissible(context, hang, userIds);
  const invitableIds = await listInvitable(context, hang, admissibleIds);
  await sendInvitations(context, hang, invitableIds);
  await hang.update({ regularsToInvite: admissibleIds.filter((id) => !invitableIds.includes(id)) });
  return invitableIds;
}

async function inviteRemaining(context: Context, { id: hangId, hostId }: Hang): Promise<void> {
  await User.findByPk(hostId, LOCKED);
  const hang = await Hang.findByPk(hangId, { ...LOCKED, rejectOnEmpty: true });
  if (!takesGuestsAt(hang, context.clock.now())) {
    await hang.update({ regularsToInvite: [] });
    return;
  }

  // Some may have asked to join meanwhile, or been invited by the host.
  const participants = await HangParticipant.findAll({ where: { hangId } });
  const absentIds = hang.regularsToInvite.filter((id) =>
    participants.every(({ userId }) => userId !== id),
  );
  const userIds = await inviteRegulars(context, hang, absentIds);
  if (userIds.length > 0) emitHangChanged(context, hang, { userIds });
}

export async function inviteRemainingRegulars(context: Context): Promise<void> {
  for (const hang of await Hang.findAll({ where: { regularsToInvite: { [Op.ne]: [] } } })) {
    await inTransaction(context, () => inviteRemaining(context, hang));
  }
}
