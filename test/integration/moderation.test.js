import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { refreshPlaceActivity } from '../../functions/community/placeActivity.js';
import { liftBan } from '../../functions/moderation/liftBan.js';
import {
  callFunction,
  createUser,
  getAdminAuth,
  getDatabase,
  runScheduledFunction,
  waitUntil,
} from '../support/backend.js';
import { createContributor, reportContent, seedPhoto, seedReview } from '../support/community.js';
import { readStored } from '../support/readStored.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

const COMMAND_PATH = fileURLToPath(new URL('../../importer/moderator.js', import.meta.url));

let moderator;

beforeAll(async () => {
  moderator = await createContributor({ isModerator: true });
});

const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

describe('a reported photo', () => {
  let author;
  let placeId;
  let target;

  const readEntry = () => readStored(`moderationQueue/photo_${target.targetId}`);
  const moderate = (action, user = moderator) =>
    callFunction('moderateContent', { ...target, action }, user);

  async function addReport(reason, expectedCount) {
    await reportContent({ uid: randomUUID() }, { ...target, reason });
    await waitUntil(async () => expect((await readEntry()).reportCount).toBe(expectedCount));
  }

  beforeAll(async () => {
    const place = { name: 'Lac des signalements', category: 'lake', lat: -32, lon: 122 };
    [{ id: placeId }] = (await seedCatalogue({ places: [place] })).places;
  });

  beforeEach(async () => {
    author = await createContributor();
    const targetId = await seedPhoto({ placeId, author, status: 'published' });
    target = { targetType: 'photo', targetId };
    await addReport('spam', 1);
  });

  afterEach(() => getDatabase().doc(`photos/${target.targetId}`).delete());

  test('has one queue entry for all its reports', async () => {
    await addReport('privacy', 2);
    expect((await readEntry()).reportReasons.sort()).toEqual(['privacy', 'spam']);
  });

  test('stays published and leaves the queue after Publish', async () => {
    await moderate('publish');
    expect((await readStored(`photos/${target.targetId}`)).status).toBe('published');
    expect(await readEntry()).toBeUndefined();
  });

  test("stops being its place's thumbnail after Reject", async () => {
    await refreshPlaceActivity(getDatabase(), placeId);
    expect((await readStored(`places/${placeId}`)).thumbnailId).toBe(target.targetId);
    await moderate('reject');
    expect((await readStored(`places/${placeId}`)).thumbnailId).toBeUndefined();
  });

  test('has each action recorded', async () => {
    await moderate('ban');
    const query = getDatabase()
      .collection('moderationActions')
      .where('targetId', '==', target.targetId);
    expect((await query.get()).docs.map((record) => record.data())).toMatchObject([
      { action: 'ban', moderatorId: moderator.uid, authorId: author.uid, placeId },
    ]);
  });

  test('cannot be decided twice', async () => {
    await moderate('publish');
    await expectRefusal(moderate('reject'), 'notQueued');
  });

  test("Ban refuses the author's token that is still valid", async () => {
    await moderate('ban');
    const upload = callFunction('uploadPhoto', { placeId, imageBase64: 'AA==' }, author);
    await expectRefusal(upload, 'banned');
  });

  test("Ban rejects the author's pending items", async () => {
    const reviewId = await seedReview({ placeId, author });
    await moderate('ban');
    expect((await readStored(`reviews/${reviewId}`)).status).toBe('rejected');
  });

  test('refuses a former moderator whose token is still valid', async () => {
    const formerModerator = await createContributor({ isModerator: true });
    const revocation = { email: formerModerator.email, isModerator: false };
    await callFunction('setModeratorRole', revocation, moderator);
    await expectRefusal(moderate('reject', formerModerator), 'notModerator');
  });
});

test('the schedule finishes the withdrawal of a banned user', async () => {
  const author = await createContributor();
  const photoId = await seedPhoto({ placeId: randomUUID(), author });
  const ban = { banned: true, isWithdrawalPending: true };
  await getDatabase().doc(`users/${author.uid}`).update(ban);

  await runScheduledFunction('runCommunityJobs');

  await waitUntil(async () =>
    expect((await readStored(`photos/${photoId}`)).status).toBe('rejected'),
  );
});

describe('lifting a ban', () => {
  const liftBanOf = ({ email }) =>
    liftBan({ database: getDatabase(), auth: getAdminAuth() }, email);

  test('clears the flag in the user document', async () => {
    const user = await createContributor();
    await getDatabase().doc(`users/${user.uid}`).update({ banned: true });
    await liftBanOf(user);
    expect((await readStored(`users/${user.uid}`)).banned).toBe(false);
  });

  test('refuses an account that is not banned', () =>
    expectRefusal(liftBanOf(moderator), 'notBanned'));
});

describe('the moderator role', () => {
  const grantAs = (caller, { email }) =>
    callFunction('setModeratorRole', { email, isModerator: true }, caller);
  const readClaims = async ({ uid }) => (await getAdminAuth().getUser(uid)).customClaims;
  const runCommand = (...commandArguments) =>
    spawnSync(process.execPath, [COMMAND_PATH, ...commandArguments], {
      encoding: 'utf8',
      env: process.env,
    });

  test('is granted by a moderator, as a claim and in the user document', async () => {
    const user = await createUser();
    await grantAs(moderator, user);
    expect(await readClaims(user)).toEqual({ role: 'moderator' });
    expect((await readStored(`users/${user.uid}`)).role).toBe('moderator');
  });

  test('cannot be self-assigned', async () => {
    const user = await createContributor();
    await expectRefusal(grantAs(user, user), 'notModerator');
  });

  test('needs a verified email address', async () => {
    const user = await createUser({ emailVerified: false });
    await expectRefusal(grantAs(moderator, user), 'unverifiedEmail');
  });

  test('is granted by the operator command', async () => {
    const user = await createUser();
    runCommand('grant', user.email);
    expect(await readClaims(user)).toEqual({ role: 'moderator' });
  });

  test('the operator command names an unknown address', () => {
    const { stderr } = runCommand('grant', 'nobody@example.com');
    expect(stderr).toContain("No account has the email 'nobody@example.com'.");
  });
});
