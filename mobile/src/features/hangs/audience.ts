import { isHome, type Community, type HangSummary } from '@stoopside/contract';
import { t } from '../../i18n';
import type { Question } from '../../services/device/types';

export const AUDIENCES = ['nearby', 'community', 'invited'] as const;
export type Audience = (typeof AUDIENCES)[number];

export function audienceOf({ inviteOnly, showNearby }: HangSummary): Audience {
  if (inviteOnly) return 'invited';
  return showNearby ? 'nearby' : 'community';
}

/** In a home, a hang shows to people nearby only once its host has said yes. */
export function defaultAudience(community: Community | undefined): Audience {
  const needsConsent = !community || (isHome(community.placeType) && !community.myShowNearby);
  return needsConsent ? 'community' : 'nearby';
}

export function shouldAskAboutNearby(community: Community | undefined): boolean {
  return community?.myShowNearby === null && isHome(community.placeType);
}

export function nearbyQuestion(): Question {
  return {
    title: t('hangForm.nearbyQuestion.title'),
    message: t('hangForm.nearbyQuestion.message'),
    confirmLabel: t('hangForm.nearbyQuestion.yes'),
    cancelLabel: t('hangForm.nearbyQuestion.no'),
  };
}

export function describeAudience(audience: Audience, community: string): string {
  return t(`hangs.visibleTo.${audience}`, { community });
}
