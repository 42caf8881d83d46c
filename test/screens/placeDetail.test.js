import { screen, userEvent, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeMap } from '../support/createFakeMap.js';
import {
  CASTLE,
  findPlace,
  openExplore,
  openMap,
  seedExploreArea,
} from '../support/exploreArea.js';
import { findEnglishTexts } from '../support/findEnglishTexts.js';
import { openLink, openTab, pressButton, restartApp, setOnline } from '../support/renderApp.js';
import { simulateAndroidBack } from '../support/simulateAndroidBack.js';

const HOUR_MS = 3_600_000;

let castleId;

beforeAll(async () => {
  ({ castleId } = await seedExploreArea());
});

async function openCastle() {
  await userEvent.press(await findPlace(CASTLE));
  await screen.findByText(CASTLE.description);
  await screen.findByText('Best day: today');
}

test('shows the description, the best day, and its wind and UV', async () => {
  await openExplore();

  await openCastle();

  expect(await screen.findByText('A keep above the river.')).toBeVisible();
  expect(screen.getByText('22° and dry, light wind')).toBeVisible();
  expect(screen.getByText('12 km/h')).toBeVisible();
  expect(screen.getByText('UV 7')).toBeVisible();
});

test('shows the rain of a pressed day', async () => {
  await openExplore();
  await openCastle();
  const rainyDays = screen.getAllByRole('button', { name: /rain, 11°$/ });

  await userEvent.press(rainyDays[0]);

  expect(rainyDays).toHaveLength(6);
  expect(screen.getByText('9 mm')).toBeVisible();
});

test('keeps the filters, the list and the map region after going back', async () => {
  const { map } = await openExplore();
  await pressButton('Popular');
  await screen.findByText('Most popular');
  const list = screen.getByTestId('explore-results');
  await openCastle();
  const commandCount = map.cameraCommands.length;

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Popular' })).toBeSelected();
  expect(screen.getByTestId('explore-results') === list).toBe(true);
  expect(map.cameraCommands).toHaveLength(commandCount);
});

test('shows the stored forecast with its age when offline', async () => {
  const services = await openExplore();
  await openCastle();

  await setOnline(services, false);
  await restartApp({ ...services, clock: { now: () => Date.now() + 5 * HOUR_MS } });
  await openLink(services, `embellie://place/${castleId}`);

  expect(await screen.findByText('Weather updated 5 h ago')).toBeVisible();
});

test('says that the weather is unavailable offline without a stored forecast', async () => {
  const services = await openExplore();
  const row = await findPlace(CASTLE);

  await setOnline(services, false);
  await userEvent.press(row);

  expect(await screen.findByText('Weather unavailable offline')).toBeVisible();
});

test('says when a linked place no longer exists', async () => {
  const services = await openExplore();

  await openLink(services, 'embellie://place/removed');

  expect(await screen.findByText('This place is no longer available.')).toBeVisible();
});

test('opens the place of a deep link from another tab, with Explore behind it', async () => {
  const services = await openExplore();
  await openTab('Profile');

  await openLink(services, `embellie://place/${castleId}?from=share`);

  expect(await screen.findByText('A keep above the river.')).toBeVisible();
  await pressButton('Back');
  expect(await findPlace(CASTLE)).toBeVisible();
});

test('acceptance 12: choosing French in Profile translates every tab and a place', async () => {
  await openExplore();
  await findPlace(CASTLE);
  await openTab('Trips');
  await openTab('Profile');
  expect(findEnglishTexts()).toEqual(expect.arrayContaining(['Good weather', 'New trip']));

  await userEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByText('Langue')).toBeVisible();
  await openTab('Voyages');
  expect(screen.getByText('Nouveau voyage')).toBeVisible();
  await openTab('Explorer');
  expect(screen.getByText('Beau temps')).toBeVisible();
  await userEvent.press(await findPlace(CASTLE));
  expect(await screen.findByText(/^Meilleur jour/)).toBeVisible();
  await screen.findAllByLabelText(/jours? de pluie/);
  // The language switch names each language in that language.
  expect(findEnglishTexts()).toEqual(['English']);
});

test('reports a screen that fails to render, and recovers on Retry', async () => {
  const map = createFakeMap();
  const errorReporter = { report: jest.fn() };
  await openExplore({ map, errorReporter });
  const row = await findPlace(CASTLE);
  const { MapView } = map;
  const error = new Error('The map failed to render');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  map.MapView = () => {
    throw error;
  };

  await userEvent.press(row);

  expect(await screen.findByText('Embellie ran into a problem')).toBeVisible();
  expect(errorReporter.report).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
  map.MapView = MapView;
  await pressButton('Retry');
  expect(await findPlace(CASTLE)).toBeVisible();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('closes the top sheet, then the map', async () => {
      const pressBack = simulateAndroidBack();
      await openMap();
      await pressButton('Type');

      await pressBack();
      expect(screen.queryByLabelText('Done')).toBeNull();
      expect(screen.getByTestId('explore-carousel')).toBeVisible();

      await pressBack();
      expect(screen.getByTestId('explore-results')).toBeVisible();
    });

    test('leaves a place without closing the map behind it', async () => {
      const pressBack = simulateAndroidBack();
      await openMap();
      await userEvent.press(within(screen.getByTestId('explore-carousel')).getByText(CASTLE.name));
      await screen.findByLabelText('Add to trip');

      await pressBack();

      expect(screen.getByTestId('explore-carousel')).toBeVisible();
    });
  });
}
