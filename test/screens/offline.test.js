import { computeCircleBounds } from '@embellie/domain/geo';
import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { RESERVED_DEVICE_BYTES } from '@embellie/domain/offline/storageLimits';
import { computeTileRange, formatTileKey, listRangeTiles } from '@embellie/domain/tiles';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { listTravelFixes } from '../../dev/standIns/listTravelFixes.js';
import { toRegion } from '../../src/map/regions.js';
import { createContributor, seedDangerReport, seedPhoto } from '../support/community.js';
import { createFakeFiles } from '../support/createFakeFiles.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';
import { createTestServices } from '../support/createTestServices.js';
import { findPlace } from '../support/exploreArea.js';
import {
  openPlace,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '../support/renderApp.js';
import { seedOfflineArea } from '../support/seedOfflineArea.js';
import { seedTrail } from '../support/seedTrail.js';
import { createNorthwardSegment } from '../support/tracks.js';
import { getDate, openTrip, renderTripDetail } from '../support/tripScreens.js';

const AREA_NAME = 'Around Portlevant';
const PARIS = { lat: 48.85, lon: 2.35 };
const DOWNLOAD_OPTIONS = { timeout: 90_000 };
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

let area;
let trailId;
let savedDevice;

jest.setTimeout(150_000);

function createServices(overrides) {
  const location = createSimulatedLocation({ position: area.positions.A });
  return createTestServices({ location, ...overrides });
}

async function openOfflineMaps() {
  await openTab('Profile');
  await pressButton(/Offline maps/);
  await screen.findByTestId('map-tiles');
}

async function showOnMap(bounds) {
  const map = await screen.findByTestId('map');
  await act(async () => fireEvent(map, 'regionChangeComplete', toRegion(bounds)));
}

/** Starts the app in airplane mode, on a copy of the device that downloaded the area. */
async function startInAirplaneMode() {
  const storage = createMemoryStorage();
  await storage.multiSet(
    await savedDevice.storage.multiGet(await savedDevice.storage.getAllKeys()),
  );
  const files = createFakeFiles();
  for (const [path, bytes] of savedDevice.files.contents) await files.write(path, bytes);
  const services = createServices({ files, storage });
  services.connectivity.setOnline(false);
  await renderApp(services);
  return services;
}

async function typeSearch(text) {
  const field = await screen.findByRole('searchbox');
  await act(async () => fireEvent(field, 'focus'));
  await act(async () => fireEvent.changeText(field, text));
}

beforeAll(async () => {
  area = await seedOfflineArea({ lat: 53.1, lon: Platform.select({ ios: -8.1, android: 14.1 }) });
  const start = area.positions.E;
  const segments = [createNorthwardSegment([10, 40, 70], { stepM: 200, start })];
  trailId = await seedTrail({ name: `Sentier du Cap ${Platform.OS}`, segments });
  await seedDangerReport({
    placeId: trailId,
    author: await createContributor(),
    ...start,
    type: 'fallen_tree',
  });

  savedDevice = createServices();
  await renderApp(savedDevice);
  await openOfflineMaps();
  await userEvent.press(screen.getByRole('radio', { name: 'Standard' }));
  await screen.findByText(/^About \d/, {}, DOWNLOAD_OPTIONS);
  await pressButton('Download');
  await screen.findByRole('button', { name: `Update ${AREA_NAME}` }, DOWNLOAD_OPTIONS);
  screen.unmount();
});

describe('in airplane mode with a downloaded area', () => {
  test('acceptance 9: the map reads each visible tile from a file that exists', async () => {
    const { files } = await startInAirplaneMode();
    await findPlace(area.beach);
    await pressButton('Map');
    const bounds = computeCircleBounds(area.positions.B, 0.7);
    await showOnMap(bounds);

    const { props } = screen.getByTestId('map-tiles');
    expect(props).toMatchObject({
      offlineMode: true,
      tileCachePath: 'file:///documents/offline/tiles',
      maximumNativeZ: 14,
      tileSize: 512,
      shouldReplaceMapContent: true,
      zIndex: -1,
    });
    expect(props).not.toHaveProperty('minimumZ');
    expect(screen.getByTestId('map').props.mapType).toBe(
      Platform.select({ ios: 'mutedStandard', android: 'none' }),
    );
    for (let zoom = 6; zoom <= props.maximumNativeZ; zoom += 1) {
      for (const tile of listRangeTiles(computeTileRange(bounds, zoom))) {
        const uri = `${props.tileCachePath}/${formatTileKey(tile)}`;
        const bytes = await files.read(uri.replace(`${files.rootUri}/`, ''));
        expect([...bytes.subarray(0, 4)]).toEqual(PNG_SIGNATURE);
      }
    }
  });

  test('the map stops using the files once the connection returns', async () => {
    const services = await startInAirplaneMode();
    await openOfflineMaps();

    await setOnline(services, true);

    expect(screen.getByTestId('map-tiles').props).not.toHaveProperty('tileCachePath');
  });

  test('the map says why it is empty elsewhere', async () => {
    await startInAirplaneMode();
    await pressButton('Map');

    await showOnMap(computeCircleBounds(PARIS, 1));

    expect(screen.getByText('Offline: this map is not saved')).toBeOnTheScreen();
  });

  test('a place found by name opens with its description', async () => {
    await startInAirplaneMode();
    await typeSearch('dunes');
    await waitFor(() => expect(screen.getByTestId('explore-results').props.data).toHaveLength(1));

    await userEvent.press(await findPlace(area.beach));

    expect(await screen.findByText('Fine sand.')).toBeOnTheScreen();
  });

  test('a town is found by name', async () => {
    await startInAirplaneMode();

    await typeSearch('portlev');

    expect(await screen.findByText('Towns')).toBeOnTheScreen();
  });

  test('a trail opens with its dangers and their age', async () => {
    await openPlace(await startInAirplaneMode(), trailId);

    await pressButton(/View the trail/);

    await screen.findByRole('button', { name: 'Export GPX' });
    await screen.findByText(/^Dangers last checked/);
    expect(screen.getByRole('button', { name: /Fallen tree/ })).toBeOnTheScreen();
  });

  test('guidance recalculates after a wrong turn', async () => {
    const services = await startInAirplaneMode();
    const { A, B } = area.positions;
    await openPlace(services, area.beach.id);
    await pressButton('Directions');
    await pressButton('Start');
    await screen.findByText('Map saved for offline use');

    for (const fix of listTravelFixes([A, offsetCoordinate(B, 90, 100)], 100)) {
      await act(async () => services.location.moveTo(fix));
    }

    expect(await screen.findAllByText('Rue du Moulin')).not.toHaveLength(0);
  });

  test('deleting the area removes its files', async () => {
    const { files } = await startInAirplaneMode();
    await openOfflineMaps();

    await pressButton(`Delete the map of ${AREA_NAME}`);
    await pressButton('Delete');

    await screen.findByText('No saved areas yet');
    await waitFor(() => expect(files.contents.size).toBe(0));
  });
});

describe('choosing an area', () => {
  test('dragging a corner resizes it', async () => {
    await renderApp(createServices());
    await openOfflineMaps();
    const layout = { width: 400, height: 200 };
    await act(async () =>
      fireEvent(screen.getByTestId('selection-overlay'), 'layout', { nativeEvent: { layout } }),
    );
    await screen.findByText(/^4.2 × 4.4 km/);

    const events = [0, 0, -80, -80].map((translationX) => ({ translationX, translationY: 0 }));
    await act(async () => fireGestureHandler(getByGestureTestId('corner-topRight'), events));

    expect(screen.getByText(/^3 × 4.4 km/)).toBeOnTheScreen();
  });

  test('a whole country is refused', async () => {
    await renderApp(createServices());
    await openOfflineMaps();

    await showOnMap([-5, 42, 8, 51]);

    expect(screen.getByText('Area too large')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('a full phone is explained before the download', async () => {
    const files = createFakeFiles({ capacityBytes: RESERVED_DEVICE_BYTES });
    await renderApp(createServices({ files }));
    await openOfflineMaps();

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });
});

test('one tap saves a trip with its cover photo and forecast', async () => {
  const photoId = await seedPhoto({ placeId: area.beach.id, author: await createContributor() });
  const { id, name, category, lat, lon } = area.beach;
  const stop = { id, name, category, lat, lon, popularity: 50, thumbnailId: photoId };
  const fields = { destLat: lat, destLon: lon, startDate: getDate(1), endDate: getDate(1) };
  const { trip, services } = await renderTripDetail([[stop]], fields, createServices());

  await pressButton(/Make available offline/);
  await screen.findByText('Ready to use offline', {}, DOWNLOAD_OPTIONS);
  const keys = await services.storage.getAllKeys();
  await services.storage.multiRemove(keys.filter((key) => key.includes('/copies/')));
  services.connectivity.setOnline(false);
  await restartApp(services);
  await openTab('Trips');
  await openTrip(trip.name);

  expect(await screen.findByText(/Open-Meteo/)).toBeOnTheScreen();
  const savedUri = expect.stringMatching(`^file://.*/photos/${photoId}.jpg$`);
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image)[0].props.source).toEqual({ uri: savedUri }),
  );
});
