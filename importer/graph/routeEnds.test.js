import { computeDistanceM } from '@embellie/domain/geo';
import { decodeRouteGeometry } from '@embellie/domain/routing/geometry';
import {
  buildAsciiMap,
  listInstructions,
  listStreets,
} from '../../test/support/routing/asciiMap.js';

function listLegs({ legs }) {
  return legs.map(({ type, distanceM }) => `${type} ${distanceM}`);
}

describe('snapping', () => {
  function buildStreet(gridSizeM = 100) {
    const map = `
      A-1----2-B
        3
    `;
    return buildAsciiMap({ map, gridSizeM, ways: { AB: {} } });
  }

  it('starts and ends between the nodes of one edge', async () => {
    const { drive, positions } = await buildStreet();
    const route = await drive('2', '1');
    const points = decodeRouteGeometry(route.polyline);
    expect(route.distanceM).toBe(500);
    expect(computeDistanceM(points[0], positions[2])).toBeLessThan(0.2);
    expect(computeDistanceM(points.at(-1), positions[1])).toBeLessThan(0.2);
  });

  it('snaps to the middle of a 90 km segment', async () => {
    const { walk } = await buildAsciiMap({
      map: 'A---12---B',
      gridSizeM: 10_000,
      ways: { AB: {} },
    });
    expect((await walk('1', '2')).distanceM).toBeCloseTo(10_000, -1);
  });

  it('returns an empty route when origin and destination coincide', async () => {
    const { drive } = await buildStreet();
    const route = await drive('1', '1');
    expect(route).toMatchObject({ distanceM: 0, durationS: 0 });
    expect(listInstructions(route)).toEqual(['depart', 'arrive']);
    expect(decodeRouteGeometry(route.polyline)).toHaveLength(2);
  });

  it('starts with a straight leg from an origin off the road', async () => {
    const { drive } = await buildStreet();
    expect(listLegs(await drive('3', '2'))).toEqual(['straight 100', 'car 500']);
  });

  it('adds no leg for a gap under 30 m', async () => {
    const { drive } = await buildStreet(20);
    expect(listLegs(await drive('2', '3'))).toEqual(['car 100']);
  });

  it('does not end on a motorway that passes the destination', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        A------B
        |  1
        |
        C------D
      `,
      ways: { AB: { highway: 'motorway' }, ACD: {} },
    });
    expect(listLegs(await drive('D', '1'))).toEqual(['car 400', 'straight 200']);
  });

  it('keeps the heading of a moving car rather than turning on the spot', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        A-2-1-B
        |     |
        C-----D
      `,
      gridSizeM: 50,
      ways: { AB: {}, BDCA: {} },
    });
    const route = await drive('1', '2', { headingDegrees: 80 });
    expect(route.distanceM).toBe(700);
  });
});

describe('islands', () => {
  function buildIsland() {
    return buildAsciiMap({
      map: `
        A${'-'.repeat(200)}B
        .
        . X-3-Y
      `,
      ways: { AB: {}, XY: {} },
    });
  }

  it('ends on the main network when the nearest way is an island', async () => {
    const { drive } = await buildIsland();
    expect(listLegs(await drive('A', '3'))).toEqual(['car 400', 'straight 200']);
  });

  it('starts on the main network when the nearest way is an island', async () => {
    const { walk } = await buildIsland();
    expect(listLegs(await walk('3', 'A'))).toEqual(['straight 200', 'foot 400']);
  });

  it('stays on an island that holds both ends', async () => {
    const { drive } = await buildIsland();
    expect(listStreets(await drive('X', 'Y'))).toEqual(['XY']);
  });
});

describe('a place beyond the road', () => {
  function buildValley() {
    return buildAsciiMap({
      map: `
        A---T-------B
            |
            |       W
            P-------Q
            2
            1
      `,
      ways: { ATB: {}, TPQW: { highway: 'path' } },
    });
  }

  it('parks at the trailhead rather than on the nearest road, then walks', async () => {
    const { drive } = await buildValley();
    const route = await drive('A', 'W');
    expect(listLegs(route)).toEqual(['car 400', 'foot 1200']);
    expect(listInstructions(route)).toEqual(['depart', 'walk', 'arrive']);
  });

  it('ends with a straight line where the path stops short too', async () => {
    const { drive } = await buildValley();
    const route = await drive('A', '1');
    expect(listLegs(route)).toEqual(['car 400', 'foot 300', 'straight 200']);
    expect(route.steps.at(-2)).toMatchObject({ type: 'straightLine', bearing: 180 });
  });

  it('heads straight for the place from the pathless stretch', async () => {
    const { walk } = await buildValley();
    expect(listLegs(await walk('2', '1'))).toEqual(['straight 100']);
  });

  it('covers the whole geometry with its legs', async () => {
    const { drive } = await buildValley();
    const { legs, polyline } = await drive('A', '1');
    expect(legs.map(({ startIndex }) => startIndex)).toEqual([
      0,
      legs[0].endIndex,
      legs[1].endIndex,
    ]);
    expect(legs[2].endIndex).toBe(decodeRouteGeometry(polyline).length - 1);
  });
});

describe('failures', () => {
  function buildTwoRoads() {
    return buildAsciiMap({ map: 'A-B...C-D...1..2', gridSizeM: 4000, ways: { AB: {}, CD: {} } });
  }

  it.each([
    ['1', 'D', 'originOffNetwork'],
    ['D', '1', 'destinationOffNetwork'],
    ['A', 'D', 'noRoute'],
  ])('rejects a drive from %s to %s with %s', async (from, to, reason) => {
    const { drive } = await buildTwoRoads();
    await expect(drive(from, to)).rejects.toMatchObject({ reason });
  });

  it('refuses a walk of over 50 km without loading a cell', async () => {
    const { walk } = await buildTwoRoads();
    const loadCell = jest.fn();
    await expect(walk('A', '2', { loadCell })).rejects.toMatchObject({ reason: 'tooFarToWalk' });
    expect(loadCell).not.toHaveBeenCalled();
  });
});
