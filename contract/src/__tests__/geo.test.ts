import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { coarsen, metersBetween, positionQuerySchema } from '../geo';
import { forAll } from './forAll';

/** Generated doubles crowd around zero, so whole millionths are added to cover the globe. */
function anyDegrees(limit: number) {
  return fc.oneof(
    fc.double({ min: -limit, max: limit, noNaN: true }),
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6),
  );
}

const anyPosition = fc.record({ lat: anyDegrees(90), lng: anyDegrees(180) });

describe('a distance', () => {
  it.each([
    ['from London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
    ['across longitude 180', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
    ['over the pole', { lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 }, 111],
    ['to the far side of the world', { lat: 12, lng: 10 }, { lat: -12, lng: -170 }, 20_015],
  ])('is right %s', (_name, from, to, km) => {
    expect(Math.round(metersBetween(from, to) / 1000)).toBe(km);
  });

  it('is zero to the same place', () => {
    forAll(anyPosition, (place) => {
      expect(metersBetween(place, place)).toBe(0);
    });
  });

  it('is the same both ways', () => {
    forAll(fc.tuple(anyPosition, anyPosition), ([here, there]) => {
      expect(metersBetween(here, there)).toBeCloseTo(metersBetween(there, here));
    });
  });

  it('is never shortened by a detour, to within a metre', () => {
    forAll(fc.tuple(anyPosition, anyPosition, anyPosition), ([from, via, to]) => {
      const detour = metersBetween(from, via) + metersBetween(via, to);

      expect(metersBetween(from, to)).toBeLessThan(detour + 1);
    });
  });
});

describe('coarsening', () => {
  it('moves a position by less than 80 m', () => {
    forAll(anyPosition, (place) => {
      expect(metersBetween(place, coarsen(place))).toBeLessThan(80);
    });
  });

  it('leaves at most three decimals', () => {
    forAll(anyPosition, (place) => {
      for (const degrees of Object.values(coarsen(place))) {
        expect(String(degrees)).toMatch(/^-?\d+(\.\d{1,3})?$/);
      }
    });
  });
});

describe('a position in a query string', () => {
  it('is read as a phone writes it', () => {
    forAll(anyPosition, (place) => {
      const read = positionQuerySchema.parse({ lat: String(place.lat), lng: String(place.lng) });

      expect(metersBetween(read, place)).toBe(0);
    });
  });

  it.each(['', ' ', 'NaN', 'Infinity', '1e999', '0x10', '12,5', '90.0001', '-91'])(
    'is refused with a latitude of %j',
    (lat) => {
      expect(positionQuerySchema.safeParse({ lat, lng: '0' }).success).toBe(false);
    },
  );
});
