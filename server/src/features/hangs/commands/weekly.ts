/** The "Every week" switch. */
import type { Hang as HangReply, WeeklyInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangSeries, type Hang } from '../../../db/models';
import { assertMay } from '../../../policies/hangActions';
import { Refusal } from '../../../refusal';
import { getHang } from '../queries/detail';
import { findNextHangId } from '../queries/related';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { emitHangChanged, EVERYONE } from './liveEvents';
import { rememberNearbyAnswer } from './nearbyAnswer';
import { postDueWeeks } from './nextWeek';
import { startSeries, stopSeries } from './series';

/** After a host's change, posts a week that is now due, so that their reply can lead to it. */
export async function continueSeries(context: Context, hang: HangReply): Promise<HangReply> {
  if (!hang.weekly) return hang;
  await postDueWeeks(context, { hostId: hang.hostId });
  return getHang(context, { userId: hang.hostId, hangId: hang.id });
}

async function findLatestWeek(hang: Hang): Promise<Hang> {
  if (!hang.seriesId) return hang;
  const series = await HangSeries.findByPk(hang.seriesId, {
    include: 'latestHang',
    rejectOnEmpty: true,
  });
  return series.latestHang;
}

/** On any week of a series that was stopped, it goes on from the latest, with its regulars. */
export async function startWeekly(
  context: Context,
  lookup: HangLookup,
  { showNearby }: WeeklyInput,
): Promise<HangReply> {
  const started = await changeHang(context, lookup, async (hang, facts) => {
    if (facts.isHost && facts.isWeekly) return null;
    assertMay('startWeekly', facts);

    const latestWeek = await findLatestWeek(hang);
    if (await findNextHangId(context, { userId: hang.hostId, hangId: latestWeek.id })) {
      throw new Refusal('wrong_state', 'You are hosting this again already. Make that one weekly');
    }
    if (showNearby !== undefined && !latestWeek.inviteOnly) {
      await latestWeek.update({ showNearby });
      await rememberNearbyAnswer(context, latestWeek);
    }
    await startSeries(latestWeek);
    if (latestWeek.id !== hang.id) emitHangChanged(context, latestWeek, EVERYONE);
    return EVERYONE;
  });
  return continueSeries(context, started);
}

export function stopWeekly(context: Context, lookup: HangLookup): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    if (facts.isHost && !facts.isWeekly) return null;
    assertMay('stopWeekly', facts);

    if (hang.seriesId) await stopSeries(context, { id: hang.seriesId });
    return null;
  });
}
