import { interpolateWidth } from './style.js';

const STOPS = [[10, 1], [12, 4], [16, 8]]; // prettier-ignore

test.each([
  [8, 1],
  [11, 2],
  [12, 4],
  [17, 8],
])('the width at zoom %i is %d', (zoom, expectedWidth) => {
  expect(interpolateWidth(STOPS, zoom)).toBe(expectedWidth);
});
