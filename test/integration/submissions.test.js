import { randomInt } from 'node:crypto';
import { setAiOutcome } from '../support/aiCheck.js';
import { callFunction, createUser, getDatabase, waitUntil } from '../support/backend.js';
import { createContributor, reportContent, submitPlace } from '../support/community.js';
import { readStored } from '../support/readStored.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

let author;
let moderator;
let place;

beforeAll(async () => {
  [author, moderator] = await Promise.all([
    createContributor(),
    createContributor({ isModerator: true }),
  ]);
});

beforeEach(() => {
  const index = randomInt(1_000_000);
  const position = { lat: -20 - (index % 1000) / 100, lon: 125 + Math.floor(index / 1000) / 100 };
  place = { name: `Grotte ${index}`, category: 'cave', ...position };
});

function waitForSubmission(placeId, fields) {
  return waitUntil(async () => {
    const submission = await readStored(`submissions/${placeId}`);
    expect(submission).toMatchObject(fields);
    return submission;
  });
}

async function submitWithVerdict(aiVerdict, values) {
  await setAiOutcome(place.name, aiVerdict);
  return waitForSubmission(await submitPlace(author, { ...place, ...values }), { aiVerdict });
}

async function searchAroundPlace() {
  const request = { center: { lat: place.lat, lon: place.lon }, radiusKm: 5, sortBy: 'distance' };
  const { places } = await callFunction('searchPlaces', request);
  return places.filter(({ name }) => name === place.name);
}

async function fetchPhotoStatus({ photoIds }) {
  const { url } = await readStored(`photos/${photoIds[0]}`);
  return (await fetch(url, { method: 'HEAD' })).status;
}

const moderate = ({ placeId }, action, fields) =>
  callFunction(
    'moderateContent',
    { targetType: 'submission', targetId: placeId, action, ...fields },
    moderator,
  );

test('an accepted submission appears in the next search, with its photo', async () => {
  const { placeId, photoIds } = await submitWithVerdict('accept');
  expect(await searchAroundPlace()).toMatchObject([{ id: placeId, thumbnailId: photoIds[0] }]);
});

describe('the pre-check', () => {
  test('returns the existing place of the same name within 100 m', async () => {
    const { places } = await seedCatalogue({ places: [{ ...place, lat: place.lat + 0.0005 }] });
    const { duplicate } = await callFunction('precheckSubmission', place, author);
    expect(duplicate).toMatchObject({ id: places[0].id, name: place.name });
  });

  test('passes the same name 200 m away', async () => {
    await seedCatalogue({ places: [{ ...place, lat: place.lat + 0.0018 }] });
    expect(await callFunction('precheckSubmission', place, author)).toEqual({ duplicate: null });
  });

  test("returns the caller's submission of a placeId", async () => {
    const placeId = await submitPlace(author, place);
    const { submission } = await callFunction('precheckSubmission', { ...place, placeId }, author);
    expect(submission).toMatchObject({ ...place, placeId, revision: 1 });
  });

  test("does not return another user's submission", async () => {
    const placeId = await submitPlace(moderator, place);
    const { submission } = await callFunction('precheckSubmission', { ...place, placeId }, author);
    expect(submission).toBeNull();
  });
});

describe('a rejected submission', () => {
  test("gives the reason in the author's language", async () => {
    const { aiReason } = await submitWithVerdict('reject', { language: 'fr' });
    expect(aiReason).toMatch(/^Contrôle de démonstration/);
  });

  test('stops serving its photos', async () => {
    expect(await fetchPhotoStatus(await submitWithVerdict('reject'))).toBe(404);
  });

  describe('once appealed', () => {
    let submission;

    beforeEach(async () => {
      const { placeId } = await submitWithVerdict('reject');
      const appeal = { appealNote: 'It exists.', appealedAt: new Date() };
      await getDatabase().doc(`submissions/${placeId}`).update(appeal);
      submission = await waitForSubmission(placeId, { moderationCause: 'appeal' });
    });

    test('shows its photos to the moderator', async () => {
      expect(await fetchPhotoStatus(submission)).toBe(200);
    });

    test('can be published by a moderator', async () => {
      await moderate(submission, 'publish');
      expect(await searchAroundPlace()).toHaveLength(1);
    });
  });
});

describe('an unsure submission', () => {
  let submission;

  beforeEach(async () => {
    submission = await submitWithVerdict('unsure');
  });

  test('waits in the moderation queue', async () => {
    const entry = await readStored(`moderationQueue/submission_${submission.placeId}`);
    expect(entry).toMatchObject({ cause: 'unsure', authorId: author.uid });
  });

  test("is rejected with the moderator's note", async () => {
    await moderate(submission, 'reject', { note: 'Private land.' });
    expect(await readStored(`submissions/${submission.placeId}`)).toMatchObject({
      status: 'rejected',
      rejectionCause: 'moderator',
      moderatorNote: 'Private land.',
    });
  });

  test('is not published at a revision that the moderator did not see', () =>
    expect(moderate(submission, 'publish', { revision: 2 })).rejects.toMatchObject({
      details: { reason: 'revisionChanged' },
    }));

  test('is not published once the same place exists', async () => {
    await seedCatalogue({ places: [place] });
    await expect(moderate(submission, 'publish')).rejects.toMatchObject({
      details: { reason: 'duplicate', duplicate: { name: place.name } },
    });
  });

  test('cannot be published by a non-moderator', async () => {
    const request = { targetType: 'submission', targetId: submission.placeId, action: 'publish' };
    await expect(
      callFunction('moderateContent', request, await createUser()),
    ).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

test('a reported place that a moderator rejects leaves search', async () => {
  const { placeId } = await submitWithVerdict('accept');
  const target = { targetType: 'place', targetId: placeId };
  await reportContent(moderator, target);
  await waitUntil(() =>
    callFunction('moderateContent', { ...target, action: 'reject' }, moderator),
  );
  expect(await searchAroundPlace()).toEqual([]);
});
