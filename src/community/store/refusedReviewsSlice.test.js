import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { restoreSignedInStore } from '../../../test/support/restoreSignedInStore.js';
import { accountChanged } from '../../store/sessionSlice.js';
import { flushRecords } from '../../store/startSync.js';
import { entryRefused, selectFirstEntry } from '../../store/writeQueueSlice.js';
import { addReview, deleteContribution, editReview } from './contributionActions.js';
import { selectRefusedReviews } from './refusedReviewsSlice.js';

const VALUES = { rating: 4, text: 'Fine ramparts.' };
const EXPECTED_REVIEWS = { castle: { placeId: 'castle', ...VALUES } };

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

  expect(selectRefusedReviews(store.getState())).toEqual(EXPECTED_REVIEWS);
});

test('keeps a refused edit', async () => {
  const review = { id: 'user-1_castle', placeId: 'castle', revision: 1 };

  const store = await refuseAction(editReview(review, VALUES));

  expect(selectRefusedReviews(store.getState())).toEqual(EXPECTED_REVIEWS);
});

test('keeps it when the review that stood in its way is deleted', async () => {
  const store = await refuseAction(addReview('castle', VALUES));

  store.dispatch(deleteContribution('review', 'user-1_castle'));

  expect(selectRefusedReviews(store.getState())).toEqual(EXPECTED_REVIEWS);
});

test('drops it once it is queued again', async () => {
  const store = await refuseAction(addReview('castle', VALUES));

  store.dispatch(addReview('castle', VALUES));

  expect(selectRefusedReviews(store.getState())).toEqual({});
});

test('hides it from another account', async () => {
  const store = await refuseAction(addReview('castle', VALUES));

  store.dispatch(accountChanged({ account: { uid: 'user-2' }, records: {} }));

  expect(selectRefusedReviews(store.getState())).toEqual({});
});
