import type { Hang as HangReply, HangPeriod } from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangAnnouncement, type Hang } from '../../../db/models';
import { selectRow } from '../../../db/sql';
import { amongHangsOf, onBoardOf, onCommunityListOf } from '../../../policies/hangLists';
import { LIVE_STATUSES } from '../../../policies/hangStates';
import { hangNotFound, seatedOrInvited } from '../../../policies/hangVisibility';
import { findBestTime, presentAnnouncement } from '../../../presenters/hangDetail';
import { presentHangSummary } from '../../../presenters/hangs';
import { countFiles } from '../../chats/queries/messages';
import { listDocuments } from '../../files/hangDocuments';
import { findPeople } from './people';
import { findEarlierChat, findNextHangId } from './related';
import { requireVisibleHang, type HangLookup } from './visibleHangs';

interface DetailRow extends Pick<Hang, 'cancelReason' | 'communityTold' | 'weekNumber'> {
  isSeatedOrInvited: boolean;
  isOnBoard: boolean;
  isMine: boolean;
  isOnCommunityList: boolean;
}

async function requireDetailRow(
  context: Context,
  { userId, hangId }: HangLookup,
  period: HangPeriod,
): Promise<DetailRow> {
  const row = await selectRow<DetailRow>(
    context.db,
    `SELECT h.cancel_reason AS "cancelReason", h.community_told AS "communityTold",
       h.week_number AS "weekNumber",
       ${seatedOrInvited('me.state')} AS "isSeatedOrInvited",
       ${onBoardOf('h', '$userId')} AS "isOnBoard",
       ${amongHangsOf('h', '$userId', period)} AS "isMine",
       ${onCommunityListOf('h', '$userId', period)} AS "isOnCommunityList"
     FROM hangs h LEFT JOIN hang_participants me ON me.hang_id = h.id AND me.user_id = $userId
     WHERE h.id = $hangId`,
    { userId, hangId, now: context.clock.now() },
  );
  if (!row) throw hangNotFound();
  return row;
}

async function listAnnouncements(hangId: string): Promise<HangReply['announcements']> {
  const announcements = await HangAnnouncement.findAll({ where: { hangId }, order: ['serial'] });
  return announcements.map(presentAnnouncement);
}

/** Every member's phone asks for a new hang, so each query runs only for a viewer who can need it. */
export async function getHang(context: Context, lookup: HangLookup): Promise<HangReply> {
  const { userId, hangId } = lookup;
  const now = context.clock.now();
  const summary = presentHangSummary(context, await requireVisibleHang(context, lookup), now);
  const isHost = summary.hostId === userId;
  const hasSeat = summary.myState === 'joined';
  const period = LIVE_STATUSES.includes(summary.status) ? 'upcoming' : 'past';
  const isStillToStart = period === 'upcoming' && new Date(summary.startsAt) > now;
  const detail = await requireDetailRow(context, lookup, period);

  return {
    ...summary,
    ...(await findPeople(context, lookup, summary)),
    bestTime: isHost ? findBestTime(summary) : null,
    communityTold: isHost ? detail.communityTold : null,
    cancelReason: hasSeat || summary.myLeftReason === 'cancelled' ? detail.cancelReason : null,
    listedOn: {
      board: detail.isOnBoard,
      mine: detail.isMine ? period : null,
      community: detail.isOnCommunityList ? period : null,
    },
    announcements: detail.isSeatedOrInvited ? await listAnnouncements(hangId) : null,
    documents: detail.isSeatedOrInvited ? await listDocuments(hangId) : null,
    earlierChat: detail.weekNumber > 1 ? await findEarlierChat(context, lookup) : null,
    nextHangId: isStillToStart ? null : await findNextHangId(context, lookup),
    fileCount: summary.chatId === null ? null : await countFiles(context, userId, summary.chatId),
  };
}
