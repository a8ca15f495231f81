/** Short phrases about a hang, shared by its card and its detail. */
import type { HangSummary, Person } from '@stoopside/contract';
import { t } from '../../i18n';

export function describeHeadcount({ joinedCount, cap }: HangSummary): string {
  return cap === null
    ? t('hangs.joined', { joinedCount })
    : t('hangs.joinedOf', { joinedCount, cap });
}

export function describeWhereabouts({ community, distanceKm }: HangSummary): string | undefined {
  if (community) return community.name;
  return distanceKm === null ? undefined : t('hangs.away', { distanceKm });
}

export function describeAudience(community: string, showNearby: boolean): string {
  return showNearby
    ? t('hangs.seenNearby', { community })
    : t('hangs.seenByMembers', { community });
}

export function namesOf(people: Person[]): string {
  return people.map((person) => person.displayName).join(', ');
}

export function isOver({ status }: HangSummary): boolean {
  return status === 'cancelled' || status === 'expired';
}
