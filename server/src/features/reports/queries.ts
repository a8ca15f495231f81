import type {
  AdminReport,
  Page,
  PageQuery,
  ReportAudience,
  ReportSubject,
} from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { hiddenFrom } from '../../policies/blocks';
import { assertAdmin } from '../../policies/communities';
import { routeReport } from '../../policies/reports';
import { presentPerson, unavailablePerson, type PersonRow } from '../../presenters/people';

interface ReportRow
  extends
    SortedRow,
    Pick<AdminReport, 'reason' | 'text' | 'messageId' | 'message' | 'hang' | 'status'> {
  target: PersonRow;
  targetIsHidden: boolean;
  createdAt: Date;
  canHideMessage: boolean;
  canRemoveMember: boolean;
}

/**
 * Anyone can become an admin by creating a community. Reporting a stranger to it must not be a way
 * to look past a block.
 */
const TARGET_IS_HIDDEN = `(
  r.reporter_id = $adminId AND ${hiddenFrom('$adminId', 'r.target_user_id')} AND NOT EXISTS (
    SELECT FROM memberships WHERE community_id = r.community_id AND user_id = r.target_user_id
  )
)`;

const REPORT_COLUMNS = `
  r.id, r.reason, r.text, r.message_id AS "messageId", r.message_copy AS message, r.hang_copy AS hang, r.status,
  r.created_at AS "createdAt",
  (SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key) FROM users WHERE id = r.target_user_id) AS target,
  ${TARGET_IS_HIDDEN} AS "targetIsHidden",
  (SELECT NOT hidden FROM messages WHERE id = r.message_id) IS TRUE AS "canHideMessage",
  (
    SELECT status <> 'removed' FROM memberships
    WHERE community_id = r.community_id AND user_id = r.target_user_id
  ) IS TRUE AS "canRemoveMember"`;

/** Ignores blocks, as all admin tools do. An admin never sees a report about themselves. */
export async function listReports(
  context: Context,
  adminId: string,
  communityId: string,
  query: PageQuery,
): Promise<Page<AdminReport>> {
  await assertAdmin(adminId, communityId);

  const paging = pageBy(
    { by: 'r.created_at', id: 'r.id', type: 'timestamptz', descending: true },
    query,
  );
  const rows = await selectRows<ReportRow>(
    context.db,
    `SELECT ${REPORT_COLUMNS}, ${paging.column} FROM reports r
     WHERE r.community_id = $communityId AND r.target_user_id <> $adminId ${paging.tail}`,
    { communityId, adminId, ...paging.bind },
  );

  return toPage(rows, query, (row) => ({
    id: row.id,
    targetUserId: row.target.id,
    target: row.targetIsHidden
      ? unavailablePerson(row.target.id)
      : presentPerson(context, row.target),
    reason: row.reason,
    text: row.text,
    messageId: row.messageId,
    message: row.message,
    hang: row.hang,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    can: { hideMessage: row.canHideMessage, removeMember: row.canRemoveMember },
  }));
}

export async function getAudience(
  reporterId: string,
  subject: ReportSubject,
): Promise<ReportAudience> {
  const { communityId } = await routeReport(reporterId, subject);
  return { audience: communityId ? 'admins' : 'operator' };
}
