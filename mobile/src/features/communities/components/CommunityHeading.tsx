import type { Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Heading } from '../../../components/ui';
import { placeIcon } from '../../../core/theme';
import { describeCommunity } from '../describeCommunity';

export function CommunityHeading({ community }: { community: Community }): ReactElement {
  return (
    <Heading
      look={placeIcon(community.placeType)}
      title={community.name}
      detail={describeCommunity(community)}
    />
  );
}
