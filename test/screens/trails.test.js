import { parseGpx } from '@embellie/domain/gpx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../support/createTestServices.js';
import { openPlace, pressButton, renderApp, restartApp, setOnline } from '../support/renderApp.js';
import { seedTrail } from '../support/seedTrail.js';
import { createNorthwardSegment } from '../support/tracks.js';

const PROFILE_WIDTH = 300;
const START = { lat: 44.2, lon: 3.6 };

const createSegment = (elevations, start = START) =>
  createNorthwardSegment(elevations, { stepM: 1000, start });

// Smoothed: 1000, 1100, 1200, 1300, 1340, 1320, 1240. That is 340 m up and 100 m down.
const RIDGE = {
  name: 'Crête de l’Aigoual',
  segments: [createSegment([1000, 1100, 1200, 1300, 1400, 1320, 1240])],
  surfaceShares: [
    { surface: 'dirt', sharePct: 70 },
    { surface: 'paved', sharePct: 30 },
  ],
};

async function openTrailPlace(services, placeId) {
  await openPlace(services, placeId);
  await screen.findByText('View the trail');
}

async function openTrailDetail(trail, services = createTestServices()) {
  const placeId = await seedTrail(trail);
  await renderApp(services);
  await openTrailPlace(services, placeId);
  await pressButton(/View the trail/);
  await screen.findByRole('button', { name: 'Export GPX' });
  return { services, placeId };
}

function layOutProfile() {
  const profile = screen.getByRole('adjustable');
  fireEvent(profile, 'layout', { nativeEvent: { layout: { width: PROFILE_WIDTH } } });
  return profile;
}

async function dragProfileTo(x) {
  // The gesture library applies updated callbacks in a microtask.
  await act(async () => {});
  act(() =>
    fireGestureHandler(getByGestureTestId('elevation-profile-drag'), [{ x }, { x }, { x }]),
  );
}

test('acceptance 6: dragging the profile changes the altitude, and the ascent follows the formula', async () => {
  await openTrailDetail(RIDGE);
  layOutProfile();

  await dragProfileTo(25);
  expect(screen.getByText('0.5 km · 1,050 m · 10%')).toBeOnTheScreen();
  await dragProfileTo(125);

  expect(screen.getByText('2.5 km · 1,250 m · 10%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent, 340 m')).toBeOnTheScreen();
});

test('the map marker follows the cursor', async () => {
  await openTrailDetail(RIDGE);
  layOutProfile();

  await dragProfileTo(PROFILE_WIDTH / 2);

  const { coordinate } = screen.getByLabelText('Point selected on the profile').props;
  expect(coordinate.latitude).toBeCloseTo(RIDGE.segments[0][3].lat, 5);
});

test('a screen reader steps along the profile', async () => {
  await openTrailDetail(RIDGE);

  fireEvent(layOutProfile(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'At 0.3 km: altitude 1,030 m, slope 10%',
  });
});

test('Export GPX shares the track as a file', async () => {
  const { services } = await openTrailDetail(RIDGE);

  await pressButton('Export GPX');

  const [{ fileName, text }] = services.sharing.shareTextFile.mock.lastCall;
  const { name, segments } = parseGpx(new TextEncoder().encode(text));
  expect(fileName).toBe('crete-de-l-aigoual.gpx');
  expect(name).toBe('Crête de l’Aigoual');
  expect(segments[0].map(({ ele }) => ele)).toEqual([1000, 1100, 1200, 1300, 1400, 1320, 1240]);
});

test('a trail with a gap and no elevation shows separate lines, no profile and no ascent', async () => {
  const segments = [
    createSegment([null, null], { lat: 44.3, lon: 3.6 }),
    createSegment([null, null], { lat: 44.4, lon: 3.6 }),
  ];

  await openTrailDetail({ name: 'Draille sans altitude', segments });

  const pointCounts = screen
    .getAllByTestId('map-polyline')
    .map(({ props }) => props.coordinates.length);
  expect(new Set(pointCounts)).toEqual(new Set([2]));
  expect(screen.getByText('No elevation data')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
  expect(screen.queryByText('Ascent')).toBeNull();
});

test('a trail seen once opens offline after a restart', async () => {
  const { services, placeId } = await openTrailDetail(RIDGE);
  await setOnline(services, false);
  await restartApp(services);

  await openTrailPlace(services, placeId);
  await pressButton(/View the trail/);

  expect(await screen.findByLabelText('Surface: Dirt 70%, Paved 30%')).toBeOnTheScreen();
});
