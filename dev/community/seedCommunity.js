// The real triggers process the demo content. Each write waits for its trigger, so the content is
// complete when the seed returns.
import { getChallenge } from '@embellie/domain/community/challenges';
import { getTargetPath } from '@embellie/domain/community/moderation';
import { decodeTrack } from '@embellie/domain/track';
import pTimeout from 'p-timeout';
import { closeChallenge, openChallenge } from '../../functions/community/challenges.js';
import { refreshPlaceActivity } from '../../functions/community/placeActivity.js';
import { getQueueReference } from '../../functions/moderation/queue.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { createUser, getAdminAuth } from '../backend/users.js';
import { DEMO_LOGIN, MODERATOR_LOGIN } from '../launcher/demoLogin.js';
import { DANGER_REPORTS, ENTRIES, PHOTOS, REVIEWS, SUBMISSIONS, WINNERS } from './demoContent.js';
import { drawPhoto } from './drawPhoto.js';
import {
  castVote,
  confirmDanger,
  grantModerator,
  reportContent,
  seedDangerReport,
  seedImage,
  seedReview,
  seedSubmission,
  seedUserDocument,
} from './writeContent.js';

const CONTRIBUTOR_COUNT = 6;
const TRIGGER_TIMEOUT_MS = 180_000;
const HOUR_MS = 3_600_000;

async function waitForDocument(path, hasSettled) {
  let unsubscribe;
  const settled = new Promise((resolve, reject) => {
    const reference = getDatabase().doc(path);
    unsubscribe = reference.onSnapshot((snapshot) => hasSettled(snapshot) && resolve(), reject);
  });
  const message = `No trigger updated ${path} within ${TRIGGER_TIMEOUT_MS} ms.`;
  await pTimeout(settled, { milliseconds: TRIGGER_TIMEOUT_MS, message }).finally(unsubscribe);
}

/** Creates the account unless an interrupted seed already has. */
async function ensureAccount(login) {
  const { users } = await getAdminAuth().getUsers([{ email: login.email }]);
  const { uid } = users[0] ?? (await createUser(login));
  const account = { uid, displayName: login.displayName };
  await seedUserDocument(account);
  return account;
}

async function createAccounts() {
  const contributorLogins = Array.from({ length: CONTRIBUTOR_COUNT }, (_, index) => ({
    email: `demo${index + 1}@example.com`,
    password: DEMO_LOGIN.password,
    displayName: `Demo ${index + 1}`,
  }));
  await grantModerator((await ensureAccount(MODERATOR_LOGIN)).uid);
  return Promise.all([DEMO_LOGIN, ...contributorLogins].map(ensureAccount));
}

/** Replaces each item's place name and author index, and lists the accounts that may vote on it. */
function resolveItems(items, accounts) {
  const places = getDatabase().collection('places');
  return Promise.all(
    items.map(async ({ place: name, author: authorIndex, ...fields }, index) => {
      const [place] = (await places.where('name', '==', name).get()).docs;
      if (!place) throw new Error(`The demo content names the unknown place "${name}".`);
      const author = accounts[authorIndex];
      const voters = accounts.slice(1).filter((account) => account !== author);
      const category = place.get('category');
      return { status: 'published', ...fields, placeId: place.id, category, author, voters, index };
    }),
  );
}

async function castVotes(voters, { targetType, targetId, value, path, countField }) {
  for (const [index, voter] of voters.entries()) {
    await castVote(voter, targetType, targetId, value);
    await waitForDocument(path, (item) => item.get(countField) > index);
  }
}

async function addReactions({ voters, approvalCount = 0, isReported }, target) {
  const path = getTargetPath(target.targetType, target.targetId);
  const approval = { ...target, value: 'approve', path, countField: 'approveVotes' };
  await castVotes(voters.slice(0, approvalCount), approval);
  if (!isReported) return;
  await reportContent(voters[0], { ...target, note: 'Demo report.' });
  await waitForDocument(getQueueReference(getDatabase(), target).path, ({ exists }) => exists);
}

async function seedReviews(items) {
  const ratingCounts = new Map();
  for (const item of items) {
    const { placeId, author, rating, text, status } = item;
    const targetId = await seedReview({ placeId, author, rating, text, status });
    const count = (ratingCounts.get(placeId) ?? 0) + (status === 'published' ? 1 : 0);
    ratingCounts.set(placeId, count);
    await waitForDocument(`places/${placeId}`, (place) => place.get('ratingCount') >= count);
    await addReactions(item, { targetType: 'review', targetId });
  }
}

async function seedDrawnPhoto({ placeId, category, author, status, index }, fields) {
  const image = await drawPhoto(category, index);
  const photoId = await seedImage({ image, placeId, author, status, ...fields });
  await refreshPlaceActivity(getDatabase(), placeId);
  return photoId;
}

async function seedPhotos(items) {
  for (const item of items) {
    await addReactions(item, { targetType: 'photo', targetId: await seedDrawnPhoto(item) });
  }
}

async function seedEntries(items) {
  await openChallenge({ database: getDatabase(), now: Date.now });
  for (const item of items) {
    const targetId = await seedDrawnPhoto(item, { challengeId: getChallenge(Date.now()).id });
    const like = { targetType: 'entry', targetId, value: 'like', countField: 'likeCount' };
    await castVotes(item.voters.slice(0, item.likeCount), { ...like, path: `photos/${targetId}` });
  }
}

async function seedWinners(items) {
  const today = new Date();
  for (const item of items) {
    const monthStart = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - item.index - 1);
    const { id: challengeId } = getChallenge(monthStart);
    await openChallenge({ database: getDatabase(), now: () => monthStart });
    const createdAt = new Date(monthStart);
    await seedDrawnPhoto(item, { challengeId, likeCount: item.likeCount, createdAt });
    await closeChallenge(getDatabase(), challengeId);
  }
}

async function seedDangerReports(items) {
  for (const { placeId, author, voters, type, note, trackShare, ageHours, confirmCount } of items) {
    const trail = await getDatabase().doc(`trails/${placeId}`).get();
    const points = decodeTrack(trail.get('geometry')).flat();
    const { lat, lon } = points[Math.floor(trackShare * points.length)];
    const seenAt = Date.now() - ageHours * HOUR_MS;
    const id = await seedDangerReport({ placeId, author, type, note, lat, lon, seenAt });
    for (const [index, voter] of voters.slice(0, confirmCount).entries()) {
      await confirmDanger(voter, id);
      await waitForDocument(`dangerReports/${id}`, (report) => report.get('confirmCount') > index);
    }
  }
}

async function seedSubmissions(accounts) {
  for (const { author, appealNote, ...values } of SUBMISSIONS) {
    const images = await Promise.all([0, 2].map((variant) => drawPhoto(values.category, variant)));
    const placeId = await seedSubmission({ author: accounts[author], images, ...values });
    const path = getTargetPath('submission', placeId);
    await waitForDocument(path, (submission) => submission.get('checkedAt'));
    if (appealNote) await getDatabase().doc(path).update({ appealNote, appealedAt: new Date() });
  }
}

/** Creates the demo accounts and fills every community screen. Needs the demo places. */
export async function seedCommunity() {
  const accounts = await createAccounts();
  await seedWinners(await resolveItems(WINNERS, accounts));
  await seedPhotos(await resolveItems(PHOTOS, accounts));
  await seedEntries(await resolveItems(ENTRIES, accounts));
  await seedReviews(await resolveItems(REVIEWS, accounts));
  await seedDangerReports(await resolveItems(DANGER_REPORTS, accounts));
  await seedSubmissions(accounts);
}
