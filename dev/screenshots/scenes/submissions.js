import assert from 'node:assert/strict';
import { writeGpx } from '@embellie/domain/gpx';
import { waitUntil } from '../../../test/support/backend.js';
import { readStored } from '../../../test/support/readStored.js';
import { createNorthwardSegment } from '../../../test/support/tracks.js';
import { drawPhoto } from '../../community/drawPhoto.js';
import { seedSubmission } from '../../community/writeContent.js';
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

  async publishedVersion(preview) {
    const { page, t, capture, pressButton, pressText, fillField } = preview;
    // Far from the demo area, and from this place of an earlier run, which would be a duplicate.
    const position = { lat: 44 + Math.random(), lon: 2 + Math.random() };
    const place = { name: 'Demo viewpoint', category: 'viewpoint', ...position };
    const author = await signInContributor(preview, undefined, { position });
    await pressText(t('submissions.title'));
    await fillField(t('submissions.name'), place.name);
    await pressButton(t('categories.viewpoint'));
    await choosePhotos(preview, 'viewpoint', 2);
    await preview.findByRole('checkbox', t('submissions.consent.label')).click();
    await preview.failFunction('uploadPhoto');
    const [upload] = await Promise.all([
      page.waitForRequest(/uploadPhoto/),
      pressButton(t('submissions.submit')),
    ]);
    const { placeId } = upload.postDataJSON().data;
    await seedSubmission({ author, placeId, images: [await drawPhoto('viewpoint', 0)], ...place });
    await waitUntil(async () => assert.ok(await readStored(`places/${placeId}`)));
    await pressButton(t('common.retry'));
    await preview.waitForText(t('submissions.published.title'));
    await capture('published-version');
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
