import type { Position } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui';
import { useOpenTab } from '../../../core/routes';
import { t } from '../../../i18n';
import { dotted } from '../../../utils/words';
import { describeCommunity } from '../describeCommunity';
import { SAME_PLACE_M, useCommunitiesAt } from '../hooks/useCommunities';

/** Keeps one building from ending up with two half-empty communities. */
export function ExistingCommunities({ spot }: { spot: Position | null }): ReactElement | null {
  const openTab = useOpenTab();
  const existing = useCommunitiesAt(spot);
  if (existing.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('communityForm.existing', { meters: SAME_PLACE_M })}
      message={existing
        .map((community) => dotted(community.name, describeCommunity(community)))
        .join('\n')}
      action={{ label: t('communities.findOnMap'), onPress: () => openTab('Map') }}
    />
  );
}
