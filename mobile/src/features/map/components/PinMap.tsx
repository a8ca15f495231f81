import { useIsFocused } from '@react-navigation/native';
import type { Area, Community, Position } from '@stoopside/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VStack, IconButton, Notice } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { radius, shadows, space } from '../../../core/theme';
import { showFailure } from '../../../core/toasts';
import { t } from '../../../i18n';
import type { MapCanvasProps } from '../../../services/device/types';
import { ignoreFailure } from '../../../utils/promises';
import { useFirstCommunity } from '../../communities';
import { lastPosition, refreshPosition, useLocation } from '../../location';
import { usePeopleOnMap, usePins } from '../hooks/useMapData';

interface PinMapProps {
  MapCanvas: ComponentType<MapCanvasProps>;
  onChoose: (community: Community) => void;
}

/** Starts where the user is or, without location, at one of their communities. */
export function PinMap({ MapCanvas, onChoose }: PinMapProps): ReactElement {
  const stack = useStack();
  const isInView = useIsFocused();
  const hasLocation = useLocation((location) => location.access === 'granted');
  const ownCommunity = useFirstCommunity();
  const [focus, setFocus] = useState<Position | null>(lastPosition() ?? ownCommunity ?? null);
  const [area, setArea] = useState<Area | null>(null);
  const pins = usePins(area);
  const people = usePeopleOnMap();

  useEffect(() => {
    if (hasLocation) ignoreFailure(refreshPosition().then(setFocus));
  }, [hasLocation]);

  function choose(communityId: string): void {
    const community = pins.data?.find(({ id }) => id === communityId);
    if (community) onChoose(community);
  }

  return (
    <VStack fill>
      <MapCanvas
        isInView={isInView}
        focus={focus}
        communities={pins.data}
        people={people.data}
        showsOwnPosition={hasLocation}
        onAreaChange={setArea}
        onCommunityPress={choose}
        onPersonPress={(userId) => stack.navigate('Person', { userId })}
      />
      {pins.error && (
        <View style={styles.failure}>
          <Notice
            tone="danger"
            message={pins.error.message}
            action={{
              label: t('common.retry'),
              variant: 'tertiaryDanger',
              onPress: () => void pins.refetch(),
            }}
          />
        </View>
      )}
      {hasLocation && (
        <View style={styles.locate}>
          <IconButton
            icon={LocateFixed}
            variant="surface"
            label={t('map.goToMe')}
            onPress={() => void refreshPosition().then(setFocus, showFailure)}
          />
        </View>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  failure: { position: 'absolute', top: space.sm, left: space.lg, right: space.lg },
  locate: {
    position: 'absolute',
    right: space.lg,
    bottom: space.xxl,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
});
