import { computeDistanceM } from '@embellie/domain/geo';
import { decodeRouteGeometry } from '@embellie/domain/routing/geometry';
import { buildAsciiMap, listInstructions } from '../../test/support/routing/asciiMap.js';

function findStep({ steps }, type) {
  return steps.find((step) => step.type === type);
}

describe('roundabouts', () => {
  function buildRoundabout(eastTags = {}) {
    return buildAsciiMap({
      map: `
            N
            |
            C
           / \\
        W-D   B-E
           \\ /
            A
            |
            S
      `,
      gridSizeM: 10,
      ways: { ABCDA: { junction: 'roundabout' }, SA: {}, EB: eastTags, CN: {}, DW: {} },
    });
  }

  it.each([
    ['E', 1, 'EB', 'right'],
    ['N', 2, 'CN', 'straight'],
    ['W', 3, 'DW', 'left'],
  ])('reaches %s by exit %i', async (destination, exitNumber, streetName, direction) => {
    const { drive } = await buildRoundabout();
    const step = findStep(await drive('S', destination), 'roundabout');
    expect(step).toMatchObject({ exitNumber, streetName, direction });
  });

  it('does not count a road that only enters', async () => {
    const { drive } = await buildRoundabout({ oneway: 'yes' });
    expect(findStep(await drive('S', 'N'), 'roundabout').exitNumber).toBe(1);
  });

  it('does not count a footway', async () => {
    const { drive } = await buildRoundabout({ highway: 'footway' });
    expect(findStep(await drive('S', 'N'), 'roundabout').exitNumber).toBe(1);
  });

  it('gives one instruction from entry to exit', async () => {
    const { drive } = await buildRoundabout();
    const route = await drive('S', 'N');
    expect(listInstructions(route)).toEqual(['depart', 'roundabout', 'arrive']);
    expect(route.steps[1]).toMatchObject({ pointIndex: 1, exitPointIndex: 3 });
  });

  it('gives no exit number when the route ends on the roundabout', async () => {
    const { drive } = await buildRoundabout();
    expect(findStep(await drive('S', 'C'), 'roundabout')).not.toHaveProperty('exitNumber');
  });

  it('lets a pedestrian go against the traffic', async () => {
    const { walk } = await buildRoundabout();
    expect((await walk('S', 'W')).distanceM).toBe(68);
  });
});

describe('turns', () => {
  function buildTown() {
    return buildAsciiMap({
      map: `
           E--F
           |
        A--B--C---G
           |      |
           D      H
      `,
      ways: { ABC: {}, EBD: {}, EF: {}, CGH: {} },
    });
  }

  it('describes a turn with its street, point and figures', async () => {
    const { drive } = await buildTown();
    expect((await drive('A', 'D')).steps[1]).toEqual({
      type: 'turn',
      direction: 'right',
      streetName: 'EBD',
      bearing: 180,
      legType: 'car',
      pointIndex: 1,
      distanceM: 200,
      durationS: 26,
    });
  });

  it('puts each step at its junction in the geometry', async () => {
    const { drive, positions } = await buildTown();
    const { polyline, steps } = await drive('A', 'E');
    const turnPoint = decodeRouteGeometry(polyline)[steps[1].pointIndex];
    expect(computeDistanceM(turnPoint, positions.B)).toBeLessThan(0.2);
  });

  it('says nothing when going straight through a junction', async () => {
    const { drive } = await buildTown();
    expect(listInstructions(await drive('A', 'C'))).toEqual(['depart', 'arrive']);
  });

  it('announces a new street name but not a bend', async () => {
    const { drive } = await buildTown();
    expect(listInstructions(await drive('A', 'H'))).toEqual(['depart', 'continue', 'arrive']);
  });

  it('tells which side of a fork to keep', async () => {
    const { drive } = await buildAsciiMap({
      map: `
                C
        A---B
                D
      `,
      ways: { AB: {}, BC: {}, BD: {} },
    });
    expect(listInstructions(await drive('A', 'C'))).toContain('fork slightLeft');
  });
});

describe('motorways', () => {
  it('announces the slip road, the merge and the exit', async () => {
    const link = { highway: 'motorway_link', oneway: 'yes' };
    const { drive } = await buildAsciiMap({
      map: `
        M-----N-----O-----P
          B             E
          |
          A
      `,
      ways: { MNOP: { highway: 'motorway' }, AB: {}, BM: {}, BN: link, OE: link },
    });
    const route = await drive('A', 'E');
    expect(route.steps.map(({ type }) => type)).toEqual([
      'depart',
      'ramp',
      'merge',
      'ramp',
      'arrive',
    ]);
    expect(route.steps[3].direction).toBe('slightRight');
  });
});

describe('ferries', () => {
  function buildCrossing(ferryTags) {
    const ferry = { highway: undefined, route: 'ferry', ...ferryTags };
    return buildAsciiMap({ map: 'A--B~~~~~~~~~~C--D', ways: { AB: {}, BC: ferry, CD: {} } });
  }

  it('announces boarding and landing', async () => {
    const { walk } = await buildCrossing({});
    expect(listInstructions(await walk('A', 'D'))).toEqual([
      'depart',
      'ferry',
      'continue',
      'arrive',
    ]);
  });

  it('takes a car only on a ferry that carries cars', async () => {
    const passengerFerry = await buildCrossing({});
    const carFerry = await buildCrossing({ motorcar: 'yes' });
    await expect(passengerFerry.drive('A', 'D')).rejects.toMatchObject({ reason: 'noRoute' });
    expect(listInstructions(await carFerry.drive('A', 'D'))).toContain('ferry');
  });
});
