import type { HangSummary } from '@stoopside/contract';
import type { BadgeProps } from '../../../../components/ui';
import { isMe } from '../../../../core/signIn';
import { t } from '../../../../i18n';
import { isOver, mayStillBeRunning } from '../../status';

/** An open hang has none, and nor has a status from a newer server that this app does not know. */
function statusBadge(hang: HangSummary, now: Date): BadgeProps | null {
  switch (hang.status) {
    case 'full':
    case 'closed':
      return { label: t(`hangs.statuses.${hang.status}`), tone: 'neutral' };
    case 'cancelled':
      return { label: t('hangs.statuses.cancelled'), tone: 'danger' };
    case 'expired':
      return mayStillBeRunning(hang, now)
        ? { label: t('hangs.statuses.started'), tone: 'good' }
        : { label: t('hangs.statuses.ended'), tone: 'neutral' };
    default:
      return null;
  }
}

function myPartBadge({
  requestCount,
  hostId,
  myState,
  myWaitlistPlace,
  can,
}: HangSummary): BadgeProps | null {
  if (requestCount) return { label: t('board.requests', { count: requestCount }) };
  if (isMe(hostId)) return { label: t('board.hosting') };
  if (can.confirm) return { label: t('hangs.stillComing'), tone: 'warning' };
  if (myState === 'joined') return { label: t('board.going'), tone: 'good' };
  if (myState === 'requested') return { label: t('hangs.requested'), tone: 'warning' };
  if (myState === 'invited') return { label: t('hangs.invited') };
  return myWaitlistPlace === null
    ? null
    : { label: t('board.waiting', { place: myWaitlistPlace }), tone: 'warning' };
}

function crewBadge({ crewCount }: HangSummary): BadgeProps | null {
  return crewCount > 0 ? { label: t('board.fromCrew', { count: crewCount }) } : null;
}

/** The status unless it is open, then the viewer's own part in the hang or else their Crew's. */
export function cardBadges(hang: HangSummary, now: Date): BadgeProps[] {
  const personal = isOver(hang) ? null : (myPartBadge(hang) ?? crewBadge(hang));
  return [statusBadge(hang, now), personal].filter((badge) => badge !== null);
}
