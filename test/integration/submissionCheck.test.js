import { getQueueReference } from '../../functions/moderation/queue.js';
import { resolveQueueEntry } from '../../functions/moderation/resolveQueueEntry.js';
import { deleteExpiredPhotos } from '../../functions/photos/photoStore.js';
import { requestVerdict } from '../../functions/submissions/aiCheck.js';
import { checkSubmission, retryDueChecks } from '../../functions/submissions/checkSubmission.js';
import { cleanUpDeletedSubmission } from '../../functions/submissions/submissionLifecycle.js';
import { seedDailyUsage, submitPlace } from '../support/community.js';
import { openIsolatedDatabase } from '../support/openIsolatedDatabase.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';
import { createNorthwardSegment } from '../support/tracks.js';

jest.mock('firebase-functions/logger');

const context = setUpIsolatedDatabase();
const { readStored, countStored, advanceClock } = context;

const MINUTE_MS = 60_000;
const AUTHOR = { uid: 'author', displayName: 'Demo 1' };
const WATERFALL = { name: 'Cascade du Moulin', category: 'waterfall', lat: 45, lon: 6 };
const ACCEPTANCE = { verdict: 'accept', reason: 'Fine.' };

beforeEach(() => {
  context.requestVerdict = jest.fn().mockResolvedValue(ACCEPTANCE);
});

const submit = (values) => submitPlace(AUTHOR, { ...WATERFALL, ...values }, context.database);
const readSubmission = (placeId) => readStored(`submissions/${placeId}`);
const editSubmission = (placeId, changes) =>
  context.database.doc(`submissions/${placeId}`).update(changes);

async function submitAndCheck(values) {
  const placeId = await submit(values);
  await checkSubmission(context, placeId);
  return placeId;
}

test('a repeated event asks the AI once', async () => {
  context.requestVerdict.mockResolvedValue({ verdict: 'unsure', reason: '' });
  await checkSubmission(context, await submitAndCheck());
  expect(context.requestVerdict).toHaveBeenCalledTimes(1);
});

test('a duplicate is rejected with the existing place, without asking the AI', async () => {
  const existing = { ...WATERFALL, name: 'Le Moulin', lat: 45.0005 };
  const { places } = await seedCatalogue({ places: [existing] }, context.database);
  expect(await readSubmission(await submitAndCheck())).toMatchObject({
    status: 'rejected',
    rejectionCause: 'duplicate',
    duplicatePlaceId: places[0].id,
  });
  expect(context.requestVerdict).not.toHaveBeenCalled();
});

test('of two simultaneous submissions on two instances, only one is published', async () => {
  const placeIds = [await submit(), await submit({ lat: 45.0001 })];
  // Neither check gets its verdict before both have passed the first duplicate test.
  const pendingReplies = [];
  context.requestVerdict = () =>
    new Promise((resolve) => {
      if (pendingReplies.push(resolve) === 2) pendingReplies.forEach((reply) => reply(ACCEPTANCE));
    });
  const otherInstance = { ...context, database: openIsolatedDatabase(context.database.projectId) };
  await Promise.all([
    checkSubmission(context, placeIds[0]),
    checkSubmission(otherInstance, placeIds[1]),
  ]);
  await otherInstance.database.terminate();

  const submissions = await Promise.all(placeIds.map(readSubmission));
  expect(submissions.map(({ status }) => status).sort()).toEqual(['published', 'rejected']);
  expect(await countStored('places')).toBe(1);
});

test('a verdict does not apply to a revision that was written during the check', async () => {
  const placeId = await submit();
  context.requestVerdict.mockImplementationOnce(async () => {
    await editSubmission(placeId, { name: 'Unchecked name', revision: 2 });
    return ACCEPTANCE;
  });
  await checkSubmission(context, placeId);
  expect(await readStored(`places/${placeId}`)).toBeUndefined();
});

test('a photo that is replaced during the check is not published', async () => {
  const placeId = await submit();
  const [photoId] = (await readSubmission(placeId)).photoIds;
  context.requestVerdict.mockImplementationOnce(async () => {
    // A new upload under the same id has an expiry.
    await context.database.doc(`photos/${photoId}`).update({ expiresAt: new Date() });
    return ACCEPTANCE;
  });
  await checkSubmission(context, placeId);
  expect((await readSubmission(placeId)).rejectionCause).toBe('invalidPhotos');
});

