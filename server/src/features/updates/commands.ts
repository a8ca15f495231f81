import { DAY_MS, MAX_DAILY_ANNOUNCED_HANGS } from '@stoopside/contract';
import type { CommunityUpdateKind, HangUpdateKind, PlanChange } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { NewHangNotice, Update, type Hang, type UpdateDetails } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { listNewHangAudience } from '../../policies/updates';
import { Refusal } from '../../refusal';
import { shiftTime } from '../../services/clock';
import { eraseMailOf } from '../mail/cleanUp';
import { deliverUpdate } from './deliver';

interface News {
  to: string[];
  /** The user who caused the update. They are not notified. */
  actorId?: string;
}

interface HangNews extends News, Pick<UpdateDetails, 'text' | 'state'> {
  kind: HangUpdateKind;
  change?: PlanChange;
}

interface CommunityNews extends News, Pick<UpdateDetails, 'isReturn'> {
  kind: CommunityUpdateKind;
}

/** The earlier updates, by the same person about the same hang, that a new one takes the place of. */
const REPLACED_KINDS: Partial<Record<HangUpdateKind, HangUpdateKind[]>> = {
  asked: ['asked', 'request_withdrawn', 'waitlist_left'],
  request_withdrawn: ['asked', 'request_withdrawn'],
  running_late: ['running_late'],
};

/** Tells people of something that happened to a hang. Runs in its caller's transaction. */
export async function recordUpdates(
  context: Context,
  hang: Hang,
  { kind, to, actorId, change, text, state }: HangNews,
): Promise<void> {
  const replacedKinds = REPLACED_KINDS[kind];
  if (replacedKinds && actorId) {
    const where = { userId: to, hangId: hang.id, actorId, kind: replacedKinds };
    await Update.update({ replaced: true, read: true }, { where });
  }
  const details = { text, state, hangTitle: hang.title };
  await deliverUpdate(context, to, { kind, hangId: hang.id, actorId, change, details });
}

/** Tells people of something that happened in a community. Runs in its caller's transaction. */
export function recordCommunityUpdates(
  context: Context,
  communityId: string,
  { kind, to, actorId, isReturn }: CommunityNews,
): Promise<void> {
  return deliverUpdate(context, to, { kind, communityId, actorId, details: { isReturn } });
}

/**
 * Returns false, and tells nobody, past the host's daily limit. The caller has locked the host's
 * account. Members are told after the commit, so that posting takes no longer in a large community.
 */
export async function announceNewHang(context: Context, { id, hostId }: Hang): Promise<boolean> {
  const now = context.clock.now();
  const announcedToday = await NewHangNotice.count({
    where: { hostId, createdAt: { [Op.gt]: shiftTime(now, -DAY_MS) } },
  });
  if (announcedToday >= MAX_DAILY_ANNOUNCED_HANGS) return false;

  await NewHangNotice.create({ hangId: id, hostId, membersTold: false, createdAt: now });
  afterCommit('tell members of new hangs', () => tellMembersOfNewHangs(context));
  return true;
}

/** Also a job, for a process that died right after a hang was posted. */
export function tellMembersOfNewHangs(context: Context): Promise<void> {
  return inTransaction(context, async () => {
    const notice = await NewHangNotice.findOne({
      where: { membersTold: false },
      order: ['createdAt'],
      lock: true,
      skipLocked: true,
    });
    if (!notice) return;

    const { hangId, hostId } = notice;
    const memberIds = await listNewHangAudience(context, hangId);
    await deliverUpdate(context, memberIds, { kind: 'posted', hangId, actorId: hostId });
    await notice.update({ membersTold: true });
    afterCommit('tell members of new hangs', () => tellMembersOfNewHangs(context));
  });
}

async function requireSerial(userId: string, id: string): Promise<string> {
  const update = await Update.findOne({ where: { id, userId } });
  if (!update) throw new Refusal('not_found', 'This update is not available');
  return update.serial;
}

export async function markUpdatesRead(
  context: Context,
  userId: string,
  upToId: string | undefined,
): Promise<void> {
  const upTo = upToId ? { serial: { [Op.lte]: await requireSerial(userId, upToId) } } : {};
  const [count] = await Update.update({ read: true }, { where: { userId, read: false, ...upTo } });
  if (count > 0) context.live.emit([userId], 'updates:changed');
}

export async function eraseUpdatesAndMail(userId: string): Promise<void> {
  await Update.destroy({ where: { userId } });
  await eraseMailOf(userId);
}
