import { writeGpx } from '@embellie/domain/gpx';
import { createNorthwardSegment } from '../../../test/support/tracks.js';
import { DEMO_LOGIN } from '../../launcher/demoLogin.js';
import { chooseFiles, choosePhotos, signInContributor } from '../communityScenes.js';
import { findDemoPlace } from '../findDemoPlace.js';

export const scenes = {
  async form(preview) {
    const { t, capture, pressButton, pressText, fillField } = preview;
    const waterfall = await findDemoPlace("Cascade d'Angon");
    await signInContributor(preview, undefined, { position: waterfall });
    await pressText(t('submissions.title'));
    await capture('empty');
    await pressButton(t('submissions.submit'));
    await capture('invalid');
    await fillField(t('submissions.name'), waterfall.name);
    await pressButton(t('categories.waterfall'));
    await pressButton(t('community.position.move'));
    await capture('picker');
    await pressButton(t('community.position.confirm'));
    await choosePhotos(preview, 'waterfall', 3);
    await preview.findByRole('checkbox', t('submissions.consent.label')).click();
    await capture('filled');
    await pressButton(t('submissions.submit'));
    await preview.waitForText(t('submissions.duplicate.title'));
    await capture('duplicate');
    await pressButton(t('common.close'));

    await fillField(t('submissions.name'), 'Demo waterfall');
    await preview.holdRequests('uploadPhoto');
    await pressButton(t('submissions.submit'));
    await preview.waitForText(t('photos.progress', { number: 1, photoCount: 3 }));
    await preview.scrollToText(t('submissions.position'));
    await capture('uploading');
  },

  async trail(preview) {
    const { t, capture, pressButton, pressText } = preview;
    await signInContributor(preview);
    await pressText(t('submissions.title'));
    await pressButton(t('categories.trail'));
    await chooseFiles(preview, t('submissions.track.import'), [Buffer.from('Not a track')]);
    await preview.scrollToText(t('submissions.track.label'));
    await capture('invalid-file');
    const start = { lat: 45.85, lon: 6.12 };
    const segments = [createNorthwardSegment([900, 1000, 1150], { stepM: 1000, start })];
    const gpx = Buffer.from(writeGpx({ name: 'Demo trail', segments }));
    await chooseFiles(preview, t('submissions.track.import'), [gpx]);
    await preview.waitForText(t('submissions.track.remove'));
    await preview.scrollToText(t('submissions.track.label'));
    await preview.setOffline();
    await capture('track-offline');
  },

  async contributions(preview) {
    const { t, capture, pressButton, pressText, findByRole } = preview;
    await signInContributor(preview, DEMO_LOGIN);
    await capture('profile');
    await pressText(t('contributions.title'));
    await capture('places');
    await pressButton(t('contributions.appeal.action'));
    await capture('appeal');
    await pressButton(t('common.close'));
    for (const listName of ['ownReviews', 'ownPhotos', 'ownDangers']) {
      await findByRole('radio', t(`contributions.${listName}.title`)).click();
      await capture(listName);
    }
    await pressButton(t('contributions.menu'));
    await capture('menu');
  },

  async noContributions(preview) {
    const { t, capture, pressText, findByRole } = preview;
    await signInContributor(preview);
    await pressText(t('contributions.title'));
    await capture('no-contributions');
    await preview.setOffline();
    await findByRole('radio', t('contributions.ownPhotos.title')).click();
    await capture('offline');
  },
};
