import { randomUUID } from 'node:crypto';
import { restoreStore } from '../../src/store/restoreStore.js';
import { accountChanged, selectUid } from '../../src/store/sessionSlice.js';

/** Restores the app's real store from `storage`, signed in as `uid`, on 10 June 2027. */
export async function restoreSignedInStore(storage, uid = 'user-1', firebase) {
  const store = await restoreStore({
    firebase,
    storage,
    clock: { now: () => Date.UTC(2027, 5, 10, 12) },
    ids: { createUuid: randomUUID },
    errorReporter: {
      report(error) {
        throw error;
      },
    },
  });
  if (!selectUid(store.getState())) {
    store.dispatch(accountChanged({ account: { uid }, records: {} }));
  }
  return store;
}
