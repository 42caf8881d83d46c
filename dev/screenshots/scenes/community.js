import { getDatabase } from '../../../functions/shared/firestore.js';
import { createUser } from '../../backend/users.js';
import { DEMO_LOGIN, MODERATOR_LOGIN } from '../../launcher/demoLogin.js';
import { choosePhotos, openDemoPlace, signInContributor } from '../communityScenes.js';

const CASTLE_NAME = 'Château de Menthon-Saint-Bernard';

/** The launcher verifies every new account within a second. */
function reportEmailAsUnverified(page) {
  return page.route(/accounts:lookup/, async (route) => {
    const response = await route.fetch();
    const [user] = (await response.json()).users;
    await route.fulfill({ response, json: { users: [{ ...user, emailVerified: false }] } });
  });
}

export const scenes = {
  async place(preview) {
    const { t, capture, pressButton, pressText } = preview;
    await signInContributor(preview);
    await openDemoPlace(preview, CASTLE_NAME);
    await capture('cover');
    await pressButton(t('photos.open'));
    await capture('viewer');
    await pressButton(t('common.close'));
    await preview.scrollToText(t('checklists.title'));
    await capture('gallery');
    await pressButton(t('community.report.menu'));
    await capture('menu');
    await pressText(t('community.report.action'));
    await capture('report');
    await pressButton(t('common.close'));
    await pressButton(t('reviews.write'));
    await preview.findByRole('radio', t('reviews.starCount', { count: 4 })).click();
    await capture('write-review');
    await pressButton(t('common.close'));
    await pressButton(t('trips.discard.confirm'));
    await pressButton(t('community.report.menu'));
    await pressText(t('community.block.action'));
    await pressButton(t('common.back'));
    await preview.openTab(t('account.profile'));
    await pressText(t('community.block.title'));
    await capture('blocked-users');
  },

  async refusedReview(preview) {
    const { t, capture, pressButton, fillField } = preview;
    const user = await signInContributor(preview);
    await openDemoPlace(preview, 'Basilique de la Visitation');
    await pressButton(t('reviews.write'));
    await preview.findByRole('radio', t('reviews.starCount', { count: 4 })).click();
    await fillField(t('reviews.text'), 'Demo 1');
    await preview.setOffline();
    await pressButton(t('community.send'));
    await getDatabase().doc(`users/${user.uid}`).update({ banned: true });
    await preview.setOffline(false);
    await preview.waitForText(t('contributions.draft.title'));
    await preview.scrollToText(t('photos.emptyTitle'));
    await capture('refused-review');
  },

  async addPhoto(preview) {
    const { t, capture, pressButton } = preview;
    await signInContributor(preview);
    await openDemoPlace(preview, 'Basilique de la Visitation');
    await preview.scrollToText(t('checklists.title'));
    await capture('no-content');
    await pressButton(t('photos.add'));
    await capture('empty');
    await choosePhotos(preview, 'monument', 4);
    await preview.failFunction('uploadPhoto');
    await pressButton(t('community.send'));
    await capture('failed');
  },

  async challenges(preview) {
    const { t, capture, pressButton, pressText } = preview;
    await signInContributor(preview, DEMO_LOGIN);
    await pressText(t('challenges.title'));
    await capture('entries');
    await preview.scrollBy(900);
    await capture('winners');
    await pressButton(t('challenges.submit'));
    await capture('choose-place');
  },

  async firstVote(preview) {
    const { t, capture, pressButton, pressText } = preview;
    const account = await createUser({ displayName: 'Demo 7' });
    await reportEmailAsUnverified(preview.page);
    await signInContributor(preview, account);
    await pressText(t('votes.title'));
    await capture('community-review');
    await pressButton(t('votes.approve'));
    await capture('rules');
    await pressButton(t('community.rules.accept'));
    await pressButton(t('verification.check'));
    await capture('verify-email');
  },

  async moderation(preview) {
    const { t, capture, pressButton, pressText } = preview;
    await signInContributor(preview, MODERATOR_LOGIN);
    await pressText(t('moderation.title'));
    await capture('queue');
    await preview.scrollBy(900);
    await capture('reports');
    await pressButton(t('moderation.ban.action'));
    await capture('ban');
    await pressButton(t('common.cancel'));
    await preview.findByRole('radio', t('moderation.moderationActions.title')).click();
    await capture('history');
    await pressButton(t('moderation.roles.title'));
    await capture('roles');
  },

  async account(preview) {
    const { t, capture, pressButton, pressText, fillField } = preview;
    const { uid, password } = await signInContributor(preview);
    await getDatabase().doc(`users/${uid}`).update({ banned: true });
    await preview.waitForText(t('community.suspended.title'));
    await capture('banned');
    await pressText(t('community.suspended.title'));
    await capture('suspended');
    await pressButton(t('common.back'));
    await pressButton(t('deletion.title'));
    await fillField(t('account.password'), password);
    await capture('deletion');
    await preview.failFunction('deleteAccount');
    await pressButton(t('deletion.confirm'));
    await preview.waitForText(t('deletion.interrupted'));
    await capture('deletion-interrupted');
  },
};
