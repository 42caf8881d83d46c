import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setUpCommunityRules } from '../support/setUpCommunityRules.js';

const { seed, createAs, updateAs, deleteAs, getAs, listAs } = setUpCommunityRules();

const PHOTO = {
  path: 'photos/sunset',
  data: { placeId: 'lake', userId: 'owner', source: 'community', status: 'pending' },
};

test('denies creating a photo without the upload function', () =>
  assertFails(createAs('owner', PHOTO)));

describe('a stored photo', () => {
  beforeEach(() => seed(PHOTO));

  test.each([{ status: 'published' }, { approveVotes: 3 }, { likeCount: 99 }])(
    'denies its owner setting %j',
    (data) => assertFails(updateAs('owner', { path: PHOTO.path, data })),
  );

  test('allows deletion by its owner', () => assertSucceeds(deleteAs('owner', PHOTO.path)));

  test('denies deletion by another user', () => assertFails(deleteAs('other', PHOTO.path)));
});

describe('reading photos', () => {
  test('allows anyone to list published ones', () =>
    assertSucceeds(listAs(null, 'photos', { placeId: 'lake', status: 'published' })));

  test('allows a signed-in user to list those awaiting votes', () =>
    assertSucceeds(listAs('other', 'photos', { status: 'pending', source: 'community' })));

  test("denies the photos of another user's submission", () =>
    assertFails(listAs('other', 'photos', { status: 'pending', source: 'submission' })));

  test('allows users to list their own', () =>
    assertSucceeds(listAs('owner', 'photos', { userId: 'owner' })));

  test('denies the image bytes, even to their owner', () =>
    assertFails(getAs('owner', 'photoImages/sunset_display')));
});

describe('challenges', () => {
  test('are public', () => assertSucceeds(listAs(null, 'challenges', { status: 'closed' })));

  test('cannot be written', () =>
    assertFails(createAs('owner', { path: 'challenges/2027-01', data: { winnerPhotoId: 'x' } })));
});
