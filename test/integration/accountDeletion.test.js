import { randomUUID } from 'node:crypto';
import { getChallenge } from '@embellie/domain/community/challenges';
import { buildBlock } from '@embellie/domain/community/moderation';
import { seedUserDocument } from '../../dev/community/writeContent.js';
import {
  completeDeletion,
  resumeDeletions,
  startDeletion,
} from '../../functions/accounts/accountDeletion.js';
import { handleRequest } from '../../functions/accounts/deleteAccount.js';
import { getDeletionReference } from '../../functions/accounts/deletionRecord.js';
import { countDailyUse } from '../../functions/community/dailyUsage.js';
import { refreshReportedEntry } from '../../functions/moderation/queue.js';
import { resolveQueueEntry } from '../../functions/moderation/resolveQueueEntry.js';
import { checkSubmission } from '../../functions/submissions/checkSubmission.js';
import { createUpstreamBudget } from '../../functions/weather/upstreamBudget.js';
import { callFunction, getAdminAuth, waitUntil } from '../support/backend.js';
import {
  castVote,
  confirmDanger,
  createContributor,
  reportContent,
  seedDangerReport,
  seedPhoto,
  seedReview,
  submitPlace,
} from '../support/community.js';
import { readStored } from '../support/readStored.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();

const USER = { uid: 'LeavingUid', displayName: 'Leaving Name' };
const OTHER = { uid: 'OtherUid', displayName: 'Demo 2' };
const POSITION = { lat: 45, lon: 6 };

beforeEach(() => {
  context.auth = { deleteUser: jest.fn().mockResolvedValue() };
});

async function submitWithVerdict(name, verdict) {
  const placeId = await submitPlace(
    USER,
    { name, category: 'trail', ...POSITION },
    context.database,
  );
  await checkSubmission(
    { ...context, requestVerdict: async () => ({ verdict, reason: '' }) },
    placeId,
  );
  return placeId;
}

async function fileReport(reporter, target) {
  await reportContent(reporter, target, context.database);
  await refreshReportedEntry(context.database, target);
}

async function seedPrivateData() {
  const { database } = context;
  const { uid } = USER;
  await seedUserDocument(USER, database);
  const documents = [
    { path: 'trips/trip', data: { userId: uid } },
    { path: 'tripStops/trip_lake', data: { userId: uid, tripId: 'trip' } },
    { path: `checklistItems/${uid}_place_lake_hat`, data: { userId: uid } },
    { path: `users/${uid}/deletedTrips/old`, data: {} },
    buildBlock({ uid, blockedUserId: OTHER.uid, blockedName: OTHER.displayName, createdAt: 0 }),
    buildBlock({ uid: OTHER.uid, blockedUserId: uid, blockedName: USER.displayName, createdAt: 0 }),
  ];
  await Promise.all(documents.map(({ path, data }) => database.doc(path).set(data)));
}

/** Gives the user every kind of document, as an author, a voter, a reporter and a moderator. */
async function seedAccount() {
  const { database } = context;
  await seedPrivateData();
  const placeId = await submitWithVerdict('Sentier des pins', 'accept');
  await submitWithVerdict('Boucle du lac', 'unsure');
  await submitWithVerdict('Chemin des vignes', 'reject');

  const own = { placeId, author: USER, status: 'published' };
  const review = { targetType: 'review', targetId: await seedReview(own, database) };
  await castVote(OTHER, 'review', review.targetId, 'approve', database);
  await fileReport(OTHER, review);
  await resolveQueueEntry(context, { ...review, moderatorId: OTHER.uid, action: 'publish' });
  const reportedId = await seedReview({ ...own, placeId: 'lake' }, database);
  await fileReport(OTHER, { targetType: 'review', targetId: reportedId });
  const entryId = await seedPhoto({ ...own, challengeId: getChallenge(Date.now()).id }, database);
  await fileReport(OTHER, { targetType: 'photo', targetId: entryId });
  await seedDangerReport({ placeId, author: USER, ...POSITION }, database);

  const otherId = await seedPhoto({ placeId, author: OTHER }, database);
  const otherPhoto = { targetType: 'photo', targetId: otherId };
  await castVote(USER, 'photo', otherId, 'approve', database);
  await fileReport(USER, otherPhoto);
  await resolveQueueEntry(context, { ...otherPhoto, moderatorId: USER.uid, action: 'publish' });
  const dangerId = await seedDangerReport({ placeId, author: OTHER, ...POSITION }, database);
  await confirmDanger(USER, dangerId, database);
  await countDailyUse(context, { uid: OTHER.uid, kind: 'contentReport', useId: reportedId });
}

/** Lists the documents at any depth under `parent`, with those that only have subcollections. */
async function listReferences(parent) {
  const collections = await parent.listCollections();
  const references = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  return references.concat(...(await Promise.all(references.map(listReferences))));
}

/** Returns the paths of the documents whose path or fields mention the user. */
async function findUserTraces() {
  const snapshots = await context.database.getAll(...(await listReferences(context.database)));
  return snapshots
    .filter((snapshot) => {
      const text = snapshot.ref.path + JSON.stringify(snapshot.data());
      return text.includes(USER.uid) || text.includes(USER.displayName);
    })
    .map(({ ref }) => ref.path);
}

async function deleteAccount(shouldDeleteContent = false) {
  await startDeletion(context, { uid: USER.uid, shouldDeleteContent });
  await completeDeletion(context, await getDeletionReference(context.database, USER.uid).get());
}

