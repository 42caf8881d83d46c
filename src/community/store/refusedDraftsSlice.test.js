import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { restoreSignedInStore } from '../../../test/support/restoreSignedInStore.js';
import { accountChanged } from '../../store/sessionSlice.js';
import { flushRecords } from '../../store/startSync.js';
import { entryRefused, selectFirstEntry, selectUnsentWrites } from '../../store/writeQueueSlice.js';
import {
  addDangerReport,
  addReview,
  deleteContribution,
  editDangerReport,
  editReview,
  resendDangerReport,
} from './contributionActions.js';
import { selectRefusedDrafts } from './refusedDraftsSlice.js';

const VALUES = { rating: 4, text: 'Fine ramparts.' };
const EXPECTED_REVIEWS = [{ id: 'castle', targetType: 'review', placeId: 'castle', ...VALUES }];

async function refuseAction(action, storage = createMemoryStorage()) {
  const store = await restoreSignedInStore(storage);
  store.dispatch(action);
  const [sequence, writes] = selectFirstEntry(store.getState());
  store.dispatch(entryRefused({ sequence, writes }));
  return store;
}

test('keeps a refused review across a restart', async () => {
  const storage = createMemoryStorage();
  await (await refuseAction(addReview('castle', VALUES), storage)).dispatch(flushRecords());

  const store = await restoreSignedInStore(storage);

  expect(selectRefusedDrafts(store.getState(), 'review')).toEqual(EXPECTED_REVIEWS);
});

test('keeps a refused edit', async () => {
  const review = { id: 'user-1_castle', placeId: 'castle', revision: 1 };

  const store = await refuseAction(editReview(review, VALUES));

  expect(selectRefusedDrafts(store.getState(), 'review')).toEqual(EXPECTED_REVIEWS);
});

test('keeps it when the conflicting review is deleted', async () => {
  const store = await refuseAction(addReview('castle', VALUES));

  store.dispatch(deleteContribution('review', 'user-1_castle'));

  expect(selectRefusedDrafts(store.getState(), 'review')).toEqual(EXPECTED_REVIEWS);
});

test('drops it once it is queued again', async () => {
  const store = await refuseAction(addReview('castle', VALUES));

  store.dispatch(addReview('castle', VALUES));

  expect(selectRefusedDrafts(store.getState(), 'review')).toEqual([]);
});

test('hides it from another account', async () => {
  const store = await refuseAction(addReview('castle', VALUES));

  store.dispatch(accountChanged({ account: { uid: 'user-2' }, records: {} }));

  expect(selectRefusedDrafts(store.getState(), 'review')).toEqual([]);
});

describe('a refused danger report', () => {
  const HOUR_MS = 3_600_000;
  const NOW = Date.UTC(2027, 5, 10, 12);
  const DANGER = { type: 'flooding', note: 'Use the upper bridge.', lat: 45, lon: 6 };

  const listDrafts = (store, placeId) =>
    selectRefusedDrafts(store.getState(), 'dangerReport', placeId);

  async function resendReport(seenAt) {
    const store = await refuseAction(addDangerReport('gorge', DANGER, seenAt));
    store.dispatch(resendDangerReport(listDrafts(store)[0], DANGER));
    return store;
  }

  test('is kept with its note, position and time', async () => {
    const store = await refuseAction(addDangerReport('gorge', DANGER));

    expect(listDrafts(store, 'gorge')).toMatchObject([{ ...DANGER, seenAt: NOW }]);
  });

  test('is not listed for another trail', async () => {
    const store = await refuseAction(addDangerReport('gorge', DANGER));

    expect(listDrafts(store, 'ridge')).toEqual([]);
  });

  test('is not listed among the reviews', async () => {
    const store = await refuseAction(addDangerReport('gorge', DANGER));

    expect(selectRefusedDrafts(store.getState(), 'review', 'gorge')).toEqual([]);
  });

  test('is kept with the new note of a refused edit', async () => {
    const report = { ...DANGER, id: 'flood', placeId: 'gorge', createdAt: NOW - HOUR_MS };

    const store = await refuseAction(editDangerReport(report, { ...DANGER, note: 'Rising.' }));

    expect(listDrafts(store)).toMatchObject([
      { ...DANGER, note: 'Rising.', seenAt: NOW - HOUR_MS },
    ]);
  });

  test('is dropped once it is queued again', async () => {
    expect(listDrafts(await resendReport(NOW))).toEqual([]);
  });

  test.each([
    ['keeps a sighting time of 71 hours ago', NOW - 71 * HOUR_MS, NOW - 71 * HOUR_MS],
    ['replaces a sighting time that has expired', NOW - 72 * HOUR_MS, NOW],
    ['replaces a sighting time in the future', NOW + HOUR_MS, NOW],
  ])('%s when it is sent again', async (_name, seenAt, expectedMs) => {
    const store = await resendReport(seenAt);

    expect(selectUnsentWrites(store.getState())).toMatchObject([
      { type: 'create', data: { createdAt: { timestampMs: expectedMs } } },
    ]);
  });
});
