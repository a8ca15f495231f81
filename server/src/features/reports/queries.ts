import type {
  AdminReport,
  Page,
  PageQuery,
  ReportAudience,
  ReportSubject,
} from '@stoopside/contract';
import { literal, Op } from 'sequelize';
import type { Context } from '../../context';
import { Membership, Report } from '../../db/models';
import { pageModelsBy, toModelPage, type Sort } from '../../db/paging';
import { listHiddenIds } from '../../policies/blocks';
import { requireAdmin } from '../../policies/communities';
import { reportReadableBy, routeReport } from '../../policies/reports';
import { presentAdminReport, presentAudience } from '../../presenters/reports';

const NEWEST_FIRST: Sort = { by: 'createdAt', id: 'id', type: 'timestamptz', descending: true };

export async function listReports(
  context: Context,
  adminId: string,
  communityId: string,
  query: PageQuery,
): Promise<Page<AdminReport>> {
  const admin = await requireAdmin(adminId, communityId);

  const where = { communityId, [Op.and]: literal(reportReadableBy('"Report"', '$adminId')) };
  const reports = await Report.findAll({
    include: ['target', { association: 'message', include: ['chat'] }],
    ...pageModelsBy(NEWEST_FIRST, query, where, { adminId }),
  });
  const targetIds = reports.map((report) => report.targetUserId);
  const memberships = await Membership.findAll({ where: { communityId, userId: targetIds } });
  const hiddenIds = await listHiddenIds(adminId, targetIds);

  return toModelPage(reports, NEWEST_FIRST, query, (report) => {
    const targetMembership = memberships.find(({ userId }) => userId === report.targetUserId);
    // Admin tools ignore blocks, but anyone can become an admin by creating a community. Reporting
    // a stranger to it must not be a way to look past a block.
    const isTargetHidden =
      report.reporterId === adminId && !targetMembership && hiddenIds.includes(report.targetUserId);
    return presentAdminReport(context, report, { admin, targetMembership, isTargetHidden });
  });
}

export async function getAudience(
  context: Context,
  reporterId: string,
  subject: ReportSubject,
): Promise<ReportAudience> {
  return presentAudience(await routeReport(context, reporterId, subject));
}