async function listStored(collectionName) {
  const { docs } = await context.database.collection(collectionName).get();
  return docs.map((snapshot) => snapshot.data());
}

test.each([false, true])(
  'no collection holds the uid or the display name afterwards (shouldDeleteContent: %s)',
  async (shouldDeleteContent) => {
    await seedAccount();
    const collectionNames = (await findUserTraces()).map((path) => path.split('/')[0]);
    expect(new Set(collectionNames).size).toBe(17);
    await deleteAccount(shouldDeleteContent);
    expect(await findUserTraces()).toEqual([]);
  },
);

describe('with a published review and photo', () => {
  beforeEach(async () => {
    const item = { placeId: 'lake', author: USER, status: 'published' };
    await seedReview({ ...item, text: 'Lovely.' }, context.database);
    await seedPhoto(item, context.database);
  });

  test('both stay, without an author', async () => {
    await deleteAccount();
    const anonymous = { status: 'published', userId: null, authorName: null };
    expect(await listStored('reviews')).toMatchObject([{ ...anonymous, text: 'Lovely.' }]);
    expect(await listStored('photos')).toMatchObject([anonymous]);
  });

  test('the review stays with its open report', async () => {
    await fileReport(OTHER, { targetType: 'review', targetId: `${USER.uid}_lake` });
    await deleteAccount();
    const [review] = (await context.database.collection('reviews').get()).docs;
    expect(await listStored('contentReports')).toMatchObject([
      { userId: OTHER.uid, targetId: review.id, status: 'open' },
    ]);
  });

  test('both are deleted on request', async () => {
    await deleteAccount(true);
    expect([...(await listStored('reviews')), ...(await listStored('photos'))]).toEqual([]);
  });

  test('the schedule finishes a deletion that failed', async () => {
    context.auth.deleteUser.mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(deleteAccount()).rejects.toThrow('Auth is unavailable');
    context.advanceClock(11 * 60_000);
    await resumeDeletions(context);
    expect(await findUserTraces()).toEqual([]);
    expect(await listStored('reviews')).toHaveLength(1);
  });
});

describe('with a pending submission', () => {
  let placeId;
  const accept = async () => ({ verdict: 'accept', reason: '' });

  beforeEach(async () => {
    const values = { name: 'Sentier des pins', category: 'trail', ...POSITION };
    placeId = await submitPlace(USER, values, context.database);
  });

  test('its check publishes it, without an author', async () => {
    await deleteAccount();
    await checkSubmission({ ...context, requestVerdict: accept }, placeId);
    expect(await listStored('photos')).toMatchObject([{ status: 'published', userId: null }]);
    expect(await context.readStored(`places/${placeId}`)).not.toHaveProperty('authorId');
  });

  test('a check that was running leaves the decision to the next attempt', async () => {
    const requestVerdict = () => deleteAccount().then(accept);
    await checkSubmission({ ...context, requestVerdict }, placeId);
    expect(await listStored('submissions')).toMatchObject([
      { status: 'pending', nextCheckAt: expect.anything() },
    ]);
  });

  test('it is deleted with its photos on request', async () => {
    await deleteAccount(true);
    expect([...(await listStored('submissions')), ...(await listStored('photos'))]).toEqual([]);
  });
});

test('more documents than one page holds are all deleted', async () => {
  const batch = context.database.batch();
  for (let index = 0; index < 250; index += 1) {
    batch.set(context.database.collection('tripStops').doc(), { userId: USER.uid });
  }
  await batch.commit();
  await deleteAccount();
  expect(await context.countStored('tripStops')).toBe(0);
});

test("the account's weather counter is deleted, and the shared ones stay", async () => {
  const budget = createUpstreamBudget({ ...context, dailyLimit: 100 });
  await budget.reserveCalls({ uid: USER.uid, address: '127.0.0.1' }, 1);
  await deleteAccount();
  expect(await context.countStored('weatherBudgets')).toBe(2);
});

test('deleting only the sign-in deletes the user document too', async () => {
  const { uid } = await createContributor();
  await getAdminAuth().deleteUser(uid);
  await waitUntil(async () => expect(await readStored(`users/${uid}`)).toBeUndefined());
});

describe('the deleteAccount function', () => {
  test('deletes the sign-in and the user document', async () => {
    const user = await createContributor();
    await callFunction('deleteAccount', {}, user);
    await expect(getAdminAuth().getUser(user.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect(await readStored(`users/${user.uid}`)).toBeUndefined();
  });

  test('succeeds again after a lost response', async () => {
    const user = await createContributor();
    await callFunction('deleteAccount', {}, user);
    expect(await callFunction('deleteAccount', {}, user)).toEqual({});
  });

  test('leaves the token unable to upload', async () => {
    const user = await createContributor();
    await callFunction('deleteAccount', {}, user);
    const upload = callFunction(
      'uploadPhoto',
      { placeId: randomUUID(), imageBase64: 'AA==' },
      user,
    );
    await expect(upload).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('asks for reauthentication after 5 minutes', async () => {
    const auth = { uid: randomUUID(), token: { auth_time: Date.now() / 1000 - 301 } };
    await expect(handleRequest({}, { auth })).rejects.toMatchObject({
      details: { reason: 'requiresRecentLogin' },
    });
  });
});
