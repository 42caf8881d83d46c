// The backend stops in the middle of each kind of write, while the phone still has a network.
import { screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { createContributor, createTestImage, seedPhoto } from '../support/community.js';
import {
  addPlatformSuffix,
  listOwnDocuments,
  openProfileRow,
  PLATFORM_LON_OFFSET,
  pressCardButton,
  pressControl,
  renderAsContributor,
  submitUnsurePlace,
} from '../support/communityScreens.js';
import { createTestServices } from '../support/createTestServices.js';
import { readStored } from '../support/readStored.js';
import { fillField, openPlace, openTab, pressButton, renderApp } from '../support/renderApp.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { seedTrail } from '../support/seedTrail.js';
import { startBackendProxy } from '../support/startBackendProxy.js';
import { createNorthwardSegment } from '../support/tracks.js';
import {
  chooseDestinationAndDates,
  getDate,
  renderTripDetail,
  renderTripsTab,
} from '../support/tripScreens.js';

const POSITION = { lat: 53.2, lon: 12 + PLATFORM_LON_OFFSET };
const TOWN = { name: addPlatformSuffix('Funkstille'), ...POSITION };
const NO_CONNECTION_MESSAGE = 'This needs a connection. Check yours and try again.';

let backend;
let castle;
let museum;

beforeAll(async () => {
  // The SDK logs each broken stream.
  setLogLevel('silent');
  const places = [
    { name: addPlatformSuffix('Burg Ausfall'), category: 'castle', ...POSITION },
    { name: addPlatformSuffix('Haus der Stimmen'), category: 'museum', ...POSITION },
  ];
  [castle, museum] = (await seedCatalogue({ places, towns: [TOWN] })).places;
});
beforeEach(async () => {
  backend = await startBackendProxy();
});
afterEach(() => backend.close());

async function renderContributor(user) {
  const location = createSimulatedLocation({ position: POSITION });
  const session = await renderAsContributor({ ports: backend.ports, location, user });
  session.services.picker.image = await createTestImage();
  return session;
}

async function renderTrip() {
  const services = createTestServices({ ports: backend.ports });
  await renderTripDetail([['Port', 'Market']], {}, services);
  return services.firebase.auth.currentUser;
}

async function interrupt(action) {
  await backend.stopDuring(action);
  backend.restart();
}

function expectOwnDocuments(collectionName, user, expectedDocuments) {
  return waitFor(async () =>
    expect(await listOwnDocuments(collectionName, user)).toMatchObject(expectedDocuments),
  );
}

describe('a write that needs no retry by the user', () => {
  test('creates a trip', async () => {
    const services = await renderTripsTab({
      services: createTestServices({ ports: backend.ports }),
    });
    await chooseDestinationAndDates(TOWN, getDate(1), getDate(2));
    await pressButton('Continue with 2 days');
    await interrupt(() => pressButton('Plan my trip'));
    await expectOwnDocuments('trips', services.firebase.auth.currentUser, [
      { destName: TOWN.name },
    ]);
  });

  test('removes a trip stop', async () => {
    const user = await renderTrip();
    await interrupt(() => pressButton('Remove Port'));
    await expectOwnDocuments('tripStops', user, [{ placeId: 'Market' }]);
  });

  test('ticks a checklist item', async () => {
    const user = await renderTrip();
    await pressButton('Checklist');
    await interrupt(() => pressControl('checkbox', 'Comfortable shoes'));
    await expectOwnDocuments('checklistItems', user, [{ checked: true }]);
  });

  test('sends a review', async () => {
    const { services, user } = await renderContributor();
    await openPlace(services, castle.id);
    await pressButton('Write review');
    await pressControl('radio', '4 stars');
    await interrupt(() => pressButton('Send'));
    await expectOwnDocuments('reviews', user, [{ rating: 4 }]);
  });

  test('sends a danger report', async () => {
    const segments = [createNorthwardSegment([50, 60, 70], { stepM: 1000, start: POSITION })];
    const placeId = await seedTrail({ name: addPlatformSuffix('Seeweg'), segments });
    const { services, user } = await renderContributor();
    await openPlace(services, placeId);
    await pressButton('Report danger');
    await pressButton('Fallen tree');
    await screen.findByRole('button', { name: 'Move the pin' });
    await interrupt(() => pressButton('Send'));
    await expectOwnDocuments('dangerReports', user, [{ type: 'fallen_tree' }]);
  });

  test('casts a vote', async () => {
    const author = await createContributor();
    // Community Review is shared with the other tests, and lists its oldest item first.
    await seedPhoto({ placeId: museum.id, author, createdAt: new Date(-Date.now()) });
    const { user } = await renderContributor();
    await openProfileRow('Community review');
    await screen.findByText(museum.name);
    await interrupt(() => pressCardButton(museum.name, 'Approve'));
    await expectOwnDocuments('votes', user, [{ value: 'approve' }]);
  });
});

describe('a form that keeps its content for a retry', () => {
  const pressRetry = () => pressButton('Retry');

  async function failThenRetry(send, retry = send) {
    await backend.stopDuring(send);
    await screen.findByText(NO_CONNECTION_MESSAGE);
    backend.restart();
    await retry();
  }

  test('signs in', async () => {
    const { email, password } = await createContributor();
    await renderApp(createTestServices({ ports: backend.ports }));
    await openTab('Profile');
    await pressButton('Sign in');
    await fillField('Email', email);
    await fillField('Password', password);
    await failThenRetry(() => pressButton('Sign in'));
    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  test('adds a photo', async () => {
    const { services, user } = await renderContributor();
    await openPlace(services, castle.id);
    await pressButton('Add photo');
    await pressButton('Library');
    await failThenRetry(() => pressButton('Send'), pressRetry);
    await expectOwnDocuments('photos', user, [{ placeId: castle.id }]);
  });

  test('submits a place', async () => {
    const { user } = await renderContributor();
    await openProfileRow('Submit a place');
    await fillField('Name', 'Stiller Teich');
    await pressButton('Lake');
    await pressButton('Library');
    await pressControl('checkbox', 'I agree to this check');
    await failThenRetry(() => pressButton('Submit'), pressRetry);
    await expectOwnDocuments('submissions', user, [{ name: 'Stiller Teich' }]);
  });

  test('publishes a place from the moderation queue', async () => {
    const name = addPlatformSuffix('Blaue Grotte');
    const placeId = await submitUnsurePlace({ name, category: 'cave', ...POSITION });
    await renderContributor(await createContributor({ isModerator: true }));
    await openProfileRow('Moderation queue');
    await screen.findByText(name);
    await failThenRetry(() => pressCardButton(name, 'Publish'));
    await waitFor(async () =>
      expect(await readStored(`places/${placeId}`)).toMatchObject({ status: 'published' }),
    );
  });
});
