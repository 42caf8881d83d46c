import { act, screen, userEvent } from '@testing-library/react-native';

import {
  CASTLE,
  findPlace,
  openExplore,
  seedExploreArea,
  setOnline,
} from '../support/exploreArea.js';
import { pressButton, restartApp } from '../support/renderApp.js';

const HOUR_MS = 3_600_000;

let castleId;

beforeAll(async () => {
  ({ castleId } = await seedExploreArea());
});

async function openCastle() {
  await userEvent.press(await findPlace(CASTLE));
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
  await act(async () => services.linking.receiveUrl(`embellie://place/${castleId}`));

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
  const { linking } = await openExplore();

  await act(async () => linking.receiveUrl('embellie://place/removed'));

  expect(await screen.findByText('This place is no longer available.')).toBeVisible();
});
