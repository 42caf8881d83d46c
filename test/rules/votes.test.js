import { getChallenge } from '@embellie/domain/community/challenges';
import { buildVote } from '@embellie/domain/community/votes';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { setUpCommunityRules, withFields } from '../support/setUpCommunityRules.js';

const { seed, seedDocument, acceptRules, banUser, createAs, deleteAs, getAs, listAs } =
  setUpCommunityRules();

const PHOTO = { userId: 'author', source: 'community', status: 'pending', challengeId: null };
const ENTRY = { ...PHOTO, status: 'published', challengeId: getChallenge(Date.now()).id };

function createVote(uid, targetType = 'photo', value = 'approve') {
  const target = { id: 'item' };
  return buildVote({ uid, targetType, target, value, createdAt: serverTimestamp() });
}

const voteAs = (uid, ...details) => createAs(uid, createVote(uid, ...details));

beforeEach(() => Promise.all(['voter', 'unverified', 'author', 'other'].map(acceptRules)));

describe('on a pending photo', () => {
  beforeEach(() => seedDocument('photos/item', PHOTO));

  test('allows a verified user', () => assertSucceeds(voteAs('voter')));

  test('denies an unverified user', () => assertFails(voteAs('unverified')));

  test('denies a user who has not accepted the community rules', () =>
    assertFails(voteAs('newcomer')));

  test('denies its author', () => assertFails(voteAs('author')));

  test("denies a vote in another user's name", () =>
    assertFails(createAs('other', createVote('voter'))));

  test('denies a second vote', async () => {
    await voteAs('voter');
    await assertFails(voteAs('voter', 'photo', 'reject'));
  });

  test('denies a second vote under another id', () =>
    assertFails(createAs('voter', { ...createVote('voter'), path: 'votes/voter_photo_item_2' })));

  test('denies withdrawing the vote', async () => {
    await voteAs('voter');
    await assertFails(deleteAs('voter', createVote('voter').path));
  });

  test('denies a banned user', async () => {
    await banUser('voter');
    await assertFails(voteAs('voter'));
  });
});

test.each([{ status: 'published' }, { source: 'submission' }])(
  'denies a vote on a photo with %j',
  async (changes) => {
    await seedDocument('photos/item', { ...PHOTO, ...changes });
    await assertFails(voteAs('voter'));
  },
);

describe('on an edited review', () => {
  const vote = createVote('voter', 'review');
  beforeEach(() =>
    seedDocument('reviews/item', { userId: 'author', status: 'pending', revision: 2 }),
  );

  test('allows a vote on the current revision', () =>
    assertSucceeds(createAs('voter', withFields(vote, { revision: 2 }))));

  test('denies a vote on the earlier revision', () => assertFails(createAs('voter', vote)));
});

describe('on a challenge entry', () => {
  const like = createVote('voter', 'entry', 'like');

  test('allows a like', async () => {
    await seedDocument('photos/item', ENTRY);
    await assertSucceeds(createAs('voter', like));
  });

  test('allows withdrawing the like', async () => {
    await Promise.all([seedDocument('photos/item', ENTRY), seed(like)]);
    await assertSucceeds(deleteAs('voter', like.path));
  });

  test.each([{ status: 'pending' }, { challengeId: '2020-01' }, { challengeId: null }])(
    'denies a like of a photo with %j',
    async (changes) => {
      await seedDocument('photos/item', { ...ENTRY, ...changes });
      await assertFails(createAs('voter', like));
    },
  );
});

describe('reading votes', () => {
  test('allows users to list their own', () =>
    assertSucceeds(listAs('voter', 'votes', { userId: 'voter' })));

  test('denies listing those of an item', () =>
    assertFails(listAs('author', 'votes', { targetId: 'item' })));

  test("denies another user's vote", async () => {
    await seed(createVote('voter'));
    await assertFails(getAs('author', createVote('voter').path));
  });

  test('allows users to learn that they have not voted', () =>
    assertSucceeds(getAs('voter', createVote('voter').path)));

  test('denies learning that another user has not voted', () =>
    assertFails(getAs('author', createVote('voter').path)));
});
