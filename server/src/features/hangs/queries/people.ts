/** The people on Hang detail, as far as the viewer may see them. */
import type { HangSummary } from '@stoopside/contract';
import { literal, Op } from 'sequelize';
import type { Context } from '../../../context';
import { Block, HangParticipant } from '../../../db/models';
import { hiddenFrom } from '../../../policies/blocks';
import { WAITING_STATES } from '../../../policies/hangStates';
import {
  NO_HOST_LISTS,
  presentGuestDetails,
  presentHostLists,
  presentPeopleOnCard,
  presentTickedTimes,
  type HangPeople,
  type HostLists,
} from '../../../presenters/hangDetail';
import { findAcquaintances } from '../../people/queries';
import type { HangLookup } from './visibleHangs';

/** The host sees everyone. Others see those with a seat, and themselves. */
function listParticipants(
  { userId, hangId }: HangLookup,
  isHost: boolean,
): Promise<HangParticipant[]> {
  const shown = { hangId, [Op.and]: literal(`NOT ${hiddenFrom('$userId', 'user_id')}`) };
  return HangParticipant.findAll({
    where: isHost ? shown : { ...shown, [Op.or]: { state: 'joined', userId } },
    bind: { userId },
    include: { association: 'user', attributes: ['id', 'displayName', 'photoKey'] },
    order: ['turn'],
  });
}

async function findHostLists(
  context: Context,
  summary: HangSummary,
  participants: HangParticipant[],
): Promise<HostLists> {
  const askerIds = participants
    .filter(({ state }) => WAITING_STATES.includes(state))
    .map(({ userId }) => userId);
  const askers =
    askerIds.length > 0 ? await findAcquaintances(context, summary.hostId, askerIds) : [];
  return presentHostLists(context, summary, participants, askers);
}

async function hasBlockedAGuest({ userId, hangId }: HangLookup): Promise<boolean> {
  const blocks = await Block.findAll({ where: { blockerId: userId } });
  const blockedIds = blocks.map(({ blockedId }) => blockedId);
  return (
    (await HangParticipant.count({ where: { hangId, userId: blockedIds, state: 'joined' } })) > 0
  );
}

export async function findPeople(
  context: Context,
  lookup: HangLookup,
  summary: HangSummary,
): Promise<HangPeople> {
  const { hostId, myState, joinedCount } = summary;
  const cardShowsAll = myState === null && summary.participants.length === joinedCount;
  if (cardShowsAll) return presentPeopleOnCard(summary);

  const isHost = hostId === lookup.userId;
  const participants = await listParticipants(lookup, isHost);
  const me = participants.find(({ userId }) => userId === lookup.userId);
  const guests = presentGuestDetails(context, summary, participants, isHost);
  const hasHiddenGuest = guests.length < joinedCount;

  return {
    ...(isHost ? await findHostLists(context, summary, participants) : NO_HOST_LISTS),
    participants: guests,
    myNote: me?.note ?? null,
    myConfirmation: me?.confirmation ?? null,
    myTimes: presentTickedTimes(summary, me),
    hasAvoidedGuest: myState === 'joined' && hasHiddenGuest && (await hasBlockedAGuest(lookup)),
  };
}
