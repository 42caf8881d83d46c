import { setUpBrowser } from '../support/browser.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

const POSITION = { lat: 46.4, lon: 1.2 };
const PLACES = Array.from({ length: 12 }, (_, index) => ({
  name: `Pond ${index + 1}`,
  category: 'lake',
  lat: POSITION.lat + (index + 1) / 100,
  lon: POSITION.lon,
}));

const startPreview = setUpBrowser();

beforeAll(() => seedCatalogue({ places: PLACES }));

async function openExplore() {
  const preview = await startPreview();
  await preview.open({ position: POSITION });
  await preview.waitForText('Best this weekend');
  await preview.waitUntilIdle();
  return preview;
}

test('keeps the scroll position of the list after going back from a place', async () => {
  const { findByRole, pressButton } = await openExplore();
  const row = findByRole('button', /^Pond 8 /);
  await row.scrollIntoViewIfNeeded();
  const rowBox = await row.boundingBox();

  await row.click();
  await pressButton('Back');

  await row.waitFor();
  expect(await row.boundingBox()).toEqual(rowBox);
});

test('keeps a dragged map in position after going back from a place', async () => {
  const { findByLabel, page, pressButton, waitUntilIdle } = await openExplore();
  await pressButton('Map');
  await waitUntilIdle();
  const marker = findByLabel('Pond 1');
  const { x, y } = await marker.boundingBox();

  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(100, 270, { steps: 2 });
  await page.mouse.up();
  await pressButton(/^Pond 1 /);
  await pressButton('Back');
  await waitUntilIdle();

  expect(await marker.boundingBox()).toMatchObject({
    x: expect.closeTo(x + 40, 0),
    y: expect.closeTo(y - 30, 0),
  });
});
