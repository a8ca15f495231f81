/** Whom the next week of a weekly hang invites. */
import { Op } from 'sequelize';
import { Hang, HangParticipant } from '../../../db/models';

const WEEKS_THAT_MAKE_A_REGULAR = 3;

export function hadSeat({ state, leftAfterStart }: HangParticipant): boolean {
  return state === 'joined' || leftAfterStart;
}

async function listStillInvited({ id, hostId }: Hang): Promise<string[]> {
  const people = await HangParticipant.findAll({
    where: { hangId: id, userId: { [Op.ne]: hostId }, excluded: false },
  });
  return people.map(({ userId }) => userId);
}

/** Skipped weeks are not among the three, though a seat in one of them counts like any other. */
async function listRecentGuests({ seriesId, hostId }: Hang): Promise<string[]> {
  const oldestWeek = await Hang.findOne({
    where: { seriesId, status: { [Op.ne]: 'cancelled' } },
    order: [['weekNumber', 'DESC']],
    offset: WEEKS_THAT_MAKE_A_REGULAR - 1,
  });
  const history = await HangParticipant.findAll({
    where: { userId: { [Op.ne]: hostId } },
    include: {
      association: 'hang',
      attributes: [],
      where: { seriesId, weekNumber: { [Op.gte]: oldestWeek?.weekNumber ?? 1 } },
    },
    order: [['hang', 'weekNumber', 'ASC']],
  });

  const userIds = new Set<string>();
  for (const participant of history) {
    if (participant.excluded) userIds.delete(participant.userId);
    else if (hadSeat(participant)) userIds.add(participant.userId);
  }
  return [...userIds];
}

export function listRegularIds(latestWeek: Hang): Promise<string[]> {
  return latestWeek.inviteOnly ? listStillInvited(latestWeek) : listRecentGuests(latestWeek);
}
