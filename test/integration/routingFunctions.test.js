import { callFunction } from '../support/backend.js';
import { listInstructions } from '../support/routing/asciiMap.js';
import { seedRoads } from '../support/routing/seedRoads.js';

const OPEN_SEA = { lat: 38, lon: -20 };

let positions;

beforeAll(async () => {
  positions = await seedRoads({
    map: `
      A---B---C
          |
          D
    `,
    northWest: { lat: 37.1, lon: -3.1 },
    ways: { ABC: {}, BD: {} },
  });
});

describe('findRoute', () => {
  const findRoute = (parameters) =>
    callFunction('findRoute', {
      origin: positions.A,
      destination: positions.D,
      travelMode: 'car',
      ...parameters,
    });

  test('returns a route to a signed-out caller', async () => {
    const route = await findRoute();
    expect(route).toMatchObject({ distanceM: 600, durationS: 67, polyline: expect.any(String) });
    expect(listInstructions(route)).toEqual(['depart', 'turn right', 'arrive']);
  });

  test('takes a null heading as none', async () => {
    expect((await findRoute({ headingDegrees: null })).distanceM).toBe(600);
  });

  test.each([
    ['car', 'destinationOffNetwork'],
    ['foot', 'tooFarToWalk'],
  ])('by %s to the open sea gives not-found with the reason %s', async (travelMode, reason) => {
    await expect(findRoute({ destination: OPEN_SEA, travelMode })).rejects.toMatchObject({
      code: 'not-found',
      details: { reason },
    });
  });

  test.each([
    [{ travelMode: 'bicycle' }, /travelMode.*'bicycle'/],
    [{ origin: { lat: 91, lon: 0 } }, /origin\.lat.*91/],
    [{ destination: null }, /destination/],
    [{ headingDegrees: -1 }, /headingDegrees.*-1/],
  ])('rejects %j', async (parameters, message) => {
    await expect(findRoute(parameters)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(message),
    });
  });
});
