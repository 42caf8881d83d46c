import { createContributor, seedReview } from '../../../test/support/community.js';
import { findDemoPlace } from '../findDemoPlace.js';

const CASTLE_NAME = 'Château de Menthon-Saint-Bernard';
const CASTLE_ROW_PATTERN = /Menthon.*(Castle|Château) ·/;
const REVIEW_COUNT = 5;
const REVIEW_TEXT = 'Avis de démonstration. Une belle visite, même sous la pluie.';

async function searchCastle({ findByRole, open, t }) {
  await open();
  await findByRole('searchbox', t('explore.search')).fill('menthon');
  await findByRole('button', CASTLE_ROW_PATTERN).waitFor();
}

async function openCastle(preview) {
  await searchCastle(preview);
  await preview.pressButton(CASTLE_ROW_PATTERN);
}

export const scenes = {
  async detail(preview) {
    await openCastle(preview);
    await preview.capture('detail');
    await preview.scrollBy(600);
    await preview.capture('detail-scrolled');
    await preview.setOffline();
    await preview.scrollBy(-600);
    await preview.capture('detail-offline');
  },

  async neverLoaded(preview) {
    await searchCastle(preview);
    await preview.waitUntilIdle();
    await preview.setOffline();
    await preview.pressButton(CASTLE_ROW_PATTERN);
    await preview.capture('offline');
    await preview.scrollToText(preview.t('checklists.title'));
    await preview.capture('offline-scrolled');
  },

  async loading(preview) {
    await searchCastle(preview);
    for (const target of ['firestore', 'getForecast', 'getClimate']) {
      await preview.holdRequests(target);
    }
    await preview.pressButton(CASTLE_ROW_PATTERN);
    await preview.capture('loading-sections');
    await preview.open({ link: `embellie://place/${(await findDemoPlace(CASTLE_NAME)).id}` });
    await preview.capture('loading');
  },

  async reviews({ capture, open, pressButton, scrollToText, t }) {
    const { id: placeId } = await findDemoPlace('Château de Thorens');
    for (let number = 1; number <= REVIEW_COUNT; number += 1) {
      const author = await createContributor({ displayName: `Demo ${number}` });
      await seedReview({
        placeId,
        author,
        text: REVIEW_TEXT,
        rating: 3 + (number % 3),
        status: 'published',
      });
    }
    await open({ link: `embellie://place/${placeId}` });
    await scrollToText(t('common.seeAll'));
    await capture('reviews');
    await pressButton(t('common.seeAll'));
    await capture('all-reviews');
  },

  async weatherError(preview) {
    await preview.failFunction('getForecast');
    await openCastle(preview);
    await preview.capture('weather-error');
  },

  async removed({ open, capture, t, waitForText }) {
    await open({ link: 'embellie://place/removed' });
    await waitForText(t('places.removed'));
    await capture();
  },
};
