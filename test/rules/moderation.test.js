import {
  buildBlock,
  buildContentReport,
  buildRulesAcceptance,
  MAX_NOTE_LENGTH,
  REPORT_REASONS,
} from '@embellie/domain/community/moderation';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { setUpCommunityRules, withFields } from '../support/setUpCommunityRules.js';

const { seed, seedDocument, seedUsage, banUser, createAs, deleteAs, getAs, listAs } =
  setUpCommunityRules();

const REPORT = buildContentReport({
  uid: 'owner',
  targetType: 'photo',
  targetId: 'sunset',
  reason: 'spam',
  note: 'x'.repeat(MAX_NOTE_LENGTH),
  createdAt: serverTimestamp(),
});
const BLOCK = buildBlock({
  uid: 'owner',
  blockedUserId: 'other',
  blockedName: 'Demo 2',
  createdAt: serverTimestamp(),
});

describe('reporting content', () => {
  beforeEach(() => seedDocument('photos/sunset', { status: 'published' }));

  test.each(REPORT_REASONS)('allows the reason %s', (reason) =>
    assertSucceeds(createAs('owner', withFields(REPORT, { reason }))),
  );

  test('denies a longer note', () =>
    assertFails(createAs('owner', withFields(REPORT, { note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }))));

  test("denies another user's name", () => assertFails(createAs('other', REPORT)));

  test('denies a second report of the same item', async () => {
    await seed(REPORT);
    await assertFails(createAs('owner', REPORT));
  });

  test('denies a banned user', async () => {
    await banUser('owner');
    await assertFails(createAs('owner', REPORT));
  });

  test('allows the last report of the day', async () => {
    await seedUsage('owner', 'contentReport', { remainingCount: 1 });
    await assertSucceeds(createAs('owner', REPORT));
  });

  test('denies a report over the daily limit', async () => {
    await seedUsage('owner', 'contentReport', { remainingCount: 0 });
    await assertFails(createAs('owner', REPORT));
  });
});

test('denies a report of an item that does not exist', () =>
  assertFails(createAs('owner', REPORT)));

test("denies resetting one's own daily usage", () =>
  assertFails(createAs('owner', { path: 'dailyUsage/owner', data: { dayIndex: 0 } })));

test("allows reading one's own daily usage", () =>
  assertSucceeds(getAs('owner', 'dailyUsage/owner')));

test("denies reading another user's daily usage", () =>
  assertFails(getAs('other', 'dailyUsage/owner')));

describe('blocks', () => {
  test('allows blocking another user', () => assertSucceeds(createAs('owner', BLOCK)));

  test("denies a block in another user's name", () => assertFails(createAs('other', BLOCK)));

  test('allows unblocking', async () => {
    await seed(BLOCK);
    await assertSucceeds(deleteAs('owner', BLOCK.path));
  });

  test('denies the blocked user a read', async () => {
    await seed(BLOCK);
    await assertFails(getAs('other', BLOCK.path));
  });
});

describe('accepting the community rules', () => {
  const acceptance = buildRulesAcceptance({ uid: 'owner', createdAt: serverTimestamp() });

  test('allows a user who has no user document yet', () =>
    assertSucceeds(createAs('owner', acceptance)));

  test('denies another user', () => assertFails(createAs('other', acceptance)));

  test('denies a backdated acceptance', () =>
    assertFails(createAs('owner', withFields(acceptance, { createdAt: new Date(0) }))));

  test('allows the user a read', () => assertSucceeds(getAs('owner', acceptance.path)));

  test('denies another user a read', () => assertFails(getAs('other', acceptance.path)));
});

describe.each(['moderationQueue', 'moderationActions', 'contentReports', 'submissions'])(
  'listing %s',
  (collectionName) => {
    test('allows a moderator', async () => {
      await seedDocument('users/moderator', { role: 'moderator', banned: false });
      await assertSucceeds(listAs('moderator', collectionName));
    });

    test('denies a user without the claim', () => assertFails(listAs('other', collectionName)));
  },
);

test('denies the queue to a former moderator whose token still has the claim', async () => {
  await seedDocument('users/moderator', { role: 'user', banned: false });
  await assertFails(listAs('moderator', 'moderationQueue'));
});

test('denies a moderator a direct write to the record of actions', async () => {
  await seedDocument('users/moderator', { role: 'moderator', banned: false });
  await assertFails(
    createAs('moderator', { path: 'moderationActions/x', data: { action: 'ban' } }),
  );
});
