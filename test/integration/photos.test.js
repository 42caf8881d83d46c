import { randomUUID } from 'node:crypto';
import { getChallenge } from '@embellie/domain/community/challenges';
import { getPhotoUrl } from '@embellie/domain/community/photos';
import {
  callFunction,
  createUser,
  getDatabase,
  getFunctionsUrl,
  runScheduledFunction,
  waitUntil,
} from '../support/backend.js';
import {
  castVote,
  createContributor,
  createTestImage,
  seedDailyUsage,
  seedPhoto,
} from '../support/community.js';
import { createGeotaggedImage, HEIC_HEADER, listMetadataSegments } from '../support/photoFiles.js';
import { readStored } from '../support/readStored.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

const LAKE = { name: 'Lac des photos', category: 'lake', lat: -31, lon: 121 };

let placeId;
let author;

beforeAll(async () => {
  [{ id: placeId }] = (await seedCatalogue({ places: [LAKE] })).places;
});
beforeEach(async () => {
  author = await createContributor({ displayName: 'Demo 2' });
});

async function uploadImage({ bytes, ...parameters } = {}, user = author) {
  const imageBase64 = (bytes ?? (await createTestImage())).toString('base64');
  return callFunction('uploadPhoto', { placeId, imageBase64, ...parameters }, user);
}

const expectRefusal = (promise, code, reason) =>
  expect(promise).rejects.toMatchObject({ code, details: { reason } });

const fetchStatus = async (url, headers) => (await fetch(url, { method: 'HEAD', headers })).status;

async function castVotes(photoId, value) {
  const countField = `${value}Votes`;
  for (const count of [1, 2, 3]) {
    await castVote(await createUser(), 'photo', photoId, value);
    await waitUntil(async () =>
      expect((await readStored(`photos/${photoId}`))[countField]).toBe(count),
    );
  }
}

test('acceptance 10: a pending photo is published after 3 approvals from other users', async () => {
  const { photoId } = await uploadImage();
  expect((await readStored(`photos/${photoId}`)).status).toBe('pending');
  await castVotes(photoId, 'approve');
  expect((await readStored(`photos/${photoId}`)).status).toBe('published');
});

test('a photo that the community rejects stops being served', async () => {
  const { photoId, url } = await uploadImage();
  await castVotes(photoId, 'reject');
  expect(await fetchStatus(url)).toBe(404);
});

describe('uploadPhoto', () => {
  test('stores the author, the place and the size', async () => {
    const { photoId, url } = await uploadImage();
    expect(await readStored(`photos/${photoId}`)).toMatchObject({
      placeId,
      url,
      userId: author.uid,
      authorName: 'Demo 2',
      width: 80,
      height: 60,
    });
  });

  test('leaves no location in the served image', async () => {
    const { url } = await uploadImage({ bytes: await createGeotaggedImage('png') });
    const response = await fetch(url);
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(listMetadataSegments(Buffer.from(await response.arrayBuffer()))).toEqual([]);
  });

  test('counts a retry with the same photoId once', async () => {
    const photoId = randomUUID();
    expect(await uploadImage({ photoId })).toEqual(await uploadImage({ photoId }));
    expect((await readStored(`dailyUsage/${author.uid}`)).photo).toHaveLength(1);
  });

  test("refuses the id of another user's photo", async () => {
    const { photoId } = await uploadImage();
    await expectRefusal(
      uploadImage({ photoId }, await createUser()),
      'already-exists',
      'photoIdTaken',
    );
  });

  test.each([
    [
      'a HEIC file',
      HEIC_HEADER,
      'imageBase64: The image is HEIC or AVIF; convert it to JPEG or PNG.',
    ],
    [
      'a renamed text file',
      Buffer.from('Notes'),
      'imageBase64: The file is not a JPEG or PNG image.',
    ],
  ])('refuses %s', (name, bytes, message) =>
    expect(uploadImage({ bytes })).rejects.toMatchObject({ code: 'invalid-argument', message }),
  );

  test('refuses a file over 10 MB', () =>
    expectRefusal(
      uploadImage({ bytes: Buffer.alloc(11_000_000) }),
      'invalid-argument',
      'tooLarge',
    ));

  test('refuses a signed-out caller', () =>
    expect(uploadImage({}, null)).rejects.toMatchObject({ code: 'unauthenticated' }));

  test('refuses an upload over the daily limit', async () => {
    await seedDailyUsage(author.uid, 'photo');
    await expectRefusal(uploadImage(), 'resource-exhausted', 'dailyLimit');
  });

  test('holds a challenge entry for community review', async () => {
    const challengeId = getChallenge(Date.now()).id;
    const { photoId } = await uploadImage({ challengeId });
    expect(await readStored(`photos/${photoId}`)).toMatchObject({ challengeId, status: 'pending' });
  });

  test('refuses a past challenge', () =>
    expectRefusal(
      uploadImage({ challengeId: '2020-01' }),
      'failed-precondition',
      'challengeClosed',
    ));
});

describe('getPhoto', () => {
  test('lets shared caches keep a published photo and revalidate it', async () => {
    const photoId = await seedPhoto({ placeId, author, status: 'published' });
    const url = getPhotoUrl(getFunctionsUrl(), photoId, 'thumbnail');
    const { headers } = await fetch(url, { method: 'HEAD' });
    expect(headers.get('Cache-Control')).toBe('public, max-age=3600');
    const revalidation = { 'If-None-Match': headers.get('ETag'), 'Cache-Control': 'max-age=0' };
    expect(await fetchStatus(url, revalidation)).toBe(304);
  });

  test('stops serving a deleted photo at once', async () => {
    const { photoId, url } = await uploadImage();
    await getDatabase().doc(`photos/${photoId}`).delete();
    expect(await fetchStatus(url)).toBe(404);
  });

  test('refuses an unknown size', async () => {
    expect(await fetchStatus(getPhotoUrl(getFunctionsUrl(), 'photo', 'original'))).toBe(400);
  });
});

test('the schedule removes an abandoned upload and its bytes', async () => {
  const { photoId } = await uploadImage({ placeId: randomUUID() });
  const { expiresAt } = await readStored(`photos/${photoId}`);
  const oneDayEarlier = new Date(expiresAt.toMillis() - 24 * 3_600_000);
  await getDatabase().doc(`photos/${photoId}`).update({ expiresAt: oneDayEarlier });
  await runScheduledFunction('runCommunityJobs');
  await waitUntil(async () =>
    expect(await readStored(`photoImages/${photoId}_display`)).toBeUndefined(),
  );
});
