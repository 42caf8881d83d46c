import { closePastChallenges, openChallenge } from '../../functions/community/challenges.js';
import { recountLikes } from '../../functions/community/voteTally.js';
import { handleEvent as cleanUpDeletedPhoto } from '../../functions/photos/cleanUpDeletedPhoto.js';
import { castVote, seedPhoto } from '../support/community.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();

const atTime = (time) => ({ database: context.database, now: () => Date.parse(time) });

beforeEach(() => openChallenge(atTime('2026-06-01T00:00Z')));

async function seedEntry({ likeCount, status = 'published' }) {
  const { database } = context;
  const entry = { placeId: 'lake', author: { uid: 'author' }, challengeId: '2026-06', status };
  const photoId = await seedPhoto(entry, database);
  for (let index = 0; index < likeCount; index += 1) {
    await castVote({ uid: `voter${index}` }, 'entry', photoId, 'like', database);
  }
  await recountLikes(database, photoId);
  return photoId;
}

async function runSchedule(time = '2026-07-01T00:10Z') {
  await closePastChallenges(atTime(time));
  return context.readStored('challenges/2026-06');
}

test('a month opens with a bilingual theme and stays open to its end', async () => {
  expect(await runSchedule('2026-06-30T23:59Z')).toEqual({
    month: '2026-06',
    theme: { fr: 'Pierre et ciel', en: 'Stone and sky' },
    status: 'open',
    winnerPhotoId: null,
  });
});

test('the entry with the most likes wins', async () => {
  await seedEntry({ likeCount: 1 });
  const favouriteId = await seedEntry({ likeCount: 2 });
  expect((await runSchedule()).winnerPhotoId).toBe(favouriteId);
});

test('the earlier entry wins a tie', async () => {
  const earlierId = await seedEntry({ likeCount: 1 });
  await seedEntry({ likeCount: 1 });
  expect((await runSchedule()).winnerPhotoId).toBe(earlierId);
});

test('an entry that has not passed community review cannot win', async () => {
  await seedEntry({ likeCount: 0, status: 'pending' });
  expect(await runSchedule()).toMatchObject({ status: 'closed', winnerPhotoId: null });
});

test("a closed challenge keeps its counts when a voter's account is deleted", async () => {
  const photoId = await seedEntry({ likeCount: 1 });
  await runSchedule();
  await context.database.doc(`votes/voter0_entry_${photoId}`).delete();
  await recountLikes(context.database, photoId);
  expect((await context.readStored(`photos/${photoId}`)).likeCount).toBe(1);
});

test('the runner-up replaces a deleted winner', async () => {
  const runnerUpId = await seedEntry({ likeCount: 1 });
  const winner = await context.database.doc(`photos/${await seedEntry({ likeCount: 2 })}`).get();
  await runSchedule();
  await winner.ref.delete();
  await cleanUpDeletedPhoto(context.database, winner);
  expect((await context.readStored('challenges/2026-06')).winnerPhotoId).toBe(runnerUpId);
});
