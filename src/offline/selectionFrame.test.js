import { computeFrameBounds, moveCorner } from './selectionFrame.js';

const FRAME = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

test('moving a corner moves its two edges', () => {
  expect(moveCorner(FRAME, 'topRight', { x: 0.125, y: -0.125 })).toEqual({
    ...FRAME,
    top: 0.125,
    right: 0.875,
  });
});

test('a corner stops before the opposite one', () => {
  expect(moveCorner(FRAME, 'topLeft', { x: 1, y: 1 })).toMatchObject({ left: 0.55, top: 0.55 });
});

test('a corner stays on the map', () => {
  const frame = moveCorner(FRAME, 'bottomRight', { x: 1, y: 1 });
  expect(frame).toMatchObject({ right: 0.955, bottom: 0.94 });
});

test('the bounds of a frame follow the Mercator projection', () => {
  const lowerHalf = { left: 0.25, top: 0.5, right: 0.75, bottom: 1 };
  expect(computeFrameBounds(lowerHalf, [0, 0, 40, 60])).toEqual([10, 0, 30, 35.2644]);
});
