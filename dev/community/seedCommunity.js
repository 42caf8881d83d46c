// Runs with the triggers disabled, and calls what each trigger would: starting a worker for every
// trigger takes longer than the seed itself.
import { getChallenge } from '@embellie/domain/community/challenges';
import { getTargetPath } from '@embellie/domain/community/moderation';
import { decodeTrack } from '@embellie/domain/track';
import { closeChallenge, openChallenge } from '../../functions/community/challenges.js';
import { refreshDangerReport } from '../../functions/community/dangerExpiry.js';
import { refreshPlaceActivity } from '../../functions/community/placeActivity.js';
import { recountLikes, recountVotes } from '../../functions/community/voteTally.js';
import { refreshReportedEntry } from '../../functions/moderation/queue.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { requestVerdict } from '../../functions/submissions/aiCheck.js';
import { checkSubmission } from '../../functions/submissions/checkSubmission.js';
import { reopenAppealedSubmission } from '../../functions/submissions/submissionLifecycle.js';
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
const HOUR_MS = 3_600_000;

const createContext = () => ({ database: getDatabase(), now: Date.now, requestVerdict });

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

function castVotes(voters, { targetType, targetId }, value) {
  return Promise.all(voters.map((voter) => castVote(voter, targetType, targetId, value)));
}

async function addReactions({ voters, approvalCount, isReported }, target) {
  if (approvalCount) {
    await castVotes(voters.slice(0, approvalCount), target, 'approve');
    await recountVotes(createContext(), target);
  }
  if (isReported) {
    await reportContent(voters[0], { ...target, note: 'Demo report.' });
    await refreshReportedEntry(getDatabase(), target);
  }
}

async function seedReviews(items) {
  for (const item of items) {
    const { placeId, author, rating, text, status } = item;
    const targetId = await seedReview({ placeId, author, rating, text, status });
    await addReactions(item, { targetType: 'review', targetId });
  }
}

async function seedDrawnPhoto({ placeId, category, author, status, index }, fields) {
  const image = await drawPhoto(category, index);
  return seedImage({ image, placeId, author, status, ...fields });
}

async function seedPhotos(items) {
  for (const item of items) {
    await addReactions(item, { targetType: 'photo', targetId: await seedDrawnPhoto(item) });
  }
}

async function seedEntries(items) {
  await openChallenge(createContext());
  for (const item of items) {
    const targetId = await seedDrawnPhoto(item, { challengeId: getChallenge(Date.now()).id });
    await castVotes(
      item.voters.slice(0, item.likeCount),
      { targetType: 'entry', targetId },
      'like',
    );
    await recountLikes(getDatabase(), targetId);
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
    await Promise.all(voters.slice(0, confirmCount).map((voter) => confirmDanger(voter, id)));
    await refreshDangerReport(createContext(), id);
  }
}

async function seedSubmissions(accounts) {
  for (const { author, appealNote, ...values } of SUBMISSIONS) {
    const images = await Promise.all([0, 2].map((variant) => drawPhoto(values.category, variant)));
    const placeId = await seedSubmission({ author: accounts[author], images, ...values });
    await checkSubmission(createContext(), placeId);
    if (!appealNote) continue;
    const appeal = { appealNote, appealedAt: new Date() };
    await getDatabase().doc(getTargetPath('submission', placeId)).update(appeal);
    await reopenAppealedSubmission(createContext(), placeId);
  }
}

/** Creates the demo accounts and fills every community screen. Needs the demo places. */
export async function seedCommunity() {
  const accounts = await createAccounts();
  const [winners, photos, entries, reviews, dangerReports] = await Promise.all(
    [WINNERS, PHOTOS, ENTRIES, REVIEWS, DANGER_REPORTS].map((items) =>
      resolveItems(items, accounts),
    ),
  );
  await seedWinners(winners);
  await seedPhotos(photos);
  await seedEntries(entries);
  await seedReviews(reviews);
  await seedDangerReports(dangerReports);
  await seedSubmissions(accounts);
  const ratedItems = [...winners, ...photos, ...entries, ...reviews];
  for (const placeId of new Set(ratedItems.map((item) => item.placeId))) {
    await refreshPlaceActivity(getDatabase(), placeId);
  }
}
