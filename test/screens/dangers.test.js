import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedUserDocument } from '../../dev/community/writeContent.js';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { readTrailDangers } from '../../src/community/services/readTrailDangers.js';
import { createStoredCopies } from '../../src/store/createStoredCopies.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { createContributor, seedDangerReport } from '../support/community.js';
import {
  listOwnDocuments,
  openProfileRow,
  addPlatformSuffix,
  PLATFORM_LON_OFFSET,
  pressControl,
  renderAsContributor,
  setConnected,
} from '../support/communityScreens.js';
import { createTestServices } from '../support/createTestServices.js';
import { readStored } from '../support/readStored.js';
import { fillField, openPlace, pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { seedTrail } from '../support/seedTrail.js';
import { createNorthwardSegment } from '../support/tracks.js';
import { createTripFixture, FUTURE_DATES } from '../support/tripFixtures.js';
import { openTrip, renderTripsTab } from '../support/tripScreens.js';

const HOUR_MS = 3_600_000;
const START = { lat: 42.3, lon: -3.9 };
const AT_KM_2 = { lat: 42.318, lon: -3.9 };

let trailCount = 0;

/** Seeds a 4 km trail, far enough from the previous one not to merge with it. */
async function seedNewTrail() {
  trailCount += 1;
  const start = { ...START, lon: START.lon + PLATFORM_LON_OFFSET + trailCount / 10 };
  const segments = [createNorthwardSegment([900, 950, 1000, 1050, 1100], { stepM: 1000, start })];
  const placeId = await seedTrail({ name: addPlatformSuffix(`Senda ${trailCount}`), segments });
  return { placeId, atKm2: { ...AT_KM_2, lon: start.lon } };
}

async function seedLandslide(fields) {
  const { placeId, atKm2 } = await seedNewTrail();
  const author = await createContributor();
  const reportId = await seedDangerReport({
    placeId,
    author,
    type: 'landslide',
    ...atKm2,
    ...fields,
  });
  return { placeId, reportId };
}

async function openAsVisitor(placeId, overrides) {
  const services = createTestServices(overrides);
  await renderApp(services);
  await openPlace(services, placeId);
  return services;
}

async function reopenPlace(services, placeId) {
  await restartApp(services);
  await openPlace(services, placeId);
}

function createAdjustableClock() {
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  return clock;
}

test('acceptance 11: a report shows a banner, which is gone after 72 hours', async () => {
  const { placeId, atKm2 } = await seedNewTrail();
  const clock = createAdjustableClock();
  const location = createSimulatedLocation({ position: atKm2 });
  const { services, user } = await renderAsContributor({ clock, location });
  await openPlace(services, placeId);
  await pressButton('Report danger');
  await pressButton('Fallen tree');
  await screen.findByRole('button', { name: 'Move the pin' });

  await pressButton('Send');
  await screen.findByText('Fallen tree at km 2');
  await waitFor(async () => expect(await listOwnDocuments('dangerReports', user)).toHaveLength(1));
  await screen.findByText('just now');
  await setConnected(services, false);
  clock.offsetMs = 72 * HOUR_MS;
  await reopenPlace(services, placeId);

  await screen.findByText(/Dangers last checked/);
  expect(screen.queryByText('Fallen tree at km 2')).toBeNull();
});

test('hides a report at its expiry while the trail stays open', async () => {
  const seenAt = Date.now();
  const { placeId } = await seedLandslide({ seenAt });
  let now = seenAt + 72 * HOUR_MS - 500;
  await openAsVisitor(placeId, { clock: { now: () => now } });
  await screen.findByText('Landslide at km 2');

  now += 500;

  await waitFor(() => expect(screen.queryByText('Landslide at km 2')).not.toBeOnTheScreen());
});

test('shows a new report on the map of an open Trail Detail', async () => {
  const { placeId, atKm2 } = await seedNewTrail();
  await openAsVisitor(placeId);
  await pressButton(/View the trail/);
  await screen.findByRole('button', { name: 'Export GPX' });

  await seedDangerReport({
    placeId,
    author: await createContributor(),
    type: 'flooding',
    ...atKm2,
  });

  expect(await screen.findByLabelText('Flooding at km 2')).toHaveProp('testID', 'map-marker');
});

test('shows a report seen earlier with its age when the trail opens offline', async () => {
  const { placeId } = await seedLandslide({ seenAt: Date.now() - 3 * HOUR_MS });
  const clock = createAdjustableClock();
  const services = await openAsVisitor(placeId, { clock });
  await screen.findByText('Landslide at km 2');

  await setConnected(services, false);
  clock.offsetMs = 2 * HOUR_MS;
  await reopenPlace(services, placeId);

  await screen.findByText('Landslide at km 2');
  expect(screen.getByText('5 h ago')).toBeOnTheScreen();
  expect(screen.getByText(/Dangers last checked 2 h ago/)).toBeOnTheScreen();
});

/** Stores only the place, as if its dangers had never been read. */
async function createServicesWithPlace(placeId) {
  const services = createTestServices();
  const storedCopies = createStoredCopies(services);
  const { name, category, lat, lon } = await readStored(`places/${placeId}`);
  await storedCopies.write(`places/${placeId}`, { id: placeId, name, category, lat, lon });
  await renderApp(services);
  return services;
}

test('says that dangers are not checked when it has neither a connection nor a copy', async () => {
  const { placeId } = await seedLandslide();
  const services = await createServicesWithPlace(placeId);

  await setConnected(services, false);
  await reopenPlace(services, placeId);

  expect(await screen.findByText('Dangers not checked')).toBeOnTheScreen();
});

test('reads the dangers of more trails than one Firestore filter takes', async () => {
  const { placeId, reportId } = await seedLandslide();
  const otherIds = Array.from({ length: 30 }, () => randomUUID());

  const reports = await readTrailDangers(createTestServices(), [...otherIds, placeId]);

  expect(reports).toMatchObject([{ id: reportId }]);
});

test('queues a report made offline, at the point of the track nearest to the pin', async () => {
  const { placeId, atKm2 } = await seedNewTrail();
  const { services, user } = await renderAsContributor();
  await openPlace(services, placeId);
  await pressButton('Report danger');
  await pressButton('Trail closed');
  await pressButton('Choose on the map');
  await screen.findAllByTestId('map-polyline');
  const coordinate = { latitude: atKm2.lat, longitude: atKm2.lon + 0.002 };
  const pickerMap = (await screen.findAllByTestId('map')).at(-1);
  fireEvent.press(pickerMap, { nativeEvent: { coordinate } });
  await pressButton('Confirm');
  await setConnected(services, false);

  await pressButton('Send');
  await screen.findByText('just now · not sent yet');
  await setConnected(services, true);

  await waitFor(async () =>
    expect(await listOwnDocuments('dangerReports', user)).toMatchObject([
      { type: 'closed', lon: expect.closeTo(atKm2.lon, 4) },
    ]),
  );
});

describe('a report that the server refuses', () => {
  /** The rules refuse a report from an account whose acceptance of the rules they cannot find. */
  async function sendRefusedReport() {
    const { placeId, atKm2 } = await seedNewTrail();
    const location = createSimulatedLocation({ position: atKm2 });
    const { services, user } = await renderAsContributor({ location });
    await openPlace(services, placeId);
    await pressButton('Report danger');
    await pressButton('Flooding');
    await fillField('Note (optional)', 'Use the upper bridge.');
    await screen.findByRole('button', { name: 'Move the pin' });
    await getDatabase().doc(`rulesAcceptances/${user.uid}`).delete();
    await pressButton('Send');
    await screen.findByText('Your report could not be sent');
    return { services, user };
  }

  test('is sent again from the trail, with its note', async () => {
    const { user } = await sendRefusedReport();
    await seedUserDocument(user);

    await pressButton(/^Your report could not be sent/);
    await pressButton('Edit or delete');
    await pressButton('Edit');
    await pressButton('Send');

    await waitFor(async () =>
      expect(await listOwnDocuments('dangerReports', user)).toMatchObject([
        { type: 'flooding', note: 'Use the upper bridge.' },
      ]),
    );
  });

  test('is deleted from My Contributions', async () => {
    const { services } = await sendRefusedReport();
    await restartApp(services);
    await openProfileRow('My contributions');
    await pressControl('radio', 'Dangers');
    await screen.findByText('Use the upper bridge.');

    await pressButton('Edit or delete');
    await pressButton('Delete');
    await screen.findByText('Delete this contribution?');
    await pressButton('Delete');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });
});

test('counts a confirmation, and offers no second one', async () => {
  const { placeId } = await seedLandslide();
  const { services } = await renderAsContributor();
  await openPlace(services, placeId);
  await pressButton(/^Landslide/);

  await pressButton('Confirm, it is still there');

  await screen.findByText(/confirmed by 1 hiker/);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Confirm/ })).not.toBeOnTheScreen(),
  );
});

test('flags the stop of a trip on a trail that has a danger', async () => {
  const { placeId } = await seedLandslide();
  const trip = createTripFixture([[placeId]], { id: randomUUID(), ...FUTURE_DATES });
  trip.stops[0].place.category = 'trail';
  await renderTripsTab({ trips: [trip] });

  await openTrip(trip.name);

  expect(await screen.findByText('Landslide')).toBeOnTheScreen();
});
