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
