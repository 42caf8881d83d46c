import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { listTravelFixes } from '../../dev/standIns/listTravelFixes.js';
import { createTestServices } from '../support/createTestServices.js';
import { openPlace, pressButton, renderApp, setOnline } from '../support/renderApp.js';
import { seedRoads } from '../support/routing/seedRoads.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { seedTrail } from '../support/seedTrail.js';
import { createNorthwardSegment } from '../support/tracks.js';
import { renderTripDetail } from '../support/tripScreens.js';

const FIX_STEP_M = 40;
const TRAIL_START = { lat: 40.5, lon: -6.3 };

let positions;
let castle;
let tower;

beforeAll(async () => {
  // One character is 100 m.
  positions = await seedRoads({
    map: `
      A--------B--C
               |  |
               |  |
               |  |
               |  |
               D--E
    `,
    northWest: { lat: 40.1, lon: -6.1 },
    ways: {
      ABC: { name: 'Rue Haute' },
      BD: { name: 'Rue du Château' },
      CE: { name: 'Rue du Moulin' },
      ED: { name: 'Rue Basse' },
    },
  });
  const places = [
    { name: 'Château du Guet', category: 'castle', ...positions.D },
    { name: 'Tour du Péage', category: 'monument', ...positions.A },
  ];
  [castle, tower] = (await seedCatalogue({ places })).places;
});

async function renderPlace(placeId, locationOptions) {
  const location = createSimulatedLocation({ position: positions.A, ...locationOptions });
  const services = createTestServices({ location });
  await renderApp(services);
  await openPlace(services, placeId);
  return services;
}

async function openDirections(locationOptions) {
  const services = await renderPlace(castle.id, locationOptions);
  await pressButton('Directions');
  return services;
}

async function startDrive() {
  const services = await openDirections();
  await pressButton('Start');
  await screen.findByText('Turn right onto');
  return services;
}

const moveTo = (services, fix) => act(async () => services.location.moveTo(fix));

async function travel(services, points) {
  for (const fix of listTravelFixes(points, FIX_STEP_M)) await moveTo(services, fix);
}

