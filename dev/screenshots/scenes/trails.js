import { seedTrail } from '../../../test/support/seedTrail.js';
import { findDemoPlace } from '../findDemoPlace.js';

const DEMO_TRAIL_NAME = 'Tour du mont Veyrier';

/** Returns a winding line in the Vercors, away from the demo places of the other scenes. */
function createSegment(firstIndex, pointCount, getElevation) {
  return Array.from({ length: pointCount }, (_, offset) => {
    const index = firstIndex + offset;
    return {
      lat: 44.95 + index / 6000 + Math.sin(index / 9) / 900,
      lon: 5.45 + index / 2500 + Math.cos(index / 14) / 700,
      ele: getElevation(index),
    };
  });
}

async function openTrailDetail({ open, pressText, t }, placeId) {
  await open({ link: `embellie://place/${placeId}` });
  await pressText(t('trails.open'));
}

async function dragProfile({ page }) {
  const profile = page.getByRole('slider');
  await profile.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  const { x, y, width, height } = await profile.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.4, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export const scenes = {
  async detail(preview) {
    const { capture, open, pressButton, pressText, t } = preview;
    await open({ link: `embellie://place/${(await findDemoPlace(DEMO_TRAIL_NAME)).id}` });
    await preview.waitForText(t('trails.open'));
    await capture('summary');
    await preview.scrollToText(t('places.location'));
    await capture('location');
    await pressText(t('trails.open'));
    await capture('detail');
    await dragProfile(preview);
    await capture('cursor');
    await pressButton(t('map.expand'));
    await capture('expanded');
  },

  async states({ capture, holdRequests, open, page, pressButton, pressText, setOffline, t }) {
    const trail = await findDemoPlace(DEMO_TRAIL_NAME);
    await open({ position: trail });
    await pressButton(t('explore.filters.type'));
    await pressButton(t('categories.trail'));
    await pressButton(t('common.done'));
    await capture('cards');
    await holdRequests('firestore');
    await page.getByTestId('trail-cover').last().click();
    await pressText(t('trails.open'));
    await capture('loading');
    await setOffline();
    await pressText(t('common.retry'));
    await capture('offline');
  },

  async partial(preview) {
    const getElevation = (index) => 1100 + index * 2 + Math.sin(index / 12) * 60;
    const placeId = await seedTrail({
      name: 'Demo 1: traversée des hauts plateaux du Vercors, de Corrençon à Châtillon',
      segments: [createSegment(0, 120, getElevation), createSegment(150, 80, getElevation)],
      surfaceShares: [{ surface: 'path', sharePct: 100 }],
      isPartial: true,
    });
    await openTrailDetail(preview, placeId);
    await preview.capture();
  },

  async noElevation(preview) {
    const segments = [createSegment(300, 400, () => null), createSegment(760, 300, () => null)];
    await openTrailDetail(preview, await seedTrail({ name: 'Demo 2', segments }));
    await preview.capture('no-elevation');
  },
};
