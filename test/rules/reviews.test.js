import {
  buildReview,
  buildReviewEdit,
  MAX_RATING,
  MAX_REVIEW_LENGTH,
} from '@embellie/domain/community/reviews';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { toDeletionId } from '../../functions/accounts/deletionRecord.js';
import { setUpCommunityRules, withFields } from '../support/setUpCommunityRules.js';

const {
  seed,
  seedDocument,
  seedUsage,
  acceptRules,
  banUser,
  createAs,
  updateAs,
  deleteAs,
  getAs,
  listAs,
} = setUpCommunityRules();

const REVIEW = buildReview({
  account: { uid: 'owner', displayName: 'Demo 1' },
  placeId: 'lake',
  rating: MAX_RATING,
  text: 'x'.repeat(MAX_REVIEW_LENGTH),
  createdAt: serverTimestamp(),
});
const EDIT = buildReviewEdit({ id: 'owner_lake', revision: 1 }, { rating: 2, text: 'Crowded.' });

describe('creating a review', () => {
  beforeEach(() =>
    Promise.all([acceptRules('owner'), seedDocument('places/lake', { status: 'published' })]),
  );

  test('allows the author at the limits', () => assertSucceeds(createAs('owner', REVIEW)));

  test("denies writing another user's review", () => assertFails(createAs('other', REVIEW)));

  test('denies a second id for the same place', () =>
    assertFails(createAs('owner', { ...REVIEW, path: 'reviews/owner_lake_2' })));

  test.each([
    ['status', 'published'],
    ['approveVotes', 2],
    ['rejectVotes', -5],
    ['rating', MAX_RATING + 1],
    ['rating', 0],
    ['rating', 4.5],
    ['text', 'x'.repeat(MAX_REVIEW_LENGTH + 1)],
  ])('denies an invalid %s (case %#)', (field, value) =>
    assertFails(createAs('owner', withFields(REVIEW, { [field]: value }))),
  );

  test('denies a place that is not published', async () => {
    await seedDocument('places/lake', { status: 'rejected' });
    await assertFails(createAs('owner', REVIEW));
  });

  test('denies a banned user', async () => {
    await banUser('owner');
    await assertFails(createAs('owner', REVIEW));
  });

  test('denies the token of a deleted account', async () => {
    await seedDocument(`accountDeletions/${toDeletionId('owner')}`, {});
    await assertFails(createAs('owner', REVIEW));
  });

  test('allows the last review of the day', async () => {
    await seedUsage('owner', 'review', { remainingCount: 1 });
    await assertSucceeds(createAs('owner', REVIEW));
  });

  test('denies a review over the daily limit', async () => {
    await seedUsage('owner', 'review', { remainingCount: 0 });
    await assertFails(createAs('owner', REVIEW));
  });

  test('ignores the usage of an earlier day', async () => {
    await seedUsage('owner', 'review', { remainingCount: 0, now: Date.now() - 86_400_000 });
    await assertSucceeds(createAs('owner', REVIEW));
  });
});

test('denies a review by a user who has not accepted the community rules', async () => {
  await seedDocument('places/lake', { status: 'published' });
  await assertFails(createAs('owner', REVIEW));
});

describe('a pending review', () => {
  beforeEach(() => seed(REVIEW));

  test('allows an edit by its author', () => assertSucceeds(updateAs('owner', EDIT)));

  test('allows the same edit to be sent again', async () => {
    await updateAs('owner', EDIT);
    await assertSucceeds(updateAs('owner', EDIT));
  });

  test('denies an edit that keeps the revision and so its votes', () =>
    assertFails(updateAs('owner', withFields(EDIT, { revision: 1 }))));

  test('denies an edit of its status', () =>
    assertFails(updateAs('owner', withFields(EDIT, { status: 'published' }))));

  test('denies an edit by another user', () => assertFails(updateAs('other', EDIT)));

  test('denies an edit by a banned author', async () => {
    await banUser('owner');
    await assertFails(updateAs('owner', EDIT));
  });

  test('allows deletion by its author', () => assertSucceeds(deleteAs('owner', REVIEW.path)));

  test('denies deletion by another user', () => assertFails(deleteAs('other', REVIEW.path)));
});

test('denies an edit of a published review', async () => {
  await seed(withFields(REVIEW, { status: 'published' }));
  await assertFails(updateAs('owner', EDIT));
});

describe('reading reviews', () => {
  test('allows anyone to list published ones', () =>
    assertSucceeds(listAs(null, 'reviews', { placeId: 'lake', status: 'published' })));

  test('allows a signed-in user to list pending ones', () =>
    assertSucceeds(listAs('other', 'reviews', { status: 'pending' })));

  test('denies pending ones to a signed-out client', () =>
    assertFails(listAs(null, 'reviews', { status: 'pending' })));

  test('allows users to list their own in every state', () =>
    assertSucceeds(listAs('owner', 'reviews', { userId: 'owner' })));

  test("denies another user's rejected review", async () => {
    await seed(withFields(REVIEW, { status: 'rejected' }));
    await assertFails(getAs('other', REVIEW.path));
  });
});
