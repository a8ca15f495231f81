import type { Context } from '../context';
import { selectIds } from '../db/sql';
import { hiddenFrom } from './blocks';

/** The ids of those who may see this user on the map. The user sees the same people there. */
export function mapViewersOf(userId: string): string {
  return `
    SELECT DISTINCT theirs.user_id AS id
    FROM memberships mine JOIN memberships theirs USING (community_id)
    WHERE mine.user_id = ${userId} AND mine.status = 'active'
      AND theirs.user_id <> ${userId} AND theirs.status = 'active'
      AND NOT ${hiddenFrom(userId, 'theirs.user_id')}`;
}

export function listMapViewerIds(context: Context, userId: string): Promise<string[]> {
  return selectIds(context.db, mapViewersOf('$userId'), { userId });
}

/** Those whose pin the user sees now, or who see the user's. */
export function listIdsInSightOf(context: Context, userId: string): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT id FROM (${mapViewersOf('$userId')}) viewer
     WHERE id IN (SELECT user_id FROM presences) OR $userId IN (SELECT user_id FROM presences)`,
    { userId },
  );
}
