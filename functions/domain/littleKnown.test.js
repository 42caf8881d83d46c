import { computeLittleKnownWeight, isLittleKnown } from './littleKnown.js';

const createPlace = (popularity, ratingAvg = 0, ratingCount = 0) => ({
  popularity,
  ratingAvg,
  ratingCount,
});

test.each([
  [5, false],
  [6, true],
  [25, true],
  [26, false],
])('an unrated place of popularity %d is little-known: %s', (popularity, expected) => {
  expect(isLittleKnown(createPlace(popularity))).toBe(expected);
});

test('three good reviews make an obscure place worthwhile', () => {
  expect(isLittleKnown(createPlace(1, 4.5, 3))).toBe(true);
});

test('three poor reviews rule a place out', () => {
  expect(isLittleKnown(createPlace(15, 2, 3))).toBe(false);
});

test('the least popular little-known place outweighs the most popular place', () => {
  expect(computeLittleKnownWeight(createPlace(1, 5, 3))).toBeGreaterThan(
    computeLittleKnownWeight(createPlace(100)),
  );
});
