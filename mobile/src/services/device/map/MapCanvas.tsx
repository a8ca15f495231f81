/** Apple's map on iOS and Google's on Android, with near communities gathered into clusters. */
import type { Position } from '@stoopside/contract';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import type NativeMap from 'react-native-maps';
import type { MapPressEvent, PoiClickEvent, Region } from 'react-native-maps';
import { TOUCH_TARGET } from '../../../core/theme';
import type { MapCanvasProps } from '../types';
import { CommunityPin } from './CommunityPin';
import {
  regionAround,
  spreadApart,
  toArea,
  toCoordinate,
  toPosition,
  WHOLE_WORLD,
  WORLD_REGION,
} from './geometry';
import { PersonPin } from './PersonPin';
import { renderCluster } from './renderCluster';
import { SpotCircle } from './SpotCircle';

const NEIGHBOURHOOD_DEGREES = 0.03;
const FEW_STREETS_DEGREES = 0.012;
/** Any closer and every community has its own pin. */
const CLOSEST_CLUSTERED_ZOOM = 16;

interface MountedMapProps extends MapCanvasProps {
  startRegion?: Region;
  onRegionChange: (region: Region) => void;
}

function MountedMap({
  startRegion,
  onRegionChange,
  focus,
  communities,
  people,
  spot,
  showsOwnPosition = false,
  onAreaChange,
  onCommunityPress,
  onPersonPress,
  onMapPress,
}: MountedMapProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);
  const span = spot ? FEW_STREETS_DEGREES : NEIGHBOURHOOD_DEGREES;
  const [initialRegion] = useState(
    startRegion ?? (focus ? regionAround(focus, span) : WORLD_REGION),
  );
  const shownFocus = useRef(focus);

  useEffect(() => {
    // The native map drops a move that comes before it is ready.
    if (!isReady || !focus || focus === shownFocus.current) return;
    shownFocus.current = focus;
    map.current?.animateToRegion(regionAround(focus, span));
  }, [isReady, focus, span]);

  // A pin is drawn only once, so its key holds whatever would change its picture.
  const communityPins = useMemo(
    () =>
      spreadApart(communities ?? []).map((community) => (
        <CommunityPin
          key={`${community.id} ${community.placeType}`}
          community={community}
          coordinate={toCoordinate(community)}
          onPress={onCommunityPress}
        />
      )),
    [communities, onCommunityPress],
  );
  const personPins = useMemo(
    () =>
      spreadApart(people ?? []).map((person) => (
        <PersonPin
          key={`${person.id} ${person.shownAt} ${person.photoUrl ?? person.displayName}`}
          person={person}
          onPress={onPersonPress}
        />
      )),
    [people, onPersonPress],
  );

  function handleReady(): void {
    setIsReady(true);
    const region = startRegion ?? (focus && regionAround(focus, span));
    onAreaChange?.(region ? toArea(region) : WHOLE_WORLD);
  }

  function handleMove(region: Region): void {
    onRegionChange(region);
    onAreaChange?.(toArea(region));
  }

  function handlePress({ nativeEvent }: MapPressEvent | PoiClickEvent): void {
    onMapPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <ClusteredMap
      ref={map}
      initialRegion={initialRegion}
      radius={TOUCH_TARGET}
      maxZoom={CLOSEST_CLUSTERED_ZOOM}
      renderCluster={renderCluster}
      // The library's spiral loses pins when two clusters are in view.
      spiralEnabled={false}
      animationEnabled={false}
      showsUserLocation={showsOwnPosition}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      userInterfaceStyle="light"
      onMapReady={handleReady}
      onRegionChangeComplete={handleMove}
      onPress={handlePress}
      // Android reports a tap on a named place only here.
      onPoiClick={handlePress}
      style={styles.map}
    >
      {/* Clustering skips a fragment. It finds pins by index, so this one child stays first. */}
      <>
        {spot && <SpotCircle centre={spot} radiusM={spot.radiusM} />}
        {personPins}
      </>
      {communityPins}
    </ClusteredMap>
  );
}

/**
 * On Android, a map that stays mounted out of view leaks memory and loses its pins. There it is
 * unmounted, and comes back where it was left.
 */
export function MapCanvas({ isInView = true, ...props }: MapCanvasProps): ReactElement {
  const { focus } = props;
  const [last, setLast] = useState<{ focus: Position | null; region: Region }>();

  if (Platform.OS === 'android' && !isInView) return <View style={styles.map} />;
  return (
    <MountedMap
      {...props}
      startRegion={last?.focus === focus ? last.region : undefined}
      onRegionChange={(region) => setLast({ focus, region })}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
