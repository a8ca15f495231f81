import type { MyCommunity } from '@stoopside/contract';
import Flag from 'lucide-react-native/icons/flag';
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
  const detail = dotted(describeCommunity(community), openReports);

  return (
    <Row
      title={name}
      detail={detail}
      aria-label={dotted(withUnread(name, unreadCount), detail)}
      leading={<IconTile {...placeIcon(placeType)} />}
      trailing={
        <>
          {openReports !== undefined && <Flag size={18} color={colors.danger} />}
          <CountBadge count={unreadCount} />
        </>
      }
      onPress={() => stack.navigate('Community', { communityId: id })}
    />
  );
}
