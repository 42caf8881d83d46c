import {
  buildDangerConfirmation,
  buildDangerReport,
  DANGER_TYPES,
  MAX_DANGER_NOTE_LENGTH,
} from '@embellie/domain/community/dangers';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp, Timestamp } from 'firebase/firestore';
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
  listAs,
} = setUpCommunityRules();

const HOUR_MS = 3_600_000;

function createReport(overrides) {
  return buildDangerReport({
    id: 'tree',
    uid: 'owner',
    placeId: 'trail',
    type: 'fallen_tree',
    note: 'x'.repeat(MAX_DANGER_NOTE_LENGTH),
    lat: 45.9,
    lon: 6.16,
    seenAt: Date.now(),
    toTimestamp: Timestamp.fromMillis,
    ...overrides,
  });
}

const REPORT = createReport();
const EDIT = { path: REPORT.path, data: { type: 'landslide', note: 'Loose rock.' } };

describe('creating a report', () => {
  beforeEach(() =>
    Promise.all([
      acceptRules('owner'),
      seedDocument('places/trail', { status: 'published', category: 'trail' }),
    ]),
  );

  test.each(DANGER_TYPES)('allows the type %s', (type) =>
    assertSucceeds(createAs('owner', createReport({ type }))),
  );

  test('allows a report that was queued offline for a day', () =>
    assertSucceeds(createAs('owner', createReport({ seenAt: Date.now() - 24 * HOUR_MS }))));

  test('denies a report dated in the future', () =>
    assertFails(createAs('owner', createReport({ seenAt: Date.now() + HOUR_MS }))));

  test("denies a report in another user's name", () => assertFails(createAs('other', REPORT)));

  test.each([
    ['expiresAt', Timestamp.fromMillis(Date.now() + 100 * HOUR_MS)],
    ['confirmCount', 5],
    ['type', 'bears'],
    ['note', 'x'.repeat(MAX_DANGER_NOTE_LENGTH + 1)],
  ])('denies an invalid %s', (field, value) =>
    assertFails(createAs('owner', withFields(REPORT, { [field]: value }))),
  );

  test('denies a place that is not a trail', async () => {
    await seedDocument('places/trail', { status: 'published', category: 'museum' });
    await assertFails(createAs('owner', REPORT));
  });

  test('denies a banned user', async () => {
    await banUser('owner');
    await assertFails(createAs('owner', REPORT));
  });

  test('allows the last report of the day', async () => {
    await seedUsage('owner', 'dangerReport', { remainingCount: 1 });
    await assertSucceeds(createAs('owner', REPORT));
  });

  test('denies a report over the daily limit', async () => {
    await seedUsage('owner', 'dangerReport', { remainingCount: 0 });
    await assertFails(createAs('owner', REPORT));
  });
});

test('denies a danger report by a user who has not accepted the community rules', async () => {
  await seedDocument('places/trail', { status: 'published', category: 'trail' });
  await assertFails(createAs('owner', createReport()));
});

describe('a stored report', () => {
  beforeEach(() => seed(REPORT));

  test('allows an edit by its author', () => assertSucceeds(updateAs('owner', EDIT)));

  test('denies an edit by another user', () => assertFails(updateAs('other', EDIT)));

  test('denies an edit once confirmed', async () => {
    await seed(withFields(REPORT, { confirmCount: 1 }));
    await assertFails(updateAs('owner', EDIT));
  });

  test('denies its author a later expiry', () =>
    assertFails(updateAs('owner', withFields(EDIT, { expiresAt: new Date('2099-01-01') }))));

  test('allows deletion by its author', () => assertSucceeds(deleteAs('owner', REPORT.path)));

  test('denies deletion by another user', () => assertFails(deleteAs('other', REPORT.path)));
});

describe('confirming a report', () => {
  const confirmAs = (uid) =>
    createAs(uid, buildDangerConfirmation({ uid, reportId: 'tree', createdAt: serverTimestamp() }));
  beforeEach(() =>
    Promise.all([seed(REPORT), ...['owner', 'other', 'unverified'].map(acceptRules)]),
  );

  test('allows another verified user', () => assertSucceeds(confirmAs('other')));

  test('denies its author', () => assertFails(confirmAs('owner')));

  test('denies an unverified user', () => assertFails(confirmAs('unverified')));

  test('denies a user who has not accepted the community rules', () =>
    assertFails(confirmAs('newcomer')));

  test('denies a second confirmation', async () => {
    await confirmAs('other');
    await assertFails(confirmAs('other'));
  });

  test('denies an expired report that the schedule has not cleared yet', async () => {
    await seed(createReport({ seenAt: Date.now() - 73 * HOUR_MS }));
    await assertFails(confirmAs('other'));
  });

  test('denies a banned user', async () => {
    await banUser('other');
    await assertFails(confirmAs('other'));
  });
});

test('allows anyone to list open reports', () =>
  assertSucceeds(listAs(null, 'dangerReports', { placeId: 'trail', status: 'open' })));

test("denies listing other users' cleared reports", () =>
  assertFails(listAs('other', 'dangerReports', { status: 'cleared' })));
