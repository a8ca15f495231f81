import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMap, { Circle, Marker } from 'react-native-maps';
import { MapCanvas } from '../map/MapCanvas';

const HERE = { lat: 40.68, lng: -73.97 };
const LOFTS = { id: 'lofts', name: 'Bergen Lofts', placeType: 'apartment', ...HERE };
const GYM = { id: 'gym', name: 'Iron Gym', placeType: 'gym', lat: 40.6803, lng: -73.9703 };
const MAYA = {
  id: 'a1b2',
  displayName: 'Maya',
  photoUrl: null,
  shownAt: new Date(2027, 0, 8, 18, 5).toISOString(),
  ...HERE,
};
const CITY_DEGREES = 0.5;
const STREET_DEGREES = 0.001;

const animateToRegion = jest.spyOn(NativeMap.prototype, 'animateToRegion').mockImplementation();
const fitToCoordinates = jest.spyOn(NativeMap.prototype, 'fitToCoordinates').mockImplementation();

afterEach(() => jest.clearAllMocks());

function nativeMapSends(handler, nativeEvent = {}) {
  act(() => screen.UNSAFE_getByType('RNMapsMapView').props[handler]({ nativeEvent }));
}

function showMap(props) {
  render(<MapCanvas focus={HERE} {...props} />);
  nativeMapSends('onMapReady');
}

function zoomTo(degrees, { lat, lng } = HERE) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: degrees, longitudeDelta: degrees };
  nativeMapSends('onRegionChangeComplete', { region });
}

function pressPin(name) {
  const event = { stopPropagation: jest.fn() };
  fireEvent.press(screen.getByRole('button', { name }), event);
  return event;
}

const pinNames = () => screen.queryAllByRole('button').map((pin) => pin.props.accessibilityLabel);

describe('communities', () => {
  it('cluster at low zoom when they are near each other', () => {
    showMap({ communities: [LOFTS, GYM] });

    zoomTo(CITY_DEGREES);

    expect(pinNames()).toEqual(['2 communities']);
  });

  it('each have a pin at street zoom', () => {
    showMap({ communities: [LOFTS, GYM] });

    zoomTo(STREET_DEGREES);

    expect(pinNames()).toEqual(['Bergen Lofts', 'Iron Gym']);
  });

  it('stand side by side when they share a spot', () => {
    showMap({ communities: [LOFTS, { ...GYM, ...HERE }] });

    zoomTo(STREET_DEGREES);

    const [first, second] = screen.UNSAFE_getAllByType(Marker);
    expect(second.props.coordinate).not.toEqual(first.props.coordinate);
  });

  it('are zoomed in on when their cluster is pressed', () => {
    showMap({ communities: [LOFTS, GYM] });

    pressPin('2 communities');

    expect(fitToCoordinates.mock.lastCall[0]).toHaveLength(2);
  });
});

describe('a pin', () => {
  it('reports its community when pressed', () => {
    const onCommunityPress = jest.fn();
    showMap({ communities: [LOFTS], onCommunityPress });

    pressPin('Bergen Lofts');

    expect(onCommunityPress).toHaveBeenCalledWith('lofts');
  });

  it('reports its person when pressed', () => {
    const onPersonPress = jest.fn();
    showMap({ people: [MAYA], onPersonPress });

    pressPin(/^Maya/);

    expect(onPersonPress).toHaveBeenCalledWith(MAYA.id);
  });

  it('says when its person was there', () => {
    showMap({ people: [MAYA] });

    expect(screen.getByText(/^Here at (6|18):05/)).toBeOnTheScreen();
  });

  it('is drawn for a kind of place that the app does not know', () => {
    showMap({ communities: [{ ...LOFTS, placeType: 'library' }] });

    expect(pinNames()).toEqual(['Bergen Lofts']);
  });

  it('keeps its press from the map', () => {
    showMap({ communities: [LOFTS] });

    expect(pressPin('Bergen Lofts').stopPropagation).toHaveBeenCalled();
  });

  it('stops being redrawn once it is laid out', () => {
    showMap({ communities: [LOFTS] });

    fireEvent(screen.getByLabelText('Bergen Lofts'), 'layout');

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });
});

it('never clusters people', () => {
  const theo = { ...MAYA, id: 'c3d4', displayName: 'Theo', photoUrl: 'https://example.com/t.jpg' };
  showMap({ people: [MAYA, theo] });

  zoomTo(CITY_DEGREES);

  expect(pinNames()).toEqual([expect.stringMatching(/^Maya/), expect.stringMatching(/^Theo/)]);
});

it('draws a spot with its radius', () => {
  showMap({ spot: { ...HERE, radiusM: 150 } });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: screen.UNSAFE_getByType(Marker).props.coordinate,
    radius: 150,
  });
});

it('reports where it was pressed', () => {
  const onMapPress = jest.fn();
  showMap({ onMapPress });

  nativeMapSends('onPress', { coordinate: { latitude: 1, longitude: 2 } });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('reports a press on a named building', () => {
  const onMapPress = jest.fn();
  showMap({ onMapPress });

  nativeMapSends('onPoiClick', { name: 'Bergen Lofts', coordinate: { latitude: 1, longitude: 2 } });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

describe('out of view, the native map', () => {
  it('is unmounted on Android only', () => {
    showMap({});

    screen.rerender(<MapCanvas focus={HERE} isInView={false} />);

    expect(screen.UNSAFE_queryAllByType(NativeMap)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('comes back where it was left', () => {
    const onAreaChange = jest.fn();
    showMap({ onAreaChange });
    zoomTo(2, { lat: 10, lng: 20 });

    screen.rerender(<MapCanvas focus={HERE} isInView={false} />);
    screen.rerender(<MapCanvas focus={HERE} onAreaChange={onAreaChange} />);
    nativeMapSends('onMapReady');

    expect(onAreaChange).toHaveBeenLastCalledWith({ north: 11, south: 9, east: 21, west: 19 });
  });
});

describe('the area', () => {
  it('is the whole world at first when there is no focus', () => {
    const onAreaChange = jest.fn();

    showMap({ focus: null, onAreaChange });

    expect(onAreaChange).toHaveBeenCalledWith({ north: 90, south: -90, east: 180, west: -180 });
  });

  it('is reported after a move', () => {
    const onAreaChange = jest.fn();
    showMap({ onAreaChange });

    zoomTo(2, { lat: 10, lng: 20 });

    expect(onAreaChange).toHaveBeenLastCalledWith({ north: 11, south: 9, east: 21, west: 19 });
  });
});

describe('the focus', () => {
  it('moves the map, even if it came before the map was ready', () => {
    render(<MapCanvas focus={null} />);
    screen.rerender(<MapCanvas focus={HERE} />);
    animateToRegion.mockClear();

    nativeMapSends('onMapReady');

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 40.68, longitude: -73.97 });
  });

  it('leaves the map alone while it is the same object', () => {
    showMap({});

    screen.rerender(<MapCanvas focus={HERE} spot={{ ...HERE, radiusM: 150 }} />);

    expect(animateToRegion).not.toHaveBeenCalled();
  });
});
