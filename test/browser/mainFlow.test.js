import { randomUUID } from 'node:crypto';
import { getDate } from '../../dev/getDate.js';
import { pressCalendarDate } from '../../dev/preview/pressCalendarDate.js';
import { getDatabase, waitUntil } from '../support/backend.js';
import { setUpBrowser } from '../support/browser.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setWeather } from '../support/weather.js';

const POSITION = { lat: 46.8, lon: 1.7 };
const CASTLES = ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm', 'Fir'].map((name, index) => ({
  name: `${name} Castle`,
  category: 'castle',
  lat: POSITION.lat + (index + 1) / 100,
  lon: POSITION.lon,
  popularity: 50,
}));
const DRAG_HOLD_MS = 500;

const startPreview = setUpBrowser();

async function signUp({ fillField, pressButton }) {
  await pressButton(/Create an account/);
  await fillField('Name', 'Test account');
  await fillField('Email', `${randomUUID()}@example.com`);
  await fillField('Password', 'test-password');
  await pressButton('Create my account');
}

async function dragStopDown({ findByRole, page }, name, distance) {
  const handle = await findByRole('button', `Move ${name}`).boundingBox();
  const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  // The page's own timer fires after those of the long press, however busy the page is.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), DRAG_HOLD_MS);
  await page.mouse.move(x, y + distance, { steps: 10 });
  await page.mouse.up();
}

function listStopNames({ page }) {
  return page
    .getByRole('button', { name: /^Remove / })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel.replace('Remove ', '')));
}

test('a visitor finds a place, reads its weather, signs up and plans a trip', async () => {
  const { places } = await seedCatalogue({ places: CASTLES });
  await setWeather(CASTLES[0], { everyDay: { tMax: 23, precipMm: 0 } });
  const preview = await startPreview();
  const { open, page, pressButton, waitForText } = preview;
  // This area has no roads, so each leg between stops is `not-found` and drawn straight.
  preview.allowConsoleError(/404.*findRoute/);

  await open({ position: POSITION });
  await page.getByPlaceholder(/^Search/).fill('alder');
  await pressButton(/Alder Castle/);
  await waitForText('23°');

  await pressButton('Add to trip');
  await signUp(preview);
  await pressButton(/New trip/);
  await pressCalendarDate(preview, getDate(2));
  await pressCalendarDate(preview, getDate(3));
  await pressButton('Continue with 2 days');
  await pressButton('Plan my trip');

  await waitForText(/within 25 km$/);
  await page.getByRole('tab', { name: /23°/ }).nth(1).waitFor();
  await preview.waitUntilIdle();
  const [first, second, third] = await listStopNames(preview);
  await dragStopDown(preview, first, 100);
  await waitUntil(async () => expect(await listStopNames(preview)).toEqual([second, first, third]));

  const placeIds = places.map((place) => place.id);
  const stops = getDatabase().collection('tripStops').where('placeId', 'in', placeIds);
  await waitUntil(async () => expect((await stops.get()).size).toBe(6));
}, 120_000);
