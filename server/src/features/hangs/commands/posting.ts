import { isHome, startTimeProblem } from '@stoopside/contract';
import type { Created, Hang as HangReply, NewHang } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Hang } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { lockCommunity, requireMember } from '../../../policies/communities';
import { assertInvitable } from '../../../policies/hangInvitations';
import { LIVE_STATUSES } from '../../../policies/hangStates';
import { invalidField } from '../../../refusal';
import { attachDocuments } from '../../files/hangDocuments';
import { announceNewHang } from '../../updates/commands';
import { getHang } from '../queries/detail';
import { sendInvitations } from './invitations';
import { emitHangChanged, EVERYONE } from './liveEvents';
import { rememberNearbyAnswer } from './nearbyAnswer';
import { moveTo } from './seats';
import { startSeries } from './series';

async function findOriginalId(hostId: string, { hostAgainOf }: NewHang): Promise<string | null> {
  if (!hostAgainOf) return null;
  const earlier = await Hang.findOne({ where: { id: hostAgainOf, hostId } });
  if (!earlier) throw invalidField('hostAgainOf', 'This is not a hang that you hosted');
  return earlier.originalId ?? earlier.id;
}

/** The hang that an earlier try at the same post made. */
async function findEarlierTry(hostId: string, input: NewHang): Promise<Hang | null> {
  const { clientId, startsAt } = input;
  const sameClientId = clientId && (await Hang.findOne({ where: { hostId, clientId } }));
  if (sameClientId) return sameClientId;

  const originalId = await findOriginalId(hostId, input);
  if (!originalId) return null;
  return Hang.findOne({
    where: { originalId, startsAt: new Date(startsAt), status: LIVE_STATUSES },
  });
}

export function readStart(context: Context, field: string, time: string): Date {
  const start = new Date(time);
  const problem = startTimeProblem(start, context.clock.now());
  if (problem) throw invalidField(field, problem);
  return start;
}

function readTimeOptions(context: Context, input: NewHang): Date[] | null {
  if (!input.timeOptions) return null;
  if (!input.inviteOnly) {
    throw invalidField('timeOptions', 'Only a private hang can offer several times');
  }
  if (input.weekly) throw invalidField('weekly', 'A hang can repeat once its time is picked');

  const options = input.timeOptions.map((time) => readStart(context, 'timeOptions', time));
  options.sort((first, second) => first.getTime() - second.getTime());
  if (options.at(-1)?.getTime() !== Date.parse(input.startsAt)) {
    throw invalidField('startsAt', 'The start must be the latest of the times on offer');
  }
  return options;
}

async function insertHang(context: Context, hostId: string, input: NewHang): Promise<Hang> {
  const { communityId, inviteOnly = false, showNearby = true } = input;
  const startsAt = readStart(context, 'startsAt', input.startsAt);
  const timeOptions = readTimeOptions(context, input);

  const community = await lockCommunity(communityId);
  await requireMember(hostId, communityId);

  return Hang.create({
    communityId,
    hostId,
    type: input.type,
    title: input.title,
    note: input.note,
    startsAt,
    timeOptions,
    placeText: input.placeText,
    cap: input.cap,
    inviteOnly,
    showNearby: showNearby && !inviteOnly,
    inHome: isHome(community.placeType),
    status: 'open',
    clientId: input.clientId,
    originalId: await findOriginalId(hostId, input),
    createdAt: context.clock.now(),
  });
}

async function postHang(context: Context, hostId: string, input: NewHang): Promise<Hang> {
  const hang = await insertHang(context, hostId, input);
  await moveTo(context, hang, [hostId], 'joined');

  const inviteeIds = [...new Set(input.inviteeIds)];
  await assertInvitable(context, hang, inviteeIds);
  await sendInvitations(context, hang, inviteeIds);

  if (input.documentKeys) await attachDocuments(context, hang, input.documentKeys);
  if (input.weekly) await startSeries(hang);
  if (input.showNearby !== undefined) await rememberNearbyAnswer(context, hang);
  if (!hang.inviteOnly) await hang.update({ communityTold: await announceNewHang(context, hang) });
  emitHangChanged(context, hang, EVERYONE);
  return hang;
}

export async function createHang(
  context: Context,
  hostId: string,
  input: NewHang,
): Promise<Created<HangReply>> {
  if (!(await findEarlierTry(hostId, input))) await context.limits.spend('hangs', hostId);

  const { hang, isRepeat } = await inTransaction(context, async () => {
    // Tries that race take turns here, and the later ones find the first.
    await lockAccount(hostId);
    const earlier = await findEarlierTry(hostId, input);
    return {
      hang: earlier ?? (await postHang(context, hostId, input)),
      isRepeat: earlier !== null,
    };
  });
  return { created: await getHang(context, { userId: hostId, hangId: hang.id }), isRepeat };
}
