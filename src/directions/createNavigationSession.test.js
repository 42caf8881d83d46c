import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { computeRoute } from '@embellie/domain/routing/router';

import { listTravelFixes } from '../../dev/standIns/listTravelFixes.js';
import { buildAsciiMap } from '../../test/support/routing/asciiMap.js';
import { createNavigationSession } from './createNavigationSession.js';

const OFFLINE_ERROR = { code: 'offline' };
const FIX_INTERVAL_MS = 2000;

// One character is 100 m. DW is a footpath, and X is 300 m beyond its end.
const TOWN = {
  map: `
    A---B---C
        |   |
        |   |
        D---E
        |
        |
        W
        .
        .
        X
  `,
  ways: { ABC: {}, BD: {}, CE: {}, DE: {}, DW: { highway: 'footway' } },
};

const ROUNDABOUT = {
  map: `
        N
       / \\
    A-W   E-B
       \\ /
        S
  `,
  ways: { AW: {}, EB: {}, WSENW: { junction: 'roundabout' } },
};

/** Starts a drive from A. `drive.error` makes later requests fail. */
async function startDrive(to, { description = TOWN, error = null } = {}) {
  const { positions, source, drive: computeDrive } = await buildAsciiMap(description);
  const drive = { positions, error, requests: [], events: [], time: 0 };
  const route = error ? null : await computeDrive('A', to);
  const session = createNavigationSession({
    journey: { origin: positions.A, destination: positions[to], travelMode: 'car', route, error },
    now: () => drive.time,
    async requestRoute(request) {
      drive.requests.push(request);
      return drive.error ? { error: drive.error } : { data: await computeRoute(request, source) };
    },
  });
  session.subscribe((event) => event && drive.events.push(event));

  async function sendFixes(fixes) {
    for (const fix of fixes) {
      drive.time += FIX_INTERVAL_MS;
      await session.handleFix({ accuracyM: 5, ...fix });
    }
  }
  const toPoint = (waypoint) => positions[waypoint] ?? waypoint;
  const travel = (...waypoints) => sendFixes(listTravelFixes(waypoints.map(toPoint), 20));
  const offsetFrom = (name, bearing, distanceM) =>
    offsetCoordinate(positions[name], bearing, distanceM);
  return Object.assign(drive, session, { sendFixes, travel, offsetFrom });
}

const listEvents = ({ events }) =>
  events.map(({ type, step, distanceM }) => [step?.type ?? type, distanceM].join(' ').trim());

describe('on the route', () => {
  test('measures what remains, and the distance to the next manoeuvre', async () => {
    const drive = await startDrive('D');
    await drive.sendFixes([drive.offsetFrom('A', 90, 150)]);

    expect(drive.getState().progress).toMatchObject({
      remainingM: expect.closeTo(550, -1),
      remainingS: expect.closeTo(62, 0),
      manoeuvre: { stepIndex: 1, distanceM: expect.closeTo(250, -1) },
    });
  });

  test('announces each manoeuvre in advance and at the spot, then the arrival', async () => {
    const drive = await startDrive('D');
    await drive.travel('A', 'B', 'D');

    expect(listEvents(drive)).toEqual(['depart', 'turn 150', 'turn', 'arrive 100', 'arrival']);
  });

  test('repeats no announcement when the fixes waver', async () => {
    const drive = await startDrive('D');
    await drive.sendFixes([0, 310, 270, 310, 390, 340].map((m) => drive.offsetFrom('A', 90, m)));

    expect(listEvents(drive)).toEqual(['depart', 'turn 90', 'turn']);
  });

  test('keeps a roundabout as the manoeuvre until its exit', async () => {
    const drive = await startDrive('B', { description: ROUNDABOUT });
    await drive.travel('A', 'W', 'S');

    const { route, progress } = drive.getState();
    expect(route.steps[progress.manoeuvre.stepIndex].type).toBe('roundabout');
  });

  test('does not arrive on an approximate fix', async () => {
    const drive = await startDrive('D');
    await drive.sendFixes([{ ...drive.positions.D, accuracyM: 1500 }]);

    expect(drive.getState().hasArrived).toBe(false);
  });
});

describe('recalculation', () => {
  test('happens once after a wrong turn, with the heading of the car', async () => {
    const drive = await startDrive('D');
    await drive.travel('A', 'C', 'E', 'D');

    expect(drive.requests).toMatchObject([{ headingDegrees: expect.closeTo(90, 0) }]);
    expect(drive.getState().hasArrived).toBe(true);
  });

  test('happens once for 20 identical fixes 120 m from the nearest road', async () => {
    const drive = await startDrive('D');
    await drive.sendFixes(Array(20).fill(drive.offsetFrom('B', 0, 120)));

    expect(drive.requests).toHaveLength(1);
  });

  test('is not repeated from the same position after a failure', async () => {
    const drive = await startDrive('D');
    drive.error = OFFLINE_ERROR;
    await drive.sendFixes(Array(100).fill(drive.offsetFrom('B', 0, 120)));

    expect(drive.requests).toHaveLength(1);
  });

  test('does not happen for a fix 80 m off route with 200 m accuracy', async () => {
    const drive = await startDrive('D');
    await drive.sendFixes([{ ...drive.offsetFrom('B', 0, 80), accuracyM: 200 }]);

    expect(drive.requests).toEqual([]);
  });

  test('is attempted three times in an 80 s drive while it fails', async () => {
    const drive = await startDrive('D', { error: OFFLINE_ERROR });
    await drive.travel('A', 'C');

    expect(drive.requests).toHaveLength(3);
  });

  test('happens when the car turns back along the route', async () => {
    const drive = await startDrive('D');
    await drive.travel('A', drive.offsetFrom('A', 90, 300), drive.offsetFrom('A', 90, 170));

    expect(drive.requests).toHaveLength(1);
  });

  test('is on foot once the driver has parked', async () => {
    const drive = await startDrive('W');
    await drive.travel('A', 'B', 'D', drive.offsetFrom('D', 180, 100));
    await drive.sendFixes([{ ...drive.offsetFrom('W', 270, 90), speedMps: 1 }]);

    expect(drive.requests).toMatchObject([{ travelMode: 'foot', headingDegrees: null }]);
  });

  test('does not happen beside a straight leg', async () => {
    const drive = await startDrive('X');
    await drive.travel('A', 'B', 'W', drive.offsetFrom('X', 45, 150), 'X');

    expect(drive.requests).toEqual([]);
  });
});

describe('without a connection', () => {
  test('resumes the previous route when the user rejoins it', async () => {
    const drive = await startDrive('D');
    drive.error = OFFLINE_ERROR;
    await drive.travel('A', drive.offsetFrom('B', 90, 100), 'B');

    expect(drive.getState()).toMatchObject({ error: null, progress: { isOffRoute: false } });
  });

  test('detects the arrival without a route', async () => {
    const drive = await startDrive('D', { error: OFFLINE_ERROR });
    await drive.travel('A', 'D');

    expect(listEvents(drive)).toEqual(['arrival']);
  });
});
