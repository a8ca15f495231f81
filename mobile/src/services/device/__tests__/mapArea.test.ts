import { toArea } from '../map/geometry';

function areaOf(overrides) {
  return toArea({ latitude: 0, longitude: 0, latitudeDelta: 2, longitudeDelta: 2, ...overrides });
}

it.each([
  ['iOS', 4],
  ['Android', -356],
])('puts west after east across longitude 180, as %s reports it', (_platform, longitudeDelta) => {
  expect(areaOf({ longitude: 179, longitudeDelta })).toMatchObject({ west: 177, east: -179 });
});

it.each([360, 400, 0])('takes a width of %i degrees as the whole world', (longitudeDelta) => {
  expect(areaOf({ longitude: 30, longitudeDelta })).toMatchObject({ west: -180, east: 180 });
});

it('stops at the poles', () => {
  expect(areaOf({ latitude: 10, latitudeDelta: 220 })).toMatchObject({ north: 90, south: -90 });
});
