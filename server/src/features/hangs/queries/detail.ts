import type { Hang as HangReply, HangSummary } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Block, Hang, HangAnnouncement, HangParticipant } from '../../../db/models';
import { selectIds, selectRow } from '../../../db/sql';
import { hiddenFrom } from '../../../policies/blocks';
import { listChatIdsOf } from '../../../policies/chats';
import { amongHangsOf, onBoardOf, onCommunityListOf } from '../../../policies/hangLists';
import { hangUpcoming, WAITING_STATES } from '../../../policies/hangStates';
import { hangNotFound, hangVisibleTo, seatedOrInvited } from '../../../policies/hangVisibility';
import {
  findBestTime,
  NO_HOST_LISTS,
  presentAnnouncement,
  presentGuestDetails,
  presentHostLists,
  presentTickedTimes,
  type HostLists,
} from '../../../presenters/hangDetail';
import { presentHangSummary } from '../../../presenters/hangs';
import { countFiles } from '../../chats/queries/messages';
import { listDocuments } from '../../files/hangDocuments';
import { findAcquaintances } from '../../people/queries';
import { requireVisibleHang, type HangLookup } from './visibleHangs';

interface DetailRow extends Pick<
  Hang,
  'cancelReason' | 'communityTold' | 'seriesId' | 'weekNumber'
> {
  isSeatedOrInvited: boolean;
  listedOn: HangReply['listedOn'];
  hiddenUserIds: string[];
}

async function requireDetailRow(
  context: Context,
  { userId, hangId }: HangLookup,
): Promise<DetailRow> {
  const row = await selectRow<DetailRow>(
    context.db,
    `SELECT h.cancel_reason AS "cancelReason", h.community_told AS "communityTold",
       h.series_id AS "seriesId", h.week_number AS "weekNumber",
       ${seatedOrInvited('h', '$userId')} AS "isSeatedOrInvited",
       json_build_object(
         'board', ${onBoardOf('h', '$userId')},
         'mine', CASE
           WHEN ${amongHangsOf('h', '$userId', 'upcoming')} THEN 'upcoming'
           WHEN ${amongHangsOf('h', '$userId', 'past')} THEN 'past'
         END,
         'community', CASE
           WHEN ${onCommunityListOf('h', '$userId', 'upcoming')} THEN 'upcoming'
           WHEN ${onCommunityListOf('h', '$userId', 'past')} THEN 'past'
         END
       ) AS "listedOn",
       ARRAY(
         SELECT p.user_id FROM hang_participants p
         WHERE p.hang_id = h.id AND ${hiddenFrom('$userId', 'p.user_id')}
       ) AS "hiddenUserIds"
     FROM hangs h WHERE h.id = $hangId`,
    { userId, hangId, now: context.clock.now() },
  );
  if (!row) throw hangNotFound();
  return row;
}

/** The host sees everyone. Others see those with a seat, and themselves. */
function listParticipants(
  { userId, hangId }: HangLookup,
  isHost: boolean,
  hiddenUserIds: string[],
): Promise<HangParticipant[]> {
  const shown = { hangId, userId: { [Op.notIn]: hiddenUserIds } };
  return HangParticipant.findAll({
    where: isHost ? shown : { ...shown, [Op.or]: { state: 'joined', userId } },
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

async function listAnnouncements(hangId: string): Promise<HangReply['announcements']> {
  const announcements = await HangAnnouncement.findAll({ where: { hangId }, order: ['serial'] });
  return announcements.map(presentAnnouncement);
}

async function findEarlierChat(
  context: Context,
  userId: string,
  { seriesId, weekNumber }: DetailRow,
): Promise<HangReply['earlierChat']> {
  if (weekNumber === 1) return null;
  const week = await Hang.findOne({
    where: {
      seriesId,
      weekNumber: { [Op.lt]: weekNumber },
      chatId: await listChatIdsOf(context, userId),
    },
    order: [['weekNumber', 'DESC']],
  });
  return week?.chatId ? { chatId: week.chatId, startsAt: week.startsAt.toISOString() } : null;
}

async function findNextHangId(
  context: Context,
  { userId, hangId }: HangLookup,
  { seriesId, weekNumber }: DetailRow,
): Promise<string | null> {
  const [id] = await selectIds(
    context.db,
    `SELECT h.id FROM hangs h
     WHERE (h.host_again_of = $hangId OR (h.series_id = $seriesId AND h.week_number > $weekNumber))
       AND ${hangUpcoming('h', '$now')} AND ${hangVisibleTo('h', '$userId')}
     ORDER BY h.starts_at LIMIT 1`,
    { userId, hangId, seriesId, weekNumber, now: context.clock.now() },
  );
  return id ?? null;
}

async function hasBlockedAGuest(
  { userId, hangId }: HangLookup,
  hiddenUserIds: string[],
): Promise<boolean> {
  if (hiddenUserIds.length === 0) return false;
  const blocks = await Block.findAll({ where: { blockerId: userId, blockedId: hiddenUserIds } });
  const blockedIds = blocks.map(({ blockedId }) => blockedId);
  return (
    (await HangParticipant.count({ where: { hangId, userId: blockedIds, state: 'joined' } })) > 0
  );
}

export async function getHang(context: Context, lookup: HangLookup): Promise<HangReply> {
  const { userId, hangId } = lookup;
  const now = context.clock.now();
  const summary = presentHangSummary(context, await requireVisibleHang(context, lookup), now);
  const isHost = summary.hostId === userId;
  const hasSeat = summary.myState === 'joined';
  const isStillToStart = summary.status !== 'cancelled' && new Date(summary.startsAt) > now;

  const detail = await requireDetailRow(context, lookup);
  const participants = await listParticipants(lookup, isHost, detail.hiddenUserIds);
  const me = participants.find((participant) => participant.userId === userId);

  return {
    ...summary,
    ...(isHost ? await findHostLists(context, summary, participants) : NO_HOST_LISTS),
    participants: presentGuestDetails(context, summary, participants, isHost),
    myNote: me?.note ?? null,
    myConfirmation: me?.confirmation ?? null,
    myTimes: presentTickedTimes(summary, me),
    bestTime: isHost ? findBestTime(summary) : null,
    communityTold: isHost ? detail.communityTold : null,
    cancelReason: hasSeat || summary.myLeftReason === 'cancelled' ? detail.cancelReason : null,
    listedOn: detail.listedOn,
    announcements: detail.isSeatedOrInvited ? await listAnnouncements(hangId) : null,
    documents: detail.isSeatedOrInvited ? await listDocuments(hangId) : null,
    earlierChat: await findEarlierChat(context, userId, detail),
    nextHangId: isStillToStart ? null : await findNextHangId(context, lookup, detail),
    fileCount: summary.chatId === null ? null : await countFiles(context, userId, summary.chatId),
    hasAvoidedGuest: hasSeat && (await hasBlockedAGuest(lookup, detail.hiddenUserIds)),
  };
}
