import type { Context } from '../context';
import { selectIds } from '../db/sql';
import { hiddenFrom } from './blocks';

/** The ids of those who see `$userId` on the map, who are also those whom `$userId` sees there. */
export const MAP_COMPANIONS = `
  SELECT DISTINCT theirs.user_id AS id
  FROM memberships mine JOIN memberships theirs USING (community_id)
  WHERE mine.user_id = $userId AND mine.status = 'active'
    AND theirs.user_id <> $userId AND theirs.status = 'active'
    AND NOT ${hiddenFrom('$userId', 'theirs.user_id')}`;

export function listCompanionIds(context: Context, userId: string): Promise<string[]> {
  return selectIds(context.db, MAP_COMPANIONS, { userId });
}
