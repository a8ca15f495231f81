import type { MyCommunity } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { CountBadge, IconTile, Row } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { colors, placeIcon } from '../../../core/theme';
import { dotted, withUnread } from '../../../utils/words';
import { describeCommunity, describeOpenReports } from '../describeCommunity';

export function CommunityRow({ community }: { community: MyCommunity }): ReactElement {
  const stack = useStack();
  const { id, name, placeType, unreadCount } = community;
  const openReports = describeOpenReports(community);
  const detail = openReports ?? describeCommunity(community);

  return (
    <Row
      title={name}
      detail={detail}
      detailColor={openReports && colors.danger}
      aria-label={dotted(withUnread(name, unreadCount), detail)}
      leading={<IconTile {...placeIcon(placeType)} />}
      trailing={<CountBadge count={unreadCount} />}
      onPress={() => stack.navigate('Community', { communityId: id })}
    />
  );
}
