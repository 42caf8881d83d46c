import { closeCoastline } from './closeCoastline.js';
import { computeRingArea, toPoints } from './geometry.js';

const BOX = [0, 0, 10, 10];

/** Takes each line as `[x, y, x, y, ...]`, and returns the area of the sea. */
function measureSea(...lines) {
  const toLine = (values) =>
    toPoints(values.flatMap((value, index) => (index % 2 ? [] : [[value, values[index + 1]]])));
  return closeCoastline(lines.map(toLine), BOX).reduce(
    (sum, ring) => sum + computeRingArea(ring),
    0,
  );
}

test('closes a line around the corners on its right', () => {
  expect(measureSea([0, 3, 10, 3])).toBe(70);
});

test('closes a bay that enters and leaves by the same side', () => {
  expect(measureSea([2, 10, 2, 6, 5, 6, 5, 10])).toBe(12);
});

test('goes round the whole box to close a peninsula', () => {
  expect(measureSea([5, 10, 5, 6, 2, 6, 2, 10])).toBe(88);
});

test('joins the two shores of a strait', () => {
  expect(measureSea([0, 3, 10, 3], [10, 5, 0, 5])).toBe(20);
});

test('keeps the seas on both sides of an isthmus apart', () => {
  expect(measureSea([10, 3, 0, 3], [0, 5, 10, 5])).toBe(80);
});

test('surrounds a lone island with sea', () => {
  expect(measureSea([2, 2, 2, 4, 4, 4, 4, 2, 2, 2])).toBe(96);
});

test('surrounds a lone lagoon with land', () => {
  expect(measureSea([2, 2, 4, 2, 4, 4, 2, 4, 2, 2])).toBe(4);
});

test('continues a loose end to the nearest side', () => {
  expect(measureSea([0, 3, 8, 3])).toBe(70);
});
