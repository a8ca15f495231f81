/** Whom the next week of a weekly hang invites. */
import { Op } from 'sequelize';
import { Hang, HangParticipant } from '../../../db/models';

const WEEKS_THAT_MAKE_A_REGULAR = 3;

export function hadSeat({ state, leftAfterStart }: HangParticipant): boolean {
  return state === 'joined' || leftAfterStart;
}

/** Skipped weeks are not among the three, though a seat in one of them counts like any other. */
async function findOldestWeekThatCounts({ seriesId }: Hang): Promise<number> {
  const week = await Hang.findOne({
    where: { seriesId, status: { [Op.ne]: 'cancelled' } },
    order: [['weekNumber', 'DESC']],
    offset: WEEKS_THAT_MAKE_A_REGULAR - 1,
  });
  return week?.weekNumber ?? 1;
}

/** Those who had a seat lately or, for a private hang, were ever invited; unless put out since. */
export async function listRegularIds(latestWeek: Hang): Promise<string[]> {
  const { seriesId, hostId, inviteOnly } = latestWeek;
  const oldestWeek = inviteOnly ? 1 : await findOldestWeekThatCounts(latestWeek);
  const history = await HangParticipant.findAll({
    where: { userId: { [Op.ne]: hostId } },
    include: {
      association: 'hang',
      attributes: [],
      where: { seriesId, weekNumber: { [Op.gte]: oldestWeek } },
    },
    order: [['hang', 'weekNumber', 'ASC']],
  });

  const userIds = new Set<string>();
  for (const participant of history) {
    if (participant.excluded) userIds.delete(participant.userId);
    else if (inviteOnly || hadSeat(participant)) userIds.add(participant.userId);
  }
  return [...userIds];
}
