/** Posting the next week of a weekly hang, once the latest has expired or was skipped. */
import { tz } from '@date-fns/tz';
import { latestStart } from '@stoopside/contract';
import { addWeeks, max } from 'date-fns';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Community, Hang, HangParticipant, HangSeries, User } from '../../../db/models';
import { LOCKED } from '../../../db/locks';
import { inTransaction } from '../../../db/transaction';
import { findMembership } from '../../../policies/communities';
import { upcomingAt } from '../../../policies/hangStates';
import { copyDocuments } from '../../files/hangDocuments';
import { recordUpdates } from '../../updates/commands';
import { hadSeat, listRegularIds } from '../queries/regulars';
import { emitHangChanged, EVERYONE, SEATED } from './liveEvents';
import { inviteRegulars } from './regulars';
import { moveTo } from './seats';
import { stopSeries, stopWeeklyHangsOnLeaving } from './series';

const MAX_WEEKS_WITHOUT_GUESTS = 3;

/** Counting from the first start keeps a time that one week's clock change had to shift. */
function findNextStart(series: HangSeries, now: Date): Date {
  const after = max([series.latestStart, now]);
  let start = series.firstStart;
  for (let weeks = 1; start <= after; weeks += 1) {
    start = addWeeks(series.firstStart, weeks, { in: tz(series.timeZone) });
  }
  return new Date(start);
}

/** In a row, up to and including the latest week. A skipped week leaves the count as it is. */
async function countWeeksWithoutGuests(series: HangSeries): Promise<number> {
  const { latestHang, hostId, weeksWithoutGuests } = series;
  if (latestHang.status === 'cancelled') return weeksWithoutGuests;

  const guests = await HangParticipant.findAll({
    where: { hangId: latestHang.id, userId: { [Op.ne]: hostId } },
  });
  return guests.some(hadSeat) ? 0 : weeksWithoutGuests + 1;
}

async function postWeek(context: Context, series: HangSeries, startsAt: Date): Promise<Hang> {
  const { latestHang, hostId, communityId } = series;
  const regularIds = await listRegularIds(latestHang);
  const hang = await Hang.create({
    communityId,
    hostId,
    type: latestHang.type,
    title: latestHang.title,
    note: latestHang.note,
    startsAt,
    placeText: series.placeText,
    cap: latestHang.cap,
    inviteOnly: latestHang.inviteOnly,
    showNearby: latestHang.showNearby,
    inHome: latestHang.inHome,
    status: 'open',
    originalId: latestHang.originalId ?? latestHang.id,
    seriesId: series.id,
    weekNumber: latestHang.weekNumber + 1,
    createdAt: context.clock.now(),
  });
  await moveTo(context, hang, [hostId], 'joined');
  await inviteRegulars(context, hang, regularIds);
  await copyDocuments(context, latestHang, hang);
  emitHangChanged(context, hang, EVERYONE);
  // The week before now leads to this one.
  emitHangChanged(context, latestHang, SEATED);
  return hang;
}

function listSeriesAwaitingAWeek(
  context: Context,
  where: { id?: string; hostId?: string },
): Promise<HangSeries[]> {
  return HangSeries.findAll({
    where: { ...where, active: true },
    include: { association: 'latestHang', where: { [Op.not]: upcomingAt(context.clock.now()) } },
  });
}

async function postOrStop(
  context: Context,
  { id, hostId, communityId }: HangSeries,
): Promise<void> {
  // Whatever else changes a series holds one of these locks, so read it again under both.
  await User.findByPk(hostId, LOCKED);
  await Community.findByPk(communityId, LOCKED);
  const [series] = await listSeriesAwaitingAWeek(context, { id });
  if (!series) return;

  // The host may have left at the very moment that they switched repeating on.
  if ((await findMembership(hostId, communityId))?.status !== 'active') {
    await stopWeeklyHangsOnLeaving(context, { userId: hostId, communityId });
    return;
  }

  const weeksWithoutGuests = await countWeeksWithoutGuests(series);
  if (weeksWithoutGuests >= MAX_WEEKS_WITHOUT_GUESTS) {
    await stopSeries(context, { id });
    await recordUpdates(context, series.latestHang, { kind: 'weekly_stopped_empty', to: [hostId] });
    return;
  }

  const now = context.clock.now();
  const startsAt = findNextStart(series, now);
  if (startsAt > latestStart(now)) return;
  const hang = await postWeek(context, series, startsAt);
  await series.update({ latestHangId: hang.id, latestStart: startsAt, weeksWithoutGuests });
}

export async function postDueWeeks(
  context: Context,
  where: { hostId?: string } = {},
): Promise<void> {
  for (const series of await listSeriesAwaitingAWeek(context, where)) {
    try {
      await inTransaction(context, () => postOrStop(context, series));
    } catch (error) {
      // One failing series must not hold up the rest. The next run tries it again.
      context.log.error(
        { err: error, seriesId: series.id },
        'Could not post the next week of a hang',
      );
    }
  }
}
