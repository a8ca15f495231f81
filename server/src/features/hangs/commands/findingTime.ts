/** Find a time: invited people tick the times they can make, and the host picks one. */
import type { Hang as HangReply } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { HangParticipant, type Hang } from '../../../db/models';
import { assertMay } from '../../../policies/hangActions';
import { timesOnOffer } from '../../../policies/hangStates';
import { invalidField } from '../../../refusal';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { EVERYONE } from './liveEvents';
import { getParticipant, listUserIds, moveTo, settleSeats } from './seats';

function requireOption(context: Context, hang: Hang, field: string, time: string): Date {
  const options = timesOnOffer(hang.timeOptions ?? [], context.clock.now());
  const option = options.find((option) => option.getTime() === Date.parse(time));
  if (!option) throw invalidField(field, 'That time has passed, or was not on offer');
  return option;
}

/** Call it once someone has answered or gone, with their row as it was before that. */
export async function tellHostIfLastToAnswer(
  context: Context,
  hang: Hang,
  before: HangParticipant,
): Promise<void> {
  const wasAwaited = before.state === 'invited' && before.availableTimes === null;
  if (!hang.timeOptions || !wasAwaited) return;

  const invited = await HangParticipant.findAll({ where: { hangId: hang.id, state: 'invited' } });
  if (invited.length > 0 && invited.every(({ availableTimes }) => availableTimes !== null)) {
    await recordUpdates(context, hang, { kind: 'times_answered', to: [hang.hostId] });
  }
}

export function setAvailability(
  context: Context,
  lookup: HangLookup,
  times: string[],
): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('setAvailability', facts);
    const availableTimes = times.map((time) => requireOption(context, hang, 'times', time));

    const participant = await getParticipant(hang, lookup.userId);
    if (participant.availableTimes) {
      // A changed answer keeps the place in line that the first one earned.
      await participant.update({ availableTimes });
    } else {
      await moveTo(context, hang, [lookup.userId], 'invited', { availableTimes });
      await tellHostIfLastToAnswer(context, hang, participant);
    }
    return EVERYONE;
  });
}

async function seatThoseAvailable(context: Context, hang: Hang): Promise<void> {
  const available = await HangParticipant.findAll({
    where: { hangId: hang.id, availableTimes: { [Op.contains]: [hang.startsAt] } },
    order: ['turn'],
  });
  const userIds = available.map(({ userId }) => userId);
  const guestSeats = (hang.cap ?? Infinity) - 1;

  await moveTo(context, hang, userIds.slice(0, guestSeats), 'joined');
  await moveTo(context, hang, userIds.slice(guestSeats), 'waitlisted');
  await settleSeats(context, hang);
}

export function pickTime(context: Context, lookup: HangLookup, time: string): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('pickTime', facts);
    const startsAt = requireOption(context, hang, 'startsAt', time);

    await hang.update({ startsAt, timeOptions: null });
    await seatThoseAvailable(context, hang);
    await HangParticipant.update({ availableTimes: null }, { where: { hangId: hang.id } });

    for (const state of ['joined', 'waitlisted', 'invited'] as const) {
      const to = await listUserIds(hang, [state]);
      await recordUpdates(context, hang, { kind: 'time_picked', to, actorId: hang.hostId, state });
    }
    return EVERYONE;
  });
}
