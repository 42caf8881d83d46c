import { setUpBrowser } from '../support/browser.js';
import { seedOfflineArea } from '../support/seedOfflineArea.js';

const SCREENSHOT_PATH = 'screenshots/acceptance-9.png';
// The first estimate and pack each start a function that loads the base map.
const DOWNLOAD_OPTIONS = { timeout: 90_000 };

const startPreview = setUpBrowser();

/** Resolves to the CSS image of each tile on screen, once they have all loaded. */
function listTileImages(page) {
  const map = page.getByTestId('map').filter({ visible: true }).last();
  const layer = map.locator('[data-testid=map-tiles][aria-busy=false]');
  return layer.evaluate(({ children }) => [...children].map(({ style }) => style.backgroundImage));
}

test('acceptance 9: a downloaded map renders after a restart with the backend unreachable', async () => {
  const { positions } = await seedOfflineArea({ lat: 57.702, lon: -2.86 });
  const preview = await startPreview();
  const { page, pressButton } = preview;
  await preview.open({ position: positions.A });
  await preview.openTab('Profile');
  await pressButton(/Offline maps/);
  await page.getByRole('radio', { name: 'Standard' }).click();
  await preview.findByRole('button', 'Download').click(DOWNLOAD_OPTIONS);
  await preview.findByRole('button', 'Update Around Portlevant').waitFor(DOWNLOAD_OPTIONS);

  await preview.abortRequests('demo-embellie');
  await preview.abortRequests('firestore');
  await preview.open({ position: positions.A });
  await preview.waitForText('No connection. Showing places in your saved areas.');
  await pressButton(/^Plage des Dunes/);
  await pressButton('Directions');
  await preview.findByRole('button', /Walk.*1.4 km/).waitFor();
  await preview.waitUntilIdle();
  const images = await listTileImages(page);
  await page.screenshot({ path: SCREENSHOT_PATH });

  expect(images.length).toBeGreaterThan(0);
  expect(images.filter((image) => !image.startsWith('url("blob:'))).toEqual([]);
}, 180_000);
