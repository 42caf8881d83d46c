import { createContributor, seedDailyUsage } from '../../../test/support/community.js';
import { openDemoPlace, signInContributor } from '../communityScenes.js';
import { DESTINATIONS, seedTrip } from '../seedTrip.js';

const TRAIL_NAME = 'Tour du mont Veyrier';

export const scenes = {
  async banner(preview) {
    const { t, capture, pressText } = preview;
    await openDemoPlace(preview, TRAIL_NAME);
    await capture('place');
    await pressText(t('trails.open'));
    await capture('trail');
    await pressText('+1');
    await capture('list');
    await preview.pressButton(t('common.back'));
    await preview.setOffline();
    await capture('offline');
  },

  async trip(preview) {
    const account = await createContributor();
    const fields = {
      ...DESTINATIONS.annecy,
      name: 'Annecy',
      radiusKm: 5,
      dayCount: 1,
      categories: ['trail'],
    };
    await seedTrip(account.uid, { ...fields, startOffset: 1 });
    await signInContributor(preview, account);
    await preview.openTab(preview.t('trips.title'));
    await preview.pressText(fields.name);
    await preview.waitUntilIdle();
    await preview.scrollBy(300);
    await preview.capture('flag');
  },

  async form(preview) {
    const { t, capture, pressButton } = preview;
    await signInContributor(preview);
    await openDemoPlace(preview, TRAIL_NAME);
    await pressButton(t('dangers.report'));
    await pressButton(t('community.send'));
    await capture('invalid');
    await pressButton(t('dangers.types.landslide'));
    await pressButton(t('community.position.choose'));
    await preview.waitUntilIdle();
    await preview.page.mouse.click(200, 400);
    await capture('picker');
    await pressButton(t('community.position.confirm'));
    await capture('filled');
  },

  async refusedReport(preview) {
    const { t, capture, pressButton, pressText } = preview;
    const user = await signInContributor(preview);
    await seedDailyUsage(user.uid, 'dangerReport');
    await openDemoPlace(preview, TRAIL_NAME);
    await pressButton(t('dangers.report'));
    await pressButton(t('dangers.types.flooding'));
    await pressButton(t('community.position.choose'));
    await preview.waitUntilIdle();
    await preview.page.mouse.click(200, 400);
    await pressButton(t('community.position.confirm'));
    await preview.fillField(t('dangers.note'), 'Demo 1');
    await pressButton(t('community.send'));
    await preview.scrollToText(t('dangers.draft.bannerTitle', { count: 1 }));
    await preview.scrollBy(-900);
    await capture('refused-banner');
    await pressText(t('dangers.draft.bannerTitle', { count: 1 }));
    await capture('refused-list');
    await pressButton(t('contributions.menu'));
    await pressText(t('contributions.edit'));
    await capture('refused-form');
  },
};
