/** The record that the weeks of a weekly hang share. Each function runs in its caller's transaction. */
import type { PlanChange } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Hang, HangSeries, User } from '../../../db/models';
import { recordUpdates } from '../../updates/commands';
import { emitHangChanged, EVERYONE } from './liveEvents';

/** Makes a hang the latest week of its series, which repeats at its time in the host's present zone. */
export async function startSeries(hang: Hang): Promise<void> {
  const { timeZone } = await User.findByPk(hang.hostId, { rejectOnEmpty: true });
  const [series] = await HangSeries.upsert({
    id: hang.seriesId ?? undefined,
    hostId: hang.hostId,
    communityId: hang.communityId,
    latestHangId: hang.id,
    active: true,
    timeZone,
    firstStart: hang.startsAt,
    latestStart: hang.startsAt,
    placeText: hang.placeText,
    weeksWithoutGuests: 0,
  });
  await hang.update({ seriesId: series.id });
}

/** Gives later weeks the time or place that the latest week has just been given. */
export async function moveSeries(hang: Hang, change: PlanChange): Promise<void> {
  const { id: latestHangId, hostId, startsAt, placeText } = hang;
  const where = { hostId, latestHangId, active: true };
  if (change.startsAt) {
    await HangSeries.update({ firstStart: startsAt, latestStart: startsAt }, { where });
  }
  if (change.placeText) await HangSeries.update({ placeText }, { where });
}

/** Weeks that are posted already stay. Returns the latest week of each series that it stopped. */
export async function stopSeries(
  context: Context,
  where: Partial<Pick<HangSeries, 'id' | 'hostId' | 'communityId'>>,
): Promise<Hang[]> {
  const [, stopped] = await HangSeries.update(
    { active: false },
    { where: { ...where, active: true }, returning: true },
  );
  const weeks = await Hang.findAll({ where: { id: stopped.map((series) => series.latestHangId) } });
  for (const week of weeks) emitHangChanged(context, week, EVERYONE);
  return weeks;
}

export async function stopWeeklyHangsOnLeaving(
  context: Context,
  { userId, communityId }: { userId: string; communityId: string },
): Promise<void> {
  for (const week of await stopSeries(context, { hostId: userId, communityId })) {
    await recordUpdates(context, week, { kind: 'weekly_stopped_left', to: [userId] });
  }
}
