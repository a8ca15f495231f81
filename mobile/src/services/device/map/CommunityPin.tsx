import type { Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import type { LatLng } from 'react-native-maps';
import { colors, placeIcon, tones } from '../../../core/theme';
import { RoundPin } from './RoundPin';

interface CommunityPinProps {
  community: Community;
  /** The map clusters those of its direct children that have a prop of this name. */
  coordinate: LatLng;
  onPress?: (communityId: string) => void;
}

export function CommunityPin({ community, coordinate, onPress }: CommunityPinProps): ReactElement {
  const { icon: Icon, tone } = placeIcon(community.placeType);

  return (
    <RoundPin
      coordinate={coordinate}
      label={community.name}
      color={tones[tone].ink}
      onPress={() => onPress?.(community.id)}
    >
      <Icon size={20} color={colors.onPrimary} />
    </RoundPin>
  );
}
