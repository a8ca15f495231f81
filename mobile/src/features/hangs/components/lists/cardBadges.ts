import type { HangSummary } from '@stoopside/contract';
import type { BadgeProps } from '../../../../components/ui';
import { isMe } from '../../../../core/signIn';
import { t } from '../../../../i18n';
import { isOver } from '../../wording';

function statusBadge({ status }: HangSummary): BadgeProps | null {
  if (status === 'open') return null;
  return {
    label: t(`hangs.statuses.${status}`),
    tone: status === 'cancelled' ? 'danger' : 'neutral',
  };
}

function myPartBadge({
  requestCount,
  hostId,
  myState,
  myWaitlistPlace,
}: HangSummary): BadgeProps | null {
  if (requestCount) return { label: t('board.requests', { count: requestCount }) };
  if (isMe(hostId)) return { label: t('board.hosting') };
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
export function cardBadges(hang: HangSummary): BadgeProps[] {
  const personal = isOver(hang) ? null : (myPartBadge(hang) ?? crewBadge(hang));
  return [statusBadge(hang), personal].filter((badge) => badge !== null);
}
