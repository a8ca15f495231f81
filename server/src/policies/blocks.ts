import { literal, Op } from 'sequelize';
import { User } from '../db/models';

/**
 * The one rule of blocking, as an SQL condition on two user ids: true if either has blocked the
 * other. Every list, count, file, update and live event goes through it.
 */
export function hiddenFrom(viewerId: string, userId: string): string {
  return `(${userId} IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
  ))`;
}

/** Those of these people whom a block hides from the viewer. */
export async function listHiddenIds(viewerId: string, userIds: string[]): Promise<string[]> {
  const hidden = await User.findAll({
    attributes: ['id'],
    where: { id: userIds, [Op.and]: literal(hiddenFrom('$viewerId', 'id')) },
    bind: { viewerId },
  });
  return hidden.map((user) => user.id);
}
