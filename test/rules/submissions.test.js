import {
  APPEAL_PERIOD_MS,
  buildSubmission,
  buildSubmissionEdit,
  MAX_APPEAL_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_SUBMISSION_PHOTOS,
  MAX_TRACK_LENGTH,
  MIN_PLACE_NAME_LENGTH,
} from '@embellie/domain/community/submissions';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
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

const CONTENT = {
  values: { name: 'Sentier des pins', category: 'trail', lat: 45, lon: 6, description: '' },
  photoIds: ['photo'],
  language: 'fr',
};
const SUBMISSION = buildSubmission({
  uid: 'owner',
  placeId: 'pines',
  createdAt: serverTimestamp(),
  ...CONTENT,
});
const EDIT = buildSubmissionEdit(SUBMISSION.data, { ...CONTENT, photoIds: ['other-photo'] });
const APPEAL = {
  path: SUBMISSION.path,
  data: { appealNote: 'x'.repeat(MAX_APPEAL_LENGTH), appealedAt: serverTimestamp() },
};

describe('creating a submission', () => {
  beforeEach(() => acceptRules('owner'));

  const createWith = (field, value) =>
    createAs('owner', withFields(SUBMISSION, { [field]: value }));

  test.each([
    ['name', 'x'.repeat(MIN_PLACE_NAME_LENGTH)],
    ['name', 'é'.repeat(MAX_PLACE_NAME_LENGTH)],
    ['description', 'x'.repeat(MAX_DESCRIPTION_LENGTH)],
    ['photoIds', Array(MAX_SUBMISSION_PHOTOS).fill('photo')],
    ['track', 'x'.repeat(MAX_TRACK_LENGTH)],
  ])('allows %s at its limit (case %#)', (field, value) =>
    assertSucceeds(createWith(field, value)),
  );

  test.each([
    ['name', 'x'.repeat(MIN_PLACE_NAME_LENGTH - 1)],
    ['name', 'x'.repeat(MAX_PLACE_NAME_LENGTH + 1)],
    ['name', '     '],
    ['description', 'x'.repeat(MAX_DESCRIPTION_LENGTH + 1)],
    ['photoIds', []],
    ['photoIds', Array(MAX_SUBMISSION_PHOTOS + 1).fill('photo')],
    ['track', 'x'.repeat(MAX_TRACK_LENGTH + 1)],
    ['status', 'published'],
    ['aiVerdict', 'accept'],
  ])('denies an invalid %s (case %#)', (field, value) => assertFails(createWith(field, value)));

  test("denies another user's name", () => assertFails(createAs('other', SUBMISSION)));

  test('denies the id of an existing place', async () => {
    await seedDocument('places/pines', { status: 'published' });
    await assertFails(createAs('owner', SUBMISSION));
  });

  test('denies a banned user', async () => {
    await banUser('owner');
    await assertFails(createAs('owner', SUBMISSION));
  });

  test('allows the last submission of the day', async () => {
    await seedUsage('owner', 'submission', { remainingCount: 1 });
    await assertSucceeds(createAs('owner', SUBMISSION));
  });

  test('denies a submission over the daily limit', async () => {
    await seedUsage('owner', 'submission', { remainingCount: 0 });
    await assertFails(createAs('owner', SUBMISSION));
  });
});

test('denies a submission by a user who has not accepted the community rules', () =>
  assertFails(createAs('owner', SUBMISSION)));

describe('a pending submission', () => {
  beforeEach(() => seed(SUBMISSION));

  test('allows an edit by its author', () => assertSucceeds(updateAs('owner', EDIT)));

  test('denies an edit that keeps the checked revision', () =>
    assertFails(updateAs('owner', withFields(EDIT, { revision: 1 }))));

  test('denies an edit by another user', () => assertFails(updateAs('other', EDIT)));

  test('allows deletion by its author', () => assertSucceeds(deleteAs('owner', SUBMISSION.path)));

  test('allows its author to list it', () =>
    assertSucceeds(listAs('owner', 'submissions', { userId: 'owner' })));

  test('denies a read by another user', () => assertFails(getAs('other', SUBMISSION.path)));
});

test('denies deleting a published submission', async () => {
  await seed(withFields(SUBMISSION, { status: 'published' }));
  await assertFails(deleteAs('owner', SUBMISSION.path));
});

describe('appealing', () => {
  const seedRejection = ({ rejectionCause = 'ai', ageMs = APPEAL_PERIOD_MS - 600_000 } = {}) =>
    seed(
      withFields(SUBMISSION, {
        status: 'rejected',
        rejectionCause,
        checkedAt: new Date(Date.now() - ageMs),
      }),
    );

  test('allows the author of a submission that the AI rejected', async () => {
    await seedRejection();
    await assertSucceeds(updateAs('owner', APPEAL));
  });

  test('denies a second appeal', async () => {
    await seedRejection();
    await updateAs('owner', APPEAL);
    await assertFails(updateAs('owner', APPEAL));
  });

  test.each([{ rejectionCause: 'moderator' }, { ageMs: APPEAL_PERIOD_MS + 1 }])(
    'denies a rejection with %j',
    async (rejection) => {
      await seedRejection(rejection);
      await assertFails(updateAs('owner', APPEAL));
    },
  );
});
