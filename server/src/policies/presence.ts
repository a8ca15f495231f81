import type { Context } from '../context';
import { selectIds } from '../db/sql';
import { hiddenFrom } from './blocks';

/** The ids of those who may see this user on the map, with repeats. The user sees the same people. */
export function mapViewersOf(userId: string): string {
  return `
    SELECT user_id AS id FROM memberships
    WHERE status = 'active' AND user_id <> ${userId} AND NOT ${hiddenFrom(userId, 'user_id')}
      AND community_id = ANY(ARRAY(
        SELECT community_id FROM memberships WHERE user_id = ${userId} AND status = 'active'
      ))`;
}

export function listMapViewerIds(context: Context, userId: string): Promise<string[]> {
  return selectIds(context.db, `SELECT DISTINCT id FROM (${mapViewersOf('$userId')}) viewer`, {
    userId,
  });
}

/** Those whose pin the user sees now, or who see the user's. */
export function listIdsInSightOf(context: Context, userId: string): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT DISTINCT id FROM (${mapViewersOf('$userId')}) viewer
     WHERE id IN (SELECT user_id FROM presences) OR $userId IN (SELECT user_id FROM presences)`,
    { userId },
  );
}
