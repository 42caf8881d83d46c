import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { createLine } from '@embellie/domain/guidance/line';
import { chooseLabelSide } from './streetLabel.js';

const USER = { lat: 45.9, lon: 6.1 };
const [EAST, SOUTH, WEST] = [90, 180, 270];

/** The user heads north, to a turn towards `exitBearing`. One point is one metre. */
function chooseSide({ exitBearing, turnDistanceM = 200, heading = 0 }) {
  const turn = offsetCoordinate(USER, 0, turnDistanceM);
  const line = createLine([USER, turn, offsetCoordinate(turn, exitBearing, 500)]);
  const view = { userCoordinate: USER, heading, metresPerPoint: 1, controlsTop: 100 };
  return chooseLabelSide(line, 1, view);
}

test.each([
  [EAST, 'left'],
  [WEST, 'right'],
])('labels a turn towards %d degrees on the %s, off the route', (exitBearing, expectedSide) => {
  expect(chooseSide({ exitBearing })).toBe(expectedSide);
});

test('accounts for the rotation of the map', () => {
  expect(chooseSide({ exitBearing: WEST, heading: SOUTH })).toBe('left');
});

test('shows no label under the controls', () => {
  expect(chooseSide({ exitBearing: WEST, turnDistanceM: 90 })).toBeNull();
});

test('shows no label beside the user', () => {
  expect(chooseSide({ exitBearing: EAST, turnDistanceM: 20 })).toBeNull();
});
