import type { Community } from '@stoopside/contract';
import Building from 'lucide-react-native/icons/building-complex';
import type { ReactElement } from 'react';
import { Badge, EmptyState, IconTile, ListView, Row } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { placeIcon } from '../../../core/theme';
import { t } from '../../../i18n';
import { distance, dotted } from '../../../utils/words';
import { describeCommunity } from '../../communities';
import { useNearestCommunities } from '../hooks/useMapData';

export function NearestList({
  onChoose,
}: {
  onChoose: (community: Community) => void;
}): ReactElement {
  const stack = useStack();
  const create = {
    label: t('communityForm.create'),
    onPress: () => stack.navigate('CreateCommunity'),
  };
  return (
    <ListView
      grouped
      list={useNearestCommunities()}
      empty={
        <EmptyState
          icon={Building}
          title={t('map.noneNear')}
          message={t('map.noneNearHint')}
          action={create}
        />
      }
      renderItem={(community) => (
        <Row
          title={community.name}
          detail={dotted(distance(community.distanceM), describeCommunity(community))}
          leading={<IconTile {...placeIcon(community.placeType)} />}
          trailing={community.myRole && <Badge tone="good" label={t('map.joined')} />}
          onPress={() => onChoose(community)}
        />
      )}
    />
  );
}
