import { distance, fileSize, initialOf } from '../words';

it.each([
  [1, '1 byte'],
  [1023, '1023 bytes'],
  [1024, '1 KB'],
  [1_024_000, '1 MB'],
  [2_202_010, '2.1 MB'],
  [26_214_400, '25 MB'],
])('writes %i bytes as %s', (bytes, words) => {
  expect(fileSize(bytes)).toBe(words);
});

it.each([
  [0, '100 m'],
  [949, '900 m'],
  [950, '1 km'],
  [1260, '1.3 km'],
])('writes %i metres as %s', (meters, words) => {
  expect(distance(meters)).toBe(words);
});

it('does not cut an emoji in half for an initial', () => {
  expect(initialOf('🌻 Sam')).toBe('🌻');
});
