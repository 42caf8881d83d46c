import { liftBan } from '../../functions/moderation/liftBan.js';
import { getQueueReference } from '../../functions/moderation/queue.js';
import { resolveQueueEntry } from '../../functions/moderation/resolveQueueEntry.js';
import { resumeWithdrawals } from '../../functions/moderation/withdrawUnreviewedContent.js';
import { seedDangerReport, seedPhoto, seedReview, submitPlace } from '../support/community.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();

const AUTHOR = { uid: 'author', displayName: 'Demo 1' };
const POSITION = { lat: 45, lon: 6 };

let itemPaths;

const readStatuses = () =>
  Promise.all(itemPaths.map(async (path) => (await context.readStored(path)).status));

/** Bans `AUTHOR`. The transactions of the ban and of the first step commit, and the next fails. */
async function banWithFailure() {
  const { database } = context;
  const targetId = await seedReview({ placeId: 'lake', author: AUTHOR }, database);
  const target = { targetType: 'review', targetId };
  await getQueueReference(database, target).set(target);
  const runTransaction = database.runTransaction.bind(database);
  jest
    .spyOn(database, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Simulated failure.'));

  const decision = { ...target, moderatorId: 'moderator', action: 'ban', note: '' };
  await expect(resolveQueueEntry(context, decision)).rejects.toThrow('Simulated failure.');
}

beforeEach(async () => {
  const { database } = context;
  const item = { placeId: 'trail', author: AUTHOR };
  const place = { name: 'Cascade du Moulin', category: 'waterfall', ...POSITION };
  itemPaths = [
    `submissions/${await submitPlace(AUTHOR, place, database)}`,
    `photos/${await seedPhoto(item, database)}`,
    `reviews/${await seedReview(item, database)}`,
    `dangerReports/${await seedDangerReport({ ...item, ...POSITION }, database)}`,
  ];
  await banWithFailure();
});

test('resuming withdraws the items that the failure left', async () => {
  expect(await readStatuses()).toEqual(['rejected', 'pending', 'pending', 'open']);

  await resumeWithdrawals(context);

  expect(await readStatuses()).toEqual(['rejected', 'rejected', 'rejected', 'cleared']);
});

test('a finished withdrawal is no longer pending', async () => {
  await resumeWithdrawals(context);

  expect(await context.readStored('users/author')).not.toHaveProperty('isWithdrawalPending');
});

test('a lifted ban is not resumed', async () => {
  const auth = { getUserByEmail: async () => AUTHOR };
  await liftBan({ ...context, auth }, 'author@example.com');

  await resumeWithdrawals(context);

  expect(await readStatuses()).toEqual(['rejected', 'pending', 'pending', 'open']);
});