describe('the preview', () => {
  test('shows the time and distance by car and on foot', async () => {
    await openDirections();

    expect(await screen.findByRole('button', { name: 'Drive, 2 min, 1.4 km' })).toBeSelected();
    expect(
      await screen.findByRole('button', { name: /^Walk, 1[78] min, 1.4 km/ }),
    ).not.toBeSelected();
  });

  test('explains a denied location and leads to Settings', async () => {
    const services = await openDirections({ permissionStatus: 'denied' });
    await screen.findByText('Navigation is disabled');

    await pressButton('Open Settings');

    expect(services.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('appears once the user allows location', async () => {
    await openDirections({ permissionStatus: 'undetermined' });

    await pressButton('Allow location');

    expect(await screen.findByText(/Leave now, arrive at/)).toBeOnTheScreen();
  });

  test('warns of an approximate location', async () => {
    await openDirections({ position: { ...positions.A, accuracyM: 2000 } });

    expect(await screen.findByText('Approximate position')).toBeOnTheScreen();
  });

  test('watches the position again after a visit to Settings', async () => {
    const services = await renderPlace(castle.id);
    jest.spyOn(services.location, 'watchPosition').mockImplementationOnce((_, onError) => {
      onError(new Error('Location services are off'));
      return () => {};
    });
    AppState.addEventListener.mockClear();
    await pressButton('Directions');
    await screen.findByRole('button', { name: 'Open Settings' });

    await act(async () => {
      for (const [, onChange] of AppState.addEventListener.mock.calls) onChange('active');
    });

    expect(await screen.findByRole('button', { name: /^Drive/ })).toBeOnTheScreen();
  });
});

describe('guidance', () => {
  test('leads a drive with a wrong turn through to the arrival', async () => {
    const services = await startDrive();
    const { A, B, C, D, E } = positions;
    const beyondTurn = offsetCoordinate(B, 90, 100);

    await travel(services, [A, beyondTurn]);
    await screen.findAllByText('Rue du Moulin');
    await travel(services, [beyondTurn, C, E, D]);

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    expect(services.speech.utterances).toEqual([
      'Head east on Rue Haute',
      'In 150 metres, turn right onto Rue du Château',
      'Turn right onto Rue du Château',
      'Recalculating',
      'In 100 metres, continue onto Rue du Moulin',
      'In 150 metres, continue onto Rue Basse',
      'Continue onto Rue Basse',
      'In 100 metres, arrive at your destination',
      'You have arrived: Château du Guet',
    ]);
  });

  test('keeps the screen awake until it ends', async () => {
    const { keepAwake } = await startDrive();
    expect(keepAwake.isActive()).toBe(true);

    await pressButton('End');

    await waitFor(() => expect(keepAwake.isActive()).toBe(false));
  });

  test('vibrates without speaking when muted', async () => {
    const services = await startDrive();
    await pressButton('Mute the voice');

    await moveTo(services, offsetCoordinate(positions.B, 270, 90));

    expect(services.speech.utterances).toEqual(['Head east on Rue Haute']);
    expect(services.haptics.vibrations).toEqual(['impact', 'impact']);
  });

  test('leaves the camera alone between a pan and Recenter', async () => {
    const services = await startDrive();
    const getHeading = () => services.map.cameraCommands.at(-1).camera.heading;
    await act(async () => fireEvent(screen.getByTestId('map'), 'panDrag'));

    await moveTo(services, offsetCoordinate(positions.B, 180, 100));
    expect(getHeading()).toBeCloseTo(90, 0);

    await pressButton('Recenter');
    expect(getHeading()).toBeCloseTo(180, 0);
  });

  test('keeps north up on request', async () => {
    const services = await startDrive();

    await pressButton('Keep north up');

    expect(services.map.cameraCommands.at(-1).camera.heading).toBe(0);
  });

  test('gives a compass bearing offline, then a route on reconnection', async () => {
    const services = await renderPlace(castle.id);
    await setOnline(services, false);
    await pressButton('Directions');
    await pressButton('Follow the compass');
    expect(await screen.findByText('Head south-east · 119°')).toBeOnTheScreen();

    await setOnline(services, true);

    expect(await screen.findByText('Turn right onto')).toBeOnTheScreen();
  });
});

describe('following an out-and-back trail', () => {
  const outward = createNorthwardSegment([0, 100, 200, 300], { stepM: 500, start: TRAIL_START });
  const getPoint = (northM) => offsetCoordinate(TRAIL_START, 0, northM);

  async function startTrail() {
    const segments = [[...outward, ...outward.toReversed().slice(1)]];
    const placeId = await seedTrail({ name: 'Pic du Guet', segments });
    const services = await renderPlace(placeId, { position: TRAIL_START });
    await pressButton(/View the trail/);
    await pressButton('Follow the trail');
    await screen.findByText('to the finish');
    return services;
  }

  test('shows the remaining distance and ascent', async () => {
    const services = await startTrail();

    await moveTo(services, getPoint(500));

    expect(screen.getByText('2.5 km')).toBeOnTheScreen();
    expect(screen.getByText('133 m left to climb')).toBeOnTheScreen();
  });

  test('alerts once when the walker leaves the track', async () => {
    const services = await startTrail();

    await travel(services, [getPoint(100), offsetCoordinate(getPoint(100), 90, 300)]);

    expect(screen.getByText('You have left the trail')).toBeOnTheScreen();
    expect(services.haptics.vibrations).toEqual(['warning']);
  });

  test('finishes back at the start', async () => {
    const services = await startTrail();

    for (const northM of [750, 1500, 1400, 750, 100, 0]) await moveTo(services, getPoint(northM));

    expect(screen.getByText('Trail completed')).toBeOnTheScreen();
  });
});

test('Trip Detail shows the drive between two stops, and opens its directions', async () => {
  const stops = [tower, castle].map((place) => ({ ...place, popularity: 50 }));
  const location = createSimulatedLocation({ position: positions.A });
  await renderTripDetail([stops], {}, createTestServices({ location }));

  await pressButton('Directions to Château du Guet. 2 min, 1.4 km');

  expect(await screen.findByText(/Leave now, arrive at/)).toBeOnTheScreen();
});