test("a submission cannot use another user's photo", async () => {
  const placeId = await submit();
  await editSubmission(placeId, { userId: 'other' });
  await checkSubmission(context, placeId);
  expect((await readSubmission(placeId)).rejectionCause).toBe('invalidPhotos');
});

test('an edit leaves the moderation queue and is checked again', async () => {
  context.requestVerdict.mockResolvedValueOnce({ verdict: 'unsure', reason: '' });
  const placeId = await submitAndCheck();
  await editSubmission(placeId, { name: 'Cascade du Vieux Moulin', revision: 2 });
  await checkSubmission(context, placeId);
  expect((await readStored(`places/${placeId}`)).name).toBe('Cascade du Vieux Moulin');
  expect(await countStored('moderationQueue')).toBe(0);
});

test('a trail with a track gets its figures', async () => {
  const segments = [createNorthwardSegment([1000, 1010, 1020, 1030, 1040])];
  const placeId = await submitAndCheck({ category: 'trail', segments });
  expect((await readStored(`trails/${placeId}`)).ascentM).toBe(40);
  expect((await readStored(`places/${placeId}`)).trailPreview.ascentM).toBe(40);
});

test('a trail that a moderator rejects loses its track', async () => {
  const segments = [createNorthwardSegment([1000, 1010])];
  const targetId = await submitAndCheck({ category: 'trail', segments });
  const target = { targetType: 'place', targetId };
  await getQueueReference(context.database, target).set(target);
  await resolveQueueEntry(context, {
    ...target,
    moderatorId: 'moderator',
    action: 'reject',
    note: '',
  });
  expect(await countStored('trails')).toBe(0);
});

test.each(['not JSON', '[]', '[{"polyline":"??","elevations":"x"}]'])(
  'the track %s is rejected',
  async (track) => {
    const placeId = await submit({ category: 'trail' });
    await editSubmission(placeId, { track });
    await checkSubmission(context, placeId);
    expect((await readSubmission(placeId)).rejectionCause).toBe('invalidTrack');
  },
);

test('a submission over the daily limit is rejected', async () => {
  await seedDailyUsage('author', 'submission', { now: context.now() }, context.database);
  expect((await readSubmission(await submitAndCheck())).rejectionCause).toBe('dailyLimit');
});

test.each(['#fail', '#malformed'])('the stand-in outcome %s leaves it pending', async (tag) => {
  context.requestVerdict = requestVerdict;
  const submission = await readSubmission(await submitAndCheck({ description: tag }));
  expect(submission).toMatchObject({ status: 'pending', aiVerdict: null, attemptCount: 1 });
});

describe('when the AI service fails', () => {
  let placeId;

  beforeEach(async () => {
    context.requestVerdict.mockRejectedValue(new Error('HTTP 503'));
    placeId = await submitAndCheck();
  });

  async function retryAfter(...delaysMin) {
    for (const delayMin of delaysMin) {
      advanceClock(delayMin * MINUTE_MS);
      await retryDueChecks(context);
    }
  }

  test('a retry publishes the place once the service is back', async () => {
    context.requestVerdict.mockResolvedValue(ACCEPTANCE);
    await retryAfter(2);
    expect((await readSubmission(placeId)).status).toBe('published');
  });

  test('the second retry waits twice as long as the first', async () => {
    await retryAfter(2, 2);
    expect(context.requestVerdict).toHaveBeenCalledTimes(2);
  });

  test('the fifth failure queues the submission for a moderator', async () => {
    await retryAfter(2, 4, 8, 16);
    expect((await readStored(`moderationQueue/submission_${placeId}`)).cause).toBe('stalled');
  });

  test('its photos are not treated as abandoned', async () => {
    advanceClock(48 * 60 * MINUTE_MS);
    await deleteExpiredPhotos(context);
    expect(await countStored('photos')).toBe(1);
  });

  test('deleting the submission deletes its photos', async () => {
    const submission = await readSubmission(placeId);
    await context.database.doc(`submissions/${placeId}`).delete();
    await cleanUpDeletedSubmission(context, submission);
    expect(await countStored('photos')).toBe(0);
  });
});
