import { getVoteId } from '@embellie/domain/community/votes';
import alea from 'alea';
import { shuffler } from 'd3-array';
import pLimit from 'p-limit';
import { handleEvent as processReview } from '../../functions/community/processReview.js';
import { handleEvent as processVote } from '../../functions/community/processVote.js';
import { castVote, seedPhoto, seedReview } from '../support/community.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { captureChange, setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();
const { readStored, countStored } = context;

const LAKE = { name: 'Lac bleu', category: 'lake', lat: 45, lon: 6, popularity: 10 };
const AUTHOR = { uid: 'author', displayName: 'Demo 1' };
const TRIGGER_CONCURRENCY = 5;
let placeId;

beforeEach(async () => {
  [{ id: placeId }] = (await seedCatalogue({ places: [LAKE] }, context.database)).places;
});

function recordVote(uid, targetType, targetId, value) {
  const { database } = context;
  return captureChange(database, `votes/${getVoteId(uid, targetType, targetId)}`, () =>
    castVote({ uid }, targetType, targetId, value, database),
  );
}

async function voteInOrder(targetType, targetId, values) {
  for (const [index, value] of values.entries()) {
    await processVote(context.database, await recordVote(`v${index}`, targetType, targetId, value));
  }
}

async function changeReview(uid, write) {
  const change = await captureChange(context.database, `reviews/${uid}_${placeId}`, write);
  await processReview(context.database, change);
  return change.after.id;
}

const addReview = (uid, fields) =>
  changeReview(uid, () => seedReview({ placeId, author: { uid }, ...fields }, context.database));

test('50 concurrent votes, delivered twice and shuffled, give one outcome and exact tallies', async () => {
  const photoId = await seedPhoto({ placeId, author: AUTHOR }, context.database);
  // Two rejections can never lead by three, so every order of casting publishes.
  const changes = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      recordVote(`v${index}`, 'photo', photoId, index < 2 ? 'reject' : 'approve'),
    ),
  );
  const deliveries = shuffler(alea('deliveries'))([...changes, ...changes]);
  await pLimit(TRIGGER_CONCURRENCY).map(deliveries, (change) =>
    processVote(context.database, change),
  );

  expect(await readStored(`photos/${photoId}`)).toMatchObject({
    status: 'published',
    approveVotes: 48,
    rejectVotes: 2,
  });
  expect(await readStored(`places/${placeId}`)).toMatchObject({
    thumbnailId: photoId,
    popularity: 11,
  });
});

test('the order of casting decides, not the order of delivery', async () => {
  const photoId = await seedPhoto({ placeId, author: AUTHOR }, context.database);
  const changes = [];
  for (const [index, value] of [
    'reject',
    'reject',
    'reject',
    'approve',
    'approve',
    'approve',
  ].entries()) {
    changes.unshift(await recordVote(`v${9 - index}`, 'photo', photoId, value));
  }
  for (const change of changes) await processVote(context.database, change);
  expect((await readStored(`photos/${photoId}`)).status).toBe('rejected');
});

test("a published item stays published when a voter's account is deleted", async () => {
  const reviewId = await addReview('author');
  await voteInOrder('review', reviewId, ['approve', 'approve', 'approve']);
  const votePath = `votes/${getVoteId('v0', 'review', reviewId)}`;
  const deletion = await captureChange(context.database, votePath, (vote) => vote.delete());
  await processVote(context.database, deletion);
  expect((await readStored(`reviews/${reviewId}`)).status).toBe('published');
});

test('editing a pending review discards its votes', async () => {
  const reviewId = await addReview('author');
  await voteInOrder('review', reviewId, ['approve', 'approve']);
  await changeReview('author', (review) => review.update({ text: 'Edited.', revision: 2 }));
  expect((await readStored(`reviews/${reviewId}`)).approveVotes).toBe(0);
  expect(await countStored('votes')).toBe(0);
});

test('a review that is deleted and written again inherits no vote', async () => {
  const reviewId = await addReview('author');
  await voteInOrder('review', reviewId, ['approve', 'approve']);
  await context.database.doc(`reviews/${reviewId}`).delete();
  await seedReview({ placeId, author: AUTHOR }, context.database);
  await processVote(context.database, await recordVote('late', 'review', reviewId, 'approve'));
  expect(await readStored(`reviews/${reviewId}`)).toMatchObject({
    status: 'pending',
    approveVotes: 1,
  });
});

test('only published reviews count in the rating', async () => {
  await addReview('first', { rating: 5, status: 'published' });
  await addReview('second', { rating: 1 });
  await addReview('third', { rating: 4, status: 'published' });
  expect(await readStored(`places/${placeId}`)).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
});

test('deleting a review takes back its rating and popularity', async () => {
  await addReview('author', { status: 'published' });
  await changeReview('author', (review) => review.delete());
  expect(await readStored(`places/${placeId}`)).toMatchObject({ ratingCount: 0, popularity: 10 });
});

test('one user adds one point of popularity, however much they publish', async () => {
  const photo = { placeId, author: AUTHOR, status: 'published' };
  await Promise.all([1, 2, 3].map(() => seedPhoto(photo, context.database)));
  await addReview('author', { status: 'published' });
  expect((await readStored(`places/${placeId}`)).popularity).toBe(11);
});
