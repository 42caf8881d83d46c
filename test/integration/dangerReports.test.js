import {
  clearExpiredReports,
  refreshDangerReport,
} from '../../functions/community/dangerExpiry.js';
import { handleEvent as processDangerReport } from '../../functions/community/processDangerReport.js';
import { waitUntil } from '../support/backend.js';
import { confirmDanger, seedDailyUsage, seedDangerReport } from '../support/community.js';
import { readStored } from '../support/readStored.js';
import { captureChange, setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();

const HOUR_MS = 3_600_000;
const REPORT = { placeId: 'danger-trail', author: { uid: 'author' }, lat: 45, lon: 6 };

const getLifetimeHours = ({ createdAt, expiresAt }) =>
  (expiresAt.toMillis() - createdAt.toMillis()) / HOUR_MS;

/** Creates a report, delivers its event twice, and returns the stored report. */
async function postReport(id, fields) {
  const { database } = context;
  const change = await captureChange(database, `dangerReports/${id}`, () =>
    seedDangerReport({ ...REPORT, id, ...fields }, database),
  );
  await processDangerReport(database, change);
  await processDangerReport(database, change);
  return context.readStored(`dangerReports/${id}`);
}

async function readStatusAfter(hourCount) {
  context.advanceClock(hourCount * HOUR_MS);
  await clearExpiredReports(context);
  return (await context.readStored('dangerReports/tree')).status;
}

test.each([
  [71.9, 'open'],
  [72, 'cleared'],
])('after %d hours without confirmation a report is %s', async (hourCount, status) => {
  await postReport('tree');
  expect(await readStatusAfter(hourCount)).toBe(status);
});

test('the trigger of a confirmation adds 24 hours', async () => {
  const reportId = await seedDangerReport(REPORT);
  await confirmDanger({ uid: 'other' }, reportId);
  await waitUntil(async () =>
    expect(getLifetimeHours(await readStored(`dangerReports/${reportId}`))).toBe(96),
  );
});

test('the schedule counts a confirmation whose trigger has not run yet', async () => {
  await postReport('tree');
  await confirmDanger({ uid: 'other' }, 'tree', context.database);
  expect(await readStatusAfter(95)).toBe('open');
});

test('a report that was queued offline keeps the time of the sighting', async () => {
  await postReport('tree', { seenAt: Date.now() - 48 * HOUR_MS });
  expect(await readStatusAfter(24)).toBe('cleared');
});

test('a report from a phone whose clock is ahead is not dated in the future', async () => {
  const { createdAt } = await postReport('tree', { seenAt: Date.now() + 240_000 });
  expect(createdAt.toMillis()).toBeLessThanOrEqual(Date.now());
});

test('a confirmation survives a restore that writes it before its report', async () => {
  const seenAt = Date.now() - HOUR_MS;
  await confirmDanger({ uid: 'other' }, 'tree', context.database);
  expect((await postReport('tree', { seenAt })).confirmCount).toBe(1);
});

test('a deleted report loses its confirmations', async () => {
  await postReport('tree');
  await confirmDanger({ uid: 'other' }, 'tree', context.database);
  await context.database.doc('dangerReports/tree').delete();
  await refreshDangerReport(context, 'tree');
  expect(await context.countStored('dangerConfirmations')).toBe(0);
});

test('a burst keeps only the reports within the daily limit', async () => {
  await seedDailyUsage('author', 'dangerReport', { remainingCount: 1 }, context.database);
  expect(await postReport('last')).toBeDefined();
  expect(await postReport('excess')).toBeUndefined();
});
