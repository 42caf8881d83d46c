import fc from 'fast-check';
import { listTravelFixes } from '../../../dev/standIns/listTravelFixes.js';
import { createFix, createPath, replayFixes } from '../../../test/support/guidance.js';
import { offsetCoordinate } from './compass.js';
import { createLine } from './line.js';
import { computeDisplayPose, isReversing, matchFix } from './matching.js';

const STRAIGHT = createLine(createPath([0, 0], [0, 1000]));
const OUT_AND_BACK = createLine(createPath([0, 0], [0, 1000], [0, 0]));
const LOOP = createLine(createPath([0, 0], [0, 500], [500, 500], [500, 0], [0, 0]));
const SWITCHBACK = createLine(createPath([0, 0], [300, 0], [300, 20], [0, 20]));
const CROSSING = createLine(createPath([0, 0], [0, 600], [300, 600], [300, 300], [-300, 300]));

const matchAll = (line, fixes) => replayFixes(fixes, (fix, match) => matchFix(line, fix, match));
const matchWalk = (line, ...offsets) =>
  matchAll(line, listTravelFixes(createPath(...offsets), 10)).at(-1);

describe('leaving the line', () => {
  test.each([
    { offsetM: 49, accuracyM: 0, isOnLine: true },
    { offsetM: 51, accuracyM: 0, isOnLine: false },
    { offsetM: 51, accuracyM: null, isOnLine: false },
    { offsetM: 75, accuracyM: 30, isOnLine: true },
    { offsetM: 85, accuracyM: 30, isOnLine: false },
  ])('$offsetM m away with accuracy $accuracyM gives $isOnLine', (example) => {
    const fix = createFix(example.offsetM, 500, { accuracyM: example.accuracyM });
    expect(matchFix(STRAIGHT, fix).isOnLine).toBe(example.isOnLine);
  });

  test('keeps the distance reached', () => {
    expect(matchWalk(STRAIGHT, [0, 0], [0, 400], [200, 400]).alongM).toBeCloseTo(400, 0);
  });

  test('ignores an approximate fix', () => {
    const fix = createFix(900, 900, { accuracyM: 2000 });
    expect(matchFix(STRAIGHT, fix)).toMatchObject({ alongM: 0, isOnLine: true });
  });

  test('detects travel against the line', () => {
    expect(isReversing(matchWalk(STRAIGHT, [0, 0], [0, 500], [0, 380]))).toBe(true);
  });
});

describe('a loop', () => {
  test('starts at its start even when the fix is nearer to its end', () => {
    expect(matchFix(LOOP, createFix(40, 0)).alongM).toBe(0);
  });

  test('ends at its end', () => {
    expect(matchAll(LOOP, listTravelFixes(LOOP.points, 10)).at(-1).alongM).toBeCloseTo(2000, 0);
  });

  test('can be joined halfway', () => {
    expect(matchFix(LOOP, createFix(500, 500)).alongM).toBeCloseTo(1000, 0);
  });
});

describe('an out-and-back track', () => {
  test('is joined on its outward half', () => {
    expect(matchFix(OUT_AND_BACK, createFix(3, 700)).alongM).toBeCloseTo(700, 0);
  });

  test('continues on its return half after the far end', () => {
    expect(matchWalk(OUT_AND_BACK, [0, 0], [0, 1000], [0, 980]).alongM).toBeCloseTo(1020, 0);
  });

  test('switches to its return half when the walker turns back early', () => {
    expect(matchWalk(OUT_AND_BACK, [0, 0], [0, 400], [0, 250]).alongM).toBeCloseTo(1750, 0);
  });

  test('stays on its outward half when the walker steps back a little', () => {
    expect(matchWalk(OUT_AND_BACK, [0, 0], [0, 400], [0, 350]).alongM).toBeCloseTo(350, 0);
  });
});

test('stays on the current leg of a switchback when the fix drifts towards the next', () => {
  expect(matchWalk(SWITCHBACK, [0, 0], [90, 0], [100, 14]).alongM).toBeCloseTo(100, 0);
});

test('matches a line whose points coincide', () => {
  const line = createLine(createPath([0, 0], [0, 0]));
  expect(matchFix(line, createFix(0, 10))).toMatchObject({ alongM: 0, isOnLine: true });
});

test('follows any of these shapes within 120 m under 10 m of GPS noise', () => {
  const noise = fc.record({ bearing: fc.nat(359), distanceM: fc.nat(10) });
  const lines = fc.constantFrom(OUT_AND_BACK, LOOP, SWITCHBACK, CROSSING);

  fc.assert(
    fc.property(lines, fc.array(noise, { minLength: 50 }), (line, errors) => {
      const fixes = listTravelFixes(line.points, 10).map((fix, index) => {
        const { bearing, distanceM } = errors[index % errors.length];
        return { ...offsetCoordinate(fix, bearing, distanceM), accuracyM: 10 };
      });
      return matchAll(line, fixes).every(
        ({ alongM }, index) => Math.abs(alongM - index * 10) < 120,
      );
    }),
    { seed: 4, numRuns: 100 },
  );
});

describe('the drawn position', () => {
  const getPose = (fix) => computeDisplayPose(STRAIGHT, fix, matchFix(STRAIGHT, fix));

  test('is on the line when the fix is near it', () => {
    expect(getPose(createFix(10, 500)).coordinate.lon).toBe(6);
  });

  test('is the fix itself on a neighbouring path', () => {
    const fix = createFix(40, 500, { heading: 80 });
    expect(getPose(fix)).toEqual({ coordinate: fix, heading: 80 });
  });
});
